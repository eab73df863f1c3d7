from collections import Counter
from datetime import date
from functools import partial

import pytest

from dev.reward_factories import insert_voucher
from tests.support.bookings import (
    advance_booking,
    build_period,
    create_booking,
    get_error,
    get_voucher_status,
    insert_special_date,
    post_action,
    post_booking,
    post_estimate,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def voucher_id(owner, commit):
    return str(commit(insert_voucher, owner.id, "hotel").id)


@pytest.fixture
def booking(owner, dog, voucher_id):
    return create_booking(owner, dog, "hotel", voucherId=voucher_id)


def test_voucher_takes_one_night_off_the_estimate(booking):
    assert booking["estimateKrw"] == 100_000


def test_cafe_voucher_covers_one_playroom_hour(owner, dog, commit):
    voucher = commit(insert_voucher, owner.id, "cafe")

    assert post_estimate(owner, dog, "playroom", voucherId=voucher.id).json["estimateKrw"] == 5_000


def test_estimate_offers_the_voucher_that_expires_first(owner, dog, voucher_id, commit):
    older_voucher = commit(insert_voucher, owner.id, "hotel", age_days=10)
    commit(insert_voucher, owner.id, "hotel", age_days=61)

    offered_voucher = post_estimate(owner, dog, "hotel").json["availableVoucher"]

    assert offered_voucher["id"] == str(older_voucher.id)


@pytest.mark.parametrize(
    ("status", "expected_voucher_status"),
    [
        ("requested", "reserved"),
        ("confirmed", "used"),
        ("rejected", "active"),
        ("cancelled", "active"),
    ],
)
def test_voucher_follows_its_booking(owner, staff, booking, status, expected_voucher_status):
    advance_booking(staff, booking, status)

    assert get_voucher_status(owner) == expected_voucher_status


def test_owner_cancellation_returns_a_used_voucher(owner, staff, booking):
    advance_booking(staff, booking, "confirmed")

    post_action(owner, booking, "cancel", returnVoucher=False)

    assert get_voucher_status(owner) == "active"


def test_staff_can_withhold_the_voucher_when_they_cancel(owner, staff, booking):
    post_action(staff, booking, "cancel", reason="No-show", returnVoucher=False)

    assert get_voucher_status(owner) == "used"


def test_reserved_voucher_is_usable_only_after_a_rejection(owner, dog, staff, booking, voucher_id):
    post_second = partial(
        post_booking, owner, dog, "hotel", "03-20T10:00", "03-21T18:00", voucherId=voucher_id
    )

    assert get_error(post_second()) == (409, "voucher_reserved")
    post_action(staff, booking, "reject")
    assert post_second().status_code == 201


def test_concurrent_requests_use_a_voucher_once(owner, dog, voucher_id):
    periods = [(f"03-{day}T12:00", f"03-{day + 1}T11:00") for day in range(10, 15)]

    responses = run_concurrently(
        [
            partial(post_booking, owner, dog, "hotel", *period, voucherId=voucher_id)
            for period in periods
        ]
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 4}


def test_refused_request_leaves_the_voucher_active(owner, dog, voucher_id):
    create_booking(owner, dog, "daycare")

    assert post_booking(owner, dog, "hotel", voucherId=voucher_id).status_code == 409
    assert get_voucher_status(owner) == "active"


def test_voucher_for_another_service_is_refused(owner, dog, voucher_id):
    response = post_booking(owner, dog, "daycare", voucherId=voucher_id)

    assert get_error(response) == (409, "voucher_service_mismatch")


def test_another_users_voucher_is_not_found(stranger, create_dog, voucher_id):
    response = post_booking(stranger, create_dog(stranger), "hotel", voucherId=voucher_id)

    assert get_error(response) == (404, "not_found")


def test_voucher_is_refused_for_a_stay_across_an_excluded_date(owner, dog, voucher_id, commit):
    commit(insert_special_date, date(2027, 3, 11), accepts_vouchers=False)

    response = post_booking(owner, dog, "hotel", voucherId=voucher_id)

    assert get_error(response) == (409, "voucher_not_accepted")


def test_reschedule_estimate_omits_the_voucher_on_an_excluded_date(staff, booking, commit):
    commit(insert_special_date, date(2027, 3, 20), accepts_vouchers=False)
    period = build_period("03-19T10:00", "03-22T18:00")

    plan = post_action(staff, booking, "reschedule-estimate", **period).json

    assert (plan["returnsVoucher"], plan["estimate"]["estimateKrw"]) == (True, 150_000)


@pytest.mark.parametrize("status", ["requested", "confirmed"])
def test_reschedule_to_an_excluded_date_returns_the_voucher(owner, staff, booking, commit, status):
    advance_booking(staff, booking, status)
    commit(insert_special_date, date(2027, 3, 20), accepts_vouchers=False)
    period = build_period("03-19T10:00", "03-22T18:00")

    moved_booking = post_action(staff, booking, "reschedule", **period).json

    assert (moved_booking["voucherId"], moved_booking["estimateKrw"]) == (None, 150_000)
    assert get_voucher_status(owner) == "active"


def test_reschedule_keeps_the_voucher_if_a_booked_date_was_excluded_later(
    staff, booking, voucher_id, commit
):
    commit(insert_special_date, date(2027, 3, 11), accepts_vouchers=False)
    period = build_period("03-10T10:00", "03-12T18:00")

    moved_booking = post_action(staff, booking, "reschedule", **period).json

    assert (moved_booking["voucherId"], moved_booking["estimateKrw"]) == (voucher_id, 50_000)
