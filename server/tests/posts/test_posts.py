from functools import partial

import pytest
from sqlalchemy import delete

from sallang.core.database import db
from sallang.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.images import upload_image
from tests.support.posts import create_comment, create_post, list_post_bodies


def list_image_keys(response):
    return [image["key"] for image in response.json["images"]]


def test_create_post_keeps_markup_and_emoji_as_text(owner, stranger):
    body = "<script>alert('산책')</script> 🐶\n'; DROP TABLE posts; --"
    create_post(owner, body)

    assert list_post_bodies(stranger) == [body]


def test_create_post_names_the_length_limit(owner):
    response = owner.post("/posts", json={"board": "community", "body": "가" * 2001})

    assert response.status_code == 422
    assert "2000" in response.json["details"]["fields"]["body"]["message"]


def test_create_post_requires_text_or_an_image(owner):
    response = owner.post("/posts", json={"board": "community", "body": " \n "})

    assert response.json["code"] == "post_empty"


def test_create_post_keeps_the_image_order(owner):
    keys = [upload_image(owner) for _ in range(3)]

    assert list_image_keys(owner.get(create_post(owner, "", imageKeys=keys))) == keys


def test_create_post_refuses_another_users_image(owner, stranger):
    body = {"board": "community", "body": "Mine", "imageKeys": [upload_image(stranger)]}

    assert owner.post("/posts", json=body).json["code"] == "unknown_image"


def test_create_post_returns_429_above_60_an_hour(owner, rate_limits):
    for _ in range(60):
        create_post(owner)

    assert owner.post("/posts", json={"board": "community", "body": "61"}).status_code == 429


def test_update_post_replaces_images_and_deletes_the_removed_file(owner, media_directory):
    removed_key, kept_key, added_key = (upload_image(owner) for _ in range(3))
    path = create_post(owner, imageKeys=[removed_key, kept_key])

    response = owner.patch(path, json={"body": "Edited", "imageKeys": [kept_key, added_key]})

    assert list_image_keys(response) == [kept_key, added_key]
    assert response.json["editedAt"] is not None
    assert list(media_directory.rglob(removed_key)) == []


def test_update_post_without_image_keys_keeps_the_images(owner):
    key = upload_image(owner)
    path = create_post(owner, imageKeys=[key])

    assert list_image_keys(owner.patch(path, json={"body": "Edited"})) == [key]


def test_delete_post_deletes_its_files(owner, media_directory):
    key = upload_image(owner)
    path = create_post(owner, imageKeys=[key])

    assert owner.delete(path).status_code == 204
    assert owner.get(path).status_code == 404
    assert list(media_directory.rglob(key)) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_changing_another_users_post_returns_403(owner, stranger, method):
    response = stranger.open(create_post(owner), method=method, json={"body": "Edited"})

    assert response.status_code == 403


def test_concurrent_likes_count_once_per_user(owner, stranger):
    path = create_post(owner)

    run_concurrently([partial(user.put, f"{path}/like") for user in (owner, stranger) * 2])

    assert owner.get(path).json["likeCount"] == 2


def test_unlike_post_removes_only_the_callers_like(owner, stranger):
    path = create_post(owner)
    owner.put(f"{path}/like")
    stranger.put(f"{path}/like")

    stranger.delete(f"{path}/like")

    post = stranger.get(path).json
    assert (post["likeCount"], post["isLiked"]) == (1, False)


def test_counts_exclude_a_deleted_account(owner, stranger, commit):
    path = create_post(owner)
    stranger.put(f"{path}/like")
    create_comment(stranger, path)

    commit(lambda: db.session.execute(delete(User).filter_by(id=stranger.id)))

    post = owner.get(path).json
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


def test_list_posts_pages_equal_timestamps_exactly_once(owner):
    for index in range(3):
        create_post(owner, str(index))

    first_page = owner.get("/posts?limit=2").json
    remaining_bodies = list_post_bodies(owner, cursor=first_page["nextCursor"])

    first_bodies = [item["body"] for item in first_page["items"]]
    assert sorted(first_bodies + remaining_bodies) == ["0", "1", "2"]


def test_list_posts_runs_three_statements_at_any_page_size(owner, record_statements):
    for _ in range(4):
        create_comment(owner, create_post(owner, imageKeys=[upload_image(owner)]))

    with record_statements() as statements:
        owner.get("/posts")

    assert len(statements) == 3
