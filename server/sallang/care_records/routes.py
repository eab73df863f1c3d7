from uuid import UUID

from flask import Blueprint

from sallang.care_records import doses, service
from sallang.care_records.schemas import (
    BookingCareResponse,
    CareSheetFields,
    CareSheetResponse,
    DoseCreate,
    DoseQuery,
    DoseRecordPage,
    DoseRecordResponse,
    StayDosePage,
    StayMedicineList,
)
from sallang.dogs.access import get_member_dog, get_visible_dog
from sallang.dogs.edit_access import get_editable_dog
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("care_records", __name__)


@blueprint.get("/dogs/<uuid:dog_id>/care-sheet")
@user_endpoint()
def get_care_sheet(dog_id: UUID) -> CareSheetResponse:
    dog, _ = get_visible_dog(get_current_user(), dog_id)
    return service.get_care_sheet(dog.id)


@blueprint.put("/dogs/<uuid:dog_id>/care-sheet")
@user_endpoint()
def save_care_sheet(dog_id: UUID, json: CareSheetFields) -> CareSheetResponse:
    dog = get_editable_dog(get_current_user(), dog_id, lock=True)
    service.save_care_sheet(dog, json)
    return service.get_care_sheet(dog.id)


@blueprint.get("/bookings/<uuid:booking_id>/care")
@user_endpoint()
def get_booking_care(booking_id: UUID) -> BookingCareResponse:
    return service.get_booking_care(get_current_user(), booking_id)


@blueprint.put("/bookings/<uuid:booking_id>/medicines")
@user_endpoint()
def replace_stay_medicines(booking_id: UUID, json: StayMedicineList) -> BookingCareResponse:
    return service.replace_stay_medicines(get_current_user(), booking_id, json.items)


@blueprint.get("/staff/doses")
@staff_endpoint()
def list_venue_doses() -> StayDosePage:
    """List the doses that are due at the venue today."""
    return StayDosePage(items=doses.list_venue_doses(get_current_user()))


@blueprint.post("/bookings/<uuid:booking_id>/doses")
@staff_endpoint(status=201)
def record_venue_dose(booking_id: UUID, json: DoseCreate) -> DoseRecordResponse:
    return doses.record_venue_dose(get_current_user(), booking_id, json)


@blueprint.get("/dogs/<uuid:dog_id>/doses")
@user_endpoint()
def list_dose_records(dog_id: UUID, query: DoseQuery) -> DoseRecordPage:
    """List what was given on one date, at home or at the venue."""
    user = get_current_user()
    dog = get_member_dog(user, dog_id)
    return DoseRecordPage(items=doses.list_day_records(user, dog.id, query.date))


@blueprint.post("/dogs/<uuid:dog_id>/doses")
@user_endpoint(status=201)
def record_home_dose(dog_id: UUID, json: DoseCreate) -> DoseRecordResponse:
    """Mark the reminder whose id is `scheduleId` as given."""
    user = get_current_user()
    return doses.record_home_dose(user, get_member_dog(user, dog_id).id, json)


@blueprint.delete("/doses/<uuid:record_id>")
@user_endpoint()
def delete_dose_record(record_id: UUID) -> None:
    doses.delete_record(get_current_user(), record_id)
