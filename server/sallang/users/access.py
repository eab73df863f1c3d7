"""Authentication and the endpoint decorators for each role."""

from dataclasses import dataclass
from functools import partial
from typing import cast
from uuid import UUID

from flask import g
from sqlalchemy import bindparam, select

from sallang.core.api import define_endpoint
from sallang.core.database import fetch_rows
from sallang.core.errors import ForbiddenError, UnauthorizedError
from sallang.core.locales import Locale
from sallang.users.models import STAFF_ROLES, AuthSession, User, UserRole
from sallang.users.tokens import get_bearer_token, verify_token


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    role: UserRole
    locale: Locale
    display_name: str
    is_suspended: bool

    @property
    def is_staff(self) -> bool:
        return self.role in STAFF_ROLES


SELECT_SESSION_USER = (
    select(User.id, AuthSession.id, User.role, User.locale, User.display_name, User.is_suspended)
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("session_id"))
)


def get_session_user(session_id: UUID) -> CurrentUser:
    """Read the user on every call, so that sign-out and role changes apply at once."""
    rows = fetch_rows(SELECT_SESSION_USER, {"session_id": session_id})
    if not rows:
        raise UnauthorizedError("session_revoked", f"session {session_id} has ended")
    return CurrentUser(*rows[0])


def authenticate_access_token(token: str) -> CurrentUser:
    return get_session_user(verify_token(token, "access").session_id)


def authenticate_request(allowed_roles: tuple[UserRole, ...]) -> UUID:
    user = authenticate_access_token(get_bearer_token())
    if user.role not in allowed_roles:
        raise ForbiddenError("forbidden", f"role must be one of: {', '.join(allowed_roles)}")
    g.current_user = user
    return user.id


def get_current_user() -> CurrentUser:
    return cast(CurrentUser, g.current_user)


user_endpoint = partial(define_endpoint, partial(authenticate_request, tuple(UserRole)))
staff_endpoint = partial(define_endpoint, partial(authenticate_request, STAFF_ROLES))
admin_endpoint = partial(define_endpoint, partial(authenticate_request, (UserRole.ADMIN,)))
