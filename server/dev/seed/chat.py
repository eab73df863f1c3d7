"""Conversations, and the inboxes of the test logins."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update

from dev.pictures import insert_dog_picture
from dev.seed.accounts import DemoAccounts
from sallang.bookings.models import Booking, BookingStatus
from sallang.chat.models import ChatMessage, ChatThread
from sallang.chat.schemas import ChatMessageCreate, ChatMessageResponse, ChatReadRequest
from sallang.chat.sending import store_message
from sallang.chat.threads import mark_thread_read
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.notifications.models import Notification
from sallang.notifications.recipients import ALL_STAFF, DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.users.access import CurrentUser
from sallang.users.models import User

MINUTES_PER_DAY = 24 * 60
# Customer index, topic, age in minutes, the customer's messages, and the reply if there is one.
CUSTOMER_THREAD_ROWS = (
    (0, "hotel", 6, ("콩이가 호텔은 처음이에요.", "쓰던 담요를 가져가도 될까요?"), None),
    (6, "grooming", 48, ("오늘 미용할 때 발톱도 같이 부탁드려요!",), None),
    (9, "booking", 170, ("Could Cookie stay an hour longer?",), "Of course. See you later!"),
    (10, "hotel", 1300, ("まるはご飯を食べていますか？",), "はい、残さず食べました。"),
    (
        3,
        "other",
        4400,
        ("주차는 어디에 하면 되나요?",),
        "건물 뒤편에 두 시간 무료로 하실 수 있어요.",
    ),
)


def to_current_user(user: User) -> CurrentUser:
    return CurrentUser(user.id, uuid4(), user.role, user.locale, user.display_name, False)


def get_past_instant(age_minutes: int) -> datetime:
    return get_current_time() - timedelta(minutes=age_minutes)


def complete_pending_notifications(age_minutes: int, *, is_read: bool) -> None:
    """Backdate the notifications since the previous call, and cancel their pushes."""
    db.session.execute(
        update(Notification)
        .where(Notification.next_push_at.is_not(None))
        .values(next_push_at=None, created_at=get_past_instant(age_minutes), is_read=is_read)
    )


def insert_message(
    sender: User, age_minutes: int, text: str | None, **fields: Any
) -> ChatMessageResponse:
    message = store_message(to_current_user(sender), ChatMessageCreate(text=text, **fields))
    sent_at = get_past_instant(age_minutes)
    db.session.get_one(ChatMessage, message.id).sent_at = sent_at
    db.session.get_one(ChatThread, message.thread_id).last_message_at = sent_at
    return message


def insert_reply(
    staff: User, thread_id: UUID, age_minutes: int, text: str | None, **fields: Any
) -> None:
    mark_thread_read(to_current_user(staff), ChatReadRequest(thread_id=thread_id))
    insert_message(staff, age_minutes, text, thread_id=thread_id, **fields)


def get_first_booking(dog_id: UUID, status: BookingStatus) -> Booking:
    statement = select(Booking).filter_by(dog_id=dog_id, status=status).order_by(Booking.start_at)
    return db.session.scalars(statement.limit(1)).one()


def seed_guardian_thread(accounts: DemoAccounts) -> None:
    guardian, staff = accounts.guardian, accounts.staff
    hotel_booking = get_first_booking(accounts.bori.id, BookingStatus.CONFIRMED)
    question = "호텔에 맡길 때 사료는 따로 챙겨 가야 하나요?"
    age = MINUTES_PER_DAY + 90
    message = insert_message(guardian, age, question, topic="hotel", booking_id=hotel_booking.id)
    thread_id = message.thread_id
    insert_reply(accounts.admin, thread_id, age - 7, "네, 먹던 사료를 한 끼씩 담아 주시면 좋아요.")
    insert_message(guardian, age - 9, "알겠습니다. 감사합니다!")
    insert_message(guardian, 32, "보리 오늘 잘 놀고 있나요?", topic="other")
    mark_thread_read(to_current_user(guardian), ChatReadRequest())
    picture = insert_dog_picture(staff.id, accounts.bori, 0)
    insert_reply(staff, thread_id, 25, None, image_key=picture.key)
    insert_reply(staff, thread_id, 25, "그럼요! 아침 내내 공놀이를 했어요.")


def seed_customer_threads(accounts: DemoAccounts) -> None:
    for customer_index, topic, age_minutes, texts, reply in CUSTOMER_THREAD_ROWS:
        customer, _ = accounts.customers[customer_index]
        messages = [insert_message(customer, age_minutes, text, topic=topic) for text in texts]
        if reply:
            insert_reply(accounts.staff, messages[0].thread_id, age_minutes - 4, reply)


def notify_of_booking(
    recipients: Any, notification_type: NotificationType, booking: Booking
) -> None:
    notify_users(
        recipients,
        notification_type,
        dog_id=booking.dog_id,
        subject_id=booking.id,
        service=booking.service,
        instant=booking.start_at,
    )


def seed_inboxes(accounts: DemoAccounts) -> None:
    bori_id = accounts.bori.id
    family_id = accounts.family.id
    notify_users(DOG_MEMBERS, NotificationType.FAMILY_JOINED, dog_id=bori_id, actor_id=family_id)
    complete_pending_notifications(9 * MINUTES_PER_DAY, is_read=True)
    notify_users(DOG_MEMBERS, NotificationType.CARE_LOG_ADDED, dog_id=bori_id)
    complete_pending_notifications(3 * MINUTES_PER_DAY, is_read=True)
    hotel_booking = get_first_booking(bori_id, BookingStatus.CONFIRMED)
    notify_of_booking(DOG_MEMBERS, NotificationType.BOOKING_CONFIRMED, hotel_booking)
    complete_pending_notifications(MINUTES_PER_DAY, is_read=True)
    daycare_booking = get_first_booking(bori_id, BookingStatus.CHECKED_IN)
    notify_of_booking(DOG_MEMBERS, NotificationType.BOOKING_CHECKED_IN, daycare_booking)
    complete_pending_notifications(95, is_read=True)
    requested_booking = get_first_booking(accounts.mochi.id, BookingStatus.REQUESTED)
    notify_of_booking(ALL_STAFF, NotificationType.STAFF_BOOKING_REQUESTED, requested_booking)
    notify_users(DOG_MEMBERS, NotificationType.MEDIA_ADDED, dog_id=bori_id)
    complete_pending_notifications(5, is_read=False)


def seed_chat(accounts: DemoAccounts) -> None:
    seed_guardian_thread(accounts)
    seed_customer_threads(accounts)
    complete_pending_notifications(10 * MINUTES_PER_DAY, is_read=True)
    seed_inboxes(accounts)
