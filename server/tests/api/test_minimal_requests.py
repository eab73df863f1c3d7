"""The calls that other programs make, each with the fewest fields that the API accepts."""

import json
from io import BytesIO

import pytest

from dev.booking_factories import insert_booking
from tests.support.bookings import create_booking
from tests.support.images import encode_photo


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("confirm", "confirmed"), ("reject", "rejected"), ("cancel", "cancelled")],
)
def test_staff_booking_action_needs_no_body(owner, dog, staff, action, expected_status):
    booking = create_booking(owner, dog)

    assert staff.post(f"/bookings/{booking['id']}/{action}").json["status"] == expected_status


def test_owner_cancellation_needs_no_body(owner, dog):
    booking = create_booking(owner, dog)

    assert owner.post(f"/bookings/{booking['id']}/cancel").json["status"] == "cancelled"


@pytest.mark.parametrize("encode_ids", [list, ",".join, json.dumps])
def test_upload_media_reads_each_encoding_of_dog_ids(owner, create_dog, staff, commit, encode_ids):
    dogs = [create_dog(owner), create_dog(owner)]
    for dog in dogs:
        commit(insert_booking, dog.id, status="checked_in")
    dog_ids = sorted(str(dog.id) for dog in dogs)
    form = {"file": (BytesIO(encode_photo()), "photo.jpg"), "dogIds": encode_ids(dog_ids)}

    items = staff.post("/media", data=form).json["items"]

    assert sorted(item["dogId"] for item in items) == dog_ids
