"""Care sheets, medicine and doses."""

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)

CARE_SHEET = {"contactPhone": "010-2000-1234", "allergies": "Chicken", "feeding": "Twice a day"}
MEDICINES = {"items": [{"label": "Heart pill", "times": ["13:00"]}]}
# After a check-in at any hour of today.
LATE_TIME = "23:59"


def build_home_dose(context: ExampleContext) -> Values:
    reminder_id = context.get_result("createReminder")["id"]
    return {"date": context.today, "time": "08:00", "scheduleId": reminder_id}


def build_venue_dose(context: ExampleContext) -> Values:
    schedule_id = context.get_result("replaceStayMedicines:checkedIn")["medicines"][0]["scheduleId"]
    return {"date": context.today, "time": LATE_TIME, "scheduleId": schedule_id}


PATH_PARAMETERS: PathParameters = {"record_id": refer_to_result("recordHomeDose")}

EXAMPLES = {
    "getCareSheet": Example("owner", requires=("saveCareSheet",)),
    "saveCareSheet": Example("owner", CARE_SHEET),
    "getBookingCare": Example("owner", requires=("replaceStayMedicines",)),
    "replaceStayMedicines": Example("owner", MEDICINES),
    "replaceStayMedicines:checkedIn": Example(
        "owner",
        {"items": [{"label": "Heart pill", "times": [LATE_TIME]}]},
        requires=("checkInBooking",),
    ),
    "listVenueDoses": Example("staff"),
    "recordVenueDose": Example("staff", build_venue_dose),
    "listDoseRecords": Example(
        "owner", query=lambda context: {"date": context.today}, requires=("recordHomeDose",)
    ),
    "recordHomeDose": Example("owner", build_home_dose),
    "deleteDoseRecord": Example("owner"),
}
