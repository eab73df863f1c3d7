"""Dog profiles, the family and the diary."""

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)

DOG = {"name": "두부", "breed": "maltese", "sex": "male", "neutered": True, "weightKg": 3.4}
REMINDER = {
    "kind": "medicine",
    "label": "Heart pill",
    "times": ["08:00"],
    "days": [1, 2, 3, 4, 5, 6, 7],
}


def build_weight_entry(context: ExampleContext) -> Values:
    return {"type": "weight", "date": context.today, "valueKg": 8.4}


PATH_PARAMETERS: PathParameters = {
    "dog_id": lambda context: context.dog_id,
    "entry_id": refer_to_result("createDiaryEntry"),
    "reminder_id": refer_to_result("createReminder"),
    "invite_id": refer_to_result("createInvite"),
}

EXAMPLES = {
    "listBreeds": Example("owner"),
    "listDogs": Example("owner"),
    "createDog": Example("owner", DOG),
    "getDog": Example("owner"),
    "updateDog": Example("owner", {"weightKg": 8.3}),
    "deleteDog": Example("owner"),
    "getDogFamily": Example("owner"),
    "createInvite": Example("owner", lambda context: {"dogIds": [context.dog_id]}),
    "revokeInvite": Example("owner"),
    "acceptInvite": Example(
        "stranger", lambda context: {"code": context.get_result("createInvite")["code"]}
    ),
    "removeDogMember": Example(
        "owner", path=lambda context: {"user_id": context.accounts["family"].user_id}
    ),
    "listDiaryEntries": Example("owner"),
    "createDiaryEntry": Example("owner", build_weight_entry),
    "updateDiaryEntry": Example(
        "owner", lambda context: {**build_weight_entry(context), "valueKg": 8.5}
    ),
    "deleteDiaryEntry": Example("owner"),
    "listReminders": Example("owner"),
    "createReminder": Example("owner", REMINDER),
    "updateReminder": Example("owner", {**REMINDER, "enabled": False}),
    "deleteReminder": Example("owner"),
}
