"""Reads galleries, Home's media and the dogs that staff can tag."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, or_, select, true
from sqlalchemy.orm import aliased

from sallang.bookings.models import Booking, BookingStatus, has_status, overlaps_period
from sallang.core.clock import get_venue_date, to_venue_instant
from sallang.core.database import fetch_rows, inline_constant
from sallang.core.file_urls import build_file_url, build_thumbnail_url
from sallang.core.pagination import PageQuery, Paginator
from sallang.core.storage import FileVariant
from sallang.dogs.models import Dog, DogMember
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.media.models import Media, MediaKind, MediaStatus
from sallang.media.schemas import (
    HomeMedia,
    HomeMediaDog,
    MediaItem,
    MediaPage,
    MediaTags,
    UploadTarget,
)

# Keeps a page's JSON, which is mostly signed URLs, under 40 kB.
MAX_MEDIA_PAGE_SIZE = 60
HOME_ITEM_COUNT = 8
VARIANT_BY_KIND = {MediaKind.PHOTO: FileVariant.DISPLAY, MediaKind.VIDEO: FileVariant.VIDEO}


def select_items(media: type[Media]) -> Any:
    """Take `Media` or an alias of it. Pass each row to `build_media_item`."""
    return (
        select(media.id, media.dog_id, media.kind, media.status, media.storage_key)
        .add_columns(media.booking_id, media.uploader_id)
        .add_columns(media.duration_sec, media.created_at, Booking.service)
        .add_columns(media.thumbhash, media.width, media.height)
        .outerjoin_from(media, Booking, Booking.id == media.booking_id)
    )


SELECT_ITEMS = select_items(Media)
SELECT_GALLERY_ITEMS = SELECT_ITEMS.where(Media.status != inline_constant(MediaStatus.FAILED))

OtherTag = aliased(Media)
IS_FIRST_TAG = ~exists().where(OtherTag.storage_key == Media.storage_key, OtherTag.id < Media.id)

GALLERY_PAGINATOR = Paginator(
    SELECT_GALLERY_ITEMS.where(Media.dog_id == bindparam("dog_id")), Media.created_at, Media.id
)
UPLOAD_PAGINATOR = Paginator(SELECT_ITEMS.where(IS_FIRST_TAG), Media.created_at, Media.id)

SELECT_TAGGED_DOGS = (
    select(*DOG_SUMMARY_COLUMNS)
    .join(Media, Media.dog_id == Dog.id)
    .where(Media.storage_key == bindparam("storage_key"))
    .order_by(Dog.name, Dog.id)
)

IS_CHECKED_IN = func.bool_or(has_status(BookingStatus.CHECKED_IN)).label("is_checked_in")
TODAY_MEDIA_COUNT = (
    select(func.count())
    .where(Media.dog_id == Dog.id, Media.created_at >= bindparam("day_start"))
    .scalar_subquery()
    .label("today_media_count")
)
IS_CONFIRMED_TODAY = and_(
    has_status(BookingStatus.CONFIRMED),
    overlaps_period(bindparam("day_start"), bindparam("day_end")),
)
SELECT_UPLOAD_TARGETS = (
    select(*DOG_SUMMARY_COLUMNS, IS_CHECKED_IN, TODAY_MEDIA_COUNT)
    .join(Booking, Booking.dog_id == Dog.id)
    .where(or_(has_status(BookingStatus.CHECKED_IN), IS_CONFIRMED_TODAY))
    .group_by(Dog.id)
    .order_by(IS_CHECKED_IN.desc(), TODAY_MEDIA_COUNT, Dog.name, Dog.id)
)

CARE_SERVICE = (
    select(Booking.service)
    .where(Booking.dog_id == Dog.id, has_status(BookingStatus.CHECKED_IN))
    .order_by(Booking.start_at)
    .limit(inline_constant(1))
    .scalar_subquery()
)
HOME_DOGS = (
    select(Dog.id, Dog.name, Dog.created_at, CARE_SERVICE.label("care_service"))
    .join(DogMember)
    .where(DogMember.user_id == bindparam("user_id"), ~Dog.is_virtual)
    .cte("home_dogs")
    # Otherwise PostgreSQL evaluates CARE_SERVICE once for each media row.
    .prefix_with("MATERIALIZED")
)
LATEST_ITEMS = (
    SELECT_GALLERY_ITEMS.where(Media.dog_id == HOME_DOGS.c.id)
    .order_by(Media.created_at.desc(), Media.id.desc())
    .limit(inline_constant(HOME_ITEM_COUNT))
    .lateral()
)
SELECT_HOME_MEDIA = (
    select(HOME_DOGS.c.id.label("home_dog_id"), HOME_DOGS.c.name, HOME_DOGS.c.care_service)
    .add_columns(LATEST_ITEMS)
    .outerjoin_from(HOME_DOGS, LATEST_ITEMS, true())
    .order_by(HOME_DOGS.c.created_at, HOME_DOGS.c.id)
)


def build_media_item(row: Any) -> MediaItem:
    storage_key = row.storage_key
    is_ready = row.status == MediaStatus.READY
    return MediaItem(
        id=row.id,
        dog_id=row.dog_id,
        booking_id=row.booking_id,
        uploader_id=row.uploader_id,
        service=row.service,
        kind=row.kind,
        status=row.status,
        url=build_file_url(storage_key, VARIANT_BY_KIND[row.kind]) if is_ready else None,
        thumbnail_url=build_thumbnail_url(storage_key),
        thumbhash=row.thumbhash,
        width=row.width,
        height=row.height,
        duration_sec=row.duration_sec,
        created_at=row.created_at,
    )


def fetch_media_page(paginator: Paginator, query: PageQuery, **parameters: object) -> MediaPage:
    query.limit = min(query.limit, MAX_MEDIA_PAGE_SIZE)
    rows, next_cursor = paginator.fetch_page(query, **parameters)
    return MediaPage(items=[build_media_item(row) for row in rows], next_cursor=next_cursor)


def get_tags(storage_key: str) -> MediaTags:
    rows = fetch_rows(SELECT_TAGGED_DOGS, {"storage_key": storage_key})
    return MediaTags(dogs=[build_dog_summary(row) for row in rows])


def list_targets() -> list[UploadTarget]:
    """Checked-in dogs, those with the fewest photos today first; then today's confirmed dogs."""
    day_start = to_venue_instant(get_venue_date())
    parameters = {"day_start": day_start, "day_end": day_start + timedelta(days=1)}
    return [
        UploadTarget(
            dog=build_dog_summary(row),
            is_checked_in=row.is_checked_in,
            today_media_count=row.today_media_count,
        )
        for row in fetch_rows(SELECT_UPLOAD_TARGETS, parameters)
    ]


def get_home_media(user_id: UUID) -> HomeMedia:
    """The user's dogs and their latest media. A file that shows two of the dogs appears once."""
    rows = fetch_rows(SELECT_HOME_MEDIA, {"user_id": user_id})
    dog_rows = {row.home_dog_id: row for row in rows}.values()
    media_rows = {row.storage_key: row for row in rows if row.storage_key}.values()
    latest_rows = sorted(media_rows, key=lambda row: (row.created_at, row.id), reverse=True)
    return HomeMedia(
        dogs=[
            HomeMediaDog(id=row.home_dog_id, name=row.name, care_service=row.care_service)
            for row in dog_rows
        ],
        items=[build_media_item(row) for row in latest_rows[:HOME_ITEM_COUNT]],
    )
