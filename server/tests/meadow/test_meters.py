"""Runs the table that src/domain/meadowCare.test.ts runs against the app's calculation."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.reward_factories import insert_bones
from sallang.meadow.rules import Meters, calculate_next_decay_time, decay_meters

TABLE = json.loads(Path(__file__).with_name("meter_cases.json").read_text())


def test_get_meadow_returns_the_rules_of_the_shared_table(owner):
    assert owner.get("/meadow").json["rules"] == TABLE["rules"]


@pytest.mark.parametrize("is_replayed", [False, True], ids=["online", "replayed"])
@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_meters_match_the_shared_table(case, is_replayed, owner, create_dog, commit, clock):
    start = clock.get_current_time()
    read_time = start + timedelta(seconds=case["readAtSec"])
    dog = create_dog(owner, **case["initial"])
    commit(insert_bones, owner.id, TABLE["initialBoneBalance"])

    for step in case["steps"]:
        performed_at = start + timedelta(seconds=step["atSec"])
        clock.freeze_time(read_time if is_replayed else performed_at)
        body = {"action": step["action"], "performedAt": performed_at.isoformat()}
        response = owner.post(f"/dogs/{dog.id}/care-actions", json=body)
        assert response.json.get("code") == step["refusal"]

    clock.freeze_time(read_time)
    meadow = owner.get("/meadow").json
    assert {
        "hunger": meadow["dogs"][0]["hunger"],
        "joy": meadow["dogs"][0]["joy"],
        "boneBalance": meadow["boneBalance"],
    } == case["expected"]


@given(st.lists(st.integers(0, 40_000), max_size=20))
def test_decay_does_not_depend_on_how_often_the_meters_are_stored(offsets_sec):
    created_at = last_care_at = datetime(2027, 3, 1, tzinfo=UTC)
    hunger = 100

    for offset_sec in [*sorted(offsets_sec), 43_200]:
        now = created_at + timedelta(seconds=offset_sec)
        stored_meters = Meters(hunger, 0, calculate_next_decay_time(created_at, last_care_at))
        hunger, last_care_at = decay_meters(stored_meters, now).hunger, now

    assert hunger == 40
