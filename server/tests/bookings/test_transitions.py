from collections import Counter
from functools import partial

import pytest

from tests.support.bookings import (
    ACTIONS_BY_STATUS,
    advance_booking,
    create_booking,
    get_bone_balance,
    get_booking,
    get_error,
    post_action,
)
from tests.support.concurrency import run_concurrently

STAFF_ACTIONS = ("confirm", "reject", "check-in", "check-out", "undo-check-in", "undo-check-out")
ALLOWED_TRANSITIONS = {
    ("requested", "confirm"): "confirmed",
    ("requested", "reject"): "rejected",
    ("requested", "cancel"): "cancelled",
    ("confirmed", "cancel"): "cancelled",
    ("confirmed", "check-in"): "checked_in",
    ("checked_in", "check-out"): "completed",
    ("checked_in", "undo-check-in"): "confirmed",
    ("completed", "undo-check-out"): "checked_in",
}
REFUSED_TRANSITIONS = [
    (status, action)
    for status in ACTIONS_BY_STATUS
    for action in (*STAFF_ACTIONS, "cancel")
    if (status, action) not in ALLOWED_TRANSITIONS
]


@pytest.fixture
def booking(owner, dog):
    return create_booking(owner, dog)


@pytest.mark.parametrize(("status", "action"), ALLOWED_TRANSITIONS)
def test_allowed_transition_sets_the_status(staff, booking, status, action):
    advance_booking(staff, booking, status)

    response = post_action(staff, booking, action, reason="No-show")

    assert response.json["status"] == ALLOWED_TRANSITIONS[status, action]


@pytest.mark.parametrize(("status", "action"), REFUSED_TRANSITIONS)
def test_transition_from_a_stale_status_returns_409(staff, booking, status, action):
    advance_booking(staff, booking, status)

    response = post_action(staff, booking, action, reason="No-show")

    assert get_error(response) == (409, "booking_status_changed")


@pytest.mark.parametrize("action", STAFF_ACTIONS)
def test_owner_cannot_take_a_staff_action(owner, booking, action):
    assert post_action(owner, booking, action).status_code == 403


def test_timeline_records_who_changed_the_booking_and_when(owner, staff, booking, clock):
    clock.freeze_time("2027-03-01T10:00:00+09:00")
    post_action(staff, booking, "reject", reason="Closed for cleaning")

    assert get_booking(owner, booking)["timeline"] == [
        {
            "type": "requested",
            "actorName": "Jiwoo",
            "reason": "",
            "createdAt": "2027-03-01T00:00:00Z",
        },
        {
            "type": "rejected",
            "actorName": "Hana",
            "reason": "Closed for cleaning",
            "createdAt": "2027-03-01T01:00:00Z",
        },
    ]


def test_adjusted_estimate_keeps_both_amounts_and_the_reason(owner, staff, booking):
    post_action(staff, booking, "confirm", estimateKrw=25_000, reason="Regular guest")

    detail = get_booking(owner, booking)

    assert (detail["estimateKrw"], detail["adjustmentReason"]) == (25_000, "Regular guest")
    assert detail["calculatedEstimate"]["estimateKrw"] == 30_000


def test_adjusted_estimate_requires_a_reason(staff, booking):
    response = post_action(staff, booking, "confirm", estimateKrw=25_000, reason=" ")

    assert get_error(response) == (422, "reason_required")


@pytest.mark.parametrize(
    ("now", "expected_can_cancel", "expected_status"),
    [("2027-03-05T10:00:00+09:00", True, 200), ("2027-03-05T10:00:01+09:00", False, 409)],
)
def test_owner_can_cancel_until_exactly_24_hours_before_the_start(
    owner, dog, clock, now, expected_can_cancel, expected_status
):
    booking = create_booking(owner, dog, "daycare", "03-06T10:00", "03-06T18:00")
    clock.freeze_time(now)

    assert get_booking(owner, booking)["canCancel"] is expected_can_cancel
    assert post_action(owner, booking, "cancel").status_code == expected_status


def test_staff_can_cancel_after_the_deadline(staff, booking, clock):
    clock.freeze_time("2027-03-10T12:00:00+09:00")

    assert post_action(staff, booking, "cancel", reason="No-show").json["status"] == "cancelled"


def test_staff_cancellation_refuses_a_blank_reason(staff, booking):
    assert get_error(post_action(staff, booking, "cancel", reason=" ")) == (422, "reason_required")


def test_family_member_cannot_cancel(family_member, booking):
    assert get_error(post_action(family_member, booking, "cancel")) == (403, "owner_only")


def test_stranger_cannot_cancel(stranger, booking):
    assert get_error(post_action(stranger, booking, "cancel")) == (404, "not_found")


def test_concurrent_confirmation_and_rejection_apply_only_one(staff, admin, booking):
    responses = run_concurrently(
        [
            partial(post_action, staff, booking, "confirm"),
            partial(post_action, admin, booking, "reject"),
        ]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 1}


@pytest.mark.parametrize(
    ("service", "expected_bones"),
    [("daycare", 50), ("hotel", 50), ("playroom", 0), ("grooming", 0)],
)
def test_check_out_grants_bones_for_a_stay(owner, dog, staff, service, expected_bones):
    advance_booking(staff, create_booking(owner, dog, service), "completed")

    assert get_bone_balance(owner) == expected_bones


def test_concurrent_check_outs_grant_bones_once(owner, staff, booking):
    advance_booking(staff, booking, "checked_in")

    run_concurrently([partial(post_action, staff, booking, "check-out")] * 5)

    assert get_bone_balance(owner) == 50
