from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from sallang.bookings.models import BookingStatus
from sallang.chat.models import ChatTopic
from sallang.core.pagination import Page, PageQuery
from sallang.core.schemas import RequestSchema, ResponseSchema
from sallang.images.schemas import ImageKey, StoredImage
from sallang.venue.models import Service

MAX_MESSAGE_LENGTH = 2000
MAX_SEQUENCE = 2**31 - 1


class ChatThreadSelector(RequestSchema):
    """Staff pass `threadId` to act for the venue. Without it, the thread is the caller's own."""

    thread_id: UUID | None = None


class ChatMessageQuery(ChatThreadSelector, PageQuery):
    pass


class ChatInboxQuery(PageQuery):
    topic: ChatTopic | None = None


class ChatMessageCreate(ChatThreadSelector):
    """Also the payload of `message:send`. Without `topic`, the thread's topic applies."""

    id: UUID = Field(default_factory=uuid4)
    topic: ChatTopic | None = None
    text: str | None = Field(default=None, max_length=MAX_MESSAGE_LENGTH)
    image_key: ImageKey | None = None
    booking_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image_key:
            raise PydanticCustomError("empty_message", "text or imageKey is required")
        return self


class ChatReadRequest(ChatThreadSelector):
    """Also the payload of `thread:read`. Without `sequence`, every message is read."""

    sequence: int = Field(default=MAX_SEQUENCE, ge=0, le=MAX_SEQUENCE)


class ChatBooking(ResponseSchema):
    id: UUID
    dog_name: str | None
    service: Service
    start_at: datetime
    status: BookingStatus


class ChatMessageResponse(ResponseSchema):
    """Also the payload of `message:new`."""

    id: UUID
    thread_id: UUID
    customer_id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str
    is_from_staff: bool
    topic: ChatTopic
    text: str | None
    image_key: str | None
    image: StoredImage | None
    booking: ChatBooking | None
    sent_at: datetime


class ChatMessagePage(Page[ChatMessageResponse]):
    pass


class ChatThreadState(ResponseSchema):
    """Also the payload of `thread:unread`."""

    id: UUID
    user_id: UUID
    topic: ChatTopic
    last_message_at: datetime
    last_sequence: int
    unread_user: int
    unread_staff: int
    user_read_sequence: int
    staff_read_sequence: int


class ChatThreadResponse(ChatThreadState):
    customer_name: str
    dog_names: list[str]
    # None if the last message is an image without text.
    last_message_preview: str | None


class ChatThreadLookup(ResponseSchema):
    """`thread` is null until the user writes or staff open the thread."""

    thread: ChatThreadResponse | None


class ChatThreadPage(Page[ChatThreadResponse]):
    pass


class UnreadCounts(ResponseSchema):
    notification_count: int
    # Staff replies in the user's own thread.
    chat_count: int
    # Customers' messages in the staff inbox; 0 for anyone who is not staff.
    staff_chat_count: int
