"""Creates notifications inside the caller's transaction."""

from collections.abc import Collection
from datetime import date, datetime
from functools import cache, lru_cache
from string import Formatter
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time
from sallang.core.database import fetch_rows
from sallang.core.locales import Locale, LocalizedText
from sallang.core.sockets import STAFF_ROOM, emit_after_commit, get_user_room
from sallang.core.tasks import enqueue_after_commit
from sallang.notifications.messages import TEMPLATES
from sallang.notifications.models import Notification
from sallang.notifications.recipients import USERS_BY_ID
from sallang.notifications.schemas import NotificationEvent
from sallang.notifications.tasks import deliver_pushes
from sallang.notifications.types import (
    PUSH_ONLY_TYPES,
    STAFF_BOARD_TYPES,
    TYPE_DEFINITIONS,
    NotificationType,
)

MAX_TEXT_LENGTH = 200
SHARED_COLUMNS = [
    column for column in Notification.__table__.columns if column.name not in ("id", "user_id")
]


@lru_cache(maxsize=32)
def build_insert_statement(recipients: Select[Any]) -> Select[UUID, int | None]:
    """Select each recipient's id with the new notification's id, which is NULL for a duplicate."""
    selected_id = recipients.subquery().c[0]
    users = (
        select(selected_id.label("id"))
        .where(selected_id.is_distinct_from(bindparam("excluded_user_id", type_=Uuid)))
        .distinct()
        .cte("recipients")
    )
    values = [bindparam(f"new_{column.name}", type_=column.type) for column in SHARED_COLUMNS]
    # A fixed order prevents a deadlock between transactions with the same deduplication key.
    rows = select(users.c.id, *values).order_by(users.c.id)
    inserted = (
        insert(Notification)
        .from_select(["user_id", *(column.name for column in SHARED_COLUMNS)], rows)
        .on_conflict_do_nothing()
        .returning(Notification.id, Notification.user_id)
        .cte("inserted")
    )
    return select(users.c.id, inserted.c.id).outerjoin(inserted, inserted.c.user_id == users.c.id)


@cache
def list_placeholders(notification_type: NotificationType) -> set[str]:
    route_template = TYPE_DEFINITIONS[notification_type].route_template
    template = " ".join([*TEMPLATES[notification_type][Locale.EN], route_template])
    return {name for _, name, _, _ in Formatter().parse(template) if name}


def require_arguments(notification_type: NotificationType, **values: object) -> None:
    """Fail in the caller, rather than later in the inbox, if a placeholder has no value."""
    missing_names = [name for name in list_placeholders(notification_type) if values[name] is None]
    if missing_names:
        raise ValueError(f"notification {notification_type} has no value for {missing_names}")


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


def notify_users(
    recipients: Select[Any] | Collection[UUID],
    notification_type: NotificationType,
    *,
    dog_id: UUID | None = None,
    actor_id: UUID | None = None,
    subject_id: UUID | None = None,
    service: str | None = None,
    instant: datetime | None = None,
    day: date | None = None,
    text: str | LocalizedText | None = None,
    additional_count: int = 0,
    route: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Insert one notification per recipient; push it and emit its event after the commit.

    `actor_id` is the user who caused it, and is never a recipient. `subject_id` is the booking,
    post or thread that the type's route opens; `route` overrides that route. `additional_count`
    is the number of further bookings in a group. A recipient gets one notification per
    `deduplication_key`, but the socket event every time, so that open screens refresh.
    """
    require_arguments(
        notification_type,
        dog=dog_id,
        dog_id=dog_id,
        actor=actor_id,
        subject_id=subject_id,
        service=service,
        date=instant or day,
        time=instant,
        text=text,
    )
    parameters = {
        "service": service,
        "instant": instant and instant.isoformat(),
        "day": day and day.isoformat(),
        "text": truncate_text(text) if isinstance(text, str) else text,
        "additional_count": additional_count or None,
    }
    definition = TYPE_DEFINITIONS[notification_type]
    default_route = definition.route_template.format(dog_id=dog_id, subject_id=subject_id)
    now = get_current_time()
    user_ids = [] if isinstance(recipients, Select) else list(recipients)
    rows = fetch_rows(
        build_insert_statement(recipients if isinstance(recipients, Select) else USERS_BY_ID),
        {
            "user_ids": user_ids,
            "dog_id": dog_id,
            "excluded_user_id": actor_id,
            "new_type": notification_type,
            "new_dog_id": dog_id,
            "new_actor_id": actor_id if "actor" in list_placeholders(notification_type) else None,
            "new_route": route or default_route,
            "new_parameters": {key: item for key, item in parameters.items() if item is not None},
            "new_deduplication_key": deduplication_key,
            "new_is_read": notification_type in PUSH_ONLY_TYPES,
            "new_next_push_at": now,
            "new_created_at": now,
        },
    )

    rooms = [get_user_room(user_id) for user_id, _ in rows]
    if notification_type in STAFF_BOARD_TYPES:
        rooms.append(STAFF_ROOM)
    if notification_type not in PUSH_ONLY_TYPES:
        event = NotificationEvent(type=notification_type, category=definition.category)
        emit_after_commit("notification:new", event, rooms)
    if new_ids := [notification_id for _, notification_id in rows if notification_id]:
        enqueue_after_commit(deliver_pushes, new_ids)
