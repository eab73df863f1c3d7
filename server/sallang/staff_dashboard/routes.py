from uuid import UUID

from flask import Blueprint

from sallang.core.clock import get_venue_date
from sallang.core.pagination import PageQuery
from sallang.staff_dashboard import board
from sallang.staff_dashboard.announcements import notify_of_announcement
from sallang.staff_dashboard.schemas import BoardQuery, PendingRequestPage, StaffBoard
from sallang.users.access import get_current_user, staff_endpoint
from sallang.venue.announcements import get_locked_announcement
from sallang.venue.schemas import AnnouncementResponse

blueprint = Blueprint("staff_dashboard", __name__)


@blueprint.get("/staff/board")
@staff_endpoint()
def get_staff_board(query: BoardQuery) -> StaffBoard:
    """`date` defaults to today."""
    return board.get_board(query.date or get_venue_date())


@blueprint.get("/staff/requests")
@staff_endpoint()
def list_pending_requests(query: PageQuery) -> PendingRequestPage:
    """List the unanswered requests of all dates, the earliest start first."""
    return board.list_pending_requests(query)


@blueprint.post("/announcements/<uuid:announcement_id>/push")
@staff_endpoint()
def push_announcement(announcement_id: UUID) -> AnnouncementResponse:
    announcement = get_locked_announcement(announcement_id)
    notify_of_announcement(announcement, get_current_user().id)
    return AnnouncementResponse.model_validate(announcement)
