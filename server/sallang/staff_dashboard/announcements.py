from uuid import UUID

from sallang.core.clock import get_current_time
from sallang.core.errors import ConflictError
from sallang.notifications.recipients import ALL_USERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.venue.models import Announcement


def notify_of_announcement(announcement: Announcement, actor_id: UUID) -> None:
    """Notify every user, once per announcement."""
    if announcement.pushed_at:
        raise ConflictError(
            "announcement_already_pushed",
            f"announcement {announcement.id} was pushed at {announcement.pushed_at}",
        )
    announcement.pushed_at = get_current_time()
    notify_users(
        ALL_USERS,
        NotificationType.ANNOUNCEMENT,
        actor_id=actor_id,
        text=announcement.title,
        route="/announcements",
    )
