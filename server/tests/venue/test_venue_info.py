import pytest

HOURS = {
    "weekday": {"opensAt": "08:00", "closesAt": "22:00"},
    "weekend": {"opensAt": "10:00", "closesAt": "22:00"},
}
PLAYROOM_HOURS = {
    "weekday": {"opensAt": "09:00", "closesAt": "21:30"},
    "weekend": {"opensAt": "10:00", "closesAt": "21:30"},
}
CAPACITY = {"playroom": 12, "daycare": 25, "hotel": 10, "grooming": 1, "groomingDurationMin": 120}


def update_venue(client, **fields):
    body = {"hours": HOURS, "playroomHours": PLAYROOM_HOURS, "contacts": {}}
    return client.put("/venue", json=body | fields)


def test_new_installation_has_the_default_hours(owner):
    venue = owner.get("/venue").json

    assert (venue["hours"], venue["playroomHours"]) == (HOURS, PLAYROOM_HOURS)


def test_new_installation_has_no_contacts_or_special_dates(owner):
    venue = owner.get("/venue").json

    assert venue["contacts"] == {"generalPhone": None, "groomingPhone": None}
    assert (venue["socialHandle"], venue["address"], venue["specialDates"]) == (None, None, [])


@pytest.mark.parametrize(
    ("now", "expected_is_open", "expected_changes_at"),
    [
        ("2027-03-05T07:59:59+09:00", False, "2027-03-05T08:00:00+09:00"),
        ("2027-03-05T08:00:00+09:00", True, "2027-03-05T22:00:00+09:00"),
        ("2027-03-05T22:00:00+09:00", False, "2027-03-06T10:00:00+09:00"),
        ("2027-03-06T09:00:00+09:00", False, "2027-03-06T10:00:00+09:00"),
    ],
)
def test_open_status_follows_the_hours(owner, clock, now, expected_is_open, expected_changes_at):
    clock.freeze_time(now)

    status = owner.get("/venue").json["openStatus"]

    assert status == {"isOpen": expected_is_open, "changesAt": expected_changes_at}


def test_open_status_follows_special_hours(staff):
    hours = {"opensAt": "12:00", "closesAt": "18:00"}
    staff.put("/venue/special-dates", json={"date": "2027-03-01", "hours": hours})

    status = staff.get("/venue").json["openStatus"]

    assert status == {"isOpen": False, "changesAt": "2027-03-01T12:00:00+09:00"}


def test_update_venue_normalizes_a_typed_phone_number(staff):
    venue = update_venue(staff, contacts={"generalPhone": " ０２ 2000-1000"}).json

    assert venue["contacts"]["generalPhone"] == {
        "number": "+82220001000",
        "displayNumber": "02-2000-1000",
    }


@pytest.mark.parametrize(
    "typed_handle", ["sallang.dog", " @Sallang.dog", "https://www.instagram.com/sallang.dog/?x=1"]
)
def test_update_venue_normalizes_the_social_handle(staff, typed_handle):
    assert update_venue(staff, socialHandle=typed_handle).json["socialHandle"] == "sallang.dog"


def test_update_venue_normalizes_the_registration_number(staff):
    venue = update_venue(staff, businessRegistrationNumber="１２３ 4567890").json

    assert venue["businessRegistrationNumber"] == "123-45-67890"


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "expected_field", "expected_code"),
    [
        ("09:10", "21:00", "opensAt", "off_grid"),
        ("09:00", "09:00", "closesAt", "closes_before_opening"),
        ("07:30", "21:00", "opensAt", "playroom_outside_hours"),
        ("09:00", "22:30", "closesAt", "playroom_outside_hours"),
    ],
)
def test_update_venue_refuses_invalid_playroom_hours(
    staff, opens_at, closes_at, expected_field, expected_code
):
    weekday = {"opensAt": opens_at, "closesAt": closes_at}

    response = update_venue(staff, playroomHours=PLAYROOM_HOURS | {"weekday": weekday})

    field_errors = response.json["details"]["fields"]
    assert field_errors[f"playroomHours.weekday.{expected_field}"]["code"] == expected_code
    assert staff.get("/venue").json["playroomHours"] == PLAYROOM_HOURS


def test_guardian_cannot_update_the_venue(owner):
    assert update_venue(owner).status_code == 403


def test_new_installation_has_the_default_capacity(staff):
    assert staff.get("/venue/capacity").json == CAPACITY


def test_update_capacity_stores_the_values(staff):
    capacity = CAPACITY | {"hotel": 14, "groomingDurationMin": 90}

    staff.put("/venue/capacity", json=capacity)

    assert staff.get("/venue/capacity").json == capacity


def test_updated_hours_change_the_slots(owner, staff):
    update_venue(staff, hours=HOURS | {"weekday": {"opensAt": "07:00", "closesAt": "22:00"}})

    slots = owner.get("/bookings/slots?service=daycare&date=2027-03-05").json["items"]

    assert slots[0]["startAt"] == "2027-03-04T22:00:00Z"
