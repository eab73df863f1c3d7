"""The in-app list of a user's notifications."""

from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, bindparam, func, or_, select, update

from sallang.core.database import db, is_one_of
from sallang.core.locales import Locale
from sallang.core.pagination import PageQuery, Paginator
from sallang.notifications.models import Notification
from sallang.notifications.rendering import SELECT_NOTIFICATION_CONTENT, render_notification
from sallang.notifications.schemas import NotificationPage, NotificationResponse
from sallang.notifications.types import PUSH_ONLY_TYPES, STAFF_TYPES, TYPE_DEFINITIONS
from sallang.users.access import CurrentUser

# A former staff member no longer sees notifications about customers.
IS_VISIBLE = (
    Notification.user_id == bindparam("user_id"),
    or_(bindparam("is_staff", type_=Boolean), ~is_one_of(Notification.type, STAFF_TYPES)),
)
INBOX_PAGINATOR = Paginator(
    SELECT_NOTIFICATION_CONTENT.add_columns(Notification.is_read).where(
        *IS_VISIBLE, ~is_one_of(Notification.type, PUSH_ONLY_TYPES)
    ),
    Notification.id,
)
# Takes `user_id` and `is_staff`. Push-only notifications are inserted as read.
COUNT_UNREAD_NOTIFICATIONS = select(func.count()).where(*IS_VISIBLE, ~Notification.is_read)


def build_notification_response(row: Any, locale: Locale) -> NotificationResponse:
    title, body = render_notification(row, locale)
    return NotificationResponse(
        id=row.id,
        type=row.type,
        category=TYPE_DEFINITIONS[row.type].category,
        title=title,
        body=body,
        route=row.route,
        is_read=row.is_read,
        created_at=row.created_at,
    )


def list_notifications(user: CurrentUser, query: PageQuery) -> NotificationPage:
    rows, next_cursor = INBOX_PAGINATOR.fetch_page(query, user_id=user.id, is_staff=user.is_staff)
    items = [build_notification_response(row, user.locale) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


def mark_notifications_read(user_id: UUID, through_id: int) -> None:
    db.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id, ~Notification.is_read, Notification.id <= through_id
        )
        .values(is_read=True)
    )


def mark_route_notifications_read(user_id: UUID, route: str) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read, Notification.route == route)
        .values(is_read=True)
    )
