from functools import partial

import pytest
from sqlalchemy import delete

from sallang.core.database import db
from sallang.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.posts import (
    create_comment,
    create_post,
    list_comment_bodies,
    list_post_bodies,
    report_content,
)


@pytest.fixture
def reporters(create_user):
    return [create_user() for _ in range(3)]


@pytest.fixture
def hidden_post_path(owner, reporters):
    path = create_post(owner, "Buy now")
    for reporter in reporters:
        report_content(reporter, path)
    return path


def list_queue(staff):
    items = staff.get("/staff/reports").json["items"]
    return [(item["kind"], item["hidden"], item["reasons"]) for item in items]


def test_three_reporters_hide_a_post_and_queue_it(hidden_post_path, stranger, staff):
    assert list_post_bodies(stranger) == []
    assert list_post_bodies(stranger, search="buy") == []
    assert list_queue(staff) == [("post", True, ["spam", "spam", "spam"])]


def test_one_user_reporting_three_times_hides_nothing(owner, stranger, staff):
    path = create_post(owner, "Buy now")

    status_codes = [report_content(stranger, path).status_code for _ in range(3)]

    assert status_codes == [201, 409, 409]
    assert list_post_bodies(stranger) == ["Buy now"]
    assert list_queue(staff) == [("post", False, ["spam"])]


def test_concurrent_reports_hide_the_post(owner, reporters):
    path = create_post(owner)

    run_concurrently([partial(report_content, reporter, path) for reporter in reporters])

    assert list_post_bodies(owner) == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("GET", "/comments"), ("POST", "/comments"), ("PUT", "/like")],
)
def test_hidden_post_returns_404_even_to_its_author(hidden_post_path, owner, method, suffix):
    response = owner.open(hidden_post_path + suffix, method=method, json={"body": "Edited"})

    assert response.status_code == 404


def test_report_post_returns_409_for_its_author(owner):
    assert report_content(owner, create_post(owner)).json["code"] == "own_content"


def test_restore_post_shows_it_and_empties_the_queue(hidden_post_path, stranger, staff):
    staff.post(f"{hidden_post_path}/restore")

    assert list_post_bodies(stranger) == ["Buy now"]
    assert list_queue(staff) == []


def test_reviewed_reports_no_longer_count(hidden_post_path, stranger, staff):
    staff.post(f"{hidden_post_path}/restore")

    report_content(stranger, hidden_post_path, "Still an advert")

    assert list_queue(staff) == [("post", False, ["Still an advert"])]


def test_reporter_can_report_a_reviewed_post_again_only_after_an_edit(
    hidden_post_path, owner, reporters, staff
):
    staff.post(f"{hidden_post_path}/restore")
    assert report_content(reporters[0], hidden_post_path).status_code == 409

    owner.patch(hidden_post_path, json={"body": "Buy two"})

    assert report_content(reporters[0], hidden_post_path).status_code == 201


def test_staff_remove_a_hidden_post(hidden_post_path, staff):
    assert staff.delete(hidden_post_path).status_code == 204
    assert list_queue(staff) == []


def test_hidden_post_stays_queued_after_its_reporters_are_deleted(
    hidden_post_path, reporters, staff, commit
):
    reporter_ids = [reporter.id for reporter in reporters]

    commit(lambda: db.session.execute(delete(User).where(User.id.in_(reporter_ids))))

    assert list_queue(staff) == [("post", True, [])]


@pytest.fixture
def hidden_comment_paths(owner, stranger, reporters):
    post_path = create_post(owner)
    comment_path = create_comment(stranger, post_path, "Rude")
    for reporter in reporters:
        report_content(reporter, comment_path, "abuse")
    return post_path, comment_path


def test_three_reporters_hide_a_comment_and_queue_it(hidden_comment_paths, owner, staff):
    post_path, _ = hidden_comment_paths

    assert list_comment_bodies(owner, post_path) == []
    assert list_queue(staff) == [("comment", True, ["abuse", "abuse", "abuse"])]


def test_restore_comment_shows_it(hidden_comment_paths, owner, staff):
    post_path, comment_path = hidden_comment_paths

    staff.post(f"{comment_path}/restore")

    assert list_comment_bodies(owner, post_path) == ["Rude"]


def test_queue_pages_across_posts_and_comments(owner, stranger, staff):
    post_path = create_post(owner)
    report_content(stranger, post_path)
    report_content(stranger, create_comment(owner, post_path))

    first_page = staff.get("/staff/reports?limit=1").json
    second_page = staff.get(
        "/staff/reports", query_string={"cursor": first_page["nextCursor"]}
    ).json

    items = first_page["items"] + second_page["items"]
    assert sorted(item["kind"] for item in items) == ["comment", "post"]


def test_moderation_returns_403_for_a_guardian(hidden_post_path, owner):
    assert owner.get("/staff/reports").status_code == 403
    assert owner.post(f"{hidden_post_path}/restore").status_code == 403
