from functools import partial
from uuid import uuid4

import pytest

from sallang.users.models import UserRole
from tests.support.care_records import get_care, insert_stay, put_medicine
from tests.support.concurrency import run_concurrently
from tests.support.diary import post_reminder
from tests.support.notifications import list_pushes

SCHEDULE_ID = str(uuid4())
DOSE = {"scheduleId": SCHEDULE_ID, "date": "2027-03-01", "time": "13:00"}


def post_venue_dose(user, booking, **fields):
    return user.post(f"/bookings/{booking.id}/doses", json=DOSE | fields)


def post_home_dose(user, dog, **fields):
    return user.post(f"/dogs/{dog.id}/doses", json=DOSE | fields)


def list_records(user, dog):
    return user.get(f"/dogs/{dog.id}/doses?date=2027-03-01").json["items"]


def list_due_times(staff):
    return [dose["time"] for dose in staff.get("/staff/doses").json["items"]]


def get_board_booking(staff):
    [booking] = staff.get("/staff/board").json["items"]
    return booking


@pytest.fixture
def stay(owner, dog, commit):
    """A checked-in hotel stay from 1 March 09:00 to 4 March 18:00, with three doses a day."""
    booking = commit(insert_stay, dog)
    put_medicine(owner, booking, scheduleId=SCHEDULE_ID, times=["08:00", "13:00", "20:00"])
    return booking


@pytest.fixture
def reminder(owner, dog):
    return post_reminder(owner, dog, id=SCHEDULE_ID, days=[1]).json


@pytest.mark.usefixtures("stay")
@pytest.mark.parametrize(
    ("now", "expected_times"),
    [
        ("2027-03-01T09:00", ["13:00", "20:00"]),
        ("2027-03-02T00:00", ["08:00", "13:00", "20:00"]),
        ("2027-03-04T09:00", ["08:00", "13:00"]),
        ("2027-03-04T20:00", ["08:00", "13:00", "20:00"]),
    ],
    ids=["arrival", "full_day", "departure", "late_pick_up"],
)
def test_list_venue_doses_covers_time_at_venue(staff, clock, now, expected_times):
    clock.freeze_time(f"{now}+09:00")

    assert list_due_times(staff) == expected_times


def test_list_venue_doses_skips_unscheduled_weekday(owner, staff, stay):
    put_medicine(owner, stay, days=[2])

    assert list_due_times(staff) == []


def test_list_venue_doses_keeps_recorded_dose_after_check_out(staff, stay, clock):
    clock.freeze_time("2027-03-01T13:04:00+09:00")
    post_venue_dose(staff, stay)

    staff.post(f"/bookings/{stay.id}/check-out")

    assert list_due_times(staff) == ["13:00"]


def test_list_venue_doses_omits_home_dose_on_day_after_early_check_out(
    owner, staff, dog, stay, clock
):
    staff.post(f"/bookings/{stay.id}/check-out")
    post_reminder(owner, dog, id=SCHEDULE_ID, days=[2])
    clock.freeze_time("2027-03-02T13:04:00+09:00")

    assert post_home_dose(owner, dog, date="2027-03-02").status_code == 201
    assert list_due_times(staff) == []


def test_list_venue_doses_runs_three_statements(
    owner, staff, create_dog, commit, record_statements
):
    for _ in range(3):
        put_medicine(owner, commit(insert_stay, create_dog(owner)))

    with record_statements() as statements:
        assert len(list_due_times(staff)) == 3

    assert len(statements) == 3


def test_venue_doses_are_refused_for_guardians(owner, stay):
    assert owner.get("/staff/doses").status_code == 403
    assert post_venue_dose(owner, stay).status_code == 403


def test_family_sees_who_gave_venue_dose_and_when(staff, family_member, stay, clock):
    clock.freeze_time("2027-03-01T13:04:00+09:00")

    post_venue_dose(staff, stay)

    record = get_care(family_member, stay)["dueDoses"][0]["record"]
    assert (record["givenByName"], record["givenAt"]) == ("Hana", "2027-03-01T04:04:00Z")


