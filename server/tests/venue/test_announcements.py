from functools import partial

from sallang.venue.announcements import find_pinned_announcement
from tests.support.concurrency import run_concurrently


def create_announcement(client, title, **fields):
    return client.post("/announcements", json={"title": title, **fields})


def test_pinning_an_announcement_unpins_the_previous_one(staff, commit):
    create_announcement(staff, "Old")
    create_announcement(staff, "New")

    assert commit(find_pinned_announcement).title == "New"


def test_editing_the_pinned_announcement_keeps_it_pinned(staff, commit):
    announcement_id = create_announcement(staff, "Old").json["id"]

    staff.put(f"/announcements/{announcement_id}", json={"title": "Edited", "isPinned": True})

    assert commit(find_pinned_announcement).title == "Edited"


def test_concurrent_announcements_leave_one_pinned(staff):
    run_concurrently([partial(create_announcement, staff, str(index)) for index in range(5)])

    items = staff.get("/announcements").json["items"]
    assert sorted(item["isPinned"] for item in items) == [False, False, False, False, True]


def test_delete_announcement_removes_it(staff):
    announcement_id = create_announcement(staff, "Old").json["id"]

    staff.delete(f"/announcements/{announcement_id}")

    assert staff.get("/announcements").json["items"] == []


def test_guardian_cannot_create_an_announcement(owner):
    assert create_announcement(owner, "Hello").status_code == 403
