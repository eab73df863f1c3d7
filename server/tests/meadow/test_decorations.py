from functools import partial
from uuid import uuid4

import pytest

from dev.reward_factories import insert_bones
from tests.support.concurrency import run_concurrently


def list_decorations(user):
    return {item["name"]: item for item in user.get("/meadow").json["decorations"]}


def build_url(user, name, action):
    return f"/meadow/decorations/{list_decorations(user)[name]['id']}/{action}"


def purchase_decoration(user, name, position=None):
    return user.post(build_url(user, name, "purchase"), json={"position": position})


def place_decoration(user, name, position):
    return user.put(build_url(user, name, "placement"), json={"position": position})


@pytest.fixture
def buyer(owner, commit):
    commit(insert_bones, owner.id, 30)
    return owner


def test_catalogue_has_25_decorations_from_10_to_300_bones(owner):
    costs = [item["costBones"] for item in owner.get("/meadow").json["decorations"]]

    assert (len(costs), costs[0], costs[-1]) == (25, 10, 300)


def test_purchase_charges_the_cost_and_places_the_decoration(buyer):
    response = purchase_decoration(buyer, "ball", {"x": 0.25, "y": 1})

    assert response.json == {"boneBalance": 20}
    assert list_decorations(buyer)["ball"]["position"] == {"x": 0.25, "y": 1}


def test_purchase_with_too_few_bones_changes_nothing(buyer):
    response = purchase_decoration(buyer, "pond")

    assert response.json["code"] == "not_enough_bones"
    assert not list_decorations(buyer)["pond"]["isOwned"]


def test_purchase_returns_409_for_an_owned_decoration(buyer):
    purchase_decoration(buyer, "ball")

    assert purchase_decoration(buyer, "ball").json["code"] == "decoration_owned"


def test_purchase_returns_404_for_an_unknown_decoration(buyer):
    assert buyer.post(f"/meadow/decorations/{uuid4()}/purchase", json={}).status_code == 404


def test_two_users_each_pay_for_the_same_decoration(buyer, stranger, commit):
    commit(insert_bones, stranger.id, 30)
    purchase_decoration(buyer, "ball")

    assert purchase_decoration(stranger, "ball").json == {"boneBalance": 20}


@pytest.mark.parametrize("second_name", ["rubber_duck", "sunflowers"])
def test_concurrent_20_bone_purchases_with_30_bones_buy_one_decoration(buyer, second_name):
    urls = [build_url(buyer, name, "purchase") for name in ("rubber_duck", second_name)]

    run_concurrently([partial(buyer.post, url, json={}) for url in urls])

    meadow = buyer.get("/meadow").json
    assert sum(item["isOwned"] for item in meadow["decorations"]) == 1
    assert meadow["boneBalance"] == 10
    assert sum(entry["amount"] for entry in buyer.get("/bones/transactions").json["items"]) == 10


@pytest.mark.parametrize("position", [{"x": 0, "y": 0.5}, None])
def test_placement_stores_the_position(buyer, position):
    purchase_decoration(buyer, "ball", {"x": 1, "y": 1})

    place_decoration(buyer, "ball", position)

    ball = list_decorations(buyer)["ball"]
    assert (ball["isOwned"], ball["position"]) == (True, position)


@pytest.mark.parametrize("position", [{"x": 1.01, "y": 0}, {"x": 0, "y": -0.01}, {"x": 0}])
def test_placement_returns_422_for_an_invalid_position(buyer, position):
    purchase_decoration(buyer, "ball")

    assert place_decoration(buyer, "ball", position).status_code == 422


def test_placement_returns_404_for_a_decoration_of_another_user(buyer, stranger):
    purchase_decoration(buyer, "ball")

    assert place_decoration(stranger, "ball", {"x": 0, "y": 0}).status_code == 404
