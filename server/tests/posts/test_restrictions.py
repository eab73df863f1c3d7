from tests.support.posts import create_comment, create_post, list_comment_bodies, list_post_bodies


def list_display_names(user, path):
    return [item["displayName"] for item in user.get(path).json["items"]]


def test_block_user_hides_their_posts_from_the_blocker_only(owner, stranger, staff):
    path = create_post(stranger, "Hello")

    owner.put(f"/me/blocked-users/{stranger.id}")

    assert list_post_bodies(owner) == []
    assert owner.get(path).status_code == 404
    assert list_post_bodies(staff) == ["Hello"]


def test_block_user_hides_their_comments_and_excludes_them_from_the_count(owner, stranger):
    path = create_post(owner)
    create_comment(stranger, path)

    owner.put(f"/me/blocked-users/{stranger.id}")

    assert list_comment_bodies(owner, path) == []
    assert owner.get(path).json["commentCount"] == 0


def test_blocked_user_is_listed(owner, stranger):
    owner.put(f"/me/blocked-users/{stranger.id}")

    assert list_display_names(owner, "/me/blocked-users") == ["Seoyeon"]


def test_unblock_user_shows_their_posts_again(owner, stranger):
    create_post(stranger, "Hello")
    owner.put(f"/me/blocked-users/{stranger.id}")

    owner.delete(f"/me/blocked-users/{stranger.id}")

    assert list_post_bodies(owner) == ["Hello"]


def test_block_user_returns_409_for_the_caller(owner):
    assert owner.put(f"/me/blocked-users/{owner.id}").status_code == 409


def test_block_user_returns_409_for_staff(owner, staff):
    assert owner.put(f"/me/blocked-users/{staff.id}").status_code == 409


def test_suspended_user_cannot_post_comment_or_edit(owner, staff):
    post_path = create_post(owner)
    comment_path = create_comment(owner, post_path)

    staff.put(f"/staff/suspended-users/{owner.id}")

    body = {"board": "community", "body": "Hello"}
    responses = [
        owner.post("/posts", json=body),
        owner.patch(post_path, json=body),
        owner.post(f"{post_path}/comments", json=body),
        owner.patch(comment_path, json=body),
    ]
    assert [response.json["code"] for response in responses] == ["posting_suspended"] * 4


def test_suspended_user_is_listed(owner, staff):
    staff.put(f"/staff/suspended-users/{owner.id}")

    assert list_display_names(staff, "/staff/suspended-users") == ["Jiwoo"]


def test_lift_suspension_allows_posting_again(owner, staff):
    staff.put(f"/staff/suspended-users/{owner.id}")

    staff.delete(f"/staff/suspended-users/{owner.id}")

    assert owner.post("/posts", json={"board": "community", "body": "Hello"}).status_code == 201


def test_suspend_user_returns_409_for_staff(staff, admin):
    assert staff.put(f"/staff/suspended-users/{admin.id}").json["code"] == "user_is_staff"


def test_suspend_user_returns_403_for_a_guardian(owner, stranger):
    assert owner.put(f"/staff/suspended-users/{stranger.id}").status_code == 403
