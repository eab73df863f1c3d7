from uuid import UUID

from sallang.core.clock import get_current_time
from sallang.core.errors import ConflictError
from sallang.core.tasks import enqueue_after_commit
from sallang.staff_dashboard.tasks import send_pending_announcements
from sallang.venue.models import Announcement


def notify_of_announcement(announcement: Announcement, actor_id: UUID) -> None:
    """Notify every user once, in a task, since the work grows with the number of users."""
    if announcement.pushed_at:
        raise ConflictError(
            "announcement_already_pushed",
            f"announcement {announcement.id} was pushed at {announcement.pushed_at}",
        )
    announcement.pushed_at = get_current_time()
    announcement.pushed_by_id = actor_id
    announcement.is_push_pending = True
    enqueue_after_commit(send_pending_announcements)
