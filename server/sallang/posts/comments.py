"""Reads and writes comments."""

from typing import Any

from sqlalchemy import bindparam, select

from sallang.core.database import db
from sallang.core.pagination import PageQuery, Paginator
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.posts.access import IS_COMMENT_VISIBLE
from sallang.posts.models import Comment, Post, UserBlock
from sallang.posts.schemas import (
    AUTHOR_COLUMNS,
    Author,
    CommentPage,
    CommentResponse,
    build_author,
)
from sallang.users.access import CurrentUser
from sallang.users.models import User

COMMENT_PAGINATOR = Paginator(
    select(
        Comment.id,
        Comment.post_id,
        Comment.body,
        Comment.created_at,
        Comment.edited_at,
        *AUTHOR_COLUMNS,
    )
    .join_from(Comment, User)
    .where(Comment.post_id == bindparam("post_id"), IS_COMMENT_VISIBLE),
    Comment.created_at,
    Comment.id,
    is_descending=False,
)


def build_comment_response(comment: Any, author: Author) -> CommentResponse:
    return CommentResponse(
        id=comment.id,
        post_id=comment.post_id,
        author_id=author.id,
        author=author,
        body=comment.body,
        created_at=comment.created_at,
        edited_at=comment.edited_at,
    )


def list_comments(viewer: CurrentUser, post: Post, query: PageQuery) -> CommentPage:
    rows, next_cursor = COMMENT_PAGINATOR.fetch_page(query, viewer_id=viewer.id, post_id=post.id)
    items = [build_comment_response(row, build_author(row)) for row in rows]
    return CommentPage(items=items, next_cursor=next_cursor)


def create_comment(user: CurrentUser, post: Post, body: str) -> Comment:
    comment = Comment(post_id=post.id, author_id=user.id, body=body)
    db.session.add(comment)
    db.session.flush()
    if db.session.get(UserBlock, (post.author_id, user.id)) is None:
        notify_users(
            [post.author_id], NotificationType.COMMENT_ADDED, actor_id=user.id, subject_id=post.id
        )
    return comment
