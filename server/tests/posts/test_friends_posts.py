import pytest

from dev.booking_factories import insert_booking
from sallang.core.database import db
from sallang.dogs.models import Dog
from tests.support.images import upload_image
from tests.support.posts import create_post, list_post_bodies


@pytest.fixture
def visitor_dog(owner, create_dog, commit):
    dog = create_dog(owner, allows_visitor_posts=True)
    commit(insert_booking, dog.id, status="checked_in")
    return dog


def post_about_dog(user, dog):
    return user.post("/posts", json={"board": "friends", "dogId": str(dog.id), "body": "Hello"})


def list_visitor_dog_names(staff):
    return [item["name"] for item in staff.get("/staff/visitor-dogs").json["items"]]


def test_staff_post_a_checked_in_dog_as_a_visitor(visitor_dog, staff, stranger):
    post_about_dog(staff, visitor_dog)

    [post] = stranger.get("/posts?board=friends").json["items"]

    assert (post["isVisitorPost"], post["author"]["isStaff"]) == (True, True)


def test_post_reveals_only_the_dogs_name_photo_and_appearance(visitor_dog, staff):
    post = post_about_dog(staff, visitor_dog).json

    assert post["dog"].keys() == {"id", "name", "photoUrl", "appearance"}


def test_visitor_dogs_include_a_checked_in_dog(visitor_dog, staff):
    assert list_visitor_dog_names(staff) == ["Bori"]


def test_post_includes_the_dogs_profile_photo(dog, owner, stranger, client):
    owner.patch(f"/dogs/{dog.id}", json={"photoKey": upload_image(owner)})
    post_about_dog(owner, dog)

    [post] = stranger.get("/posts?board=friends").json["items"]

    assert client.get(post["dog"]["photoUrl"]).status_code == 200


def test_visitor_post_requires_the_owners_consent(dog, staff, commit):
    commit(insert_booking, dog.id, status="checked_in")

    assert post_about_dog(staff, dog).json["code"] == "visitor_posts_not_allowed"
    assert list_visitor_dog_names(staff) == []


def test_visitor_post_requires_a_check_in(owner, create_dog, staff, commit):
    dog = create_dog(owner, allows_visitor_posts=True)
    commit(insert_booking, dog.id, status="confirmed")

    assert post_about_dog(staff, dog).json["code"] == "dog_not_checked_in"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-01T23:59:59+09:00", 201), ("2027-03-02T00:00:00+09:00", 409)],
)
def test_checked_out_dog_can_be_posted_until_midnight(
    owner, create_dog, staff, commit, clock, now, expected_status
):
    dog = create_dog(owner, allows_visitor_posts=True)
    booking = commit(insert_booking, dog.id, status="checked_in")
    staff.post(f"/bookings/{booking.id}/check-out")
    clock.freeze_time(now)

    assert post_about_dog(staff, dog).status_code == expected_status


def test_withdrawn_consent_hides_earlier_visitor_posts(visitor_dog, staff, stranger, commit):
    post_about_dog(staff, visitor_dog)

    commit(lambda: setattr(db.session.get(Dog, visitor_dog.id), "allows_visitor_posts", False))

    assert list_post_bodies(stranger, board="friends") == []


def test_members_post_their_own_dog_without_a_visit(dog, owner, family_member):
    assert post_about_dog(owner, dog).json["isVisitorPost"] is False
    assert post_about_dog(family_member, dog).status_code == 201


def test_posting_another_familys_dog_returns_404(dog, stranger):
    assert post_about_dog(stranger, dog).status_code == 404


def test_friends_post_needs_no_dog(owner):
    create_post(owner, "Hello", board="friends")

    assert list_post_bodies(owner, board="friends") == ["Hello"]


def test_friends_post_refuses_a_virtual_dog(owner, create_dog):
    assert (
        post_about_dog(owner, create_dog(owner, is_virtual=True)).json["code"]
        == "post_dog_required"
    )


def test_each_board_lists_only_its_own_posts(dog, owner):
    post_about_dog(owner, dog)
    create_post(owner, "Question")

    assert list_post_bodies(owner, board="friends") == ["Hello"]
    assert list_post_bodies(owner, board="community") == ["Question"]
