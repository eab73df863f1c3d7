from collections import Counter
from datetime import date
from functools import partial

import pytest

from tests.support.bookings import (
    build_request,
    create_booking,
    get_booking,
    get_error,
    insert_special_date,
    post_booking,
    post_estimate,
    set_capacity,
)
from tests.support.concurrency import run_concurrently


@pytest.mark.parametrize(
    ("service", "start", "end", "expected_krw"),
    [
        ("playroom", "03-10T14:00", "03-10T15:30", 10_000),
        ("daycare", "03-10T10:00", "03-11T18:00", 60_000),
        ("hotel", "03-10T10:00", "03-13T18:00", 150_000),
        ("hotel", "03-10T20:00", "04-09T10:00", 1_500_000),
        ("grooming", "03-10T11:00", "03-10T13:00", 55_000),
    ],
)
def test_estimate_multiplies_the_price_by_the_units(owner, dog, service, start, end, expected_krw):
    assert post_estimate(owner, dog, service, start, end).json["estimateKrw"] == expected_krw


@pytest.mark.parametrize(("breed", "expected_krw"), [("poodle", 70_000), ("beagle", 55_000)])
def test_grooming_estimate_adds_the_surcharge_for_a_breed_in_the_group(
    owner, create_dog, breed, expected_krw
):
    dog = create_dog(owner, breed=breed)

    assert post_estimate(owner, dog, "grooming").json["estimateKrw"] == expected_krw


@pytest.mark.parametrize(
    ("start_at", "expected_night_count", "expected_code"),
    [
        ("2027-10-31T02:00:00+01:00", 1, None),
        ("2027-10-02T03:00:00+02:00", 30, None),
        ("2027-10-01T03:00:00+02:00", None, "stay_too_long"),
    ],
)
def test_hotel_nights_ignore_the_phones_daylight_saving_time(
    owner, dog, clock, start_at, expected_night_count, expected_code
):
    clock.freeze_time("2027-09-20T09:00:00+09:00")
    request = build_request(dog, "hotel", startAt=start_at, endAt="2027-11-01T02:00:00+01:00")

    result = owner.post("/bookings/estimate", json=request).json

    assert (result.get("unitCount"), result.get("code")) == (expected_night_count, expected_code)


def test_hotel_nights_are_counted_in_venue_dates(owner, dog):
    period = {"startAt": "2027-03-28T01:00:00Z", "endAt": "2027-03-29T01:00:00+02:00"}

    response = post_estimate(owner, dog, "hotel", **period)

    assert response.json["unitCount"] == 1


def test_stay_across_one_peak_night_adds_one_surcharge_line(owner, dog, commit):
    commit(
        insert_special_date, date(2027, 3, 11), peak_surcharge_krw=10_000, peak_services=["hotel"]
    )

    booking = create_booking(owner, dog, "hotel")

    assert booking["calculatedEstimate"]["lines"] == [
        {"kind": "base", "amountKrw": 150_000, "date": None},
        {"kind": "peak_surcharge", "amountKrw": 10_000, "date": "2027-03-11"},
    ]


def test_request_creates_a_requested_booking(owner, dog):
    booking = create_booking(owner, dog, note="  Half a tablet  ")

    assert (booking["status"], booking["note"]) == ("requested", "Half a tablet")


def test_grooming_lasts_the_venues_duration(owner, dog):
    booking = create_booking(owner, dog, "grooming", endAt=None)

    assert booking["endAt"] == "2027-03-10T04:00:00Z"


def test_booking_keeps_its_estimate_when_prices_change(owner, dog, staff):
    booking = create_booking(owner, dog)
    rule = {"service": "daycare", "sizeClass": "M", "baseKrw": 99_000}

    assert staff.patch("/prices", json={"rules": [rule]}).status_code == 200
    assert get_booking(owner, booking)["estimateKrw"] == 30_000


