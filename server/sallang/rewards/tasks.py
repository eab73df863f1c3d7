from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import update

from sallang.core.clock import get_current_time, get_venue_date, to_venue_date, to_venue_instant
from sallang.core.database import db
from sallang.core.tasks import define_task
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.rewards.models import Voucher, VoucherStatus
from sallang.rewards.rules import EXPIRY_NOTICE_DAYS


# Hourly in the daytime, so that a missed run is repeated and no push arrives at night.
@define_task(schedule=crontab(minute="0", hour="10-20"))
def send_voucher_expiry_notices() -> None:
    window_end = to_venue_instant(get_venue_date() + timedelta(days=EXPIRY_NOTICE_DAYS + 1))
    claim_expiring_vouchers = (
        update(Voucher)
        .where(
            Voucher.status == VoucherStatus.ACTIVE,
            Voucher.expires_at >= get_current_time(),
            Voucher.expires_at < window_end,
            ~Voucher.is_expiry_notice_sent,
        )
        .values(is_expiry_notice_sent=True)
        .returning(Voucher.user_id, Voucher.expires_at)
    )
    for user_id, expires_at in db.session.execute(claim_expiring_vouchers).all():
        notify_users([user_id], NotificationType.VOUCHER_EXPIRING, day=to_venue_date(expires_at))
