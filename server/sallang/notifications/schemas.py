from datetime import datetime

from pydantic import Field

from sallang.core.pagination import Page
from sallang.core.push import PushPlatform
from sallang.core.schemas import RequestSchema, ResponseSchema
from sallang.notifications.types import NotificationCategory, NotificationType


class NotificationEvent(ResponseSchema):
    """The payload of the `notification:new` socket event."""

    type: NotificationType
    category: NotificationCategory


class NotificationResponse(ResponseSchema):
    id: int
    type: NotificationType
    category: NotificationCategory
    title: str
    body: str
    route: str
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class NotificationReadRequest(RequestSchema):
    """Marks this notification and all older ones as read."""

    through_id: int = Field(ge=1, le=2**53)


class RouteNotificationsReadRequest(RequestSchema):
    """Marks the notifications that open this route as read."""

    route: str = Field(min_length=1, max_length=200)


class NotificationSetting(ResponseSchema):
    category: NotificationCategory
    is_enabled: bool


class NotificationSettingPage(Page[NotificationSetting]):
    pass


class NotificationSettingUpdate(RequestSchema):
    category: NotificationCategory
    is_enabled: bool


class PushTokenUpdate(RequestSchema):
    token: str = Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform
