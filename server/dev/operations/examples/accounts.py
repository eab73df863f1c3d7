"""Sign-in, profiles, roles, notifications and customers."""

from uuid import uuid4

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)

CUSTOMER = {"displayName": "박서준", "contactPhone": "010-2000-4321"}


def build_code_verification(context: ExampleContext) -> Values:
    identifier = context.get_result("requestCode")["identifier"]
    return {"identifier": identifier, "code": context.read_sign_in_code(identifier)}


def get_refresh_token(context: ExampleContext) -> str:
    return str(context.get_result("verifyCode")["refreshToken"])


def build_owner_path(context: ExampleContext) -> Values:
    return {"customer_id": context.accounts["owner"].user_id}


PATH_PARAMETERS: PathParameters = {
    "customer_id": refer_to_result("createCustomer"),
    "note_id": refer_to_result("createCustomerNote"),
    "user_id": lambda context: context.get_result("verifyCode")["user"]["id"],
}

EXAMPLES = {
    "getHealth": Example("anonymous"),
    "listSignInMethods": Example("anonymous"),
    "requestCode": Example("anonymous", lambda _: {"identifier": f"{uuid4().hex}@example.com"}),
    "verifyCode": Example("anonymous", build_code_verification),
    "refreshSession": Example("owner", get_token=get_refresh_token),
    "signOut": Example("owner", get_token=get_refresh_token),
    "getHome": Example("owner"),
    "getProfile": Example("owner"),
    "updateProfile": Example("owner", {"displayName": "지우"}),
    "deleteAccount": Example("owner"),
    "recordConsents": Example("owner", {"types": ["crash_reports"]}),
    "withdrawCrashReportConsent": Example("owner", requires=("recordConsents",)),
    "listStaffMembers": Example("admin"),
    "addStaffMember": Example(
        "admin", lambda context: {"identifier": context.get_result("verifyCode")["user"]["authId"]}
    ),
    "setUserRole": Example("admin", {"role": "guardian"}, requires=("addStaffMember",)),
    "listNotifications": Example("owner"),
    "markNotificationsRead": Example("owner", {"throughId": 2**31}),
    "markRouteNotificationsRead": Example("owner", {"route": "/"}),
    "getUnreadCounts": Example("owner"),
    "listNotificationSettings": Example("owner"),
    "updateNotificationSetting": Example("owner", {"category": "comment", "isEnabled": False}),
    "registerPushToken": Example("owner", lambda _: {"token": uuid4().hex, "platform": "ios"}),
    "listCustomers": Example(
        "staff", query=lambda context: {"search": context.get_result("getDog")["name"]}
    ),
    "listCustomers:phone": Example(
        "staff",
        query=lambda context: {
            "search": context.get_result("getProfile")["contactPhone"] or "4321"
        },
    ),
    "listCustomers:all": Example("staff"),
    "createCustomer": Example("staff", CUSTOMER),
    "getCustomer": Example("staff", path=build_owner_path),
    "updateCustomer": Example("staff", {**CUSTOMER, "displayName": "박서윤"}),
    "deleteCustomer": Example("staff"),
    "listCustomerBookings": Example("staff", path=build_owner_path, query={"scope": "past"}),
    "createCustomerNote": Example("staff", {"body": "Prefers a call."}, path=build_owner_path),
    "deleteCustomerNote": Example("staff"),
    "createOwnerInvite": Example("staff"),
    "openCustomerChatThread": Example("staff", path=build_owner_path),
}
