from uuid import UUID

from flask import Blueprint

from sallang.core.pagination import PageQuery
from sallang.core.rate_limits import enforce_rate_limit
from sallang.posts import access, moderation, restrictions
from sallang.posts.models import Comment, Post
from sallang.posts.schemas import AuthorPage, ReportCreate, ReportedContentPage, ReportResponse
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint
from sallang.users.service import get_user

REPORT_RATE_LIMIT = "30/hour"

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/posts/<uuid:post_id>/reports")
@user_endpoint(status=201)
def report_post(post_id: UUID, json: ReportCreate) -> ReportResponse:
    user = get_current_user()
    enforce_rate_limit("reports", REPORT_RATE_LIMIT, user.id)
    post = access.get_visible_post(user.id, post_id, lock=True)
    return ReportResponse.model_validate(moderation.report_content(user.id, post, json.reason))


@blueprint.post("/comments/<uuid:comment_id>/reports")
@user_endpoint(status=201)
def report_comment(comment_id: UUID, json: ReportCreate) -> ReportResponse:
    user = get_current_user()
    enforce_rate_limit("reports", REPORT_RATE_LIMIT, user.id)
    comment = access.lock_visible_comment(user.id, comment_id)
    return ReportResponse.model_validate(moderation.report_content(user.id, comment, json.reason))


@blueprint.get("/me/blocked-users")
@user_endpoint()
def list_blocked_users(query: PageQuery) -> AuthorPage:
    return restrictions.list_blocked_users(get_current_user().id, query)


@blueprint.put("/me/blocked-users/<uuid:user_id>")
@user_endpoint()
def block_user(user_id: UUID) -> None:
    restrictions.block_user(get_current_user().id, get_user(user_id))


@blueprint.delete("/me/blocked-users/<uuid:user_id>")
@user_endpoint()
def unblock_user(user_id: UUID) -> None:
    restrictions.unblock_user(get_current_user().id, user_id)


@blueprint.get("/staff/reports")
@staff_endpoint()
def list_reported_content(query: PageQuery) -> ReportedContentPage:
    return moderation.list_reported_content(query)


@blueprint.post("/posts/<uuid:post_id>/restore")
@staff_endpoint()
def restore_post(post_id: UUID) -> None:
    moderation.restore_content(access.lock_content(Post, post_id))


@blueprint.post("/comments/<uuid:comment_id>/restore")
@staff_endpoint()
def restore_comment(comment_id: UUID) -> None:
    moderation.restore_content(access.lock_content(Comment, comment_id))


@blueprint.get("/staff/suspended-users")
@staff_endpoint()
def list_suspended_users(query: PageQuery) -> AuthorPage:
    return restrictions.list_suspended_users(query)


@blueprint.put("/staff/suspended-users/<uuid:user_id>")
@staff_endpoint()
def suspend_user(user_id: UUID) -> None:
    restrictions.suspend_user(get_user(user_id))


@blueprint.delete("/staff/suspended-users/<uuid:user_id>")
@staff_endpoint()
def lift_suspension(user_id: UUID) -> None:
    get_user(user_id).is_suspended = False
