from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import delete

from sallang.core.database import db
from sallang.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.images import upload_image
from tests.support.notifications import list_inbox, list_pushes


def send_message(user, text="Hello", **fields):
    return user.post("/chat/messages", json={"text": text, **fields})


def list_messages(user, **query):
    return user.get("/chat/messages", query_string=query).json["items"]


def list_inbox_names(staff, **query):
    threads = staff.get("/staff/chat-threads", query_string=query).json["items"]
    return [thread["customerName"] for thread in threads]


def get_unread_counts(user):
    return user.get("/me/unread-counts").json


@pytest.fixture
def thread_id(owner):
    return send_message(owner, "Is Friday free?", topic="grooming").json["threadId"]


@pytest.fixture
def booking_id(owner, dog):
    period = {"startAt": "2027-03-05T09:00:00+09:00", "endAt": "2027-03-05T18:00:00+09:00"}
    body = {"dogId": str(dog.id), "service": "daycare", **period}
    return owner.post("/bookings", json=body).json["id"]


def test_new_user_has_no_thread_and_no_messages(owner):
    assert (owner.get("/chat/thread").json, list_messages(owner)) == ({"thread": None}, [])


def test_inbox_shows_customer_dogs_topic_and_unread_count(dog, thread_id, staff):
    [thread] = staff.get("/staff/chat-threads").json["items"]

    expected_fields = {
        "customerName": "Jiwoo",
        "dogNames": ["Bori"],
        "topic": "grooming",
        "unreadStaff": 1,
        "lastMessagePreview": "Is Friday free?",
    }
    assert expected_fields.items() <= thread.items()


def test_reply_names_its_author(thread_id, owner, staff):
    send_message(staff, "Yes", threadId=thread_id)

    reply = list_messages(owner)[0]
    assert (reply["senderName"], reply["isFromStaff"]) == ("Hana", True)


def test_reply_keeps_the_topic(thread_id, staff):
    assert send_message(staff, "Yes", threadId=thread_id).json["topic"] == "grooming"


def test_reply_pushes_without_inbox_entry(thread_id, owner, staff, outbox):
    send_message(staff, "Yes", threadId=thread_id)

    assert [push.text for push in list_pushes(outbox, owner)] == ["Hana at Sallang: Yes"]
    assert list_inbox(owner) == []


def test_customer_message_pushes_thread_route_to_staff(staff, thread_id, outbox):
    [push] = list_pushes(outbox, staff)

    assert push.data["route"] == f"/staff/chats/{thread_id}"


def test_two_replies_to_disconnected_user_are_ordered_and_unread(thread_id, owner, staff):
    send_message(staff, "First", threadId=thread_id)
    send_message(staff, "Second", threadId=thread_id)

    assert [item["text"] for item in list_messages(owner)] == ["Second", "First", "Is Friday free?"]
    assert get_unread_counts(owner) == {"notificationCount": 0, "chatCount": 2, "staffChatCount": 0}


def test_read_leaves_later_messages_unread(thread_id, owner, staff):
    send_message(owner, "Or Saturday?")

    staff.post("/chat/read", json={"threadId": thread_id, "sequence": 1})

    assert get_unread_counts(staff)["staffChatCount"] == 1


def test_stale_read_does_not_restore_unread_count(thread_id, staff):
    staff.post("/chat/read", json={"threadId": thread_id})

    response = staff.post("/chat/read", json={"threadId": thread_id, "sequence": 0})

    assert response.json["unreadStaff"] == 0


def test_concurrent_retries_store_one_message(owner, staff, outbox):
    responses = run_concurrently([partial(send_message, owner, id=str(uuid4()))] * 4)

    assert [response.json["sequence"] for response in responses] == [1, 1, 1, 1]
    assert (get_unread_counts(staff)["staffChatCount"], len(list_pushes(outbox))) == (1, 1)


def test_concurrent_messages_get_consecutive_sequences(thread_id, owner, staff):
    senders = [partial(send_message, owner), partial(send_message, staff, threadId=thread_id)]

    responses = run_concurrently(senders * 3)

    assert sorted(response.json["sequence"] for response in responses) == [2, 3, 4, 5, 6, 7]


