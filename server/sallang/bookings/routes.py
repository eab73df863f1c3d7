from uuid import UUID

from flask import Blueprint

from sallang.bookings import availability, corrections, creation, estimates, queries, transitions
from sallang.bookings.models import BookingEventType
from sallang.bookings.queries import BookingWithDog
from sallang.bookings.schemas import (
    AvailabilityQuery,
    BookingDetail,
    BookingEstimate,
    BookingGroupResponse,
    BookingListQuery,
    BookingPage,
    BookingPeriod,
    BookingRequest,
    BookingResponse,
    CancellationRequest,
    CapacityOverride,
    CustomerBookingRequest,
    EstimateAdjustment,
    MonthAvailability,
    RejectionRequest,
    RescheduleEstimate,
    RescheduleRequest,
    SlotList,
    SlotQuery,
)
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("bookings", __name__)


def lock_booking(booking_id: UUID) -> BookingWithDog:
    return transitions.lock_visible_booking(get_current_user(), booking_id)


def serialize_booking(record: BookingWithDog) -> BookingResponse:
    return queries.build_booking_response(record, get_current_user())


def serialize_group(records: list[BookingWithDog]) -> BookingGroupResponse:
    return BookingGroupResponse(items=[serialize_booking(record) for record in records])


@blueprint.get("/bookings/slots")
@user_endpoint()
def list_booking_slots(query: SlotQuery) -> SlotList:
    return availability.list_slots(query)


@blueprint.get("/bookings/availability")
@user_endpoint()
def get_booking_availability(query: AvailabilityQuery) -> MonthAvailability:
    return availability.get_month_availability(query)


@blueprint.post("/bookings/estimate")
@user_endpoint(stores_response=False)
def estimate_booking(json: BookingRequest) -> BookingEstimate:
    return estimates.estimate_request(get_current_user(), json, is_for_customer=False)


@blueprint.post("/bookings")
@user_endpoint(status=201)
def request_booking(json: BookingRequest) -> BookingResponse:
    """Return the first booking. Those of further dogs and periods share its `groupId`."""
    return serialize_booking(creation.request_bookings(get_current_user(), json)[0])


@blueprint.post("/staff/bookings/estimate")
@staff_endpoint(stores_response=False)
def estimate_customer_booking(json: BookingRequest) -> BookingEstimate:
    return estimates.estimate_request(get_current_user(), json, is_for_customer=True)


@blueprint.post("/staff/bookings")
@staff_endpoint(status=201)
def book_for_customer(json: CustomerBookingRequest) -> BookingResponse:
    return serialize_booking(creation.book_for_customer(get_current_user(), json)[0])


@blueprint.get("/bookings")
@user_endpoint()
def list_bookings(query: BookingListQuery) -> BookingPage:
    return queries.list_user_bookings(get_current_user().id, query)


@blueprint.get("/bookings/<uuid:booking_id>")
@user_endpoint()
def get_booking(booking_id: UUID) -> BookingDetail:
    return queries.get_booking_detail(get_current_user(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/confirm")
@staff_endpoint()
def confirm_booking(booking_id: UUID, json: EstimateAdjustment) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.confirm_with_adjustment(record, get_current_user().id, json)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/reject")
@staff_endpoint()
def reject_booking(booking_id: UUID, json: RejectionRequest) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.reject_bookings([record], get_current_user().id, json.reason)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/cancel")
@user_endpoint()
def cancel_booking(booking_id: UUID, json: CancellationRequest) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.cancel_bookings([record], get_current_user(), json)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/check-in")
@staff_endpoint()
def check_in_booking(booking_id: UUID) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.check_in_booking(record, get_current_user().id)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/check-out")
@staff_endpoint()
def check_out_booking(booking_id: UUID) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.check_out_booking(record, get_current_user().id)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/undo-check-in")
@staff_endpoint()
def undo_booking_check_in(booking_id: UUID) -> BookingResponse:
    record = lock_booking(booking_id)
    transitions.undo_check_in(record, get_current_user().id)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/undo-check-out")
@staff_endpoint()
def undo_booking_check_out(booking_id: UUID, json: CapacityOverride) -> BookingResponse:
    staff = get_current_user()
    record = corrections.lock_capacity_and_booking(staff, booking_id)
    corrections.undo_check_out(record, staff.id, override_capacity=json.override_capacity)
    return serialize_booking(record)


@blueprint.post("/bookings/<uuid:booking_id>/reschedule-estimate")
@staff_endpoint(stores_response=False)
def estimate_reschedule(booking_id: UUID, json: BookingPeriod) -> RescheduleEstimate:
    _, estimate = corrections.plan_reschedule(lock_booking(booking_id), json)
    return estimate


@blueprint.post("/bookings/<uuid:booking_id>/reschedule")
@staff_endpoint()
def reschedule_booking(booking_id: UUID, json: RescheduleRequest) -> BookingResponse:
    staff = get_current_user()
    record = corrections.lock_capacity_and_booking(staff, booking_id)
    corrections.reschedule_booking(record, staff.id, json)
    return serialize_booking(record)


@blueprint.post("/booking-groups/<uuid:group_id>/confirm")
@staff_endpoint()
def confirm_booking_group(group_id: UUID) -> BookingGroupResponse:
    staff = get_current_user()
    records = transitions.lock_visible_group(staff, group_id, BookingEventType.CONFIRMED)
    transitions.confirm_bookings(records, staff.id)
    return serialize_group(records)


@blueprint.post("/booking-groups/<uuid:group_id>/reject")
@staff_endpoint()
def reject_booking_group(group_id: UUID, json: RejectionRequest) -> BookingGroupResponse:
    staff = get_current_user()
    records = transitions.lock_visible_group(staff, group_id, BookingEventType.REJECTED)
    transitions.reject_bookings(records, staff.id, json.reason)
    return serialize_group(records)


@blueprint.post("/booking-groups/<uuid:group_id>/cancel")
@user_endpoint()
def cancel_booking_group(group_id: UUID, json: CancellationRequest) -> BookingGroupResponse:
    user = get_current_user()
    records = transitions.lock_visible_group(user, group_id, BookingEventType.CANCELLED)
    return serialize_group(transitions.cancel_bookings(records, user, json))
