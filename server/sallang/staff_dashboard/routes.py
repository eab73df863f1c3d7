from uuid import UUID

from flask import Blueprint

from sallang.staff_dashboard.announcements import notify_of_announcement
from sallang.users.access import get_current_user, staff_endpoint
from sallang.venue.announcements import get_locked_announcement
from sallang.venue.schemas import AnnouncementResponse

blueprint = Blueprint("staff_dashboard", __name__)


@blueprint.post("/announcements/<uuid:announcement_id>/push")
@staff_endpoint()
def push_announcement(announcement_id: UUID) -> AnnouncementResponse:
    announcement = get_locked_announcement(announcement_id)
    notify_of_announcement(announcement, get_current_user().id)
    return AnnouncementResponse.model_validate(announcement)
