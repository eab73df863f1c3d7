from dev.booking_factories import insert_booking


def test_home_of_a_new_account_is_empty(owner):
    home = owner.get("/home").json

    assert (home["dogs"], home["upcomingBookings"], home["media"]["items"]) == ([], [], [])


def test_home_lists_a_shared_dog_and_its_booking_for_a_family_member(family_member, dog, commit):
    booking = commit(insert_booking, dog.id)

    home = family_member.get("/home").json

    assert [item["name"] for item in home["dogs"]] == ["Bori"]
    assert [item["id"] for item in home["upcomingBookings"]] == [str(booking.id)]


def test_home_omits_the_bookings_of_another_family(stranger, dog, commit):
    commit(insert_booking, dog.id)

    assert stranger.get("/home").json["upcomingBookings"] == []


def test_home_statement_count_does_not_grow_with_the_dog_count(
    owner, create_dog, commit, record_statements
):
    for _ in range(5):
        commit(insert_booking, create_dog(owner).id)

    with record_statements() as statements:
        owner.get("/home")

    assert len(statements) == 8
