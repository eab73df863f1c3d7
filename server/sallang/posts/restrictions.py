"""Blocks between users, and suspensions by staff."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.database import db
from sallang.core.errors import ConflictError
from sallang.core.pagination import PageQuery, Paginator
from sallang.posts.models import UserBlock
from sallang.posts.schemas import AUTHOR_COLUMNS, AuthorPage, build_author
from sallang.users.models import STAFF_ROLES, User

BLOCKED_USER_PAGINATOR = Paginator(
    select(*AUTHOR_COLUMNS)
    .join(UserBlock, UserBlock.blocked_id == User.id)
    .where(UserBlock.blocker_id == bindparam("blocker_id")),
    UserBlock.created_at,
    User.id,
)
SUSPENDED_USER_PAGINATOR = Paginator(
    select(*AUTHOR_COLUMNS).where(User.is_suspended),
    User.display_name,
    User.id,
    is_descending=False,
)


def require_customer(user: User) -> None:
    if user.role in STAFF_ROLES:
        raise ConflictError("user_is_staff", f"user {user.id} has the role {user.role}")


def block_user(blocker_id: UUID, user: User) -> None:
    if user.id == blocker_id:
        raise ConflictError("own_content", f"user {blocker_id} cannot block the same user id")
    require_customer(user)
    statement = insert(UserBlock).values(blocker_id=blocker_id, blocked_id=user.id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_user(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def list_blocked_users(blocker_id: UUID, query: PageQuery) -> AuthorPage:
    rows, next_cursor = BLOCKED_USER_PAGINATOR.fetch_page(query, blocker_id=blocker_id)
    return AuthorPage(items=[build_author(row) for row in rows], next_cursor=next_cursor)


def suspend_user(user: User) -> None:
    require_customer(user)
    user.is_suspended = True


def list_suspended_users(query: PageQuery) -> AuthorPage:
    rows, next_cursor = SUSPENDED_USER_PAGINATOR.fetch_page(query)
    return AuthorPage(items=[build_author(row) for row in rows], next_cursor=next_cursor)
