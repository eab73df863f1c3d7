import pytest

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
