from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model
from sallang.core.push import PushPlatform
from sallang.notifications.types import NotificationCategory, NotificationType


def create_partial_index(column_name: str) -> Index:
    condition = text(f"{column_name} IS NOT NULL")
    return Index(f"ix_notifications_{column_name}", column_name, postgresql_where=condition)


class Notification(Model):
    """An inbox entry and a push outbox entry. Names are joined when it is rendered."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_user_id_id", "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(
            "uq_notifications_deduplication_key",
            "user_id",
            "deduplication_key",
            unique=True,
            postgresql_where=text("deduplication_key IS NOT NULL"),
        ),
        create_partial_index("dog_id"),
        create_partial_index("actor_id"),
        create_partial_index("next_push_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    dog_id: Mapped[UUID | None] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    # Set only if the text names this user.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    route: Mapped[str]
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    deduplication_key: Mapped[str | None]
    is_read: Mapped[bool]
    # When a worker may next claim the push. NULL once it is sent or abandoned.
    next_push_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)


class PushToken(Model):
    """A device's native token. It is deleted with the session that registered it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[PushPlatform]


class MutedCategory(Model):
    """Suppresses a category's pushes. The inbox still lists them."""

    __tablename__ = "muted_notification_categories"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
