"""Granting and revoking the staff and admin roles."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from sallang.core.database import db, is_one_of
from sallang.core.errors import ConflictError, InvalidInputError
from sallang.core.sockets import disconnect_user_sockets
from sallang.core.transactions import run_after_commit
from sallang.users.models import STAFF_ROLES, User, UserRole
from sallang.users.service import find_user_by_identifier


def list_staff_users() -> list[User]:
    statement = (
        select(User).where(is_one_of(User.role, STAFF_ROLES)).order_by(User.created_at, User.id)
    )
    return list(db.session.scalars(statement))


def require_another_admin(user_id: UUID) -> None:
    """Refuse if `user_id` is the last admin. The lock serializes concurrent demotions."""
    admin_ids = db.session.scalars(
        select(User.id)
        .where(User.role == UserRole.ADMIN)
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if admin_ids == [user_id]:
        raise ConflictError("last_admin", f"user {user_id} is the last admin")


def set_role(user: User, role: UserRole) -> None:
    if role != UserRole.ADMIN:
        require_another_admin(user.id)
    user.role = role
    run_after_commit(partial(disconnect_user_sockets, user.id))


def grant_staff_role(identifier: str) -> User:
    """The account must exist, so that a mistyped identifier grants nothing to a stranger."""
    user = find_user_by_identifier(identifier)
    if user is None:
        raise InvalidInputError(
            "account_not_found", "no account has this identifier", field="identifier"
        )
    if user.role == UserRole.GUARDIAN:
        set_role(user, UserRole.STAFF)
    return user
