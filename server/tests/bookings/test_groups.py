from datetime import date

import pytest

from dev.booking_factories import insert_booking
from dev.reward_factories import insert_voucher
from sallang.core.clock import to_venue_instant
from tests.support.bookings import (
    build_period,
    create_booking,
    get_booking,
    get_error,
    list_bookings,
    post_action,
    post_booking,
    post_estimate,
    set_capacity,
)
from tests.support.notifications import list_pushes

# Every Tuesday and Thursday, after the first date, 03-02.
ADDITIONAL_DAYS = ("03-04", "03-09", "03-11", "03-16", "03-18", "03-23", "03-25")


@pytest.fixture
def group_fields(owner, create_dog):
    """A request for eight dates that adds Mochi, of size S."""
    return {
        "start": "03-02T10:00",
        "end": "03-02T18:00",
        "additionalDogIds": [create_dog(owner, name="Mochi", weight_kg=4).id],
        "additionalPeriods": [
            build_period(f"{day}T10:00", f"{day}T18:00") for day in ADDITIONAL_DAYS
        ],
    }


@pytest.fixture
def first_booking(owner, dog, group_fields):
    return create_booking(owner, dog, **group_fields)


def post_group_action(client, booking, action, **body):
    return client.post(f"/booking-groups/{booking['groupId']}/{action}", json=body)


def test_estimate_totals_every_dog_and_date(owner, dog, group_fields):
    estimate = post_estimate(owner, dog, **group_fields).json

    assert estimate["estimateKrw"] == 440_000
    assert [item["estimate"]["estimateKrw"] for item in estimate["dogs"]] == [240_000, 200_000]


def test_request_creates_one_booking_per_dog_and_date(owner, first_booking):
    assert len(get_booking(owner, first_booking)["groupBookings"]) == 16


def test_one_full_date_books_nothing_and_is_named(
    owner, dog, stranger, create_dog, commit, group_fields
):
    commit(set_capacity, "daycare", 2)
    commit(insert_booking, create_dog(stranger).id, start_at=to_venue_instant(date(2027, 3, 16)))

    response = post_booking(owner, dog, **group_fields)

    assert get_error(response) == (409, "capacity_full")
    assert response.json["details"]["dates"] == ["2027-03-16"]
    assert list_bookings(owner) == []


def test_one_overlap_books_nothing_and_names_the_dog_and_date(owner, dog, group_fields):
    create_booking(owner, dog, "playroom", "03-18T14:00", "03-18T15:00")

    response = post_booking(owner, dog, **group_fields)

    assert response.json["details"] == {"dogName": "Bori", "date": "2027-03-18"}
    assert len(list_bookings(owner)) == 1


def test_repeated_period_is_refused(owner, dog):
    period = build_period("03-10T10:00", "03-10T18:00")

    response = post_booking(owner, dog, additionalPeriods=[period])

    assert get_error(response) == (422, "periods_overlap")


def test_additional_dog_of_another_user_is_not_found(owner, dog, stranger, create_dog):
    response = post_booking(owner, dog, additionalDogIds=[create_dog(stranger).id])

    assert get_error(response) == (404, "not_found")


def test_voucher_discounts_one_day_of_the_most_expensive_dog(owner, dog, commit, group_fields):
    voucher = commit(insert_voucher, owner.id, "daycare")

    create_booking(owner, dog, voucherId=voucher.id, **group_fields)

    assert sum(booking["estimateKrw"] for booking in list_bookings(owner)) == 410_000


def test_group_confirmation_skips_a_cancelled_booking(owner, staff, first_booking):
    post_action(owner, first_booking, "cancel")

    response = post_group_action(staff, first_booking, "confirm")

    assert [booking["status"] for booking in response.json["items"]] == ["confirmed"] * 15


def test_group_confirmation_sends_one_push_per_dog(owner, staff, first_booking, outbox):
    post_group_action(staff, first_booking, "confirm")

    assert len(list_pushes(outbox, owner)) == 2


def test_repeated_group_confirmation_returns_409(staff, first_booking):
    post_group_action(staff, first_booking, "confirm")

    response = post_group_action(staff, first_booking, "confirm")

    assert get_error(response) == (409, "booking_status_changed")


def test_group_rejection_rejects_every_request(owner, staff, first_booking):
    post_group_action(staff, first_booking, "reject")

    assert [booking["status"] for booking in list_bookings(owner, "past")] == ["rejected"] * 16


def test_owner_group_cancellation_keeps_bookings_past_their_deadline(owner, first_booking, clock):
    clock.freeze_time("2027-03-01T12:00:00+09:00")

    post_group_action(owner, first_booking, "cancel")

    assert [booking["startAt"] for booking in list_bookings(owner)] == ["2027-03-02T01:00:00Z"] * 2


def test_family_member_does_not_see_the_groups_other_dogs(family_member, first_booking):
    assert get_booking(family_member, first_booking)["groupBookings"] == []
