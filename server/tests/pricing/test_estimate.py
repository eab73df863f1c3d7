from datetime import date, datetime, time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.pricing.rules import DogPrice, calculate_estimate, count_units
from sallang.venue.models import Service
from sallang.venue.rules import DateOverride, ServiceSchedule, TimeRange, WeeklyHours

HOURS = WeeklyHours(TimeRange(time(8), time(22)), TimeRange(time(10), time(22)))


def parse_instant(text):
    return datetime.fromisoformat(f"2027-03-{text}+09:00")


def build_schedule(service, peak_dates=()):
    overrides = {day: DateOverride(peak_surcharge_krw=10000) for day in peak_dates}
    return ServiceSchedule(service, 10, 120, HOURS, HOURS, overrides)


def list_hotel_lines(price, peak_dates=(), has_voucher=False):
    estimate = calculate_estimate(
        price,
        build_schedule(Service.HOTEL, peak_dates),
        parse_instant("05T09:00"),
        parse_instant("08T18:00"),
        has_voucher=has_voucher,
    )
    return [(line.kind, line.amount_krw, line.date) for line in estimate.lines]


@pytest.mark.parametrize(
    ("service", "start", "end", "expected_count"),
    [
        (Service.PLAYROOM, "05T10:00", "05T11:00", 1),
        (Service.PLAYROOM, "05T10:00", "05T11:30", 2),
        (Service.DAYCARE, "05T08:00", "05T21:00", 1),
        (Service.DAYCARE, "05T20:00", "06T10:00", 2),
        (Service.HOTEL, "05T08:00", "06T21:00", 1),
        (Service.HOTEL, "05T21:00", "08T08:00", 3),
        (Service.GROOMING, "05T10:00", "05T12:00", 1),
    ],
)
def test_count_units_uses_the_unit_of_the_service(service, start, end, expected_count):
    assert count_units(service, parse_instant(start), parse_instant(end)) == expected_count


def test_voucher_deducts_one_unit():
    lines = list_hotel_lines(DogPrice(50000, 0), has_voucher=True)

    assert lines == [("base", 150000, None), ("voucher", -50000, None)]


def test_breed_surcharge_is_added_once():
    lines = list_hotel_lines(DogPrice(50000, 15000))

    assert lines == [("base", 150000, None), ("breed_surcharge", 15000, None)]


def test_three_nights_across_one_peak_night_add_one_surcharge_line():
    lines = list_hotel_lines(DogPrice(50000, 0), [date(2027, 3, 6)])

    assert lines == [("base", 150000, None), ("peak_surcharge", 10000, date(2027, 3, 6))]


def test_peak_date_on_the_check_out_date_adds_no_surcharge():
    assert list_hotel_lines(DogPrice(50000, 0), [date(2027, 3, 8)]) == [("base", 150000, None)]


@given(st.integers(0, 200000), st.integers(0, 50000), st.integers(1, 30), st.booleans())
def test_estimate_matches_the_formula(base_krw, surcharge_krw, night_count, has_voucher):
    start_at = parse_instant("05T08:30")

    estimate = calculate_estimate(
        DogPrice(base_krw, surcharge_krw),
        build_schedule(Service.HOTEL),
        start_at,
        start_at + timedelta(days=night_count),
        has_voucher=has_voucher,
    )

    assert estimate.estimate_krw == base_krw * (night_count - has_voucher) + surcharge_krw
