from functools import partial
from uuid import uuid4

import pytest

from dev.reward_factories import insert_bones
from tests.support.concurrency import run_concurrently


def post_care_action(user, dog, action, headers=None, **fields):
    body = {"action": action, **fields}
    return user.post(f"/dogs/{dog.id}/care-actions", json=body, headers=headers)


def test_meal_returns_the_new_meters_and_balance(owner, dog, commit):
    commit(insert_bones, owner.id, 20)

    response = post_care_action(owner, dog, "meal")

    assert response.status_code == 201
    assert (response.json["hunger"], response.json["boneBalance"]) == (80, 15)


def test_family_member_pays_for_a_meal_that_the_owner_sees(owner, family_member, dog, commit):
    commit(insert_bones, family_member.id, 20)

    post_care_action(family_member, dog, "meal")

    assert family_member.get("/meadow").json["boneBalance"] == 15
    assert owner.get("/meadow").json["dogs"][0]["hunger"] == 80


def test_cooldown_is_shared_by_the_members(owner, family_member, dog):
    post_care_action(owner, dog, "walk")

    assert post_care_action(family_member, dog, "walk").json["code"] == "care_on_cooldown"


def test_care_action_returns_404_for_another_family(stranger, dog):
    assert post_care_action(stranger, dog, "play").status_code == 404


@pytest.mark.parametrize("fields", [{"performedAt": "2027-03-01T09:00"}, {"id": "1"}])
def test_care_action_returns_422_for_a_malformed_field(owner, dog, fields):
    assert post_care_action(owner, dog, "play", **fields).status_code == 422


def test_future_timestamp_does_not_end_a_cooldown(owner, dog):
    post_care_action(owner, dog, "play")

    response = post_care_action(owner, dog, "play", performedAt="2027-03-02T09:00:00+09:00")

    assert response.json["code"] == "care_on_cooldown"


def test_past_timestamp_is_clamped_to_the_previous_action(owner, dog):
    post_care_action(owner, dog, "play", performedAt="2020-01-01T00:00:00Z")

    [record] = owner.get("/meadow").json["dogs"][0]["latestCareActions"]
    assert record["performedAt"] == "2027-03-01T00:00:00Z"


def test_concurrent_retries_of_a_meal_charge_once(owner, dog, commit):
    commit(insert_bones, owner.id, 20)
    post_meal = partial(post_care_action, owner, dog, "meal", {"Idempotency-Key": "meal-1"})

    responses = run_concurrently([post_meal] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    meadow = owner.get("/meadow").json
    assert (meadow["boneBalance"], meadow["dogs"][0]["hunger"]) == (15, 80)


def test_reusing_an_action_id_does_not_make_a_meal_free(owner, dog, commit):
    commit(insert_bones, owner.id, 20)
    action_id = str(uuid4())
    post_care_action(owner, dog, "meal", id=action_id)

    assert post_care_action(owner, dog, "meal", id=action_id).json["boneBalance"] == 10


def test_concurrent_play_actions_apply_once(owner, dog):
    responses = run_concurrently([partial(post_care_action, owner, dog, "play")] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
