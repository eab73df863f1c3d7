from datetime import time

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)
from sallang.core.clock import to_venue_instant

CANCELLATION = {"reason": "Our plans changed."}
CONFIRMED = ("confirmBooking",)
CHECKED_IN = ("checkInBooking",)


def build_period(context: ExampleContext, start_hour: int = 11) -> Values:
    return {
        "startAt": to_venue_instant(context.free_date, time(start_hour)),
        "endAt": to_venue_instant(context.free_date, time(18)),
    }


def build_booking(context: ExampleContext) -> Values:
    return {"dogId": context.dog_id, "service": "daycare", **build_period(context)}


def build_group_booking(context: ExampleContext) -> Values:
    second_dog_id = context.get_result("createDog")["id"]
    return {**build_booking(context), "additionalDogIds": [second_dog_id]}


PATH_PARAMETERS: PathParameters = {"booking_id": refer_to_result("requestBooking")}


def build_group_path(context: ExampleContext) -> Values:
    return {"group_id": context.get_result("requestBooking:group")["groupId"]}


EXAMPLES = {
    "listBookingSlots": Example(
        "owner", query=lambda context: {"service": "playroom", "date": context.free_date}
    ),
    "getBookingAvailability": Example(
        "owner", query=lambda context: {"service": "daycare", "month": f"{context.free_date:%Y-%m}"}
    ),
    "estimateBooking": Example("owner", build_booking),
    "requestBooking": Example("owner", build_booking),
    "requestBooking:group": Example("owner", build_group_booking),
    "listBookings": Example("owner", query={"scope": "past"}),
    "getBooking": Example("owner"),
    "cancelBooking": Example("owner", CANCELLATION),
    "confirmBooking": Example("staff"),
    "rejectBooking": Example("staff", {"reason": "We are short of teachers."}),
    "checkInBooking": Example("staff", requires=CONFIRMED),
    "checkOutBooking": Example("staff", requires=CHECKED_IN),
    "undoBookingCheckIn": Example("staff", requires=CHECKED_IN),
    "undoBookingCheckOut": Example("staff", requires=("checkOutBooking",)),
    "estimateReschedule": Example("staff", lambda context: build_period(context, 12)),
    "rescheduleBooking": Example("staff", lambda context: build_period(context, 12)),
    "confirmBookingGroup": Example("staff", path=build_group_path),
    "rejectBookingGroup": Example("staff", path=build_group_path),
    "cancelBookingGroup": Example("owner", CANCELLATION, path=build_group_path),
    "estimateCustomerBooking": Example("staff", build_booking),
    "bookForCustomer": Example("staff", build_booking),
}
