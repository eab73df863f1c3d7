from datetime import datetime

import pytest

from dev.fake_push_sender import FakePushSender
from sallang.core.adapters import DeliveryError, PushRefusedError
from sallang.notifications.recipients import ALL_STAFF
from sallang.notifications.service import notify_users
from sallang.notifications.tasks import deliver_pushes, retry_pending_pushes
from sallang.notifications.types import NotificationType
from tests.support.bookings import post_booking
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_pushes


@pytest.fixture
def stop_broker(monkeypatch):
    def raise_connection_error(*_):
        raise ConnectionError("broker is down")

    monkeypatch.setattr(deliver_pushes, "delay", raise_connection_error)


@pytest.fixture
def failed_sends(monkeypatch):
    """Fails every send until `monkeypatch.undo()`, and lists the attempts."""
    attempts = []

    def raise_delivery_error(_sender, user_id, *_):
        attempts.append(user_id)
        raise DeliveryError("gateway timed out")

    monkeypatch.setattr(FakePushSender, "send", raise_delivery_error)
    return attempts


def test_push_arrives_after_broker_outage(stop_broker, notify_media, outbox):
    notify_media()
    assert list_pushes(outbox) == []

    retry_pending_pushes()

    assert len(list_pushes(outbox)) == 1


def test_push_arrives_after_gateway_outage(failed_sends, monkeypatch, notify_media, outbox, clock):
    notify_media()
    monkeypatch.undo()
    clock.advance_time(seconds=30)

    retry_pending_pushes()

    assert len(list_pushes(outbox)) == 1


def test_stalled_gateway_is_called_once_per_task(failed_sends, family_member, notify_media):
    notify_media()

    assert len(failed_sends) == 1


def test_claimed_push_is_not_retried_during_its_lease(failed_sends, notify_media, clock):
    notify_media()
    clock.advance_time(seconds=29)

    retry_pending_pushes()

    assert len(failed_sends) == 1


def test_sent_push_is_not_sent_again(notify_media, outbox, clock):
    notify_media()
    clock.advance_time(hours=1)

    retry_pending_pushes()

    assert len(list_pushes(outbox)) == 1


def test_concurrent_workers_send_each_push_once(stop_broker, notify_media, outbox):
    for _ in range(10):
        notify_media()

    run_concurrently([retry_pending_pushes] * 4)

    assert len(list_pushes(outbox)) == 10


def test_push_older_than_24_hours_is_abandoned(stop_broker, notify_media, outbox, clock):
    notify_media()
    clock.advance_time(hours=24, seconds=1)

    retry_pending_pushes()

    assert list_pushes(outbox) == []


def test_pending_staff_push_is_dropped_after_demotion(
    stop_broker, commit, dog, staff, admin, outbox
):
    commit(
        notify_users,
        ALL_STAFF,
        NotificationType.STAFF_BOOKING_REQUESTED,
        dog_id=dog.id,
        subject_id=dog.id,
        service="hotel",
        instant=datetime.fromisoformat("2027-03-05T10:00:00+09:00"),
    )
    admin.put(f"/users/{staff.id}/role", json={"role": "guardian"})

    retry_pending_pushes()

    assert [push.recipient for push in list_pushes(outbox)] == [str(admin.id)]


def test_push_refused_for_one_recipient_does_not_delay_the_others(
    family_member, notify_media, monkeypatch
):
    attempted_user_ids = []

    def refuse_push(_sender, user_id, *_):
        attempted_user_ids.append(user_id)
        raise PushRefusedError("DeviceTokenNotForTopic")

    monkeypatch.setattr(FakePushSender, "send", refuse_push)

    notify_media()

    assert len(set(attempted_user_ids)) == 2


def test_failed_push_is_logged_and_does_not_block_the_action(
    failed_sends, owner, dog, staff, caplog
):
    response = post_booking(owner, dog)

    assert (response.status_code, failed_sends) == (201, [staff.id])
    assert "push delivery failed" in caplog.text
