from flask import Blueprint

from sallang.core.pagination import PageQuery
from sallang.notifications import inbox, preferences
from sallang.notifications.schemas import (
    NotificationPage,
    NotificationReadRequest,
    NotificationSettingPage,
    NotificationSettingUpdate,
    PushTokenUpdate,
    RouteNotificationsReadRequest,
)
from sallang.users.access import get_current_user, user_endpoint

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@user_endpoint()
def list_notifications(query: PageQuery) -> NotificationPage:
    return inbox.list_notifications(get_current_user(), query)


@blueprint.post("/notifications/read")
@user_endpoint()
def mark_notifications_read(json: NotificationReadRequest) -> None:
    inbox.mark_notifications_read(get_current_user().id, json.through_id)


@blueprint.post("/notifications/read-by-route")
@user_endpoint()
def mark_route_notifications_read(json: RouteNotificationsReadRequest) -> None:
    inbox.mark_route_notifications_read(get_current_user().id, json.route)


@blueprint.put("/me/push-token")
@user_endpoint()
def register_push_token(json: PushTokenUpdate) -> None:
    preferences.register_push_token(get_current_user().session_id, json)


@blueprint.get("/me/notification-settings")
@user_endpoint()
def list_notification_settings() -> NotificationSettingPage:
    return NotificationSettingPage(items=preferences.list_settings(get_current_user()))


@blueprint.patch("/me/notification-settings")
@user_endpoint()
def update_notification_setting(json: NotificationSettingUpdate) -> None:
    preferences.update_setting(get_current_user().id, json)
