from threading import Event
from uuid import uuid4

import pytest
from redis import Redis
from socketio import Server
from sqlalchemy import delete

from sallang.core.database import db
from sallang.core.sockets import RedisSocketManager
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.users.models import AuthSession
from sallang.users.sockets import disconnect_revoked_sockets
from tests.support.sockets import list_events


def delete_session(session_id):
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


@pytest.mark.parametrize("auth", [None, "text", {"token": 5}, {"token": "a.b.c"}, {"token": "한"}])
def test_connect_refuses_invalid_token(connect_socket, auth):
    assert not connect_socket(auth=auth).is_connected()


def test_connect_refuses_refresh_token(connect_socket, owner):
    assert not connect_socket(auth={"token": owner.refresh_token}).is_connected()


def test_message_reaches_staff_and_sender_only(connect_socket, owner, staff, stranger):
    owner_socket, staff_socket, stranger_socket = map(connect_socket, (owner, staff, stranger))

    ack = owner_socket.emit("message:send", {"text": "Hello", "topic": "grooming"}, callback=True)

    assert list_events(staff_socket, "message:new") == [ack["data"]]
    assert list_events(owner_socket, "message:new") == [ack["data"]]
    assert stranger_socket.get_received() == []


def test_thread_read_emits_unread_state(connect_socket, owner, staff):
    thread_id = owner.post("/chat/messages", json={"text": "Hello"}).json["threadId"]
    owner_socket = connect_socket(owner)

    connect_socket(staff).emit("thread:read", {"threadId": thread_id, "sequence": 1})

    [state] = list_events(owner_socket, "thread:unread")
    assert (state["unreadStaff"], state["staffReadSequence"]) == (0, 1)


@pytest.mark.parametrize(
    "payload", [{"text": "a" * 2001}, {"text": " "}, {"text": "a\0"}, {"threadId": 1}, ["text"]]
)
def test_event_error_equals_http_error(connect_socket, owner, payload):
    response = owner.post("/chat/messages", json=payload)

    ack = connect_socket(owner).emit("message:send", payload, callback=True)

    assert ack == {"error": {"status": 422, **response.json}}


def test_61st_event_in_one_minute_is_rate_limited(connect_socket, owner, rate_limits):
    socket = connect_socket(owner)

    acks = [socket.emit("message:send", {"text": "Hello"}, callback=True) for _ in range(61)]

    assert ("data" in acks[59], acks[60]["error"]["code"]) == (True, "rate_limited")


def test_failed_event_is_rolled_back(connect_socket, owner, staff):
    connect_socket(owner).emit("message:send", {"text": "Hello", "bookingId": str(uuid4())})

    assert staff.get("/staff/chat-threads").json["items"] == []


def test_sign_out_closes_socket(connect_socket, client, owner, stranger):
    owner_socket, stranger_socket = connect_socket(owner), connect_socket(stranger)

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {owner.refresh_token}"})

    assert (owner_socket.is_connected(), stranger_socket.is_connected()) == (False, True)


def test_role_change_closes_socket(connect_socket, staff, admin):
    staff_socket = connect_socket(staff)

    admin.put(f"/users/{staff.id}/role", json={"role": "guardian"})

    assert not staff_socket.is_connected()


def test_event_from_revoked_session_closes_socket(connect_socket, commit, owner, staff):
    owner_socket = connect_socket(owner)
    commit(delete_session, owner.session_id)

    owner_socket.emit("message:send", {"text": "Hello"})

    assert not owner_socket.is_connected()
    assert staff.get("/staff/chat-threads").json["items"] == []


def test_session_check_closes_idle_socket_of_revoked_session(connect_socket, commit, owner, staff):
    owner_socket, staff_socket = connect_socket(owner), connect_socket(staff)
    commit(delete_session, owner.session_id)

    commit(disconnect_revoked_sockets)

    assert (owner_socket.is_connected(), staff_socket.is_connected()) == (False, True)


def test_deduplicated_notification_still_emits_event(
    connect_socket, commit, owner, dog, staff, stranger
):
    sockets = [connect_socket(user) for user in (owner, staff, stranger)]

    for _ in range(2):
        commit(
            notify_users,
            DOG_MEMBERS,
            NotificationType.MEDIA_ADDED,
            dog_id=dog.id,
            deduplication_key="batch",
        )

    assert [len(list_events(item, "notification:new")) for item in sockets] == [2, 2, 0]


def test_notification_without_recipients_emits_nothing(connect_socket, commit, owner):
    owner_socket = connect_socket(owner)

    commit(notify_users, [], NotificationType.ANNOUNCEMENT, text="Closed")

    assert owner_socket.get_received() == []


def test_emit_returns_while_redis_is_stalled(monkeypatch):
    is_redis_resumed, is_published = Event(), Event()

    def publish_after_resume(*_):
        is_redis_resumed.wait(30)
        is_published.set()

    monkeypatch.setattr(Redis, "publish", publish_after_resume)
    server = Server(client_manager=RedisSocketManager("redis://"), async_mode="threading")

    server.emit("event", {}, to="room")

    assert not is_published.is_set()
    is_redis_resumed.set()
    assert is_published.wait(30)
