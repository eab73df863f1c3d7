import pytest
from sqlalchemy import delete

from dev.reward_factories import insert_voucher
from sallang.bookings.ownership import (
    release_user_bookings,
    transfer_bookings,
)
from sallang.core.database import db
from sallang.core.errors import ConflictError
from sallang.dog_profiles.deletion import delete_dog
from sallang.dogs.models import Dog
from sallang.users.models import User
from tests.support.bookings import (
    advance_booking,
    create_booking,
    get_booking,
    get_voucher_status,
    post_action,
)
from tests.support.notifications import list_inbox


def delete_user_and_dog(user_id, dog_id):
    release_user_bookings(user_id)
    db.session.execute(delete(Dog).where(Dog.id == dog_id))
    db.session.execute(delete(User).where(User.id == user_id))


def test_dog_deletion_cancels_open_bookings_and_returns_vouchers(owner, dog, commit):
    booking = create_booking(owner, dog, voucherId=commit(insert_voucher, owner.id, "daycare").id)

    commit(delete_dog, dog.id, owner.id)

    assert get_booking(owner, booking)["status"] == "cancelled"
    assert get_voucher_status(owner) == "active"


def test_dog_deletion_notifies_staff_of_the_cancellation(owner, dog, staff, commit):
    create_booking(owner, dog)

    commit(delete_dog, dog.id, owner.id)

    assert [item["type"] for item in list_inbox(staff)] == ["staff_booking_withdrawn"]


def test_dog_deletion_is_refused_while_checked_in(owner, dog, staff, commit):
    advance_booking(staff, create_booking(owner, dog), "checked_in")

    with pytest.raises(ConflictError, match="is checked in"):
        commit(delete_dog, dog.id, owner.id)


def test_account_deletion_keeps_past_bookings_without_personal_data(owner, dog, staff, commit):
    booking = create_booking(owner, dog, note="Call Jiwoo")
    post_action(staff, booking, "confirm", estimateKrw=20_000, reason="Jiwoo is a regular")
    post_action(staff, booking, "cancel", reason="Jiwoo called about Bori")

    commit(delete_user_and_dog, owner.id, dog.id)

    response = staff.get(f"/bookings/{booking['id']}")
    assert response.json["estimateKrw"] == 20_000
    assert "Jiwoo" not in response.text
    assert "Bori" not in response.text


def test_transfer_makes_the_target_user_the_bookings_owner(owner, dog, stranger, commit):
    booking = create_booking(owner, dog)

    commit(transfer_bookings, owner.id, stranger.id)

    assert get_booking(stranger, booking)["isOwner"] is True


def test_dog_deletion_adds_the_cancellation_to_the_timeline(owner, dog, commit):
    booking = create_booking(owner, dog)

    commit(delete_dog, dog.id, owner.id)

    timeline = get_booking(owner, booking)["timeline"]
    assert [entry["type"] for entry in timeline] == ["requested", "cancelled"]


def test_dog_deletion_keeps_a_completed_booking_and_its_used_voucher(owner, dog, staff, commit):
    booking = create_booking(owner, dog, voucherId=commit(insert_voucher, owner.id, "daycare").id)
    advance_booking(staff, booking, "completed")

    commit(delete_dog, dog.id, owner.id)

    assert get_booking(owner, booking)["status"] == "completed"
    assert get_voucher_status(owner) == "used"
