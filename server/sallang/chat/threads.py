"""Thread lookup, the staff inbox and read state."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, delete, func, select

from sallang.chat.models import ChatMessage, ChatThread
from sallang.chat.schemas import (
    ChatInboxQuery,
    ChatReadRequest,
    ChatThreadPage,
    ChatThreadResponse,
    ChatThreadState,
)
from sallang.core.database import db, inline_constant
from sallang.core.errors import NotFoundError
from sallang.core.pagination import Paginator
from sallang.core.sockets import STAFF_ROOM, emit_after_commit, get_user_room
from sallang.dogs.models import Dog, DogMember
from sallang.users.access import CurrentUser
from sallang.users.models import User

PREVIEW_LENGTH = 100

THREAD_STATE_COLUMNS = [ChatThread.__table__.c[name] for name in ChatThreadState.model_fields]
DOG_NAMES = (
    select(Dog.name)
    .join_from(DogMember, Dog)
    .where(DogMember.user_id == ChatThread.user_id, ~Dog.is_virtual)
    .order_by(Dog.created_at)
    .scalar_subquery()
)
LAST_MESSAGE_PREVIEW = (
    select(func.left(ChatMessage.text, PREVIEW_LENGTH))
    .where(ChatMessage.thread_id == ChatThread.id)
    .order_by(ChatMessage.sequence.desc())
    .limit(inline_constant(1))
    .scalar_subquery()
)
SELECT_THREADS = select(
    *THREAD_STATE_COLUMNS,
    User.display_name.label("customer_name"),
    func.array(DOG_NAMES).label("dog_names"),
    LAST_MESSAGE_PREVIEW.label("last_message_preview"),
).join_from(ChatThread, User)
LOCK_THREAD = select(ChatThread).with_for_update(key_share=True)
COUNT_MESSAGES_AFTER = select(func.count()).where(
    ChatMessage.thread_id == bindparam("thread_id"),
    ChatMessage.sequence > bindparam("sequence"),
    ChatMessage.is_from_staff == bindparam("is_from_staff"),
)
IS_SENDERS_REPLY = and_(ChatMessage.sender_id == bindparam("sender_id"), ChatMessage.is_from_staff)
LOCK_UNREAD_REPLY_THREADS = LOCK_THREAD.where(
    ChatThread.id.in_(select(ChatMessage.thread_id).where(IS_SENDERS_REPLY)),
    ChatThread.unread_user > 0,
).order_by(ChatThread.id)
DELETE_REPLIES = delete(ChatMessage).where(IS_SENDERS_REPLY)

INBOX_ORDER = (ChatThread.awaits_staff, ChatThread.last_message_at, ChatThread.id)
SELECT_INBOX_THREADS = SELECT_THREADS.where(ChatThread.last_sequence > inline_constant(0))
INBOX_PAGINATOR = Paginator(SELECT_INBOX_THREADS, *INBOX_ORDER)
TOPIC_PAGINATOR = Paginator(
    SELECT_INBOX_THREADS.where(ChatThread.topic == bindparam("topic")), *INBOX_ORDER
)


def is_acting_as_staff(user: CurrentUser, thread_id: UUID | None) -> bool:
    return user.is_staff and thread_id is not None


@cache
def add_thread_filter(statement: Select[Any], *, by_user: bool, by_id: bool) -> Select[Any]:
    if by_user:
        statement = statement.where(ChatThread.user_id == bindparam("user_id"))
    return statement.where(ChatThread.id == bindparam("thread_id")) if by_id else statement


def find_thread_row(statement: Select[Any], user: CurrentUser, thread_id: UUID | None) -> Any:
    """Run a module-level `statement` on the selected thread. `None` means that there is none."""
    by_user = not is_acting_as_staff(user, thread_id)
    statement = add_thread_filter(statement, by_user=by_user, by_id=thread_id is not None)
    row = db.session.execute(statement, {"user_id": user.id, "thread_id": thread_id}).first()
    if row is None and thread_id is not None:
        raise NotFoundError("chat thread", thread_id)
    return row


def lock_thread(user: CurrentUser, thread_id: UUID | None) -> ChatThread | None:
    row = find_thread_row(LOCK_THREAD, user, thread_id)
    return row.ChatThread if row else None


def find_thread(user: CurrentUser, thread_id: UUID | None) -> ChatThreadResponse | None:
    row = find_thread_row(SELECT_THREADS, user, thread_id)
    return ChatThreadResponse.model_validate(row) if row else None


def list_inbox_threads(query: ChatInboxQuery) -> ChatThreadPage:
    paginator = TOPIC_PAGINATOR if query.topic else INBOX_PAGINATOR
    rows, next_cursor = paginator.fetch_page(query, topic=query.topic)
    return ChatThreadPage.model_validate({"items": rows, "next_cursor": next_cursor})


def list_thread_rooms(thread: ChatThread) -> list[str]:
    return [get_user_room(thread.user_id), STAFF_ROOM]


def emit_thread_state(thread: ChatThread) -> ChatThreadState:
    state = ChatThreadState.model_validate(thread)
    emit_after_commit("thread:unread", state, list_thread_rooms(thread))
    return state


def count_messages_after(thread_id: UUID, sequence: int, *, is_from_staff: bool) -> int:
    parameters = {"thread_id": thread_id, "sequence": sequence, "is_from_staff": is_from_staff}
    return db.session.execute(COUNT_MESSAGES_AFTER, parameters).scalar_one()


def mark_thread_read(user: CurrentUser, request: ChatReadRequest) -> ChatThreadState:
    """Messages after `request.sequence`, which the reader has not seen, stay unread."""
    thread = lock_thread(user, request.thread_id)
    if thread is None:
        raise NotFoundError("chat thread of user", user.id)
    sequence = min(request.sequence, thread.last_sequence)
    if is_acting_as_staff(user, request.thread_id):
        sequence = max(sequence, thread.staff_read_sequence)
        thread.unread_staff = count_messages_after(thread.id, sequence, is_from_staff=False)
        thread.staff_read_sequence = sequence
    else:
        sequence = max(sequence, thread.user_read_sequence)
        thread.unread_user = count_messages_after(thread.id, sequence, is_from_staff=True)
        thread.user_read_sequence = sequence
    return emit_thread_state(thread)


def delete_staff_replies(sender_id: UUID) -> None:
    """Call before deleting the user, to recount the threads in which replies are unread.

    Without such a thread, the cascade from the user deletes the replies.
    """
    threads = db.session.scalars(LOCK_UNREAD_REPLY_THREADS, {"sender_id": sender_id}).all()
    if not threads:
        return
    db.session.connection().execute(DELETE_REPLIES, {"sender_id": sender_id})
    for thread in threads:
        thread.unread_user = count_messages_after(
            thread.id, thread.user_read_sequence, is_from_staff=True
        )
        emit_thread_state(thread)
