from uuid import UUID

from flask import Blueprint

from sallang.care_logs import service
from sallang.care_logs.schemas import (
    CareLogCreate,
    CareLogPage,
    CareLogRoster,
    CareLogRosterQuery,
    CareLogValues,
)
from sallang.core.pagination import PageQuery
from sallang.dogs.access import get_visible_dog
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("care_logs", __name__)


@blueprint.get("/dogs/<uuid:dog_id>/care-logs")
@user_endpoint()
def list_dog_care_logs(dog_id: UUID, query: PageQuery) -> CareLogPage:
    get_visible_dog(get_current_user(), dog_id)
    return service.list_care_logs(dog_id, query)


@blueprint.get("/staff/care-logs")
@staff_endpoint()
def get_care_log_roster(query: CareLogRosterQuery) -> CareLogRoster:
    return CareLogRoster(items=service.list_roster(query.date))


@blueprint.post("/care-logs")
@staff_endpoint()
def create_care_logs(json: CareLogCreate) -> None:
    service.create_care_logs(get_current_user().id, json)


@blueprint.put("/care-logs/<uuid:care_log_id>")
@staff_endpoint()
def update_care_log(care_log_id: UUID, json: CareLogValues) -> None:
    service.update_care_log(get_current_user().id, service.get_care_log(care_log_id), json)


@blueprint.delete("/care-logs/<uuid:care_log_id>")
@staff_endpoint()
def delete_care_log(care_log_id: UUID) -> None:
    service.delete_care_log(service.get_care_log(care_log_id))
