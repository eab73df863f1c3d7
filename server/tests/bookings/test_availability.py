from datetime import date, time

import pytest

from tests.support.bookings import (
    advance_booking,
    create_booking,
    insert_special_date,
    set_capacity,
)


def get_slots(client, service, day, **query):
    query_string = {"service": service, "date": day, **query}
    return client.get("/bookings/slots", query_string=query_string).json


def get_days(client, service, month="2027-03", **query):
    query_string = {"service": service, "month": month, **query}
    response = client.get("/bookings/availability", query_string=query_string)
    return {day["date"]: (day["status"], day["remainingCount"]) for day in response.json["items"]}


@pytest.mark.parametrize(
    ("service", "day", "expected_first_start", "expected_last_end"),
    [
        ("playroom", "2027-03-06", "2027-03-06T01:00:00Z", "2027-03-06T12:30:00Z"),
        ("playroom", "2027-03-05", "2027-03-05T00:00:00Z", "2027-03-05T12:30:00Z"),
        ("daycare", "2027-03-05", "2027-03-04T23:00:00Z", "2027-03-05T13:00:00Z"),
        ("hotel", "2027-03-07", "2027-03-07T01:00:00Z", "2027-03-07T13:00:00Z"),
        ("grooming", "2027-03-05", "2027-03-04T23:00:00Z", "2027-03-05T13:00:00Z"),
    ],
)
def test_slots_span_the_opening_hours(owner, service, day, expected_first_start, expected_last_end):
    slots = get_slots(owner, service, day)["items"]

    assert (slots[0]["startAt"], slots[-1]["endAt"]) == (expected_first_start, expected_last_end)


def test_last_grooming_slot_starts_one_session_before_closing(owner):
    slots = get_slots(owner, "grooming", "2027-03-05")["items"]

    assert slots[-1]["startAt"] == "2027-03-05T11:00:00Z"


def test_slots_omit_past_times(owner, clock):
    clock.freeze_time("2027-03-01T14:00:01+09:00")

    slots = get_slots(owner, "playroom", "2027-03-01")["items"]

    assert slots[0]["startAt"] == "2027-03-01T05:30:00Z"


def test_slots_include_earlier_times_today_on_request(staff, clock):
    clock.freeze_time("2027-03-01T14:10:00+09:00")

    slots = get_slots(staff, "playroom", "2027-03-01", includesPast="true")["items"]

    assert slots[0]["startAt"] == "2027-03-01T00:00:00Z"


@pytest.mark.parametrize("day", ["2027-02-28", "2027-08-29"])
def test_slots_are_empty_outside_the_booking_window(owner, day):
    assert get_slots(owner, "daycare", day)["items"] == []


def test_grooming_slots_that_overlap_a_booking_have_no_capacity(owner, dog):
    create_booking(owner, dog, "grooming", "03-10T12:00")

    slots = get_slots(owner, "grooming", "2027-03-10")["items"]

    full_starts = [slot["startAt"] for slot in slots if slot["remainingCount"] == 0]
    assert (full_starts[0], full_starts[-1]) == ("2027-03-10T01:30:00Z", "2027-03-10T04:30:00Z")


def test_slots_count_the_excluded_booking_as_free(owner, dog):
    booking = create_booking(owner, dog, "grooming")

    slots = get_slots(owner, "grooming", "2027-03-10", excludedBookingId=booking["id"])["items"]

    assert {slot["remainingCount"] for slot in slots} == {1}


def test_closed_date_offers_no_slot_but_allows_hotel_check_out(owner, commit):
    commit(insert_special_date, date(2027, 3, 10), closed_services=["hotel"])

    slots = get_slots(owner, "hotel", "2027-03-10")

    assert (slots["items"], len(slots["endTimes"])) == ([], 29)


def test_special_hours_replace_the_regular_slots(owner, commit):
    commit(insert_special_date, date(2027, 3, 10), opens_at=time(12), closes_at=time(13, 30))

    slots = get_slots(owner, "playroom", "2027-03-10")["items"]

    assert [slot["startAt"] for slot in slots] == ["2027-03-10T03:00:00Z", "2027-03-10T03:30:00Z"]


def test_availability_counts_hotel_nights_without_the_check_out_date(owner, dog, commit):
    commit(set_capacity, "hotel", 4)
    create_booking(owner, dog, "hotel", "03-10T10:00", "03-12T18:00")

    days = get_days(owner, "hotel")

    assert [days[f"2027-03-{day:02}"] for day in (9, 10, 11, 12)] == [
        ("available", 4),
        ("limited", 3),
        ("limited", 3),
        ("available", 4),
    ]


def test_availability_is_full_when_remaining_capacity_is_below_dog_count(owner, dog, commit):
    commit(set_capacity, "daycare", 2)
    create_booking(owner, dog)

    assert get_days(owner, "daycare", dogCount=2)["2027-03-10"] == ("full", 1)


def test_playroom_date_is_full_only_when_no_hour_is_free(owner, dog, commit):
    commit(set_capacity, "playroom", 1)
    create_booking(owner, dog, "playroom", "03-10T09:00", "03-10T21:00")
    create_booking(owner, dog, "playroom", "03-11T09:00", "03-11T20:30")

    days = get_days(owner, "playroom")

    assert (days["2027-03-10"][0], days["2027-03-11"][0]) == ("full", "limited")


def test_grooming_availability_counts_the_sessions_that_still_fit(owner, dog):
    for start in ("03-06T10:00", "03-06T13:00", "03-06T15:00"):
        create_booking(owner, dog, "grooming", start)

    assert get_days(owner, "grooming")["2027-03-06"] == ("limited", 2)


@pytest.mark.parametrize("status", ["cancelled", "rejected", "completed"])
def test_inactive_booking_holds_no_capacity(owner, dog, staff, status):
    advance_booking(staff, create_booking(owner, dog), status)

    assert get_days(owner, "daycare")["2027-03-10"] == ("available", 25)


def test_availability_marks_a_closed_date(owner, commit):
    commit(insert_special_date, date(2027, 3, 10), closed_services=["daycare"])

    assert get_days(owner, "daycare")["2027-03-10"] == ("closed", 0)


def test_availability_ends_180_days_ahead(owner):
    assert max(get_days(owner, "daycare", "2027-08")) == "2027-08-28"


@pytest.mark.parametrize(
    "path", ["slots?service=hotel&date=2027-03-10", "availability?service=hotel&month=2027-03"]
)
def test_availability_takes_two_statements(owner, dog, record_statements, path):
    create_booking(owner, dog, "hotel")

    with record_statements() as statements:
        owner.get(f"/bookings/{path}")

    assert len(statements) == 2
