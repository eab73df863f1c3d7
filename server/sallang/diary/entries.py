"""Diary entries. A writer holds the lock on the dog, because a weight entry updates it."""

from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, delete, exists, func, insert, or_, select, tuple_
from sqlalchemy.orm import aliased

from sallang.core.clock import get_venue_date
from sallang.core.database import (
    db,
    fetch_rows,
    inline_constant,
    is_one_of,
    translate_constraint_violation,
)
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import Paginator
from sallang.diary.models import DiaryEntry, DiaryEntryType
from sallang.diary.rules import build_entry_columns, validate_entry
from sallang.diary.schemas import (
    DiaryEntryCreate,
    DiaryEntryFields,
    DiaryEntryPage,
    DiaryEntryQuery,
    DiaryEntryResponse,
)
from sallang.dogs.models import Dog, DogMember

RESPONSE_COLUMNS = [getattr(DiaryEntry, name) for name in DiaryEntryResponse.model_fields]
INSERT_ENTRY = insert(DiaryEntry).returning(*RESPONSE_COLUMNS)
SELECT_DOG_ENTRIES = select(*RESPONSE_COLUMNS).where(DiaryEntry.dog_id == bindparam("dog_id"))
ENTRY_PAGINATOR = Paginator(SELECT_DOG_ENTRIES, DiaryEntry.date, DiaryEntry.sequence_number)
TYPED_ENTRY_PAGINATOR = Paginator(
    SELECT_DOG_ENTRIES.where(DiaryEntry.type == bindparam("type")),
    DiaryEntry.date,
    DiaryEntry.sequence_number,
)
SELECT_LATEST_WEIGHT = (
    select(DiaryEntry.value_kg)
    .where(DiaryEntry.dog_id == bindparam("dog_id"), DiaryEntry.type == DiaryEntryType.WEIGHT)
    .order_by(DiaryEntry.date.desc(), DiaryEntry.sequence_number.desc())
    .limit(inline_constant(1))
)

LaterEntry = aliased(DiaryEntry)
# True for a dog's most recent vaccination of one preset or, without a preset, of one title.
IS_LATEST_VACCINATION = and_(
    DiaryEntry.type == DiaryEntryType.VACCINE,
    ~exists().where(
        LaterEntry.dog_id == DiaryEntry.dog_id,
        LaterEntry.type == DiaryEntryType.VACCINE,
        func.coalesce(LaterEntry.vaccine, func.lower(LaterEntry.title))
        == func.coalesce(DiaryEntry.vaccine, func.lower(DiaryEntry.title)),
        tuple_(LaterEntry.date, LaterEntry.sequence_number)
        > tuple_(DiaryEntry.date, DiaryEntry.sequence_number),
    ),
)
SELECT_HOME_ENTRIES = (
    select(*RESPONSE_COLUMNS)
    .join(DogMember, DogMember.dog_id == DiaryEntry.dog_id)
    .where(
        DogMember.user_id == bindparam("user_id"),
        is_one_of(DiaryEntry.type, [DiaryEntryType.DDAY, DiaryEntryType.VACCINE]),
        or_(DiaryEntry.type == DiaryEntryType.DDAY, IS_LATEST_VACCINATION),
    )
)


def require_real_dog(dog: Dog) -> None:
    if dog.is_virtual:
        raise ConflictError("virtual_dog_has_no_records", f"dog {dog.id} is virtual")


def list_entries(dog_id: UUID, query: DiaryEntryQuery) -> DiaryEntryPage:
    paginator = TYPED_ENTRY_PAGINATOR if query.type else ENTRY_PAGINATOR
    rows, next_cursor = paginator.fetch_page(query, dog_id=dog_id, type=query.type)
    items = [row._asdict() for row in rows]
    return DiaryEntryPage.model_validate({"items": items, "next_cursor": next_cursor})


def list_home_diary_entries(user_id: UUID) -> list[DiaryEntryResponse]:
    """Return the D-days and latest vaccinations, from which the app derives what is coming up."""
    rows = fetch_rows(SELECT_HOME_ENTRIES, {"user_id": user_id})
    return [DiaryEntryResponse.model_validate(row._asdict()) for row in rows]


def update_current_weight(dog: Dog) -> None:
    """Copy the latest-dated weight to the dog. Without a weight entry, the weight stays."""
    dog.weight_kg = db.session.scalar(SELECT_LATEST_WEIGHT, {"dog_id": dog.id}) or dog.weight_kg


def insert_entry(dog: Dog, fields: DiaryEntryCreate) -> DiaryEntryResponse:
    require_real_dog(dog)
    validate_entry(fields, get_venue_date())
    columns = {"id": fields.id or uuid4(), "dog_id": dog.id, **build_entry_columns(fields)}
    id_conflict = ConflictError("conflict", f"diary entry {columns['id']} already exists")
    with translate_constraint_violation("pk_diary_entries", id_conflict):
        (row,) = fetch_rows(INSERT_ENTRY, columns)
    return DiaryEntryResponse.model_validate(row._asdict())


def create_entry(dog: Dog, fields: DiaryEntryCreate) -> DiaryEntryResponse:
    entry = insert_entry(dog, fields)
    if entry.type == DiaryEntryType.WEIGHT:
        update_current_weight(dog)
    return entry


def record_weight(dog: Dog, weight_kg: float) -> None:
    """Add a weight entry dated today. The caller updates the dog's current weight."""
    today = get_venue_date()
    insert_entry(dog, DiaryEntryCreate(type=DiaryEntryType.WEIGHT, date=today, value_kg=weight_kg))


def update_entry(dog: Dog, entry_id: UUID, fields: DiaryEntryFields) -> DiaryEntry:
    entry = db.session.get(DiaryEntry, entry_id)
    if entry is None or entry.dog_id != dog.id:
        raise NotFoundError("diary entry", entry_id)
    validate_entry(fields, get_venue_date())
    for name, value in build_entry_columns(fields).items():
        setattr(entry, name, value)
    db.session.flush()
    update_current_weight(dog)
    return entry


def delete_entry(dog: Dog, entry_id: UUID) -> None:
    """Succeeds if the entry is already gone, such as after a deletion on another phone."""
    db.session.execute(
        delete(DiaryEntry).where(DiaryEntry.id == entry_id, DiaryEntry.dog_id == dog.id)
    )
    update_current_weight(dog)
