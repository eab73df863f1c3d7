from tests.support.bookings import advance_booking, create_booking, get_booking, list_bookings


def create_daycare_days(owner, dog, days):
    return [create_booking(owner, dog, "daycare", f"{day}T10:00", f"{day}T18:00") for day in days]


def list_ids(bookings):
    return [booking["id"] for booking in bookings]


def test_upcoming_bookings_are_paged_earliest_first(owner, dog):
    third, first, second = create_daycare_days(owner, dog, ["03-12", "03-10", "03-11"])

    first_page = owner.get("/bookings?limit=2").json
    second_page = list_bookings(owner, cursor=first_page["nextCursor"])

    assert list_ids(first_page["items"] + second_page) == list_ids([first, second, third])


def test_past_bookings_include_cancelled_ones_latest_first(owner, dog, staff):
    first, second, _ = create_daycare_days(owner, dog, ["03-10", "03-11", "03-12"])
    advance_booking(staff, first, "completed")
    advance_booking(staff, second, "cancelled")

    assert list_ids(list_bookings(owner, "past")) == list_ids([second, first])


def test_checked_in_booking_stays_upcoming_after_its_end(owner, dog, staff, clock):
    in_care, missed = create_daycare_days(owner, dog, ["03-10", "03-11"])
    advance_booking(staff, in_care, "checked_in")
    advance_booking(staff, missed, "confirmed")
    clock.freeze_time("2027-03-12T09:00:00+09:00")

    assert list_ids(list_bookings(owner)) == [in_care["id"]]


def test_family_member_sees_a_booking_without_the_right_to_cancel(owner, dog, family_member):
    create_booking(owner, dog)

    (booking,) = list_bookings(family_member)

    assert get_booking(family_member, booking)["canCancel"] is False


def test_stranger_sees_no_booking(owner, dog, stranger):
    booking = create_booking(owner, dog)

    assert list_bookings(stranger) == []
    assert stranger.get(f"/bookings/{booking['id']}").status_code == 404


def test_list_takes_two_statements_for_any_page_size(owner, dog, record_statements):
    create_daycare_days(owner, dog, ["03-10", "03-11", "03-12"])

    with record_statements() as statements:
        list_bookings(owner)

    assert len(statements) == 2
