from datetime import timedelta

from sqlalchemy import select

from sallang.core.database import db
from sallang.core.tasks import define_task
from sallang.notifications.recipients import ALL_USERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.venue.models import Announcement

LOCK_PENDING_ANNOUNCEMENTS = (
    select(Announcement).where(Announcement.is_push_pending).with_for_update(skip_locked=True)
)


@define_task(schedule=timedelta(minutes=1))
def send_pending_announcements() -> None:
    """The schedule covers a task message that the broker lost."""
    for announcement in db.session.scalars(LOCK_PENDING_ANNOUNCEMENTS).all():
        announcement.is_push_pending = False
        notify_users(
            ALL_USERS,
            NotificationType.ANNOUNCEMENT,
            actor_id=announcement.pushed_by_id,
            text=announcement.title,
        )
