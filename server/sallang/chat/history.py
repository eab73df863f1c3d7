"""Reads messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from sallang.bookings.models import Booking
from sallang.chat.models import ChatMessage, ChatThread
from sallang.chat.schemas import ChatBooking, ChatMessagePage, ChatMessageQuery, ChatMessageResponse
from sallang.chat.threads import find_thread_row
from sallang.core.database import fetch_rows
from sallang.core.pagination import Paginator
from sallang.dogs.models import Dog
from sallang.images.models import StoredFile
from sallang.images.schemas import STORED_IMAGE_COLUMNS, build_stored_image
from sallang.users.access import CurrentUser
from sallang.users.models import User

SELECT_THREAD_ID = select(ChatThread.id)
SELECT_MESSAGES = (
    select(
        ChatMessage.__table__,
        ChatThread.user_id.label("customer_id"),
        User.display_name.label("sender_name"),
        *STORED_IMAGE_COLUMNS,
        Booking.service,
        Booking.start_at,
        Booking.status,
        Dog.name.label("dog_name"),
    )
    .join(ChatThread, ChatThread.id == ChatMessage.thread_id)
    .join(User, User.id == ChatMessage.sender_id)
    .outerjoin(StoredFile, StoredFile.key == ChatMessage.image_key)
    .outerjoin(Booking, Booking.id == ChatMessage.booking_id)
    .outerjoin(Dog, Dog.id == Booking.dog_id)
)
SELECT_MESSAGE = SELECT_MESSAGES.where(ChatMessage.id == bindparam("message_id"))
MESSAGE_PAGINATOR = Paginator(
    SELECT_MESSAGES.where(ChatMessage.thread_id == bindparam("thread_id")), ChatMessage.sequence
)


def build_chat_booking(row: Any) -> ChatBooking:
    return ChatBooking(
        id=row.booking_id,
        dog_name=row.dog_name,
        service=row.service,
        start_at=row.start_at,
        status=row.status,
    )


def build_message_response(row: Any) -> ChatMessageResponse:
    image = build_stored_image(row) if row.image_key else None
    booking = build_chat_booking(row) if row.booking_id else None
    return ChatMessageResponse.model_validate(row._asdict() | {"image": image, "booking": booking})


def get_message(message_id: UUID) -> ChatMessageResponse:
    row = fetch_rows(SELECT_MESSAGE, {"message_id": message_id})[0]
    return build_message_response(row)


def list_messages(user: CurrentUser, query: ChatMessageQuery) -> ChatMessagePage:
    """Newest first."""
    thread = find_thread_row(SELECT_THREAD_ID, user, query.thread_id)
    if thread is None:
        return ChatMessagePage(items=[])
    rows, next_cursor = MESSAGE_PAGINATOR.fetch_page(query, thread_id=thread.id)
    items = [build_message_response(row) for row in rows]
    return ChatMessagePage(items=items, next_cursor=next_cursor)
