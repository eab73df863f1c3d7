import pytest

from dev.reward_factories import insert_voucher
from sallang.rewards.tasks import send_voucher_expiry_notices
from sallang.rewards.vouchers import use_voucher
from tests.support.notifications import list_notification_types


@pytest.mark.parametrize(("age_days", "expected_count"), [(52, 0), (53, 1), (60, 1), (61, 0)])
def test_expiry_notice_is_sent_once_from_7_days_before(owner, commit, age_days, expected_count):
    commit(insert_voucher, owner.id, "hotel", age_days)

    send_voucher_expiry_notices()
    send_voucher_expiry_notices()

    assert list_notification_types(owner) == ["voucher_expiring"] * expected_count


def test_expiry_notice_skips_a_used_voucher(owner, commit):
    commit(use_voucher, commit(insert_voucher, owner.id, "hotel", 53).id)

    send_voucher_expiry_notices()

    assert list_notification_types(owner) == []
