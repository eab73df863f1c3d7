from uuid import uuid4

import pytest

from sallang.pricing.rules import DogPrice
from sallang.pricing.service import get_dog_price
from sallang.venue.models import Service


def update_hotel_rule(client, **fields):
    rule = {"service": "hotel", "sizeClass": "M", "baseKrw": 55000}
    return client.patch("/prices", json={"rules": [rule | fields]})


def create_breed_group(client):
    return client.post("/breed-groups", json={"name": "Hounds", "breeds": ["beagle"]}).json


def test_new_installation_has_the_default_prices(owner):
    rules = owner.get("/prices").json["rules"]

    assert [rule["baseKrw"] for rule in rules] == [
        *(4000, 5000, 7000),
        *(25000, 30000, 40000),
        *(40000, 50000, 70000),
        *(45000, 55000, 90000),
    ]


def test_default_breed_group_has_no_name(staff):
    assert [group["name"] for group in staff.get("/prices").json["breedGroups"]] == [None]


@pytest.mark.parametrize(("breed", "expected_surcharge_krw"), [("poodle", 15000), ("beagle", 0)])
def test_grooming_surcharge_depends_on_the_breed(commit, breed, expected_surcharge_krw):
    price = commit(get_dog_price, Service.GROOMING, 5, breed)

    assert price == DogPrice(45000, expected_surcharge_krw)


def test_updated_rule_applies_its_breed_group(staff, commit):
    update_hotel_rule(staff, breedSurchargeKrw=5000, breedGroupId=create_breed_group(staff)["id"])

    assert commit(get_dog_price, Service.HOTEL, 8.2, "beagle") == DogPrice(55000, 5000)


def test_updated_breed_group_applies_to_its_rules(staff, commit):
    group_id = staff.get("/prices").json["breedGroups"][0]["id"]

    staff.put(f"/breed-groups/{group_id}", json={"name": "Hounds", "breeds": ["beagle"]})

    assert commit(get_dog_price, Service.GROOMING, 5, "beagle") == DogPrice(45000, 15000)


@pytest.mark.parametrize(
    "fields", [{"baseKrw": -1}, {"breedSurchargeKrw": 5000}, {"breedGroupId": str(uuid4())}]
)
def test_update_price_list_refuses_an_invalid_rule(staff, fields):
    assert update_hotel_rule(staff, **fields).status_code == 422


def test_guardian_cannot_update_prices(owner):
    assert update_hotel_rule(owner).status_code == 403


def test_delete_breed_group_refuses_a_group_in_use(staff):
    group_id = staff.get("/prices").json["breedGroups"][0]["id"]

    assert staff.delete(f"/breed-groups/{group_id}").json["code"] == "breed_group_in_use"


def test_delete_breed_group_removes_an_unused_group(staff):
    staff.delete(f"/breed-groups/{create_breed_group(staff)['id']}")

    assert len(staff.get("/prices").json["breedGroups"]) == 1


def test_breed_group_stores_a_typed_breed_as_its_code(staff):
    response = staff.post("/breed-groups", json={"name": "Small", "breeds": ["말티즈", "Maltese"]})

    assert response.json["breeds"] == ["maltese"]


def test_free_text_breed_matches_its_group_regardless_of_case_and_spaces(staff, commit):
    group = staff.post("/breed-groups", json={"name": "Rare", "breeds": ["Lagotto mix"]}).json
    rule = {"service": "hotel", "sizeClass": "M", "baseKrw": 50_000, "breedSurchargeKrw": 5000}
    staff.patch("/prices", json={"rules": [rule | {"breedGroupId": group["id"]}]})

    assert commit(get_dog_price, Service.HOTEL, 8.2, "lagottomix") == DogPrice(50_000, 5000)
