from datetime import timedelta

import pytest
from sqlalchemy import update

from sallang.bookings.models import Booking
from sallang.core.database import db
from tests.support.care_records import get_care, insert_stay, put_medicine
from tests.support.diary import add_vaccination, post_reminder


def list_flags(user, booking):
    flags = get_care(user, booking)["vaccinationFlags"]
    return [(flag["vaccine"], flag["problem"]) for flag in flags]


@pytest.fixture
def stay(dog, commit):
    """A confirmed hotel stay from 1 to 4 March."""
    return commit(insert_stay, dog, "confirmed")


@pytest.fixture
def other_vaccinations(owner, dog):
    for vaccine in ("dhppl", "kennel_cough"):
        add_vaccination(owner, dog, vaccine, "2027-12-01")


def test_staff_see_saved_care_sheet_on_booking(owner, staff, dog, stay):
    fields = {"allergies": "Chicken", "contactPhone": "０１０ 2000-1000"}
    owner.put(f"/dogs/{dog.id}/care-sheet", json=fields)

    care_sheet = get_care(staff, stay)["careSheet"]

    assert care_sheet["allergies"] == "Chicken"
    assert care_sheet["contactPhone"] == {
        "number": "+821020001000",
        "displayNumber": "010-2000-1000",
    }


def test_save_care_sheet_returns_422_for_invalid_phone_number(owner, dog):
    response = owner.put(f"/dogs/{dog.id}/care-sheet", json={"vetPhone": "12"})

    assert response.json["details"]["fields"]["vetPhone"]["code"] == "invalid_phone_number"


def test_only_owner_saves_care_sheet(family_member, staff, dog):
    for user in (family_member, staff):
        assert user.put(f"/dogs/{dog.id}/care-sheet", json={}).status_code == 403


def test_only_owner_saves_medicine(family_member, staff, stay):
    for user in (family_member, staff):
        assert put_medicine(user, stay).status_code == 403


def test_care_records_return_404_for_another_family(stranger, dog, stay):
    assert stranger.get(f"/dogs/{dog.id}/care-sheet").status_code == 404
    assert stranger.get(f"/bookings/{stay.id}/care").status_code == 404
    assert put_medicine(stranger, stay).status_code == 404


def test_required_vaccinations_without_record_are_flagged_missing(staff, stay):
    assert list_flags(staff, stay) == [
        ("rabies", "missing"),
        ("dhppl", "missing"),
        ("kennel_cough", "missing"),
    ]


@pytest.mark.usefixtures("other_vaccinations")
@pytest.mark.parametrize(
    ("due_date", "expected_flags"),
    [
        ("2027-02-28", [("rabies", "overdue")]),
        ("2027-03-01", [("rabies", "lapses")]),
        ("2027-03-03", [("rabies", "lapses")]),
        ("2027-03-04", []),
    ],
)
def test_vaccination_due_before_stay_ends_is_flagged(owner, dog, stay, due_date, expected_flags):
    add_vaccination(owner, dog, "rabies", due_date)

    assert list_flags(owner, stay) == expected_flags


@pytest.mark.usefixtures("other_vaccinations")
def test_latest_dated_vaccination_decides_flag(owner, dog, stay):
    add_vaccination(owner, dog, "rabies", "2028-02-01", date="2027-02-01")
    add_vaccination(owner, dog, "rabies", "2027-02-01", date="2026-02-01")

    assert list_flags(owner, stay) == []


@pytest.mark.usefixtures("other_vaccinations")
def test_vaccination_without_due_date_lasts_one_year(owner, dog, stay):
    add_vaccination(owner, dog, "rabies", None, date="2026-03-02")

    assert list_flags(owner, stay) == [("rabies", "lapses")]


def test_medicine_reminder_is_suggested_with_times_within_stay(owner, dog, commit):
    daycare = commit(insert_stay, dog, "confirmed", "daycare")
    reminder = post_reminder(owner, dog, times=["08:00", "13:00", "20:00"]).json

    [suggestion] = get_care(owner, daycare)["suggestedMedicines"]

    assert (suggestion["scheduleId"], suggestion["times"]) == (reminder["id"], ["13:00"])


@pytest.mark.parametrize(
    "fields", [{"kind": "meal"}, {"enabled": False}, {"days": [6]}, {"endDate": "2027-02-28"}]
)
def test_reminder_without_medicine_during_stay_is_not_suggested(owner, dog, stay, fields):
    post_reminder(owner, dog, **fields)

    assert get_care(owner, stay)["suggestedMedicines"] == []


def test_added_suggestion_moves_to_medicines(owner, dog, stay):
    reminder = post_reminder(owner, dog).json

    care = put_medicine(owner, stay, scheduleId=reminder["id"]).json

    assert [medicine["label"] for medicine in care["medicines"]] == ["Ear drops"]
    assert care["suggestedMedicines"] == []


def test_replace_medicines_returns_422_for_time_outside_stay(owner, dog, commit):
    daycare = commit(insert_stay, dog, "confirmed", "daycare")

    response = put_medicine(owner, daycare, times=["13:00", "20:00"])

    assert (response.status_code, response.json["details"]["time"]) == (422, "20:00")


def test_replace_medicines_keeps_saved_time_after_stay_is_shortened(owner, stay, commit):
    put_medicine(owner, stay, times=["20:00"])
    shortening = update(Booking).values(end_at=stay.start_at + timedelta(hours=2))
    commit(db.session.execute, shortening)

    assert put_medicine(owner, stay, times=["20:00"], label="Eye drops").status_code == 200


def test_replace_medicines_returns_409_after_stay(owner, dog, commit):
    assert put_medicine(owner, commit(insert_stay, dog, "cancelled")).status_code == 409
