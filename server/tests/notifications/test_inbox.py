from sqlalchemy import delete

from sallang.core.database import db
from sallang.dogs.models import Dog
from sallang.notifications.recipients import DOG_OWNER
from sallang.notifications.service import notify_users
from sallang.notifications.tasks import delete_expired_notifications
from sallang.notifications.types import NotificationType
from sallang.users.models import User
from tests.support.notifications import list_inbox


def delete_row(model, row_id):
    db.session.execute(delete(model).where(model.id == row_id))


def test_inbox_follows_current_language(notify_media, owner):
    notify_media()

    owner.patch("/me", json={"locale": "ko"})

    assert list_inbox(owner)[0]["title"] == "Bori 사진이 도착했어요"


def test_mark_read_leaves_newer_notifications_unread(notify_media, owner):
    notify_media()
    notify_media()

    owner.post("/notifications/read", json={"throughId": list_inbox(owner)[1]["id"]})

    assert [item["isRead"] for item in list_inbox(owner)] == [False, True]


def test_mark_route_read_marks_notifications_that_open_the_route(notify_media, owner):
    notify_media()

    owner.post("/notifications/read-by-route", json={"route": list_inbox(owner)[0]["route"]})

    assert list_inbox(owner)[0]["isRead"] is True


def test_mark_route_read_leaves_other_routes_unread(notify_media, owner):
    notify_media()

    response = owner.post("/notifications/read-by-route", json={"route": "/vouchers"})

    assert (response.status_code, list_inbox(owner)[0]["isRead"]) == (204, False)


def test_inbox_statement_count_is_constant(notify_media, owner, record_statements):
    for _ in range(5):
        notify_media()

    with record_statements() as statements:
        list_inbox(owner)

    assert len(statements) == 2


def test_deleting_dog_deletes_its_notifications(notify_media, commit, owner, dog):
    notify_media()

    commit(delete_row, Dog, dog.id)

    assert list_inbox(owner) == []


def test_deleting_actor_deletes_only_notifications_that_name_actor(
    notify_media, commit, owner, dog, staff
):
    notify_media(actor_id=staff.id)
    commit(
        notify_users, DOG_OWNER, NotificationType.FAMILY_JOINED, dog_id=dog.id, actor_id=staff.id
    )

    commit(delete_row, User, staff.id)

    assert [item["type"] for item in list_inbox(owner)] == ["media_added"]


def test_notifications_expire_after_90_days(notify_media, owner, clock):
    notify_media()
    clock.advance_time(days=2)
    notify_media()
    clock.advance_time(days=89)

    delete_expired_notifications()

    assert len(list_inbox(owner)) == 1
