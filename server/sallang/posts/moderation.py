"""Reports and the staff queue."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    Text,
    bindparam,
    delete,
    func,
    literal_column,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.clock import get_current_time
from sallang.core.database import db, translate_constraint_violation
from sallang.core.errors import ConflictError
from sallang.core.pagination import PageQuery, Paginator
from sallang.posts.feed import list_images_by_post
from sallang.posts.models import Comment, Post, Report, ReportableContent
from sallang.posts.schemas import (
    AUTHOR_COLUMNS,
    ContentKind,
    ReportedContentPage,
    ReportedContentResponse,
    build_author,
)
from sallang.users.models import User

AUTO_HIDE_REPORT_COUNT = 3
TARGET_COLUMNS: dict[type[ReportableContent], Any] = {
    Post: Report.post_id,
    Comment: Report.comment_id,
}
DELETE_REVIEWED_REPORTS = {
    model: delete(Report).where(column == bindparam("content_id"), Report.is_reviewed)
    for model, column in TARGET_COLUMNS.items()
}


def select_reported_content(
    model: type[ReportableContent], kind: ContentKind
) -> Select[*tuple[Any, ...]]:
    pending_reasons = (
        select(Report.reason)
        .where(TARGET_COLUMNS[model] == model.id, ~Report.is_reviewed)
        .order_by(Report.created_at)
    )
    return (
        select(
            model.id,
            literal_column(f"'{kind}'").label("kind"),
            model.body,
            model.hidden,
            model.created_at,
            model.reported_at,
            func.array(pending_reasons.scalar_subquery(), type_=ARRAY(Text)).label("reasons"),
            User.is_suspended,
            *AUTHOR_COLUMNS,
        )
        .join_from(model, User)
        .where(model.reported_at.is_not(None))
    )


REPORTED_CONTENT = union_all(
    select_reported_content(Post, ContentKind.POST),
    select_reported_content(Comment, ContentKind.COMMENT),
).subquery()
QUEUE_PAGINATOR = Paginator(
    select(REPORTED_CONTENT),
    REPORTED_CONTENT.c.reported_at,
    REPORTED_CONTENT.c.id,
    is_descending=False,
)


def report_content(reporter_id: UUID, content: ReportableContent, reason: str) -> Report:
    """The caller holds the lock on `content`, so concurrent reports are counted serially."""
    if content.author_id == reporter_id:
        raise ConflictError("own_content", f"user {reporter_id} is the author of {content.id}")
    target_column = TARGET_COLUMNS[type(content)]
    report = Report(reporter_id=reporter_id, reason=reason, **{target_column.key: content.id})
    with translate_constraint_violation(
        f"uq_reports_{target_column.key}_reporter_id",
        ConflictError("already_reported", f"user {reporter_id} already reported {content.id}"),
    ):
        db.session.add(report)
    pending_count = db.session.execute(
        select(func.count()).where(target_column == content.id, ~Report.is_reviewed)
    ).scalar_one()
    content.hidden = pending_count >= AUTO_HIDE_REPORT_COUNT
    content.reported_at = content.reported_at or report.created_at
    return report


def restore_content(content: ReportableContent) -> None:
    content.hidden = False
    content.reported_at = None
    target_column = TARGET_COLUMNS[type(content)]
    db.session.execute(update(Report).where(target_column == content.id).values(is_reviewed=True))


def edit_body(content: ReportableContent, body: str) -> None:
    """Also drop the reviewed reports, so that their authors can report the new version."""
    content.body = body
    content.edited_at = get_current_time()
    db.session.connection().execute(
        DELETE_REVIEWED_REPORTS[type(content)], {"content_id": content.id}
    )


def list_reported_content(query: PageQuery) -> ReportedContentPage:
    rows, next_cursor = QUEUE_PAGINATOR.fetch_page(query)
    images_by_post = list_images_by_post([row.id for row in rows])
    items = [
        ReportedContentResponse(
            id=row.id,
            kind=row.kind,
            author=build_author(row),
            is_author_suspended=row.is_suspended,
            body=row.body,
            images=images_by_post[row.id],
            hidden=row.hidden,
            reasons=row.reasons,
            created_at=row.created_at,
        )
        for row in rows
    ]
    return ReportedContentPage(items=items, next_cursor=next_cursor)
