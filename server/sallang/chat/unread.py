"""The counts behind the badges on Home and the Staff tab."""

from sqlalchemy import Boolean, bindparam, func, select

from sallang.chat.models import ChatThread
from sallang.chat.schemas import UnreadCounts
from sallang.core.database import fetch_rows
from sallang.notifications.inbox import COUNT_UNREAD_NOTIFICATIONS
from sallang.users.access import CurrentUser

OWN_UNREAD = select(ChatThread.unread_user).where(ChatThread.user_id == bindparam("user_id"))
STAFF_UNREAD = select(func.sum(ChatThread.unread_staff)).where(
    bindparam("is_staff", type_=Boolean), ChatThread.awaits_staff
)
SELECT_UNREAD_COUNTS = select(
    COUNT_UNREAD_NOTIFICATIONS.scalar_subquery().label("notification_count"),
    func.coalesce(OWN_UNREAD.scalar_subquery(), 0).label("chat_count"),
    func.coalesce(STAFF_UNREAD.scalar_subquery(), 0).label("staff_chat_count"),
)


def get_unread_counts(user: CurrentUser) -> UnreadCounts:
    parameters = {"user_id": user.id, "is_staff": user.is_staff}
    return UnreadCounts.model_validate(fetch_rows(SELECT_UNREAD_COUNTS, parameters)[0])
