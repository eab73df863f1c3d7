"""Stores a message idempotently, assigns its sequence, and emits it to the customer and staff."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from sallang.bookings.models import Booking
from sallang.chat.history import get_message
from sallang.chat.models import ChatMessage, ChatThread, ChatTopic
from sallang.chat.schemas import ChatMessageCreate, ChatMessageResponse
from sallang.chat.threads import (
    emit_thread_state,
    is_acting_as_staff,
    list_thread_rooms,
    lock_thread,
)
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import ConflictError, InvalidInputError
from sallang.core.locales import Locale, LocalizedText
from sallang.core.rate_limits import enforce_rate_limit
from sallang.core.sockets import emit_after_commit
from sallang.dogs.models import DogMember
from sallang.images.service import attach_images
from sallang.notifications.recipients import ALL_STAFF
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.users.access import CurrentUser
from sallang.users.models import User

IMAGE_PREVIEW: LocalizedText = {
    Locale.KO: "사진을 보냈어요.",
    Locale.EN: "Sent a photo",
    Locale.JA: "写真を送信しました。",
    Locale.ZH: "发来一张照片",
}

INSERT_THREAD = insert(ChatThread).on_conflict_do_nothing()
INSERT_MESSAGE = insert(ChatMessage).on_conflict_do_nothing().returning(ChatMessage.id)


def insert_thread_if_missing(user_id: UUID) -> None:
    values = {"topic": ChatTopic.OTHER, "last_message_at": get_current_time()}
    db.session.execute(INSERT_THREAD, {"user_id": user_id, "last_sequence": 0, **values})


def open_customer_thread(customer: User) -> ChatThread:
    """Return the thread of the locked `customer`, so that staff can send its first message."""
    if customer.auth_id is None:
        raise ConflictError("customer_has_no_login", f"customer {customer.id} has no login")
    insert_thread_if_missing(customer.id)
    return db.session.scalars(select(ChatThread).filter_by(user_id=customer.id)).one()


def lock_or_create_thread(user: CurrentUser, thread_id: UUID | None) -> ChatThread:
    while (thread := lock_thread(user, thread_id)) is None:
        insert_thread_if_missing(user.id)
    return thread


def require_customer_booking(customer_id: UUID, booking_id: UUID) -> None:
    is_customer_booking = exists().where(
        Booking.id == booking_id,
        DogMember.dog_id == Booking.dog_id,
        DogMember.user_id == customer_id,
    )
    if not db.session.scalar(select(is_customer_booking)):
        raise InvalidInputError(
            "unknown_booking",
            f"booking {booking_id} is not for a dog of user {customer_id}",
            field="bookingId",
        )


def get_resent_message(
    user: CurrentUser, thread: ChatThread, message_id: UUID
) -> ChatMessageResponse:
    message = get_message(message_id)
    if (message.sender_id, message.thread_id) != (user.id, thread.id):
        raise ConflictError("conflict", f"id {message_id} belongs to another message")
    return message


def record_latest_message(thread: ChatThread, message: ChatMessageResponse) -> None:
    thread.last_sequence = message.sequence
    thread.last_message_at = message.sent_at
    thread.topic = message.topic
    if message.is_from_staff:
        thread.unread_user += 1
    else:
        thread.unread_staff += 1


def notify_recipients(message: ChatMessageResponse) -> None:
    is_reply = message.is_from_staff
    notify_users(
        [message.customer_id] if is_reply else ALL_STAFF,
        NotificationType.CHAT_REPLY if is_reply else NotificationType.STAFF_CHAT_MESSAGE,
        actor_id=message.sender_id,
        subject_id=message.thread_id,
        text=message.text or IMAGE_PREVIEW,
    )


def store_message(user: CurrentUser, request: ChatMessageCreate) -> ChatMessageResponse:
    """Sending the same `request.id` again returns the stored message and has no other effect."""
    thread = lock_or_create_thread(user, request.thread_id)
    attach_images(user.id, [request.image_key], field="imageKey")
    if request.booking_id:
        require_customer_booking(thread.user_id, request.booking_id)

    values = {
        "id": request.id,
        "thread_id": thread.id,
        "sequence": thread.last_sequence + 1,
        "sender_id": user.id,
        "is_from_staff": is_acting_as_staff(user, request.thread_id),
        "topic": request.topic or thread.topic,
        "text": request.text or None,
        "image_key": request.image_key,
        "booking_id": request.booking_id,
    }
    if db.session.connection().scalar(INSERT_MESSAGE, values) is None:
        return get_resent_message(user, thread, request.id)

    message = get_message(request.id)
    record_latest_message(thread, message)
    emit_after_commit("message:new", message, list_thread_rooms(thread))
    emit_thread_state(thread)
    notify_recipients(message)
    return message


def send_message(user: CurrentUser, request: ChatMessageCreate) -> ChatMessageResponse:
    enforce_rate_limit("send_chat_message", "60/minute", user.id)
    return store_message(user, request)
