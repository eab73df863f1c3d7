from functools import partial

from tests.support.concurrency import run_concurrently

APPEARANCE = {"coat": "gray", "ears": "erect"}


def create_virtual_dog(user, **fields):
    body = {"name": " Kong ", "appearance": APPEARANCE, **fields}
    return user.post("/meadow/virtual-dog", json=body)


def update_dog(user, dog_id, **fields):
    return user.patch(f"/meadow/dogs/{dog_id}", json={"appearance": APPEARANCE, **fields})


def test_virtual_dog_starts_with_both_meters_at_50(owner):
    create_virtual_dog(owner)

    [dog] = owner.get("/meadow").json["dogs"]
    assert (dog["name"], dog["isVirtual"], dog["hunger"], dog["joy"]) == ("Kong", True, 50, 50)


def test_virtual_dog_created_offline_decays_from_its_creation(owner):
    assert create_virtual_dog(owner, createdAt="2027-03-01T07:00:00+09:00").json["hunger"] == 40


def test_concurrent_requests_create_one_virtual_dog(owner):
    responses = run_concurrently([partial(create_virtual_dog, owner)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(owner.get("/meadow").json["dogs"]) == 1


def test_create_virtual_dog_returns_409_for_the_id_of_another_dog(stranger, dog):
    assert create_virtual_dog(stranger, id=str(dog.id)).status_code == 409
    assert stranger.get("/meadow").json["dogs"] == []


def test_create_virtual_dog_returns_422_for_a_blank_name(owner):
    assert create_virtual_dog(owner, name="  ").status_code == 422


def test_owner_changes_the_appearance(owner, dog):
    update_dog(owner, dog.id)

    assert owner.get("/meadow").json["dogs"][0]["appearance"] == APPEARANCE


def test_family_member_cannot_change_the_appearance(family_member, dog):
    assert update_dog(family_member, dog.id).status_code == 403


def test_owner_renames_a_virtual_dog(owner):
    update_dog(owner, create_virtual_dog(owner).json["id"], name="Dubu")

    assert owner.get("/meadow").json["dogs"][0]["name"] == "Dubu"


def test_update_returns_422_for_the_name_of_a_real_dog(owner, dog):
    assert update_dog(owner, dog.id, name="Dubu").status_code == 422


def test_get_meadow_runs_four_statements_for_any_dog_count(owner, create_dog, record_statements):
    for _ in range(3):
        owner.post(f"/dogs/{create_dog(owner).id}/care-actions", json={"action": "play"})

    with record_statements() as statements:
        owner.get("/meadow")

    assert len(statements) == 4


def test_get_dog_returns_own_virtual_dog_without_weight(owner):
    dog = owner.get(f"/dogs/{create_virtual_dog(owner).json['id']}").json

    assert (dog["isVirtual"], dog["hunger"], dog["weightKg"]) == (True, 50, None)


def test_get_dog_returns_404_to_staff_for_a_virtual_dog(owner, staff):
    assert staff.get(f"/dogs/{create_virtual_dog(owner).json['id']}").status_code == 404


def test_deleting_the_virtual_dog_allows_a_new_one(owner):
    owner.delete(f"/dogs/{create_virtual_dog(owner).json['id']}")

    create_virtual_dog(owner, name="Dubu")

    assert [dog["name"] for dog in owner.get("/meadow").json["dogs"]] == ["Dubu"]
