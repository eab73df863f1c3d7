from datetime import timedelta

from sqlalchemy import delete

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.tasks import define_task
from sallang.family.models import Invite, InviteAttempt
from sallang.family.redemption import ATTEMPT_WINDOW


@define_task(schedule=timedelta(hours=1))
def delete_expired_invites() -> None:
    now = get_current_time()
    db.session.execute(delete(Invite).where(Invite.expires_at <= now))
    db.session.execute(delete(InviteAttempt).where(InviteAttempt.created_at < now - ATTEMPT_WINDOW))
