from functools import partial

import pytest

from dev.reward_factories import insert_voucher
from sallang.core.errors import ConflictError, NotFoundError
from sallang.rewards import vouchers
from sallang.rewards.vouchers import reserve_voucher
from tests.support.bookings import get_voucher_status
from tests.support.concurrency import run_concurrently


def redeem_code(user, code):
    return user.post("/staff/vouchers/redeem", json={"code": code})


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-04-30T23:59:59+09:00", "active"), ("2027-05-01T00:00:00+09:00", "expired")],
)
def test_voucher_is_valid_through_the_60th_day(owner, commit, clock, now, expected_status):
    commit(insert_voucher, owner.id)
    clock.freeze_time(now)

    assert get_voucher_status(owner) == expected_status


def test_issue_voucher_retries_on_a_code_collision(owner, commit, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(vouchers, "generate_code", lambda: next(codes))
    commit(insert_voucher, owner.id)

    assert commit(insert_voucher, owner.id).code == "BBBBBB"


def test_select_voucher_service_works_once(owner, commit):
    path = f"/vouchers/{commit(insert_voucher, owner.id).id}/service"

    assert owner.put(path, json={"service": "hotel"}).json["service"] == "hotel"
    assert owner.put(path, json={"service": "cafe"}).json["code"] == "voucher_service_selected"


def test_select_voucher_service_returns_404_for_another_user(owner, stranger, commit):
    path = f"/vouchers/{commit(insert_voucher, owner.id).id}/service"

    assert stranger.put(path, json={"service": "hotel"}).status_code == 404


def test_reserved_voucher_does_not_expire(owner, commit, clock):
    commit(reserve_voucher, owner.id, commit(insert_voucher, owner.id, "hotel", 60).id, "hotel")
    clock.freeze_time("2027-03-05T09:00:00+09:00")

    assert get_voucher_status(owner) == "reserved"


@pytest.mark.parametrize(
    ("service", "age_days", "expected_code"),
    [
        (None, 0, "voucher_service_mismatch"),
        ("daycare", 0, "voucher_service_mismatch"),
        ("hotel", 61, "voucher_expired"),
    ],
)
def test_reserve_voucher_refuses_an_inapplicable_voucher(
    owner, commit, service, age_days, expected_code
):
    voucher = commit(insert_voucher, owner.id, service, age_days)

    with pytest.raises(ConflictError) as error:
        commit(reserve_voucher, owner.id, voucher.id, "hotel")

    assert error.value.code == expected_code


def test_reserve_voucher_refuses_another_users_voucher(owner, stranger, commit):
    voucher = commit(insert_voucher, owner.id, "hotel")

    with pytest.raises(NotFoundError):
        commit(reserve_voucher, stranger.id, voucher.id, "hotel")


def test_redeem_voucher_normalizes_case_spaces_and_hyphens(owner, staff, commit):
    code = commit(insert_voucher, owner.id, "cafe").code

    response = redeem_code(staff, f" {code[:3].lower()}-{code[3:]} ")

    assert response.json["holderName"] == "Jiwoo"
    assert get_voucher_status(owner) == "used"


def test_look_up_voucher_leaves_it_active(owner, staff, commit):
    code = commit(insert_voucher, owner.id, "cafe").code

    assert staff.post("/staff/vouchers/lookup", json={"code": code}).json["holderName"] == "Jiwoo"
    assert get_voucher_status(owner) == "active"


def test_concurrent_redemptions_succeed_once(owner, staff, commit):
    code = commit(insert_voucher, owner.id, "cafe").code

    responses = run_concurrently([partial(redeem_code, staff, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("service", "age_days", "expected_code"),
    [
        ("hotel", 0, "voucher_not_cafe"),
        (None, 0, "voucher_not_cafe"),
        ("cafe", 61, "voucher_expired"),
    ],
)
def test_redeem_voucher_names_the_reason_for_a_refusal(
    owner, staff, commit, service, age_days, expected_code
):
    code = commit(insert_voucher, owner.id, service, age_days).code

    assert redeem_code(staff, code).json["code"] == expected_code


def test_redeem_voucher_returns_422_for_an_unknown_code(staff):
    assert redeem_code(staff, "000000").json["code"] == "voucher_code_unknown"


def test_redeem_voucher_returns_403_for_a_guardian(owner, commit):
    assert redeem_code(owner, commit(insert_voucher, owner.id, "cafe").code).status_code == 403
