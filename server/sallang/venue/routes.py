from uuid import UUID

from flask import Blueprint

from sallang.core.pagination import PageQuery
from sallang.users.access import staff_endpoint, user_endpoint
from sallang.venue import announcements, service
from sallang.venue.schemas import (
    AnnouncementPage,
    AnnouncementRequest,
    AnnouncementResponse,
    CapacityResponse,
    CapacityUpdate,
    SpecialDateQuery,
    SpecialDateRequest,
    SpecialDateResponse,
    VenueResponse,
    VenueUpdate,
)

blueprint = Blueprint("venue", __name__)


@blueprint.get("/venue")
@user_endpoint()
def get_venue() -> VenueResponse:
    return service.build_venue_response()


@blueprint.put("/venue")
@staff_endpoint()
def update_venue(json: VenueUpdate) -> VenueResponse:
    service.update_venue_info(json)
    return service.build_venue_response()


@blueprint.get("/venue/capacity")
@staff_endpoint()
def get_capacity() -> CapacityResponse:
    return service.build_capacity_response()


@blueprint.put("/venue/capacity")
@staff_endpoint()
def update_capacity(json: CapacityUpdate) -> CapacityResponse:
    service.update_capacity(json)
    return service.build_capacity_response()


@blueprint.put("/venue/special-dates")
@staff_endpoint()
def save_special_date(json: SpecialDateRequest) -> SpecialDateResponse:
    return service.build_special_date_response(service.save_special_date(json))


@blueprint.delete("/venue/special-dates")
@staff_endpoint()
def delete_special_date(query: SpecialDateQuery) -> None:
    service.delete_special_date(query.date)


@blueprint.get("/announcements")
@user_endpoint()
def list_announcements(query: PageQuery) -> AnnouncementPage:
    return announcements.list_announcements(query)


@blueprint.post("/announcements")
@staff_endpoint(status=201)
def create_announcement(json: AnnouncementRequest) -> AnnouncementResponse:
    return AnnouncementResponse.model_validate(announcements.create_announcement(json))


@blueprint.put("/announcements/<uuid:announcement_id>")
@staff_endpoint()
def update_announcement(announcement_id: UUID, json: AnnouncementRequest) -> AnnouncementResponse:
    announcement = announcements.get_locked_announcement(announcement_id)
    return AnnouncementResponse.model_validate(announcements.save_announcement(announcement, json))


@blueprint.delete("/announcements/<uuid:announcement_id>")
@staff_endpoint()
def delete_announcement(announcement_id: UUID) -> None:
    announcements.delete_announcement(announcement_id)