@pytest.mark.parametrize(
    ("service", "start", "end", "expected_code"),
    [
        ("daycare", "03-01T08:30", "03-01T18:00", "time_in_past"),
        ("daycare", "03-10T07:30", "03-10T18:00", "outside_opening_hours"),
        ("daycare", "03-10T10:00", "03-10T22:30", "outside_opening_hours"),
        ("daycare", "03-10T10:15", "03-10T18:00", "time_off_grid"),
        ("daycare", "03-10T18:00", "03-10T10:00", "end_before_start"),
        ("daycare", "03-10T10:00", "04-09T18:00", "stay_too_long"),
        ("daycare", "08-29T10:00", "08-29T18:00", "too_far_ahead"),
        ("playroom", "03-06T09:30", "03-06T11:00", "outside_opening_hours"),
        ("playroom", "03-06T21:00", "03-06T22:00", "outside_opening_hours"),
        ("playroom", "03-10T14:00", "03-10T14:30", "duration_too_short"),
        ("playroom", "03-10T14:00", "03-11T14:00", "outside_opening_hours"),
        ("hotel", "03-10T10:00", "03-10T18:00", "night_required"),
        ("hotel", "03-10T22:00", "03-11T18:00", "outside_opening_hours"),
        ("hotel", "03-10T10:00", "04-10T10:00", "stay_too_long"),
        ("grooming", "03-10T20:30", "03-10T22:00", "outside_opening_hours"),
    ],
)
def test_request_with_invalid_period_returns_422(owner, dog, service, start, end, expected_code):
    assert get_error(post_booking(owner, dog, service, start, end)) == (422, expected_code)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("service", "spa"),
        ("dogId", "bori"),
        ("startAt", "2027-03-10T10:00:00"),
        ("endAt", None),
        ("note", "x" * 501),
    ],
)
def test_request_with_malformed_field_names_it(owner, dog, field, value):
    response = owner.post("/bookings", json=build_request(dog) | {field: value})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field])


def test_request_for_another_users_dog_returns_404(stranger, dog):
    assert get_error(post_booking(stranger, dog)) == (404, "not_found")


def test_family_member_cannot_request(family_member, dog):
    assert get_error(post_booking(family_member, dog)) == (403, "owner_only")


def test_virtual_dog_cannot_be_booked(owner, create_dog):
    virtual_dog = create_dog(owner, is_virtual=True, weight_kg=None)

    assert get_error(post_booking(owner, virtual_dog)) == (422, "virtual_dog_not_bookable")


def test_request_across_a_closed_night_names_the_date(owner, dog, commit):
    commit(insert_special_date, date(2027, 3, 11), closed_services=["hotel"])

    response = post_booking(owner, dog, "hotel")

    assert get_error(response) == (409, "service_closed")
    assert response.json["details"]["date"] == "2027-03-11"


@pytest.mark.parametrize(
    ("first_service", "second_service", "expected_status"),
    [
        ("daycare", "grooming", 201),
        ("hotel", "grooming", 201),
        ("grooming", "hotel", 201),
        ("daycare", "daycare", 409),
        ("daycare", "hotel", 409),
        ("hotel", "playroom", 409),
        ("playroom", "grooming", 409),
    ],
)
def test_only_grooming_may_overlap_a_stay(
    owner, dog, first_service, second_service, expected_status
):
    create_booking(owner, dog, first_service, "03-10T11:00")

    response = post_booking(owner, dog, second_service, "03-10T11:00")

    assert response.status_code == expected_status


def test_booking_may_start_when_the_previous_one_ends(owner, dog, commit):
    commit(set_capacity, "playroom", 1)
    create_booking(owner, dog, "playroom", "03-10T14:00", "03-10T15:00")

    assert post_booking(owner, dog, "playroom", "03-10T15:00", "03-10T16:00").status_code == 201


def test_retried_request_returns_the_first_booking(owner, dog, commit):
    commit(set_capacity, "daycare", 1)
    post = partial(
        owner.post, "/bookings", json=build_request(dog), headers={"Idempotency-Key": "first"}
    )

    first_response, second_response = post(), post()

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_concurrent_requests_for_the_last_capacity_unit_create_one_booking(
    create_user, create_dog, commit
):
    commit(set_capacity, "daycare", 1)
    owners = [create_user() for _ in range(20)]
    dogs = [create_dog(owner) for owner in owners]

    for day in range(10, 20):
        period = (f"03-{day}T10:00", f"03-{day}T18:00")
        responses = run_concurrently(
            [
                partial(post_booking, owner, dog, "daycare", *period)
                for owner, dog in zip(owners, dogs, strict=True)
            ]
        )

        assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}


def test_concurrent_overlapping_services_create_one_booking(owner, dog):
    services = ("playroom", "daycare", "hotel")

    responses = run_concurrently([partial(post_booking, owner, dog, name) for name in services])

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 2}


def test_request_takes_six_statements_before_push_delivery(owner, dog, record_statements):
    with record_statements() as statements:
        owner.post("/bookings", json=build_request(dog), headers={"Idempotency-Key": "first"})

    assert len(statements) == 6
