from contextlib import suppress
from functools import partial

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.reward_factories import insert_bones
from sallang.core.errors import ConflictError
from sallang.rewards.bones import grant_bones, spend_bones
from sallang.rewards.models import BoneReason
from tests.support.concurrency import run_concurrently


def get_balance(user):
    return user.get("/bones").json["boneBalance"]


def list_amounts(user):
    return [item["amount"] for item in user.get("/bones/transactions?limit=100").json["items"]]


def test_grant_bones_ignores_a_repeated_source(owner, commit):
    grant = partial(commit, grant_bones, owner.id, 50, BoneReason.BOOKING, "booking-1")

    assert run_concurrently([grant] * 4) == [50, 50, 50, 50]
    assert list_amounts(owner) == [50]


def test_spend_bones_above_the_balance_changes_nothing(owner, commit):
    commit(insert_bones, owner.id, 4)

    with pytest.raises(ConflictError) as error:
        commit(spend_bones, owner.id, 5, BoneReason.MEAL, "action-1")

    assert error.value.details == {"costBones": 5, "boneBalance": 4}
    assert (get_balance(owner), list_amounts(owner)) == (4, [4])


def test_concurrent_spending_never_overdraws(owner, commit):
    commit(insert_bones, owner.id, 30)

    def spend(source_id):
        with suppress(ConflictError):
            commit(spend_bones, owner.id, 20, BoneReason.DECORATION, source_id)

    run_concurrently([partial(spend, index) for index in range(4)])

    assert (get_balance(owner), list_amounts(owner)) == (10, [-20, 30])


@settings(max_examples=15)
@given(
    operations=st.lists(
        st.tuples(
            st.sampled_from([grant_bones, spend_bones]), st.integers(1, 50), st.integers(0, 5)
        ),
        max_size=12,
    )
)
def test_balance_equals_the_ledger_sum(create_user, commit, operations):
    user = create_user()

    for operation, amount, source_id in operations:
        with suppress(ConflictError):
            commit(operation, user.id, amount, BoneReason.MEAL, source_id)

    assert get_balance(user) == sum(list_amounts(user)) >= 0


def test_list_bone_transactions_omits_other_users(owner, stranger, commit):
    commit(insert_bones, stranger.id, 50)

    assert list_amounts(owner) == []
