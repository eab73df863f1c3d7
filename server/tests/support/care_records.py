from datetime import datetime

from dev.booking_factories import insert_booking


def insert_stay(dog, status="checked_in", service="hotel", start="03-01T09:00", end="03-04T18:00"):
    """`start` and `end` are venue times in 2027."""
    start_at, end_at = (datetime.fromisoformat(f"2027-{text}+09:00") for text in (start, end))
    return insert_booking(dog.id, status, service, start_at, end_at)


def get_care(user, booking):
    return user.get(f"/bookings/{booking.id}/care").json


def put_medicine(user, booking, **fields):
    medicine = {"label": "Ear drops", "times": ["13:00"], **fields}
    return user.put(f"/bookings/{booking.id}/medicines", json={"items": [medicine]})
