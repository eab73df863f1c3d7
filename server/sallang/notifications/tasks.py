from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.tasks import define_task
from sallang.notifications.delivery import deliver_until_failure, list_due_notification_ids
from sallang.notifications.models import Notification

RETENTION = timedelta(days=90)


@define_task()
def deliver_pushes(notification_ids: list[int]) -> None:
    deliver_until_failure(notification_ids)


@define_task(schedule=timedelta(seconds=15))
def retry_pending_pushes() -> None:
    deliver_until_failure(list_due_notification_ids())


@define_task(schedule=crontab(hour=4, minute=0))
def delete_expired_notifications() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))
