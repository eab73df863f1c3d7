from datetime import timedelta

from sqlalchemy import delete

from sallang.auth.models import SignInCode
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.tasks import define_task
from sallang.users.models import AuthSession


@define_task(schedule=timedelta(minutes=10))
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
