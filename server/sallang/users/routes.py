from uuid import UUID

from flask import Blueprint

from sallang.users import roles, service
from sallang.users.access import admin_endpoint, get_current_user, user_endpoint
from sallang.users.models import ConsentType
from sallang.users.schemas import (
    ConsentRequest,
    ProfileUpdate,
    RoleUpdate,
    StaffMemberCreate,
    StaffMemberPage,
    StaffMemberResponse,
    UserResponse,
)

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@user_endpoint()
def get_profile() -> UserResponse:
    return service.build_user_response(service.get_user(get_current_user().id))


@blueprint.patch("/me")
@user_endpoint()
def update_profile(json: ProfileUpdate) -> UserResponse:
    user = service.get_user(get_current_user().id)
    service.update_profile(user, json)
    return service.build_user_response(user)


@blueprint.post("/me/consents")
@user_endpoint()
def record_consents(json: ConsentRequest) -> UserResponse:
    user = service.get_user(get_current_user().id)
    service.record_consents(user.id, json.types)
    return service.build_user_response(user)


@blueprint.delete("/me/consents/crash-reports")
@user_endpoint()
def withdraw_crash_report_consent() -> UserResponse:
    user = service.get_user(get_current_user().id)
    service.delete_consent(user.id, ConsentType.CRASH_REPORTS)
    return service.build_user_response(user)


@blueprint.get("/staff/members")
@admin_endpoint()
def list_staff_members() -> StaffMemberPage:
    return StaffMemberPage.model_validate({"items": roles.list_staff_users()})


@blueprint.post("/staff/members")
@admin_endpoint(status=201)
def add_staff_member(json: StaffMemberCreate) -> StaffMemberResponse:
    return StaffMemberResponse.model_validate(roles.grant_staff_role(json.identifier))


@blueprint.put("/users/<uuid:user_id>/role")
@admin_endpoint()
def set_user_role(user_id: UUID, json: RoleUpdate) -> StaffMemberResponse:
    user = service.get_user(user_id)
    roles.set_role(user, json.role)
    return StaffMemberResponse.model_validate(user)
