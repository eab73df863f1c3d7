from functools import partial

import pytest

from dev.reward_factories import insert_stamps
from sallang.rewards.stamps import get_stamp_card
from tests.support.concurrency import run_concurrently


def test_create_stamp_allows_one_stamp_per_venue_day(owner, clock):
    status_codes = []
    for instant in ("2027-03-01T14:59:59Z", "2027-03-01T15:00:00Z", "2027-03-02T00:00:00Z"):
        clock.freeze_time(instant)
        response = owner.post("/stamps")
        status_codes.append(response.status_code)

    assert status_codes == [201, 201, 409]
    assert response.json["code"] == "already_stamped"
    assert owner.get("/bones").json["boneBalance"] == 20


@pytest.mark.parametrize(
    ("previous_count", "expected_card_count", "expected_voucher_count"),
    [(0, 1, 0), (13, 14, 0), (14, 15, 1), (15, 1, 0), (29, 15, 1)],
)
def test_create_stamp_issues_a_voucher_at_every_15th_stamp(
    owner, commit, previous_count, expected_card_count, expected_voucher_count
):
    commit(insert_stamps, owner.id, previous_count)

    card = owner.post("/stamps").json["card"]

    assert card["stampCount"] == expected_card_count
    assert card["activeVoucherCount"] == expected_voucher_count
    assert len(owner.get("/vouchers").json["items"]) == expected_voucher_count


def test_missed_days_reset_nothing(owner, commit, clock):
    commit(insert_stamps, owner.id, 3)
    clock.freeze_time("2027-03-20T09:00:00+09:00")

    assert owner.post("/stamps").json["card"]["stampCount"] == 4


def test_completed_card_is_empty_on_the_next_day(owner, commit):
    commit(insert_stamps, owner.id, 15)

    card = commit(get_stamp_card, owner.id)

    assert (card.stamp_count, card.is_stamped_today) == (0, False)


def test_concurrent_stamps_grant_once(owner, commit):
    commit(insert_stamps, owner.id, 14)

    responses = run_concurrently([partial(owner.post, "/stamps")] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
    assert owner.get("/bones").json["boneBalance"] == 10
    assert len(owner.get("/vouchers").json["items"]) == 1


def test_replayed_stamp_returns_the_first_result_on_a_later_day(owner, clock):
    headers = {"Idempotency-Key": "5f0c9a52-0c5e-4d0e-9d5b-3f1f6f1c7a10"}
    first_response = owner.post("/stamps", headers=headers)
    clock.freeze_time("2027-03-02T09:00:00+09:00")

    assert owner.post("/stamps", headers=headers).json == first_response.json
    assert owner.get("/bones").json["boneBalance"] == 10


def test_create_stamp_ignores_a_date_sent_by_the_client(owner):
    owner.post("/stamps")

    assert owner.post("/stamps", json={"dateKst": "2027-03-02"}).status_code == 409
