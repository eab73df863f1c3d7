"""A user's device tokens and category toggles."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.database import db
from sallang.notifications.models import MutedCategory, PushToken
from sallang.notifications.schemas import (
    NotificationSetting,
    NotificationSettingUpdate,
    PushTokenUpdate,
)
from sallang.notifications.types import STAFF_CATEGORIES, NotificationCategory
from sallang.users.access import CurrentUser


def register_push_token(session_id: UUID, update: PushTokenUpdate) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    db.session.execute(
        delete(PushToken).where(PushToken.session_id == session_id, PushToken.token != update.token)
    )
    values = {"session_id": session_id, "platform": update.platform}
    db.session.execute(
        insert(PushToken)
        .values(token=update.token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )


def list_settings(user: CurrentUser) -> list[NotificationSetting]:
    muted_categories = set(
        db.session.scalars(select(MutedCategory.category).where(MutedCategory.user_id == user.id))
    )
    return [
        NotificationSetting(category=category, is_enabled=category not in muted_categories)
        for category in NotificationCategory
        if user.is_staff or category not in STAFF_CATEGORIES
    ]


def update_setting(user_id: UUID, update: NotificationSettingUpdate) -> None:
    key = {"user_id": user_id, "category": update.category}
    if update.is_enabled:
        db.session.execute(delete(MutedCategory).filter_by(**key))
    else:
        db.session.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())