def test_reusing_another_users_message_id_returns_409(owner, stranger):
    message_id = send_message(owner, "Private").json["id"]

    response = send_message(stranger, id=message_id)

    assert (response.status_code, "Private" in response.text) == (409, False)


def test_another_users_thread_returns_404(thread_id, stranger):
    selector = {"threadId": thread_id}

    responses = [
        stranger.get("/chat/thread", query_string=selector),
        stranger.get("/chat/messages", query_string=selector),
        stranger.post("/chat/read", json=selector),
        send_message(stranger, **selector),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_inbox_returns_403_for_guardian(owner):
    assert owner.get("/staff/chat-threads").status_code == 403


def test_inbox_pages_unread_threads_first(owner, stranger, create_user, staff, clock):
    for user in (owner, stranger, create_user(display_name="Yuna")):
        last_thread_id = send_message(user).json["threadId"]
        clock.advance_time(minutes=1)
    staff.post("/chat/read", json={"threadId": last_thread_id})

    cursor = staff.get("/staff/chat-threads?limit=2").json["nextCursor"]

    assert list_inbox_names(staff, limit=2) == ["Seoyeon", "Jiwoo"]
    assert list_inbox_names(staff, cursor=cursor) == ["Yuna"]


def test_inbox_filters_by_latest_topic(thread_id, owner, staff):
    send_message(owner, topic="hotel")

    assert list_inbox_names(staff, topic="hotel") == ["Jiwoo"]
    assert list_inbox_names(staff, topic="grooming") == []


def test_history_pages_are_stable_after_new_message(owner):
    for index in range(3):
        send_message(owner, str(index))
    cursor = owner.get("/chat/messages?limit=2").json["nextCursor"]

    send_message(owner, "new")

    assert [item["text"] for item in list_messages(owner, cursor=cursor)] == ["0"]


def test_history_runs_three_statements(owner, record_statements):
    for _ in range(3):
        send_message(owner, imageKey=upload_image(owner))

    with record_statements() as statements:
        list_messages(owner)

    assert len(statements) == 3


def test_inbox_runs_two_statements(owner, stranger, staff, record_statements):
    for user in (owner, stranger):
        send_message(user, imageKey=upload_image(user))

    with record_statements() as statements:
        list_inbox_names(staff)

    assert len(statements) == 2


def test_markup_and_emoji_stay_text(owner):
    text = "<script>alert(1)</script> {dog} 🐶\n초코"

    assert send_message(owner, text).json["text"] == text


def test_overlong_text_error_names_limit(owner):
    response = send_message(owner, "a" * 2001)

    assert response.json["details"]["fields"]["text"]["context"] == {"max_length": 2000}


def test_image_message_serves_its_thumbnail(owner, client):
    image = send_message(owner, None, imageKey=upload_image(owner)).json["image"]

    assert client.get(image["thumbnailUrl"]).status_code == 200


def test_another_users_image_is_refused(owner, stranger):
    assert send_message(owner, imageKey=upload_image(stranger)).json["code"] == "unknown_image"


def test_attached_booking_is_summarized(owner, booking_id):
    booking = send_message(owner, bookingId=booking_id).json["booking"]

    assert (booking["id"], booking["dogName"], booking["service"]) == (
        booking_id,
        "Bori",
        "daycare",
    )


def test_another_familys_booking_is_refused(stranger, booking_id):
    assert send_message(stranger, bookingId=booking_id).json["code"] == "unknown_booking"


def test_61st_message_in_one_minute_returns_429(owner, rate_limits):
    statuses = [send_message(owner).status_code for _ in range(61)]

    assert statuses[-2:] == [201, 429]


def test_deleting_customer_deletes_thread(thread_id, commit, owner, staff):
    send_message(staff, threadId=thread_id)

    commit(lambda: db.session.execute(delete(User).where(User.id == owner.id)))

    assert list_inbox_names(staff) == []


def test_retry_with_idempotency_key_and_no_id_stores_one_message(owner):
    request = {"json": {"text": "Hello"}, "headers": {"Idempotency-Key": "key-1"}}
    owner.post("/chat/messages", **request)

    owner.post("/chat/messages", **request)

    assert len(owner.get("/chat/messages").json["items"]) == 1
