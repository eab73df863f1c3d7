"""Uploads, galleries and daily care logs."""

from dev.operations.definitions import Example, ExampleContext, PathParameters, Values

CHECKED_IN = ("checkInBooking",)
CARE_LOG = {"mood": "great", "meal": "all", "stool": "normal", "nap": "one_hour"}


def build_dog_ids(context: ExampleContext) -> Values:
    return {"dogIds": [context.dog_id]}


PATH_PARAMETERS: PathParameters = {
    "media_id": lambda context: context.get_result("uploadMedia")["items"][0]["id"],
    "care_log_id": lambda context: context.get_result("listDogCareLogs")["items"][0]["id"],
}

EXAMPLES = {
    "uploadImage": Example("owner", form={}),
    "listUploadTargets": Example("staff"),
    "uploadMedia": Example("staff", form=build_dog_ids, requires=CHECKED_IN),
    "listDogMedia": Example("owner"),
    "listStaffMedia": Example("staff"),
    "getMediaTags": Example("staff"),
    "setMediaTags": Example("staff", build_dog_ids),
    "deleteMedia": Example("staff"),
    "getCareLogRoster": Example("staff", query=lambda context: {"date": context.today}),
    "createCareLogs": Example(
        "staff",
        lambda context: {**CARE_LOG, **build_dog_ids(context), "date": context.today},
        requires=CHECKED_IN,
    ),
    "updateCareLog": Example("staff", {**CARE_LOG, "note": "Napped by the window."}),
    "deleteCareLog": Example("staff"),
    "listDogCareLogs": Example("owner", requires=("createCareLogs",)),
}
