from unittest.mock import Mock

import pytest

from sallang.staff_dashboard.tasks import send_pending_announcements
from tests.support.notifications import list_pushes


@pytest.fixture
def push_path(staff):
    announcement = staff.post("/announcements", json={"title": "New playroom"}).json
    return f"/announcements/{announcement['id']}/push"


def test_push_announcement_notifies_guardians_once(staff, owner, outbox, push_path):
    staff.post(push_path)
    second_response = staff.post(push_path)

    assert second_response.json["code"] == "announcement_already_pushed"
    assert len(list_pushes(outbox, owner)) == 1


def test_guardian_cannot_push_an_announcement(owner, push_path):
    assert owner.post(push_path).status_code == 403


def test_periodic_task_sends_announcement_whose_task_message_was_lost(
    staff, owner, outbox, push_path, monkeypatch
):
    monkeypatch.setattr(send_pending_announcements, "delay", Mock(side_effect=ConnectionError))
    staff.post(push_path)

    send_pending_announcements()

    assert len(list_pushes(outbox, owner)) == 1


def test_periodic_task_does_not_send_announcement_again(staff, owner, outbox, push_path):
    staff.post(push_path)

    send_pending_announcements()

    assert len(list_pushes(outbox, owner)) == 1
