"""An account can have 180 units of one service awaiting an answer."""

from functools import partial

import pytest

from tests.support.bookings import (
    build_request,
    create_booking,
    get_error,
    list_bookings,
    post_action,
    post_booking,
)
from tests.support.concurrency import run_concurrently

THIRTY_NIGHTS = ("hotel", "04-01T10:00", "05-01T10:00")
ONE_NIGHT = ("hotel", "03-10T10:00", "03-11T10:00")


@pytest.fixture
def requests_for_150_nights(owner, create_dog):
    first_dog, *other_dogs = [create_dog(owner) for _ in range(5)]
    other_ids = [str(dog.id) for dog in other_dogs]
    create_booking(owner, first_dog, *THIRTY_NIGHTS, additionalDogIds=other_ids)


@pytest.fixture
def request_at_limit(owner, dog, requests_for_150_nights):
    return create_booking(owner, dog, *THIRTY_NIGHTS)


def test_request_beyond_180_units_is_refused(owner, dog, request_at_limit):
    response = post_booking(owner, dog, *ONE_NIGHT)

    assert get_error(response) == (409, "request_limit_reached")
    assert len(list_bookings(owner)) == 6


def test_confirmed_booking_does_not_count(owner, dog, staff, request_at_limit):
    post_action(staff, request_at_limit, "confirm")

    assert post_booking(owner, dog, *ONE_NIGHT).status_code == 201


def test_limit_does_not_apply_to_another_service(owner, dog, request_at_limit):
    assert post_booking(owner, dog, "daycare").status_code == 201


def test_limit_does_not_apply_to_another_account(stranger, create_dog, request_at_limit):
    assert post_booking(stranger, create_dog(stranger), *ONE_NIGHT).status_code == 201


def test_staff_can_book_for_a_customer_at_the_limit(staff, dog, request_at_limit):
    assert staff.post("/staff/bookings", json=build_request(dog, *ONE_NIGHT)).status_code == 201


def test_concurrent_requests_do_not_exceed_the_limit(owner, create_dog, requests_for_150_nights):
    calls = [partial(post_booking, owner, create_dog(owner), *THIRTY_NIGHTS) for _ in range(3)]

    responses = run_concurrently(calls)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
