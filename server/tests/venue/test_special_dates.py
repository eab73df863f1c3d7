from datetime import date, datetime

from sallang.core.clock import VENUE_TIME_ZONE

SATURDAY = date(2027, 3, 6)


def save_special_date(client, **fields):
    return client.put("/venue/special-dates", json={"date": "2027-03-06", **fields})


def get_slot_range(user, service):
    """Return the first start and the last end of Saturday's slots in venue time, if it has any."""
    query = {"service": service, "date": SATURDAY.isoformat()}
    slots = user.get("/bookings/slots", query_string=query).json["items"]
    bounds = [slots[0]["startAt"], slots[-1]["endAt"]] if slots else []
    return [
        f"{datetime.fromisoformat(bound).astimezone(VENUE_TIME_ZONE):%H:%M}" for bound in bounds
    ]


def test_save_special_date_replaces_the_settings_of_that_date(staff):
    save_special_date(staff, name="Holiday", closedServices=["grooming"])
    save_special_date(staff, name="Peak", peakSurchargeKrw=10000, peakServices=["hotel"])

    assert staff.get("/venue").json["specialDates"] == [
        {
            "date": "2027-03-06",
            "name": "Peak",
            "hours": None,
            "closedServices": [],
            "peakSurchargeKrw": 10000,
            "peakServices": ["hotel"],
            "acceptsVouchers": True,
        }
    ]


def test_save_special_date_refuses_a_past_date(staff):
    assert save_special_date(staff, date="2027-02-28").json["code"] == "special_date_out_of_range"


def test_guardian_cannot_save_a_special_date(owner):
    assert save_special_date(owner).status_code == 403


def test_delete_special_date_restores_the_regular_hours(staff):
    save_special_date(staff, closedServices=["daycare"])

    staff.delete("/venue/special-dates?date=2027-03-06")

    assert get_slot_range(staff, "daycare") == ["10:00", "22:00"]


def test_closure_applies_only_to_the_listed_service(staff):
    save_special_date(staff, closedServices=["grooming"])

    assert get_slot_range(staff, "grooming") == []
    assert get_slot_range(staff, "daycare") == ["10:00", "22:00"]


def test_playroom_runs_where_special_hours_overlap_its_own(staff):
    save_special_date(staff, hours={"opensAt": "07:00", "closesAt": "15:00"})

    assert get_slot_range(staff, "playroom") == ["10:00", "15:00"]
