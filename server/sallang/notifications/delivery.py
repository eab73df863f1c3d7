"""Sends pending pushes, at least once each, from any number of workers.

A worker claims one row by moving its `next_push_at` forward, and commits before it calls the
gateway. The claim is a lease: if the call fails or the worker dies, the row becomes due again.
"""

import logging
from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, delete, func, select, update

from sallang.core.adapters import DeliveryError, PushRefusedError, get_adapters
from sallang.core.clock import get_current_time
from sallang.core.database import db, inline_constant
from sallang.core.push import PushPayload
from sallang.core.transactions import transaction
from sallang.notifications.models import MutedCategory, Notification, PushToken
from sallang.notifications.rendering import SELECT_NOTIFICATION_CONTENT, render_notification
from sallang.notifications.types import STAFF_TYPES, TYPE_DEFINITIONS
from sallang.users.models import STAFF_ROLES, AuthSession, User

logger = logging.getLogger(__name__)

# Longer than the gateway's timeouts, so that a push in flight is not claimed twice.
LEASE_DURATION = timedelta(seconds=30)
MAX_PUSH_AGE = timedelta(hours=24)

IS_REQUESTED_ROW = Notification.id == bindparam("notification_id")
IS_DUE = Notification.next_push_at <= bindparam("now")

CLAIM_PUSH = (
    update(Notification)
    .where(IS_REQUESTED_ROW, IS_DUE)
    .values(next_push_at=bindparam("lease_end"))
    .returning(Notification.id)
)
COMPLETE_PUSH = update(Notification).where(IS_REQUESTED_ROW).values(next_push_at=None)
SELECT_DUE_IDS = (
    select(Notification.id)
    .where(IS_DUE)
    .order_by(Notification.next_push_at, Notification.id)
    .limit(inline_constant(500))
)
SELECT_PUSH = (
    SELECT_NOTIFICATION_CONTENT.join(User, User.id == Notification.user_id)
    .add_columns(
        Notification.user_id,
        User.locale,
        User.role,
        select(func.array_agg(MutedCategory.category))
        .where(MutedCategory.user_id == User.id)
        .scalar_subquery()
        .label("muted_categories"),
    )
    .where(IS_REQUESTED_ROW)
)
SELECT_USER_TOKENS = (
    select(PushToken.token, PushToken.platform)
    .join(AuthSession)
    .where(AuthSession.user_id == bindparam("user_id"))
)


def list_due_notification_ids() -> list[int]:
    return list(db.session.scalars(SELECT_DUE_IDS, {"now": get_current_time()}))


def is_push_allowed(row: Any) -> bool:
    return (
        TYPE_DEFINITIONS[row.type].category not in (row.muted_categories or [])
        and (row.type not in STAFF_TYPES or row.role in STAFF_ROLES)
        and get_current_time() - row.created_at <= MAX_PUSH_AGE
    )


def build_payload(row: Any) -> PushPayload:
    title, body = render_notification(row, row.locale)
    token_rows = db.session.execute(SELECT_USER_TOKENS, {"user_id": row.user_id})
    return PushPayload(
        notification_id=row.id,
        title=title,
        body=body,
        route=row.route,
        # A staff category shares the channel of its guardian counterpart.
        android_channel_id=TYPE_DEFINITIONS[row.type].category.removeprefix("staff_"),
        platform_by_token={item.token: item.platform for item in token_rows},
    )


def deliver_push(notification_id: int) -> None:
    now = get_current_time()
    key = {"notification_id": notification_id}
    with transaction():
        claim_parameters = {**key, "now": now, "lease_end": now + LEASE_DURATION}
        if db.session.connection().scalar(CLAIM_PUSH, claim_parameters) is None:
            return
        row = db.session.execute(SELECT_PUSH, key).one()
        payload = build_payload(row) if is_push_allowed(row) else None

    sender = get_adapters().push_sender
    unregistered_tokens = sender.send(row.user_id, row.type, payload) if payload else []

    with transaction():
        db.session.connection().execute(COMPLETE_PUSH, key)
        if unregistered_tokens:
            db.session.execute(delete(PushToken).where(PushToken.token.in_(unregistered_tokens)))


def deliver_until_failure(notification_ids: list[int]) -> None:
    """Stop at the first gateway failure, so that a stalled gateway costs one timeout per task."""
    for notification_id in notification_ids:
        try:
            deliver_push(notification_id)
        except PushRefusedError as error:
            logger.warning("push %s was refused and will be retried: %s", notification_id, error)
        except DeliveryError as error:
            logger.warning("push delivery failed and will be retried: %s", error)
            return
