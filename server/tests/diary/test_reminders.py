import pytest

from tests.support.diary import build_reminder, post_reminder


def list_reminders(user):
    return user.get("/reminders").json["items"]


def test_create_reminder_sorts_and_deduplicates_times_and_days(owner, dog):
    reminder = post_reminder(owner, dog, times=["20:00", "08:00", "20:00"], days=[7, 1, 7]).json

    assert (reminder["times"], reminder["days"]) == (["08:00", "20:00"], [1, 7])


@pytest.mark.parametrize(
    "fields",
    [
        {"label": " "},
        {"times": []},
        {"times": ["24:00"]},
        {"times": ["08:00:30"]},
        {"times": ["08:00+09:00"]},
        {"days": []},
        {"days": [0]},
    ],
)
def test_create_reminder_returns_422_for_invalid_schedule(owner, dog, fields):
    assert post_reminder(owner, dog, **fields).status_code == 422


def test_create_reminder_returns_409_beyond_30_reminders(owner, dog):
    for _ in range(30):
        post_reminder(owner, dog)

    assert post_reminder(owner, dog).json["code"] == "too_many_reminders"


def test_list_reminders_is_shared_with_family_only(owner, family_member, stranger, dog):
    reminder = post_reminder(owner, dog).json

    assert list_reminders(family_member) == [reminder]
    assert list_reminders(stranger) == []


def test_update_reminder_replaces_its_fields(owner, dog):
    path = f"/dogs/{dog.id}/reminders/{post_reminder(owner, dog).json['id']}"

    owner.put(path, json=build_reminder(times=["17:50"], enabled=False))

    [reminder] = list_reminders(owner)
    assert (reminder["times"], reminder["enabled"]) == (["17:50"], False)


def test_delete_reminder_removes_it(owner, dog):
    owner.delete(f"/dogs/{dog.id}/reminders/{post_reminder(owner, dog).json['id']}")

    assert list_reminders(owner) == []


def test_family_member_cannot_change_reminders(owner, family_member, dog):
    path = f"/dogs/{dog.id}/reminders/{post_reminder(owner, dog).json['id']}"

    assert post_reminder(family_member, dog).status_code == 403
    assert family_member.put(path, json=build_reminder()).status_code == 403
    assert family_member.delete(path).status_code == 403
