"""Writes posts and likes."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.database import db
from sallang.core.errors import InvalidInputError
from sallang.images.service import attach_images
from sallang.images.tasks import enqueue_file_cleanup
from sallang.posts.models import Board, Post, PostImage, PostLike, ReportableContent
from sallang.posts.moderation import edit_body
from sallang.posts.schemas import PostCreate, PostUpdate
from sallang.posts.visitors import authorize_friends_post
from sallang.users.access import CurrentUser

SELECT_IMAGE_KEYS = (
    select(PostImage.image_key)
    .where(PostImage.post_id == bindparam("post_id"))
    .order_by(PostImage.position)
)
INSERT_LIKE = insert(PostLike).on_conflict_do_nothing().execution_options(dml_strategy="raw")
DELETE_LIKE = (
    delete(PostLike)
    .where(PostLike.post_id == bindparam("post_id"), PostLike.user_id == bindparam("user_id"))
    .execution_options(synchronize_session=False)
)


def require_content(body: str, image_keys: list[str]) -> None:
    if not body and not image_keys:
        raise InvalidInputError("post_empty", "body and imageKeys are both empty", field="body")


def list_image_keys(post_id: UUID) -> list[str]:
    return list(db.session.scalars(SELECT_IMAGE_KEYS, {"post_id": post_id}))


def add_post_images(post_id: UUID, image_keys: list[str]) -> None:
    db.session.add_all(
        PostImage(post_id=post_id, position=position, image_key=image_key)
        for position, image_key in enumerate(dict.fromkeys(image_keys))
    )
    db.session.flush()


def create_post(user: CurrentUser, draft: PostCreate) -> Post:
    image_keys = draft.image_keys or []
    require_content(draft.body, image_keys)
    post = Post(author_id=user.id, board=draft.board, body=draft.body)
    if draft.board == Board.FRIENDS and draft.dog_id:
        post.is_visitor_post = authorize_friends_post(user, draft.dog_id)
        post.dog_id = draft.dog_id
    attach_images(user.id, image_keys, field="imageKeys")
    db.session.add(post)
    db.session.flush()
    add_post_images(post.id, image_keys)
    return post


def update_post(post: Post, update: PostUpdate) -> None:
    current_keys = list_image_keys(post.id)
    image_keys = current_keys if update.image_keys is None else update.image_keys
    require_content(update.body, image_keys)
    if (update.body, image_keys) == (post.body, current_keys):
        return
    edit_body(post, update.body)
    if image_keys == current_keys:
        return
    attach_images(post.author_id, image_keys, current_keys=current_keys, field="imageKeys")
    db.session.execute(delete(PostImage).where(PostImage.post_id == post.id))
    add_post_images(post.id, image_keys)
    enqueue_file_cleanup(set(current_keys) - set(image_keys))


def delete_post(post: ReportableContent) -> None:
    enqueue_file_cleanup(list_image_keys(post.id))
    db.session.delete(post)


def set_like(user_id: UUID, post: Post, *, is_liked: bool) -> None:
    statement = INSERT_LIKE if is_liked else DELETE_LIKE
    db.session.execute(statement, {"post_id": post.id, "user_id": user_id})
