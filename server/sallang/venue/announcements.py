"""Announcements, of which at most one is pinned to Home."""

from uuid import UUID

from sqlalchemy import select, update

from sallang.core.database import db, fetch_rows
from sallang.core.errors import NotFoundError
from sallang.core.pagination import PageQuery, Paginator
from sallang.venue.models import Announcement, VenueInfo
from sallang.venue.schemas import AnnouncementPage, AnnouncementRequest, AnnouncementResponse

SELECT_PINNED_ANNOUNCEMENT = select(*Announcement.__table__.columns).where(Announcement.is_pinned)
LOCK_VENUE = select(VenueInfo.id).with_for_update()
ANNOUNCEMENT_PAGINATOR = Paginator(
    select(*Announcement.__table__.columns), Announcement.created_at, Announcement.id
)


def find_pinned_announcement() -> AnnouncementResponse | None:
    rows = fetch_rows(SELECT_PINNED_ANNOUNCEMENT)
    return AnnouncementResponse.model_validate(rows[0]) if rows else None


def list_announcements(query: PageQuery) -> AnnouncementPage:
    rows, next_cursor = ANNOUNCEMENT_PAGINATOR.fetch_page(query)
    return AnnouncementPage(items=rows, next_cursor=next_cursor)


def lock_announcements() -> None:
    """Serialize writes on the venue's row, because pinning changes two announcements."""
    fetch_rows(LOCK_VENUE)


def get_locked_announcement(announcement_id: UUID) -> Announcement:
    lock_announcements()
    announcement = db.session.get(Announcement, announcement_id)
    if announcement is None:
        raise NotFoundError("announcement", announcement_id)
    return announcement


def save_announcement(announcement: Announcement, request: AnnouncementRequest) -> Announcement:
    if request.is_pinned and not announcement.is_pinned:
        db.session.execute(
            update(Announcement).where(Announcement.is_pinned).values(is_pinned=False)
        )
    announcement.title = request.title
    announcement.body = request.body
    announcement.is_pinned = request.is_pinned
    db.session.add(announcement)
    db.session.flush()
    return announcement


def create_announcement(request: AnnouncementRequest) -> Announcement:
    lock_announcements()
    return save_announcement(Announcement(), request)


def delete_announcement(announcement_id: UUID) -> None:
    db.session.delete(get_locked_announcement(announcement_id))
