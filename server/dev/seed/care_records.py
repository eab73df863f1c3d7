"""Care sheets, medicine for today's stays, and the doses that have been given so far."""

from datetime import time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.accounts import DemoAccounts
from dev.seed.diary import CLINIC, EVERY_DAY
from sallang.bookings.models import Booking, BookingStatus
from sallang.care_records.models import CareSheet, DoseRecord, StayMedicine
from sallang.care_records.rules import list_due_times
from sallang.core.clock import get_current_time, get_venue_date, to_venue_instant
from sallang.core.database import db
from sallang.diary.models import Reminder, ReminderKind
from sallang.dogs.models import Dog

RECORDING_DELAY = timedelta(minutes=4)
# A dose due more recently than this is left for the demo's staff to record.
PENDING_PERIOD = timedelta(hours=3)
# Customer index, allergies, temperament.
CARE_SHEET_ROWS = (
    (0, "", "낯선 사람이 갑자기 만지면 놀라요."),
    (1, "소고기", "장난감을 좋아하고 누구와도 잘 놀아요."),
    (4, "", "물을 보면 뛰어들어요."),
    (6, "", "드라이어 소리를 무서워해요."),
    (8, "연어, 유제품", "식탐이 많아서 따로 먹여 주세요."),
)


def add_stay_medicine(
    staff_id: UUID, dog: Dog, label: str, instructions: str, hours: list[int], schedule_id: UUID
) -> None:
    booking = db.session.scalars(
        select(Booking).where(Booking.dog_id == dog.id, Booking.status == BookingStatus.CHECKED_IN)
    ).one()
    shared_columns = {
        "booking_id": booking.id,
        "dog_id": dog.id,
        "schedule_id": schedule_id,
        "label": label,
    }
    times = [time(hour) for hour in hours]
    medicine = StayMedicine(
        **shared_columns, instructions=instructions, times=times, days=EVERY_DAY
    )
    db.session.add(medicine)
    now, today = get_current_time(), get_venue_date()
    for day in (today - timedelta(days=1), today):
        for due_time in list_due_times(booking, medicine, day, now):
            given_at = to_venue_instant(day, due_time) + RECORDING_DELAY
            if given_at < now - PENDING_PERIOD:
                record = DoseRecord(
                    **shared_columns,
                    date=day,
                    time=due_time,
                    given_by_id=staff_id,
                    given_at=given_at,
                )
                db.session.add(record)


def seed_care_records(accounts: DemoAccounts) -> None:
    bori, staff_id = accounts.bori, accounts.staff.id
    db.session.add(
        CareSheet(
            dog_id=bori.id,
            contact_phone=accounts.guardian.contact_phone,
            feeding="아침 8시, 저녁 7시에 사료 60g",
            allergies="닭고기",
            temperament="사람을 좋아하고, 큰 개 앞에서는 조금 수줍어해요.",
            vet_name=CLINIC,
        )
    )
    for index, allergies, temperament in CARE_SHEET_ROWS:
        user, dog = accounts.customers[index]
        db.session.add(
            CareSheet(
                dog_id=dog.id,
                contact_phone=user.contact_phone,
                feeding="가져간 사료를 하루 두 번 주세요.",
                allergies=allergies,
                temperament=temperament,
            )
        )

    reminder = db.session.scalars(
        select(Reminder).where(
            Reminder.dog_id == bori.id, Reminder.kind == ReminderKind.MEDICINE, Reminder.enabled
        )
    ).one()
    add_stay_medicine(staff_id, bori, reminder.label, "점심 먹고 반 알", [13], reminder.id)
    first_dog, second_dog = accounts.customers[1][1], accounts.customers[10][1]
    add_stay_medicine(staff_id, first_dog, "심장약", "간식에 싸서 한 알", [9, 21], uuid4())
    add_stay_medicine(staff_id, second_dog, "안약", "양쪽 눈에 한 방울씩", [9, 13, 18], uuid4())
    db.session.flush()
