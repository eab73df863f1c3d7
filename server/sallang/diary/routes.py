from uuid import UUID

from flask import Blueprint

from sallang.diary import entries, reminders
from sallang.diary.schemas import (
    DiaryEntryCreate,
    DiaryEntryFields,
    DiaryEntryPage,
    DiaryEntryQuery,
    DiaryEntryResponse,
    ReminderCreate,
    ReminderFields,
    ReminderPage,
    ReminderResponse,
)
from sallang.dogs.access import get_member_dog, get_owned_dog
from sallang.users.access import get_current_user, user_endpoint

blueprint = Blueprint("diary", __name__)


@blueprint.get("/dogs/<uuid:dog_id>/diary-entries")
@user_endpoint()
def list_diary_entries(dog_id: UUID, query: DiaryEntryQuery) -> DiaryEntryPage:
    """List the entries, latest date first."""
    return entries.list_entries(get_member_dog(get_current_user(), dog_id).id, query)


@blueprint.post("/dogs/<uuid:dog_id>/diary-entries")
@user_endpoint(status=201)
def create_diary_entry(dog_id: UUID, json: DiaryEntryCreate) -> DiaryEntryResponse:
    dog = get_owned_dog(get_current_user(), dog_id, lock=True)
    return entries.create_entry(dog, json)


@blueprint.put("/dogs/<uuid:dog_id>/diary-entries/<uuid:entry_id>")
@user_endpoint()
def update_diary_entry(dog_id: UUID, entry_id: UUID, json: DiaryEntryFields) -> DiaryEntryResponse:
    dog = get_owned_dog(get_current_user(), dog_id, lock=True)
    return DiaryEntryResponse.model_validate(entries.update_entry(dog, entry_id, json))


@blueprint.delete("/dogs/<uuid:dog_id>/diary-entries/<uuid:entry_id>")
@user_endpoint()
def delete_diary_entry(dog_id: UUID, entry_id: UUID) -> None:
    entries.delete_entry(get_owned_dog(get_current_user(), dog_id, lock=True), entry_id)


@blueprint.get("/reminders")
@user_endpoint()
def list_reminders() -> ReminderPage:
    """List the reminders of all of the user's dogs."""
    user_reminders = reminders.list_user_reminders(get_current_user().id)
    return ReminderPage.model_validate({"items": user_reminders})


@blueprint.post("/dogs/<uuid:dog_id>/reminders")
@user_endpoint(status=201)
def create_reminder(dog_id: UUID, json: ReminderCreate) -> ReminderResponse:
    dog = get_owned_dog(get_current_user(), dog_id, lock=True)
    return ReminderResponse.model_validate(reminders.create_reminder(dog, json))


@blueprint.put("/dogs/<uuid:dog_id>/reminders/<uuid:reminder_id>")
@user_endpoint()
def update_reminder(dog_id: UUID, reminder_id: UUID, json: ReminderFields) -> ReminderResponse:
    dog = get_owned_dog(get_current_user(), dog_id)
    return ReminderResponse.model_validate(reminders.update_reminder(dog, reminder_id, json))


@blueprint.delete("/dogs/<uuid:dog_id>/reminders/<uuid:reminder_id>")
@user_endpoint()
def delete_reminder(dog_id: UUID, reminder_id: UUID) -> None:
    reminders.delete_reminder(get_owned_dog(get_current_user(), dog_id), reminder_id)
