from datetime import datetime
from uuid import uuid4

import pytest

from dev.booking_factories import insert_booking
from tests.support.media import post_media


def parse_instant(text):
    return datetime.fromisoformat(f"2027-{text}+09:00")


@pytest.fixture
def create_booking(owner, create_dog, commit):
    """Book a new dog. Today is 03-01."""

    def create(status, service="daycare", start="03-01T09:00", end="03-01T18:00", **columns):
        dog = create_dog(owner)
        period = parse_instant(start), parse_instant(end)
        return commit(insert_booking, dog.id, status, service, *period, **columns)

    return create


def get_board(staff, date="2027-03-01"):
    return staff.get(f"/staff/board?date={date}").json


def list_ids(bookings):
    return [booking["id"] for booking in bookings]


def get_occupancy(staff, service, date="2027-03-01"):
    (item,) = [item for item in get_board(staff, date)["occupancy"] if item["service"] == service]
    return item["dogCount"], item["capacity"]


def test_empty_board_has_the_capacities(staff):
    assert get_occupancy(staff, "daycare") == (0, 25)


def test_guardian_cannot_read_the_board(owner):
    assert owner.get("/staff/board").status_code == 403


def test_board_omits_cancelled_and_rejected_bookings(staff, create_booking):
    for status in ("requested", "confirmed", "checked_in", "completed", "cancelled", "rejected"):
        create_booking(status)

    statuses = {booking["status"] for booking in get_board(staff)["items"]}

    assert statuses == {"requested", "confirmed", "checked_in", "completed"}


def test_board_omits_bookings_of_other_dates(staff, create_booking):
    create_booking("confirmed", start="03-02T08:00", end="03-02T18:00")
    create_booking("requested", start="03-02T08:00", end="03-02T18:00")

    assert get_board(staff)["items"] == []


def test_todays_board_lists_a_dog_that_was_not_picked_up(staff, create_booking):
    booking = create_booking("checked_in", start="02-28T10:00", end="02-28T18:00")

    assert list_ids(get_board(staff)["items"]) == [str(booking.id)]
    assert get_board(staff, "2027-03-02")["items"] == []


def test_todays_board_keeps_an_overdue_dog_after_its_check_out(staff, create_booking):
    booking = create_booking("checked_in", start="02-28T10:00", end="02-28T18:00")

    staff.post(f"/bookings/{booking.id}/check-out")

    assert list_ids(get_board(staff)["items"]) == [str(booking.id)]


def test_board_omits_the_days_after_an_early_check_out(staff, create_booking):
    create_booking("completed", "hotel", "02-28T10:00", "03-03T10:00")

    assert get_board(staff, "2027-03-02")["items"] == []


def test_hotel_occupancy_counts_the_night_that_starts_on_the_date(staff, create_booking):
    create_booking("checked_in", "hotel", "02-28T10:00", "03-01T18:00")
    create_booking("confirmed", "hotel", "03-01T10:00", "03-02T18:00")

    assert get_occupancy(staff, "hotel") == (1, 10)


def test_playroom_occupancy_is_the_peak_of_the_day(staff, create_booking):
    create_booking("confirmed", "playroom", "03-01T10:00", "03-01T12:00")
    create_booking("confirmed", "playroom", "03-01T11:00", "03-01T13:00")
    create_booking("confirmed", "playroom", "03-01T12:00", "03-01T14:00")

    assert get_occupancy(staff, "playroom") == (2, 12)


def test_occupancy_of_a_past_date_counts_completed_bookings(staff, create_booking):
    create_booking("completed", start="02-28T10:00", end="02-28T18:00")

    assert get_occupancy(staff, "daycare", "2027-02-28") == (1, 25)


def test_board_shows_the_earliest_request_of_all_dates(staff, create_booking):
    bookings = [
        create_booking("requested", start=f"{day}T10:00", end=f"{day}T18:00")
        for day in ("05-01", "03-10", "04-01")
    ]

    board = get_board(staff)

    assert list_ids(board["requests"]) == [str(bookings[1].id)]
    assert board["requestCount"] == 3


def test_request_holds_only_the_unanswered_bookings_of_its_group(staff, create_booking):
    group_id = uuid4()
    for status in ("requested", "requested", "confirmed"):
        create_booking(status, group_id=group_id)

    (request,) = get_board(staff)["requests"]

    assert (request["id"], len(request["bookings"])) == (str(group_id), 2)


def test_request_pages_list_each_request_once(staff, create_booking):
    expected_ids = sorted(str(create_booking("requested").id) for _ in range(3))

    first_page = staff.get("/staff/requests?limit=2").json
    second_page = staff.get(f"/staff/requests?limit=2&cursor={first_page['nextCursor']}").json

    assert list_ids(first_page["items"] + second_page["items"]) == expected_ids


def test_request_flags_missing_vaccinations(staff, create_booking):
    create_booking("requested")

    (booking,) = get_board(staff)["items"]

    assert {flag["problem"] for flag in booking["vaccinationFlags"]} == {"missing"}


def test_has_media_counts_only_todays_uploads(staff, dog, commit, clock):
    commit(insert_booking, dog.id, "checked_in", "hotel")
    post_media(staff, [dog])
    assert get_board(staff)["items"][0]["hasMedia"] is True

    clock.freeze_time("2027-03-02T00:00:00+09:00")

    assert get_board(staff, "2027-03-02")["items"][0]["hasMedia"] is False


@pytest.mark.parametrize("booking_count", [1, 20])
def test_board_runs_two_statements(staff, create_booking, record_statements, booking_count):
    for index in range(booking_count):
        create_booking("requested" if index % 2 else "checked_in")

    with record_statements() as statements:
        get_board(staff)

    assert len(statements) == 2
