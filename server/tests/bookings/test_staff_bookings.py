from datetime import date

import pytest

from dev.reward_factories import insert_voucher
from tests.support.bookings import (
    advance_booking,
    build_period,
    build_request,
    create_booking,
    get_bone_balance,
    get_booking,
    get_error,
    insert_special_date,
    post_action,
    set_capacity,
)


@pytest.fixture
def stay(owner, dog, staff):
    """Three confirmed hotel nights, from 03-10 10:00 to 03-13 18:00."""
    return advance_booking(staff, create_booking(owner, dog, "hotel"), "confirmed")


@pytest.fixture
def other_dog(stranger, create_dog):
    return create_dog(stranger)


def post_customer_booking(staff, dog, *args, **kwargs):
    return staff.post("/staff/bookings", json=build_request(dog, *args, **kwargs))


def post_reschedule(staff, booking, start, end, **fields):
    return post_action(staff, booking, "reschedule", **build_period(start, end), **fields)


def test_customer_booking_is_confirmed_in_the_owners_name(staff, owner, dog):
    booking = post_customer_booking(staff, dog).json

    assert (booking["status"], booking["userId"]) == ("confirmed", str(owner.id))


def test_customer_booking_names_the_staff_member_in_the_timeline(staff, owner, dog):
    booking = post_customer_booking(staff, dog).json

    assert [entry["actorName"] for entry in get_booking(owner, booking)["timeline"]] == ["Hana"] * 2


def test_walk_in_is_booked_from_an_earlier_time_and_checked_in(staff, dog):
    response = post_customer_booking(
        staff, dog, "daycare", "03-01T08:30", "03-01T18:00", checkIn=True
    )

    assert response.json["status"] == "checked_in"


@pytest.mark.parametrize(("override_capacity", "expected_status"), [(False, 409), (True, 201)])
def test_customer_booking_exceeds_capacity_only_on_request(
    staff, dog, stranger, other_dog, commit, override_capacity, expected_status
):
    commit(set_capacity, "daycare", 1)
    create_booking(stranger, other_dog)

    response = post_customer_booking(staff, dog, overrideCapacity=override_capacity)

    assert response.status_code == expected_status


def test_guardian_cannot_override_capacity(owner, dog, stranger, other_dog, commit):
    commit(set_capacity, "daycare", 1)
    create_booking(stranger, other_dog)

    response = owner.post("/bookings", json=build_request(dog, overrideCapacity=True))

    assert get_error(response) == (409, "capacity_full")


def test_customer_booking_refuses_dogs_of_different_owners(staff, dog, other_dog):
    response = post_customer_booking(staff, dog, additionalDogIds=[other_dog.id])

    assert get_error(response) == (422, "owners_differ")


def test_reschedule_recalculates_the_estimate(staff, stay):
    booking = post_reschedule(staff, stay, "03-10T10:00", "03-14T12:00").json

    assert (booking["endAt"], booking["estimateKrw"]) == ("2027-03-14T03:00:00Z", 200_000)


def test_reschedule_estimate_changes_nothing(staff, stay):
    period = build_period("03-10T10:00", "03-14T12:00")

    response = post_action(staff, stay, "reschedule-estimate", **period)

    assert response.json["estimate"]["estimateKrw"] == 200_000
    assert get_booking(staff, stay)["estimateKrw"] == 150_000


def test_reschedule_keeps_the_voucher(owner, dog, staff, commit):
    voucher = commit(insert_voucher, owner.id, "hotel")
    booking = create_booking(owner, dog, "hotel", voucherId=voucher.id)

    response = post_reschedule(staff, booking, "03-10T10:00", "03-12T12:00")

    assert response.json["estimateKrw"] == 50_000


def test_stay_in_progress_can_be_extended(staff, stay, clock):
    post_action(staff, stay, "check-in")
    clock.freeze_time("2027-03-12T15:00:00+09:00")

    response = post_reschedule(staff, stay, "03-10T10:00", "03-15T12:00")

    assert (response.json["status"], response.json["unitCount"]) == ("checked_in", 5)


@pytest.mark.parametrize(("override_capacity", "expected_status"), [(False, 409), (True, 200)])
def test_extension_into_a_full_night_needs_the_override(
    staff, stay, stranger, other_dog, commit, override_capacity, expected_status
):
    commit(set_capacity, "hotel", 1)
    create_booking(stranger, other_dog, "hotel", "03-13T10:00", "03-14T10:00")

    response = post_reschedule(
        staff, stay, "03-10T10:00", "03-14T12:00", overrideCapacity=override_capacity
    )

    assert response.status_code == expected_status


def test_stay_on_a_date_that_closed_later_can_be_shortened(staff, stay, commit):
    commit(insert_special_date, date(2027, 3, 10), closed_services=["hotel"])

    assert post_reschedule(staff, stay, "03-10T10:00", "03-11T12:00").status_code == 200


def test_reschedule_into_another_booking_of_the_dog_is_refused(owner, dog, staff, stay):
    create_booking(owner, dog, "daycare", "03-14T10:00", "03-14T18:00")

    response = post_reschedule(staff, stay, "03-10T10:00", "03-15T12:00")

    assert get_error(response) == (409, "booking_overlap")


def test_completed_stay_cannot_be_rescheduled(staff, stay):
    post_action(staff, stay, "check-in")
    post_action(staff, stay, "check-out")

    response = post_reschedule(staff, stay, "03-10T10:00", "03-15T12:00")

    assert get_error(response) == (409, "booking_status_changed")


def test_second_check_out_after_an_undo_grants_no_more_bones(owner, staff, stay):
    for action in ("check-in", "check-out", "undo-check-out", "check-out"):
        assert post_action(staff, stay, action).status_code == 200

    assert get_bone_balance(owner) == 50


def test_check_out_cannot_be_undone_after_24_hours(staff, stay, clock):
    post_action(staff, stay, "check-in")
    post_action(staff, stay, "check-out")
    clock.freeze_time("2027-03-02T09:00:01+09:00")

    assert get_error(post_action(staff, stay, "undo-check-out")) == (409, "undo_unavailable")


def test_undoing_a_check_out_respects_capacity(staff, stay, stranger, other_dog, commit):
    commit(set_capacity, "hotel", 1)
    post_action(staff, stay, "check-in")
    post_action(staff, stay, "check-out")
    create_booking(stranger, other_dog, "hotel")

    assert get_error(post_action(staff, stay, "undo-check-out")) == (409, "capacity_full")
