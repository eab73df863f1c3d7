from functools import partial

import pytest

from dev.booking_factories import insert_booking
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_pushes

NORMAL_DAY = {"mood": "great", "meal": "all", "stool": "normal", "nap": "one_hour"}


@pytest.fixture
def booking(commit, dog):
    return commit(insert_booking, dog.id, "checked_in")


def post_logs(user, dogs, **fields):
    body = {"date": "2027-03-01", "dogIds": [str(dog.id) for dog in dogs], **NORMAL_DAY}
    return user.post("/care-logs", json=body | fields)


def list_logs(user, dog):
    return user.get(f"/dogs/{dog.id}/care-logs").json["items"]


def get_roster(staff, date="2027-03-01"):
    """Map each dog's name to whether it has a log."""
    entries = staff.get(f"/staff/care-logs?date={date}").json["items"]
    return {entry["dog"]["name"]: entry["careLog"] is not None for entry in entries}


def test_family_member_reads_log_with_its_author(staff, family_member, dog, booking):
    post_logs(staff, [dog], note=" Played fetch. ")

    (log,) = list_logs(family_member, dog)

    assert log.items() >= (NORMAL_DAY | {"note": "Played fetch.", "authorName": "Hana"}).items()


def test_create_logs_notifies_each_dogs_members(
    staff, family_member, dog, booking, stranger, create_dog, commit, outbox
):
    other_dog = create_dog(stranger)
    commit(insert_booking, other_dog.id, "checked_in")

    post_logs(staff, [dog, other_dog])

    assert len({push.recipient for push in list_pushes(outbox)}) == 3


def test_create_logs_returns_403_for_guardian(owner, dog, booking):
    assert post_logs(owner, [dog]).status_code == 403


def test_list_logs_returns_404_for_stranger(stranger, dog):
    assert stranger.get(f"/dogs/{dog.id}/care-logs").status_code == 404


@pytest.mark.parametrize("date", ["2027-02-28", "2027-03-02"])
def test_create_logs_refuses_date_on_which_dog_was_not_in_care(staff, dog, booking, date):
    assert post_logs(staff, [dog], date=date).json["code"] == "dog_not_checked_in"


def test_create_logs_accepts_dog_checked_out_that_day(staff, dog, booking):
    staff.post(f"/bookings/{booking.id}/check-out")

    assert post_logs(staff, [dog]).status_code == 204


def test_concurrent_teachers_create_one_log(staff, admin, dog, booking):
    responses = run_concurrently([partial(post_logs, user, [dog]) for user in (staff, admin)])

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_update_log_changes_values_without_another_push(staff, owner, dog, booking, outbox):
    post_logs(staff, [dog])

    staff.put(f"/care-logs/{list_logs(owner, dog)[0]['id']}", json=NORMAL_DAY | {"meal": "half"})

    assert list_logs(owner, dog)[0]["meal"] == "half"
    assert len(list_pushes(outbox)) == 1


def test_delete_log_removes_it(staff, owner, dog, booking):
    post_logs(staff, [dog])

    staff.delete(f"/care-logs/{list_logs(owner, dog)[0]['id']}")

    assert list_logs(owner, dog) == []


def test_roster_shows_which_dogs_have_no_log(staff, owner, dog, booking, create_dog, commit):
    commit(insert_booking, create_dog(owner, name="Mochi").id, "checked_in")
    commit(insert_booking, create_dog(owner, name="Arriving").id, "confirmed")
    post_logs(staff, [dog])

    assert get_roster(staff) == {"Bori": True, "Mochi": False}


def test_roster_needs_new_log_on_next_day_of_stay(staff, dog, booking, clock):
    post_logs(staff, [dog])
    clock.freeze_time("2027-03-02T00:00:00+09:00")

    assert get_roster(staff, "2027-03-02") == {"Bori": False}
