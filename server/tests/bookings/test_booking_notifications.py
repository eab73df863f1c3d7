import pytest

from dev.reward_factories import insert_voucher
from sallang.bookings.tasks import reject_stale_requests, send_booking_reminders
from tests.support.bookings import (
    advance_booking,
    create_booking,
    get_booking,
    get_voucher_status,
    post_action,
)
from tests.support.notifications import list_notification_types


@pytest.mark.parametrize(
    ("status", "expected_types"),
    [
        ("rejected", ["booking_rejected"]),
        ("cancelled", ["booking_cancelled"]),
        ("completed", ["booking_confirmed", "booking_checked_in", "booking_completed"]),
    ],
)
def test_each_change_notifies_the_owner_and_the_family(
    owner, family_member, dog, staff, status, expected_types
):
    advance_booking(staff, create_booking(owner, dog), status)

    assert list_notification_types(owner) == expected_types
    assert list_notification_types(family_member) == expected_types


def test_undo_notifies_the_owner(owner, dog, staff):
    booking = advance_booking(staff, create_booking(owner, dog), "checked_in")

    post_action(staff, booking, "undo-check-in")

    assert list_notification_types(owner)[-1] == "booking_changed"


def test_request_and_cancellation_notify_staff(owner, dog, staff):
    post_action(owner, create_booking(owner, dog), "cancel")

    assert list_notification_types(staff) == ["staff_booking_requested", "staff_booking_cancelled"]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-10T17:59:59+09:00", "requested"), ("2027-03-10T18:00:00+09:00", "rejected")],
)
def test_unanswered_request_is_rejected_at_its_end_time(owner, dog, clock, now, expected_status):
    booking = create_booking(owner, dog)
    clock.freeze_time(now)

    reject_stale_requests()

    assert get_booking(owner, booking)["status"] == expected_status


def test_expired_request_returns_its_voucher(owner, dog, clock, commit):
    create_booking(owner, dog, voucherId=commit(insert_voucher, owner.id, "daycare").id)
    clock.freeze_time("2027-03-11T00:00:00+09:00")

    reject_stale_requests()

    assert get_voucher_status(owner) == "active"


@pytest.mark.parametrize(
    ("status", "day", "expected_count"),
    [("confirmed", "03-09", 1), ("confirmed", "03-08", 0), ("requested", "03-09", 0)],
)
def test_confirmed_booking_is_reminded_once_the_day_before(
    owner, dog, staff, clock, status, day, expected_count
):
    advance_booking(staff, create_booking(owner, dog), status)

    for hour in (10, 11):
        clock.freeze_time(f"2027-{day}T{hour}:00:00+09:00")
        send_booking_reminders()

    assert list_notification_types(owner).count("booking_tomorrow") == expected_count
