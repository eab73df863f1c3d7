"""Books through the API. The clock starts on Monday 2027-03-01 at 09:00 KST."""

from sqlalchemy import update

from sallang.core.database import db
from sallang.venue.models import ServiceCapacity, SpecialDate

DEFAULT_PERIODS = {
    "playroom": ("03-10T14:00", "03-10T16:00"),
    "daycare": ("03-10T10:00", "03-10T18:00"),
    "hotel": ("03-10T10:00", "03-13T18:00"),
    "grooming": ("03-10T11:00", "03-10T13:00"),
}
ACTIONS_BY_STATUS = {
    "requested": [],
    "confirmed": ["confirm"],
    "checked_in": ["confirm", "check-in"],
    "completed": ["confirm", "check-in", "check-out"],
    "rejected": ["reject"],
    "cancelled": ["cancel"],
}


def to_instant(venue_time):
    """Convert "03-10T14:00" to an instant in 2027."""
    return f"2027-{venue_time}:00+09:00"


def build_period(start, end):
    return {"startAt": to_instant(start), "endAt": to_instant(end)}


def build_request(dog, service="daycare", start=None, end=None, **fields):
    default_start, default_end = DEFAULT_PERIODS[service]
    period = build_period(start or default_start, end or default_end)
    return {"dogId": str(dog.id), "service": service, **period, **fields}


def post_booking(client, dog, *args, **kwargs):
    return client.post("/bookings", json=build_request(dog, *args, **kwargs))


def post_estimate(client, dog, *args, **kwargs):
    return client.post("/bookings/estimate", json=build_request(dog, *args, **kwargs))


def create_booking(client, dog, *args, **kwargs):
    response = post_booking(client, dog, *args, **kwargs)
    assert response.status_code == 201, response.json
    return response.json


def post_action(client, booking, action, **body):
    return client.post(f"/bookings/{booking['id']}/{action}", json=body)


def advance_booking(staff, booking, status):
    """Take a requested booking to `status`, and return it."""
    for action in ACTIONS_BY_STATUS[status]:
        response = post_action(staff, booking, action, reason="Test")
        assert response.status_code == 200, response.json
        booking = response.json
    return booking


def get_booking(client, booking):
    return client.get(f"/bookings/{booking['id']}").json


def get_error(response):
    return response.status_code, response.json["code"]


def set_capacity(service, capacity):
    db.session.execute(
        update(ServiceCapacity).where(ServiceCapacity.service == service).values(capacity=capacity)
    )


def insert_special_date(day, **columns):
    db.session.add(SpecialDate(date=day, **columns))


def get_bone_balance(client):
    return client.get("/me").json["boneBalance"]


def get_voucher_status(client):
    """Return the status of the client's only voucher."""
    (voucher,) = client.get("/vouchers").json["items"]
    return voucher["status"]


def list_bookings(client, scope="upcoming", **query):
    return client.get("/bookings", query_string={"scope": scope, **query}).json["items"]
