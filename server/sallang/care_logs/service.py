from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, or_, select

from sallang.bookings.models import Booking, BookingStatus, has_status, is_checked_out_since
from sallang.care_logs.models import ONE_LOG_PER_DAY_CONSTRAINT, DailyCareLog
from sallang.care_logs.schemas import (
    CareLog,
    CareLogCreate,
    CareLogPage,
    CareLogRosterEntry,
    CareLogValues,
)
from sallang.core.clock import get_current_time, get_venue_date, to_venue_instant
from sallang.core.database import db, fetch_rows, translate_constraint_violation
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import PageQuery, Paginator
from sallang.dogs.models import Dog
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.users.models import User

CARE_LOG_COLUMNS = (
    DailyCareLog.id,
    DailyCareLog.date,
    DailyCareLog.mood,
    DailyCareLog.meal,
    DailyCareLog.stool,
    DailyCareLog.nap,
    DailyCareLog.note,
    DailyCareLog.updated_at,
    User.display_name.label("author_name"),
)
CARE_LOG_PAGINATOR = Paginator(
    select(*CARE_LOG_COLUMNS)
    .outerjoin_from(DailyCareLog, User)
    .where(DailyCareLog.dog_id == bindparam("dog_id")),
    DailyCareLog.date,
)
DAY_START = bindparam("day_start", type_=DateTime(timezone=True))
WAS_IN_CARE = and_(
    Booking.checked_in_at < bindparam("day_end"),
    or_(has_status(BookingStatus.CHECKED_IN), is_checked_out_since(DAY_START)),
)
SELECT_DOG_IDS_IN_CARE = select(Booking.dog_id).where(WAS_IN_CARE)
SELECT_ROSTER = (
    select(*DOG_SUMMARY_COLUMNS, Booking.service, *CARE_LOG_COLUMNS)
    .join_from(Booking, Dog)
    .outerjoin(
        DailyCareLog, and_(DailyCareLog.dog_id == Dog.id, DailyCareLog.date == bindparam("day"))
    )
    .outerjoin(User, User.id == DailyCareLog.author_id)
    .where(WAS_IN_CARE)
    .order_by(Dog.name, Dog.id, Booking.start_at.desc())
)


def list_care_logs(dog_id: UUID, query: PageQuery) -> CareLogPage:
    rows, next_cursor = CARE_LOG_PAGINATOR.fetch_page(query, dog_id=dog_id)
    return CareLogPage(items=[CareLog.model_validate(row) for row in rows], next_cursor=next_cursor)


def build_day_parameters(day: date) -> dict[str, object]:
    day_start = to_venue_instant(day)
    return {"day": day, "day_start": day_start, "day_end": day_start + timedelta(days=1)}


def list_dog_ids_in_care(day: date) -> set[UUID]:
    if day > get_venue_date():
        return set()
    return {row.dog_id for row in fetch_rows(SELECT_DOG_IDS_IN_CARE, build_day_parameters(day))}


def list_roster(day: date) -> list[CareLogRosterEntry]:
    """Each dog that was in care on `day`, with its earliest booking and its log, if any."""
    if day > get_venue_date():
        return []
    rows = {row.dog_id: row for row in fetch_rows(SELECT_ROSTER, build_day_parameters(day))}
    return [
        CareLogRosterEntry(
            dog=build_dog_summary(row),
            service=row.service,
            care_log=CareLog.model_validate(row) if row.id else None,
        )
        for row in rows.values()
    ]


def notify_members(dog_ids: Iterable[UUID], day: date) -> None:
    """A later change of the same log refreshes open screens without another push."""
    for dog_id in sorted(dog_ids):
        notify_users(
            DOG_MEMBERS,
            NotificationType.CARE_LOG_ADDED,
            dog_id=dog_id,
            deduplication_key=f"care_log:{dog_id}:{day}",
        )


def create_care_logs(author_id: UUID, values: CareLogCreate) -> None:
    """Write the same log for every dog, or for none. An existing log is never overwritten."""
    dog_ids = set(values.dog_ids)
    if absent_ids := dog_ids - list_dog_ids_in_care(values.date):
        details = {"dogIds": [str(dog_id) for dog_id in absent_ids]}
        raise ConflictError("dog_not_checked_in", f"dog not in care on {values.date}", details)
    columns = values.model_dump(exclude={"dog_ids"})
    duplicate_error = ConflictError("care_log_exists", f"a dog has a log for {values.date}")
    with translate_constraint_violation(ONE_LOG_PER_DAY_CONSTRAINT, duplicate_error):
        db.session.add_all(
            DailyCareLog(dog_id=dog_id, author_id=author_id, **columns)
            for dog_id in sorted(dog_ids)
        )
    notify_members(dog_ids, values.date)


def get_care_log(care_log_id: UUID) -> DailyCareLog:
    care_log = db.session.get(DailyCareLog, care_log_id)
    if care_log is None:
        raise NotFoundError("care log", care_log_id)
    return care_log


def update_care_log(author_id: UUID, care_log: DailyCareLog, values: CareLogValues) -> None:
    for name, value in values:
        setattr(care_log, name, value)
    care_log.author_id = author_id
    care_log.updated_at = get_current_time()
    notify_members([care_log.dog_id], care_log.date)


def delete_care_log(care_log: DailyCareLog) -> None:
    db.session.delete(care_log)
