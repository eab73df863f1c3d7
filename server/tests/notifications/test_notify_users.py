from datetime import date, datetime
from uuid import uuid4

import pytest

from sallang.core.locales import Locale
from sallang.notifications.recipients import ALL_STAFF, DOG_MEMBERS, DOG_OWNER
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from tests.support.notifications import list_inbox, list_pushes

BOOKING_ID = uuid4()
BOOKING_ARGUMENTS = {
    "subject_id": BOOKING_ID,
    "service": "daycare",
    "instant": datetime.fromisoformat("2027-03-05T23:30:00Z"),
}


def test_notify_dog_members_pushes_to_members_only(
    notify_media, owner, family_member, stranger, outbox
):
    notify_media()

    recipient_ids = sorted(push.recipient for push in list_pushes(outbox))
    assert recipient_ids == sorted([str(owner.id), str(family_member.id)])


def test_notify_users_skips_actor(notify_media, owner, family_member, outbox):
    notify_media(actor_id=owner.id)

    assert [push.recipient for push in list_pushes(outbox)] == [str(family_member.id)]


def test_notify_users_inserts_once_per_deduplication_key(notify_media, owner, outbox):
    for key in ("batch-1", "batch-1", "batch-2"):
        notify_media(deduplication_key=key)

    assert (len(list_pushes(outbox)), len(list_inbox(owner))) == (2, 2)


def test_notify_users_runs_one_statement(app, dog, family_member, record_statements):
    with app.app_context(), record_statements() as statements:
        notify_users(DOG_MEMBERS, NotificationType.MEDIA_ADDED, dog_id=dog.id)

    assert len(statements) == 1


def test_notify_users_rejects_missing_placeholder_value(commit, dog):
    with pytest.raises(ValueError, match="service"):
        commit(notify_users, DOG_OWNER, NotificationType.BOOKING_CONFIRMED, dog_id=dog.id)


def test_booking_push_uses_venue_time_and_opens_booking(commit, dog, outbox):
    commit(
        notify_users,
        DOG_OWNER,
        NotificationType.BOOKING_CONFIRMED,
        dog_id=dog.id,
        **BOOKING_ARGUMENTS,
    )

    [push] = list_pushes(outbox)
    assert push.text == "Bori's booking is confirmed: Daycare · Sat 6 Mar 08:30"
    assert push.data["route"] == f"/bookings/{BOOKING_ID}"


@pytest.mark.parametrize("locale", Locale)
def test_every_type_renders_in_every_language(commit, create_user, owner, dog, outbox, locale):
    recipient = create_user(locale=locale, role="staff")
    arguments = {"dog_id": dog.id, "actor_id": owner.id, "day": date(2027, 3, 8), "text": "Note"}

    for notification_type in NotificationType:
        commit(notify_users, [recipient.id], notification_type, **arguments, **BOOKING_ARGUMENTS)

    texts = [push.text for push in list_pushes(outbox)]
    assert len(set(texts)) == len(NotificationType)
    assert [text for text in texts if "{" in text or "None" in text] == []


def test_braces_in_user_text_stay_text(commit, owner, outbox):
    commit(notify_users, [owner.id], NotificationType.ANNOUNCEMENT, text="{dog} <b>%s</b>")

    assert list_inbox(owner)[0]["body"] == "{dog} <b>%s</b>"


def test_former_staff_member_sees_no_staff_notifications(commit, dog, staff, admin):
    commit(
        notify_users,
        ALL_STAFF,
        NotificationType.STAFF_BOOKING_REQUESTED,
        dog_id=dog.id,
        **BOOKING_ARGUMENTS,
    )

    admin.put(f"/users/{staff.id}/role", json={"role": "guardian"})

    assert (len(list_inbox(admin)), len(list_inbox(staff))) == (1, 0)