def test_venue_dose_notifies_family(staff, family_member, stay, outbox):
    post_venue_dose(staff, stay)

    [push] = list_pushes(outbox, family_member)
    assert "Ear drops, given by Hana" in push.text


def test_dose_of_previous_day_is_listed_as_earlier(owner, staff, stay, clock):
    record = post_venue_dose(staff, stay).json
    clock.freeze_time("2027-03-02T09:00:00+09:00")

    assert [dose["id"] for dose in get_care(owner, stay)["earlierDoses"]] == [record["id"]]


def test_concurrent_teachers_create_one_record(owner, dog, stay, create_user):
    teachers = [create_user(role=UserRole.STAFF) for _ in range(6)]

    responses = run_concurrently([partial(post_venue_dose, teacher, stay) for teacher in teachers])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert len(list_records(owner, dog)) == 1


@pytest.mark.parametrize("fields", [{"time": "08:00"}, {"time": "14:00"}, {"date": "2027-03-02"}])
def test_record_venue_dose_returns_409_when_not_due(staff, stay, fields):
    assert post_venue_dose(staff, stay, **fields).json["code"] == "dose_not_due"


def test_record_venue_dose_returns_409_before_check_in(owner, staff, dog, commit):
    booking = commit(insert_stay, dog, "confirmed")
    put_medicine(owner, booking, scheduleId=SCHEDULE_ID)

    assert post_venue_dose(staff, booking).json["code"] == "dog_not_checked_in"


def test_editing_medicine_keeps_dose_record(owner, staff, stay):
    post_venue_dose(staff, stay)

    care = put_medicine(owner, stay, scheduleId=SCHEDULE_ID, label="Ear tablets").json

    assert care["dueDoses"][0]["record"]["givenByName"] == "Hana"


@pytest.mark.usefixtures("reminder")
def test_duplicate_home_dose_error_names_the_first_giver(owner, family_member, dog):
    post_home_dose(family_member, dog)

    response = post_home_dose(owner, dog)

    assert (response.status_code, response.json["details"]["givenByName"]) == (409, "Minjun")


@pytest.mark.usefixtures("reminder")
def test_venue_dose_counts_for_reminder_it_was_prefilled_from(owner, staff, dog, stay):
    post_venue_dose(staff, stay)

    assert post_home_dose(owner, dog).json["code"] == "dose_already_given"


@pytest.mark.usefixtures("reminder")
@pytest.mark.parametrize(
    "fields", [{"time": "14:00"}, {"date": "2027-03-02"}, {"date": "2027-03-08"}]
)
def test_record_home_dose_returns_409_when_not_due(owner, dog, fields):
    assert post_home_dose(owner, dog, **fields).json["code"] == "dose_not_due"


@pytest.mark.usefixtures("reminder")
def test_home_dose_is_undone_only_by_its_giver(owner, family_member, staff, stranger, dog):
    path = f"/doses/{post_home_dose(family_member, dog).json['id']}"

    statuses = [user.delete(path).status_code for user in (stranger, staff, owner, family_member)]

    assert statuses == [404, 403, 403, 204]
    assert list_records(owner, dog) == []


def test_board_shows_earliest_dose_not_yet_given(staff, stay):
    assert get_board_booking(staff)["nextDoseTime"] == "13:00"

    post_venue_dose(staff, stay)

    assert get_board_booking(staff)["nextDoseTime"] == "20:00"


@pytest.mark.usefixtures("stay")
def test_board_reports_allergies(owner, staff, dog):
    owner.put(f"/dogs/{dog.id}/care-sheet", json={"allergies": "Chicken"})

    assert get_board_booking(staff)["hasAllergies"] is True


def test_daycare_dose_is_due_when_pick_up_time_precedes_drop_off_time(owner, dog, staff, commit):
    booking = commit(insert_stay, dog, service="daycare", start="03-01T12:00", end="03-02T10:00")

    put_medicine(owner, booking, times=["13:00"])

    assert list_due_times(staff) == ["13:00"]
