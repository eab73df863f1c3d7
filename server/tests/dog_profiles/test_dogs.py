import pytest

from dev.booking_factories import insert_booking
from dev.factories import insert_dog, insert_user
from sallang.dogs.models import DogCoat
from tests.support.diary import add_weight, list_entries
from tests.support.dogs import post_dog
from tests.support.images import upload_image


def list_dog_weights(user, dog_id):
    entries = user.get(f"/dogs/{dog_id}/diary-entries").json["items"]
    return [(entry["date"], entry["valueKg"]) for entry in entries]


@pytest.mark.parametrize(
    ("weight_kg", "expected_size_class"),
    [(0.1, "S"), (6.9, "S"), (7, "M"), (8.2, "M"), (15.0, "M"), (15.1, "L"), (120, "L")],
)
def test_create_dog_derives_size_class(owner, weight_kg, expected_size_class):
    assert post_dog(owner, weightKg=weight_kg).json["sizeClass"] == expected_size_class


def test_create_dog_records_weight_dated_today(owner):
    dog_id = post_dog(owner).json["id"]

    assert list_dog_weights(owner, dog_id) == [("2027-03-01", 8.2)]


def test_create_dog_stores_code_and_appearance_of_typed_breed(owner):
    dog = post_dog(owner, breed=" 몰티즈 ").json

    assert (dog["breed"], dog["appearance"]) == ("maltese", {"coat": "white", "ears": "drop"})


def test_create_dog_returns_birth_date_unchanged(owner):
    assert post_dog(owner, birthDate="2020-07-22").json["birthDate"] == "2020-07-22"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a" * 21),
        ("breed", ""),
        ("weightKg", 0),
        ("weightKg", 120.1),
        ("weightKg", True),
        ("birthDate", "2027-03-02"),
        ("birthDate", "2023-02-29"),
        ("photoKey", "0" * 32),
    ],
)
def test_create_dog_returns_422_naming_invalid_field(owner, field, value):
    response = post_dog(owner, **{field: value})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [field]


def test_create_dog_returns_409_beyond_20_dogs(owner, create_dog):
    for _ in range(20):
        create_dog(owner)

    assert post_dog(owner).json["code"] == "too_many_dogs"


def test_staff_can_add_and_edit_dog_of_customer_without_login(staff, commit):
    customer = commit(insert_user, auth_id=None)

    dog_id = post_dog(staff, ownerId=str(customer.id)).json["id"]

    assert staff.patch(f"/dogs/{dog_id}", json={"name": "Dubu"}).json["name"] == "Dubu"
    assert staff.get("/dogs").json["items"] == []


def test_create_dog_for_another_account_returns_403(owner, stranger, staff):
    assert post_dog(stranger, ownerId=str(owner.id)).status_code == 403
    assert post_dog(staff, ownerId=str(owner.id)).status_code == 403


def test_list_dogs_returns_own_dogs_before_shared_dogs(family_member, create_dog):
    create_dog(family_member, name="Mochi")

    dogs = family_member.get("/dogs").json["items"]

    assert [(dog["name"], dog["role"], dog["canEdit"]) for dog in dogs] == [
        ("Mochi", "owner", True),
        ("Bori", "family", False),
    ]


def test_list_dogs_omits_virtual_dog(owner, create_dog):
    create_dog(owner, is_virtual=True, weight_kg=None)

    assert owner.get("/dogs").json["items"] == []


def test_list_dogs_runs_two_statements(owner, create_dog, record_statements):
    for _ in range(3):
        create_dog(owner)

    with record_statements() as statements:
        owner.get("/dogs")

    assert len(statements) == 2


def test_get_dog_returns_404_for_another_family(stranger, dog):
    assert stranger.get(f"/dogs/{dog.id}").status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_changing_dog_is_refused_for_all_but_owner(family_member, staff, stranger, dog, method):
    users = (family_member, staff, stranger)

    statuses = [user.open(f"/dogs/{dog.id}", method=method, json={}).status_code for user in users]

    assert statuses == [403, 403, 404]


def test_update_dog_records_changed_weight(owner, dog):
    response = owner.patch(f"/dogs/{dog.id}", json={"weightKg": 15.1})

    assert response.json["sizeClass"] == "L"
    assert list_dog_weights(owner, dog.id) == [("2027-03-01", 15.1)]


def test_update_dog_records_nothing_for_unchanged_weight(owner, dog):
    owner.patch(f"/dogs/{dog.id}", json={"weightKg": 8.2})

    assert list_entries(owner, dog) == []


def test_update_dog_clears_birth_date_only_when_null_is_sent(owner):
    path = f"/dogs/{post_dog(owner, birthDate='2020-07-22').json['id']}"

    assert owner.patch(path, json={"name": "Dubu"}).json["birthDate"] == "2020-07-22"
    assert owner.patch(path, json={"birthDate": None}).json["birthDate"] is None


@pytest.mark.parametrize(
    ("coat", "expected_coat"), [(DogCoat.APRICOT, "red"), (DogCoat.GRAY, "gray")]
)
def test_update_breed_changes_only_a_preset_appearance(owner, commit, coat, expected_coat):
    dog = commit(insert_dog, owner.id, breed="mixed", coat=coat)

    response = owner.patch(f"/dogs/{dog.id}", json={"breed": "shiba"})

    assert response.json["appearance"]["coat"] == expected_coat


def test_replacing_photo_deletes_previous_file(owner, client):
    dog = post_dog(owner, photoKey=upload_image(owner)).json

    updated_dog = owner.patch(f"/dogs/{dog['id']}", json={"photoKey": upload_image(owner)}).json

    assert client.get(dog["photoUrl"]).status_code == 404
    assert client.get(updated_dog["photoUrl"]).status_code == 200


def test_delete_dog_removes_it_with_its_photo(owner, client):
    dog = post_dog(owner, photoKey=upload_image(owner)).json

    assert owner.delete(f"/dogs/{dog['id']}").status_code == 204
    assert owner.get("/dogs").json["items"] == []
    assert client.get(dog["photoUrl"]).status_code == 404


def test_delete_dog_cancels_open_booking(owner, staff, dog, commit):
    booking = commit(insert_booking, dog.id, "confirmed")

    owner.delete(f"/dogs/{dog.id}")

    assert staff.get(f"/bookings/{booking.id}").json["status"] == "cancelled"


def test_delete_dog_returns_409_and_keeps_diary_while_checked_in(owner, dog, commit):
    commit(insert_booking, dog.id, "checked_in")
    add_weight(owner, dog, "2027-03-01", 8.2)

    response = owner.delete(f"/dogs/{dog.id}")

    assert (response.status_code, response.json["code"]) == (409, "dog_checked_in")
    assert len(list_entries(owner, dog)) == 1


def test_get_dog_returns_the_current_meters(owner, dog, clock):
    clock.advance_time(hours=2)

    profile = owner.get(f"/dogs/{dog.id}").json

    assert (profile["hunger"], profile["joy"]) == (40, 40)
