from uuid import UUID

from flask import Blueprint

from sallang.chat import history, sending, threads, unread
from sallang.chat.schemas import (
    ChatInboxQuery,
    ChatMessageCreate,
    ChatMessagePage,
    ChatMessageQuery,
    ChatMessageResponse,
    ChatReadRequest,
    ChatThreadLookup,
    ChatThreadPage,
    ChatThreadSelector,
    ChatThreadState,
    UnreadCounts,
)
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint
from sallang.users.service import lock_user
from sallang.users.sockets import register_socket_event

blueprint = Blueprint("chat", __name__)

register_socket_event("message:send", ChatMessageCreate, sending.send_message)
register_socket_event("thread:read", ChatReadRequest, threads.mark_thread_read)


@blueprint.get("/chat/thread")
@user_endpoint()
def get_chat_thread(query: ChatThreadSelector) -> ChatThreadLookup:
    return ChatThreadLookup(thread=threads.find_thread(get_current_user(), query.thread_id))


@blueprint.get("/chat/messages")
@user_endpoint()
def list_chat_messages(query: ChatMessageQuery) -> ChatMessagePage:
    return history.list_messages(get_current_user(), query)


@blueprint.post("/chat/messages")
@user_endpoint(status=201)
def send_chat_message(json: ChatMessageCreate) -> ChatMessageResponse:
    """The HTTP equivalent of the socket event `message:send`."""
    return sending.send_message(get_current_user(), json)


@blueprint.post("/chat/read")
@user_endpoint()
def mark_chat_thread_read(json: ChatReadRequest) -> ChatThreadState:
    """The HTTP equivalent of the socket event `thread:read`."""
    return threads.mark_thread_read(get_current_user(), json)


@blueprint.get("/staff/chat-threads")
@staff_endpoint()
def list_chat_threads(query: ChatInboxQuery) -> ChatThreadPage:
    """Threads with unread messages first, then the most recent first."""
    return threads.list_inbox_threads(query)


@blueprint.put("/staff/customers/<uuid:customer_id>/chat-thread")
@staff_endpoint()
def open_customer_chat_thread(customer_id: UUID) -> ChatThreadState:
    """Create the thread if there is none. The inbox lists it from its first message."""
    return ChatThreadState.model_validate(sending.open_customer_thread(lock_user(customer_id)))


@blueprint.get("/me/unread-counts")
@user_endpoint()
def get_unread_counts() -> UnreadCounts:
    return unread.get_unread_counts(get_current_user())
