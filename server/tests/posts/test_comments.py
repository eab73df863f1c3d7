import pytest

from tests.support.posts import create_comment, create_post, list_comment_bodies


def list_notification_routes(user):
    return [item["route"] for item in user.get("/notifications").json["items"]]


def test_list_comments_is_oldest_first(owner, stranger, clock):
    post_path = create_post(owner)
    create_comment(stranger, post_path, "First")
    clock.freeze_time("2027-03-01T09:05:00+09:00")
    create_comment(owner, post_path, "Second")

    assert list_comment_bodies(owner, post_path) == ["First", "Second"]


def test_create_comment_notifies_the_author_unless_it_is_their_own(owner, stranger):
    post_path = create_post(owner)

    create_comment(stranger, post_path)
    create_comment(owner, post_path)

    assert list_notification_routes(owner) == [post_path]


def test_create_comment_does_not_notify_an_author_who_blocked_the_commenter(owner, stranger):
    owner.put(f"/me/blocked-users/{stranger.id}")

    create_comment(stranger, create_post(owner))

    assert list_notification_routes(owner) == []


@pytest.mark.parametrize(
    ("body", "expected_status"), [(" ", 422), ("🐶" * 500, 201), ("a" * 501, 422)]
)
def test_create_comment_takes_1_to_500_characters(owner, body, expected_status):
    response = owner.post(f"{create_post(owner)}/comments", json={"body": body})

    assert response.status_code == expected_status


def test_update_comment_changes_the_body(owner, stranger):
    post_path = create_post(owner)

    stranger.patch(create_comment(stranger, post_path), json={"body": "Edited"})

    assert list_comment_bodies(owner, post_path) == ["Edited"]


def test_delete_comment_lowers_the_count(owner, stranger):
    post_path = create_post(owner)

    stranger.delete(create_comment(stranger, post_path))

    assert owner.get(post_path).json["commentCount"] == 0


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_changing_another_users_comment_returns_403(owner, stranger, method):
    comment_path = create_comment(stranger, create_post(owner))

    assert owner.open(comment_path, method=method, json={"body": "Edited"}).status_code == 403
