from uuid import UUID

from flask import Blueprint

from sallang.core.database import db
from sallang.core.pagination import PageQuery
from sallang.core.rate_limits import enforce_rate_limit
from sallang.posts import access, comments, feed, moderation, moderation_routes, service, visitors
from sallang.posts.models import Comment, Post
from sallang.posts.schemas import (
    Author,
    CommentPage,
    CommentRequest,
    CommentResponse,
    PostCreate,
    PostListQuery,
    PostPage,
    PostResponse,
    PostUpdate,
    VisitorDogPage,
)
from sallang.posts.search import search_posts
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

POST_RATE_LIMIT = "60/hour"
COMMENT_RATE_LIMIT = "120/hour"

blueprint = Blueprint("posts", __name__)
blueprint.register_blueprint(moderation_routes.blueprint)


@blueprint.get("/posts")
@user_endpoint()
def list_posts(query: PostListQuery) -> PostPage:
    viewer_id = get_current_user().id
    return search_posts(viewer_id, query) if query.search else feed.list_posts(viewer_id, query)


@blueprint.post("/posts")
@user_endpoint(status=201)
def create_post(json: PostCreate) -> PostResponse:
    user = get_current_user()
    access.require_posting_permission(user)
    enforce_rate_limit("posts", POST_RATE_LIMIT, user.id)
    return feed.get_post(user.id, service.create_post(user, json).id)


@blueprint.get("/posts/<uuid:post_id>")
@user_endpoint()
def get_post(post_id: UUID) -> PostResponse:
    return feed.get_post(get_current_user().id, post_id)


@blueprint.patch("/posts/<uuid:post_id>")
@user_endpoint()
def update_post(post_id: UUID, json: PostUpdate) -> PostResponse:
    user = get_current_user()
    access.require_posting_permission(user)
    post = access.get_visible_post(user.id, post_id, lock=True)
    access.require_author(user, post)
    service.update_post(post, json)
    return feed.get_post(user.id, post_id)


@blueprint.delete("/posts/<uuid:post_id>")
@user_endpoint()
def delete_post(post_id: UUID) -> None:
    post = access.lock_content(Post, post_id)
    access.require_author_or_staff(get_current_user(), post)
    service.delete_post(post)


@blueprint.put("/posts/<uuid:post_id>/like")
@user_endpoint()
def like_post(post_id: UUID) -> None:
    user = get_current_user()
    service.set_like(user.id, access.get_visible_post(user.id, post_id, lock=True), is_liked=True)


@blueprint.delete("/posts/<uuid:post_id>/like")
@user_endpoint()
def unlike_post(post_id: UUID) -> None:
    user = get_current_user()
    service.set_like(user.id, access.get_visible_post(user.id, post_id), is_liked=False)


@blueprint.get("/posts/<uuid:post_id>/comments")
@user_endpoint()
def list_comments(post_id: UUID, query: PageQuery) -> CommentPage:
    user = get_current_user()
    return comments.list_comments(user, access.get_visible_post(user.id, post_id), query)


@blueprint.post("/posts/<uuid:post_id>/comments")
@user_endpoint(status=201)
def create_comment(post_id: UUID, json: CommentRequest) -> CommentResponse:
    user = get_current_user()
    access.require_posting_permission(user)
    enforce_rate_limit("comments", COMMENT_RATE_LIMIT, user.id)
    post = access.get_visible_post(user.id, post_id, lock=True)
    comment = comments.create_comment(user, post, json.body)
    return comments.build_comment_response(comment, Author.model_validate(user))


@blueprint.patch("/comments/<uuid:comment_id>")
@user_endpoint()
def update_comment(comment_id: UUID, json: CommentRequest) -> CommentResponse:
    user = get_current_user()
    access.require_posting_permission(user)
    comment = access.lock_visible_comment(user.id, comment_id)
    access.require_author(user, comment)
    if json.body != comment.body:
        moderation.edit_body(comment, json.body)
    return comments.build_comment_response(comment, Author.model_validate(user))


@blueprint.delete("/comments/<uuid:comment_id>")
@user_endpoint()
def delete_comment(comment_id: UUID) -> None:
    comment = access.lock_content(Comment, comment_id)
    access.require_author_or_staff(get_current_user(), comment)
    db.session.delete(comment)


@blueprint.get("/staff/visitor-dogs")
@staff_endpoint()
def list_visitor_dogs() -> VisitorDogPage:
    return VisitorDogPage(items=visitors.list_visitor_dogs())
