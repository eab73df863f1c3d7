"""Reads posts: two statements a page, one for the posts and one for their images."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.database import fetch_rows
from sallang.core.errors import NotFoundError
from sallang.core.file_urls import build_thumbnail_url
from sallang.core.pagination import Paginator
from sallang.dogs.models import Dog
from sallang.dogs.schemas import get_appearance
from sallang.images.models import StoredFile
from sallang.images.schemas import STORED_IMAGE_COLUMNS, StoredImage, build_stored_image
from sallang.posts.access import IS_COMMENT_VISIBLE, IS_POST_VISIBLE
from sallang.posts.models import Comment, Post, PostImage, PostLike
from sallang.posts.schemas import (
    AUTHOR_COLUMNS,
    PostDog,
    PostListQuery,
    PostPage,
    PostResponse,
    build_author,
)
from sallang.users.models import User

POST_DOG_COLUMNS = (
    Dog.id.label("dog_id"),
    Dog.name.label("dog_name"),
    Dog.photo_key,
    Dog.coat,
    Dog.ears,
)
COUNT_LIKES = select(func.count()).where(PostLike.post_id == Post.id)
COUNT_VIEWER_LIKES = COUNT_LIKES.where(PostLike.user_id == bindparam("viewer_id"))
COUNT_COMMENTS = select(func.count()).where(Comment.post_id == Post.id, IS_COMMENT_VISIBLE)

SELECT_POSTS = (
    select(
        Post.id,
        Post.board,
        Post.body,
        Post.is_visitor_post,
        Post.hidden,
        Post.created_at,
        Post.edited_at,
        COUNT_LIKES.scalar_subquery().label("like_count"),
        (COUNT_VIEWER_LIKES.scalar_subquery() > 0).label("is_liked"),
        COUNT_COMMENTS.scalar_subquery().label("comment_count"),
        *AUTHOR_COLUMNS,
        *POST_DOG_COLUMNS,
    )
    .join_from(Post, User)
    .outerjoin_from(Post, Dog)
    .where(IS_POST_VISIBLE)
)
SELECT_POST = SELECT_POSTS.where(Post.id == bindparam("post_id"))
SELECT_BOARD_POSTS = SELECT_POSTS.where(Post.board == bindparam("board"))
BOARD_PAGINATOR = Paginator(SELECT_BOARD_POSTS, Post.created_at, Post.id)

SELECT_IMAGES = (
    select(PostImage.post_id, *STORED_IMAGE_COLUMNS)
    .join_from(PostImage, StoredFile)
    .where(PostImage.post_id == any_(bindparam("post_ids", type_=ARRAY(Uuid))))
    .order_by(PostImage.position)
)


def list_images_by_post(post_ids: list[UUID]) -> defaultdict[UUID, list[StoredImage]]:
    images_by_post: defaultdict[UUID, list[StoredImage]] = defaultdict(list)
    for row in fetch_rows(SELECT_IMAGES, {"post_ids": post_ids}):
        images_by_post[row.post_id].append(build_stored_image(row))
    return images_by_post


def build_post_dog(row: Any) -> PostDog:
    return PostDog(
        id=row.dog_id,
        name=row.dog_name,
        photo_url=build_thumbnail_url(row.photo_key) if row.photo_key else None,
        appearance=get_appearance(row.coat, row.ears),
    )


def build_post_responses(rows: Sequence[Any]) -> list[PostResponse]:
    images_by_post = list_images_by_post([row.id for row in rows])
    return [
        PostResponse(
            id=row.id,
            board=row.board,
            author_id=row.author_id,
            author=build_author(row),
            dog_id=row.dog_id,
            dog=build_post_dog(row) if row.dog_id else None,
            is_visitor_post=row.is_visitor_post,
            hidden=row.hidden,
            body=row.body,
            image_keys=[image.key for image in images_by_post[row.id]],
            images=images_by_post[row.id],
            like_count=row.like_count,
            is_liked=row.is_liked,
            comment_count=row.comment_count,
            created_at=row.created_at,
            edited_at=row.edited_at,
        )
        for row in rows
    ]


def list_posts(viewer_id: UUID, query: PostListQuery) -> PostPage:
    rows, next_cursor = BOARD_PAGINATOR.fetch_page(query, viewer_id=viewer_id, board=query.board)
    return PostPage(items=build_post_responses(rows), next_cursor=next_cursor)


def get_post(viewer_id: UUID, post_id: UUID) -> PostResponse:
    rows = fetch_rows(SELECT_POST, {"viewer_id": viewer_id, "post_id": post_id})
    if not rows:
        raise NotFoundError("post", post_id)
    return build_post_responses(rows)[0]
