"""Who may see and change posts and comments. Content that a user may not see is not found."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select

from sallang.core.database import db
from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.dogs.models import Dog
from sallang.posts.models import Comment, Post, ReportableContent, UserBlock
from sallang.users.access import CurrentUser

BLOCKED_USER_IDS = select(UserBlock.blocked_id).where(
    UserBlock.blocker_id == bindparam("viewer_id")
)


def build_visibility_filter(model: type[ReportableContent]) -> ColumnElement[bool]:
    return and_(~model.hidden, model.author_id.not_in(BLOCKED_USER_IDS))


IS_COMMENT_VISIBLE = build_visibility_filter(Comment)
# Requires an outer join to `Dog`. An owner who withdraws consent withdraws earlier posts too.
IS_POST_VISIBLE = and_(
    build_visibility_filter(Post), or_(~Post.is_visitor_post, Dog.allows_visitor_posts)
)

SELECT_VISIBLE_POST = (
    select(Post).outerjoin(Dog).where(Post.id == bindparam("post_id"), IS_POST_VISIBLE)
)
LOCK_VISIBLE_POST = SELECT_VISIBLE_POST.with_for_update(of=Post, key_share=True)
LOCK_VISIBLE_COMMENT = (
    select(Comment)
    .join(Post)
    .outerjoin(Dog)
    .where(Comment.id == bindparam("comment_id"), IS_COMMENT_VISIBLE, IS_POST_VISIBLE)
    .with_for_update(of=Comment, key_share=True)
)


def get_visible_post(viewer_id: UUID, post_id: UUID, *, lock: bool = False) -> Post:
    statement = LOCK_VISIBLE_POST if lock else SELECT_VISIBLE_POST
    post = db.session.scalar(statement, {"viewer_id": viewer_id, "post_id": post_id})
    if post is None:
        raise NotFoundError("post", post_id)
    return post


def lock_visible_comment(viewer_id: UUID, comment_id: UUID) -> Comment:
    parameters = {"viewer_id": viewer_id, "comment_id": comment_id}
    comment = db.session.scalar(LOCK_VISIBLE_COMMENT, parameters)
    if comment is None:
        raise NotFoundError("comment", comment_id)
    return comment


def lock_content(model: type[ReportableContent], content_id: UUID) -> ReportableContent:
    """Return a post or comment whether or not it is hidden."""
    content = db.session.get(model, content_id, with_for_update=True)
    if content is None:
        raise NotFoundError(model.__name__.lower(), content_id)
    return content


def require_author(user: CurrentUser, content: ReportableContent) -> None:
    if content.author_id != user.id:
        raise ForbiddenError("forbidden", f"user {user.id} is not the author of {content.id}")


def require_author_or_staff(user: CurrentUser, content: ReportableContent) -> None:
    if not user.is_staff:
        require_author(user, content)


def require_posting_permission(user: CurrentUser) -> None:
    if user.is_suspended:
        raise ForbiddenError("posting_suspended", f"user {user.id} is suspended from posting")
