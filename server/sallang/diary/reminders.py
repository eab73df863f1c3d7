"""Reminders. The server only stores them; each member's phone schedules the notifications."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, select

from sallang.core.database import db, translate_constraint_violation
from sallang.core.errors import ConflictError, NotFoundError
from sallang.diary.entries import require_real_dog
from sallang.diary.models import Reminder
from sallang.diary.schemas import ReminderCreate, ReminderFields
from sallang.dogs.models import Dog, DogMember

MAX_REMINDERS_PER_DOG = 30

SELECT_USER_REMINDERS = (
    select(Reminder)
    .join(DogMember, DogMember.dog_id == Reminder.dog_id)
    .where(DogMember.user_id == bindparam("user_id"))
    .order_by(Reminder.created_at, Reminder.id)
)
COUNT_DOG_REMINDERS = select(func.count()).where(Reminder.dog_id == bindparam("dog_id"))


def list_user_reminders(user_id: UUID) -> Sequence[Reminder]:
    return db.session.scalars(SELECT_USER_REMINDERS, {"user_id": user_id}).all()


def get_reminder(dog_id: UUID, reminder_id: UUID) -> Reminder:
    reminder = db.session.get(Reminder, reminder_id)
    if reminder is None or reminder.dog_id != dog_id:
        raise NotFoundError("reminder", reminder_id)
    return reminder


def create_reminder(dog: Dog, fields: ReminderCreate) -> Reminder:
    require_real_dog(dog)
    reminder_count = db.session.execute(COUNT_DOG_REMINDERS, {"dog_id": dog.id}).scalar_one()
    if reminder_count >= MAX_REMINDERS_PER_DOG:
        raise ConflictError(
            "too_many_reminders",
            f"dog {dog.id} already has {MAX_REMINDERS_PER_DOG} reminders",
            {"maxCount": MAX_REMINDERS_PER_DOG},
        )
    reminder = Reminder(id=fields.id or uuid4(), dog_id=dog.id, **fields.model_dump(exclude={"id"}))
    id_conflict = ConflictError("conflict", f"reminder {reminder.id} already exists")
    with translate_constraint_violation("pk_reminders", id_conflict):
        db.session.add(reminder)
    return reminder


def update_reminder(dog: Dog, reminder_id: UUID, fields: ReminderFields) -> Reminder:
    reminder = get_reminder(dog.id, reminder_id)
    for name, value in fields:
        setattr(reminder, name, value)
    return reminder


def delete_reminder(dog: Dog, reminder_id: UUID) -> None:
    """Succeeds if the reminder is already gone."""
    db.session.execute(
        delete(Reminder).where(Reminder.id == reminder_id, Reminder.dog_id == dog.id)
    )
