"""Notification types, with the category and the app route of each."""

from dataclasses import dataclass
from enum import StrEnum


class NotificationType(StrEnum):
    MEDIA_ADDED = "media_added"
    CARE_LOG_ADDED = "care_log_added"
    DOSE_GIVEN = "dose_given"
    BOOKING_CONFIRMED = "booking_confirmed"
    BOOKING_REJECTED = "booking_rejected"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_CHECKED_IN = "booking_checked_in"
    BOOKING_COMPLETED = "booking_completed"
    BOOKING_CHANGED = "booking_changed"
    BOOKING_TOMORROW = "booking_tomorrow"
    CHAT_REPLY = "chat_reply"
    COMMENT_ADDED = "comment_added"
    VOUCHER_EXPIRING = "voucher_expiring"
    VACCINATION_DUE = "vaccination_due"
    ANNOUNCEMENT = "announcement"
    FAMILY_JOINED = "family_joined"
    STAFF_BOOKING_REQUESTED = "staff_booking_requested"
    STAFF_BOOKING_CANCELLED = "staff_booking_cancelled"
    # A cancellation caused by deleting the dog, whose name is therefore gone.
    STAFF_BOOKING_WITHDRAWN = "staff_booking_withdrawn"
    STAFF_CHAT_MESSAGE = "staff_chat_message"


class NotificationCategory(StrEnum):
    """One toggle in Settings."""

    MEDIA = "media"
    CARE = "care"
    BOOKING = "booking"
    CHAT = "chat"
    HEALTH = "health"
    COMMENT = "comment"
    VOUCHER = "voucher"
    FAMILY = "family"
    ANNOUNCEMENT = "announcement"
    STAFF_BOOKING = "staff_booking"
    STAFF_CHAT = "staff_chat"


@dataclass(frozen=True)
class TypeDefinition:
    category: NotificationCategory
    route_template: str


Type = NotificationType
Category = NotificationCategory

BOOKING_ROUTE = "/bookings/{subject_id}"
GALLERY_ROUTE = "/dogs/{dog_id}/gallery"

TYPE_DEFINITIONS = {
    Type.MEDIA_ADDED: TypeDefinition(Category.MEDIA, GALLERY_ROUTE),
    Type.CARE_LOG_ADDED: TypeDefinition(Category.CARE, GALLERY_ROUTE),
    Type.DOSE_GIVEN: TypeDefinition(Category.HEALTH, "/diary?dogId={dog_id}&section=reminders"),
    Type.BOOKING_CONFIRMED: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_REJECTED: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_CANCELLED: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_CHECKED_IN: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_COMPLETED: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_CHANGED: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.BOOKING_TOMORROW: TypeDefinition(Category.BOOKING, BOOKING_ROUTE),
    Type.CHAT_REPLY: TypeDefinition(Category.CHAT, "/chat"),
    Type.COMMENT_ADDED: TypeDefinition(Category.COMMENT, "/posts/{subject_id}"),
    Type.VOUCHER_EXPIRING: TypeDefinition(Category.VOUCHER, "/vouchers"),
    Type.VACCINATION_DUE: TypeDefinition(Category.HEALTH, "/diary?dogId={dog_id}&section=health"),
    Type.ANNOUNCEMENT: TypeDefinition(Category.ANNOUNCEMENT, "/announcements"),
    Type.FAMILY_JOINED: TypeDefinition(Category.FAMILY, "/dogs/{dog_id}/family"),
    Type.STAFF_BOOKING_REQUESTED: TypeDefinition(Category.STAFF_BOOKING, BOOKING_ROUTE),
    Type.STAFF_BOOKING_CANCELLED: TypeDefinition(Category.STAFF_BOOKING, BOOKING_ROUTE),
    Type.STAFF_BOOKING_WITHDRAWN: TypeDefinition(Category.STAFF_BOOKING, BOOKING_ROUTE),
    Type.STAFF_CHAT_MESSAGE: TypeDefinition(Category.STAFF_CHAT, "/staff/chats/{subject_id}"),
}


def list_types_in(*categories: NotificationCategory) -> list[NotificationType]:
    return [key for key, value in TYPE_DEFINITIONS.items() if value.category in categories]


STAFF_CATEGORIES = (Category.STAFF_BOOKING, Category.STAFF_CHAT)
STAFF_TYPES = list_types_in(*STAFF_CATEGORIES)
# Chat has its own unread counts, so the inbox omits these.
PUSH_ONLY_TYPES = list_types_in(Category.CHAT, Category.STAFF_CHAT)
# These change the staff board, so their socket event also goes to the staff room.
STAFF_BOARD_TYPES = [
    Type.DOSE_GIVEN,
    *list_types_in(Category.MEDIA, Category.CARE, Category.BOOKING, Category.STAFF_BOOKING),
]
