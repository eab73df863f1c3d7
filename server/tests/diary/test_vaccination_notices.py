import pytest

from sallang.diary.tasks import notify_due_vaccinations
from tests.support.diary import add_vaccination
from tests.support.notifications import list_pushes


@pytest.mark.parametrize(
    ("due_date", "expected_count"),
    [("2027-02-28", 0), ("2027-03-01", 1), ("2027-03-08", 1), ("2027-03-09", 0)],
)
def test_notice_is_sent_within_week_before_due_date(owner, dog, outbox, due_date, expected_count):
    add_vaccination(owner, dog, "rabies", due_date)

    notify_due_vaccinations()

    assert len(list_pushes(outbox, owner)) == expected_count


def test_notice_reaches_each_member_once(owner, family_member, dog, outbox):
    add_vaccination(owner, dog, "rabies", "2027-03-08")

    notify_due_vaccinations()
    notify_due_vaccinations()

    assert len(list_pushes(outbox, owner)) == 1
    [push] = list_pushes(outbox, family_member)
    assert "Rabies" in push.text


def test_notice_is_not_sent_for_renewed_vaccination(owner, dog, outbox):
    add_vaccination(owner, dog, "rabies", "2027-03-08")
    add_vaccination(owner, dog, "rabies", "2028-02-27", date="2027-02-27")

    notify_due_vaccinations()

    assert list_pushes(outbox) == []


def test_notice_is_sent_again_after_due_date_changes(owner, dog, outbox):
    entry = add_vaccination(owner, dog, "rabies", "2027-03-08")
    notify_due_vaccinations()

    path = f"/dogs/{dog.id}/diary-entries/{entry['id']}"
    owner.put(path, json=entry | {"nextDueDate": "2027-03-05"})
    notify_due_vaccinations()

    assert len(list_pushes(outbox, owner)) == 2
