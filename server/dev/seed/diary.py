"""Weights, D-days, health records and reminders. Two customers' vaccinations are flagged."""

from datetime import date, time, timedelta
from decimal import Decimal
from typing import Any

from dev.seed.accounts import DemoAccounts
from sallang.core.clock import get_venue_date
from sallang.core.database import db
from sallang.diary.models import DiaryEntry, DiaryEntryType, Reminder, ReminderKind, Vaccine
from sallang.dogs.models import Dog

CLINIC = "숲속동물병원"
EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
# Days ago, weight, memo.
BORI_WEIGHTS = (
    (330, "6.8", ""),
    (270, "7.1", ""),
    (210, "7.2", ""),
    (155, "7.4", ""),
    (124, "7.6", ""),
    (96, "7.5", "산책을 늘렸어요"),
    (69, "7.9", "집에서"),
    (35, "8.0", "병원에서"),
    (2, "8.2", "미용하고 나서"),
)
MOCHI_WEIGHTS = ((140, "3.8", ""), (85, "4.0", ""), (40, "4.2", "간식을 줄이기로"), (9, "4.1", ""))
# By customer index: the days until the rabies vaccination is due.
RABIES_DUE_OFFSETS = {0: -12, 8: 1}


def get_date(day_offset: int) -> date:
    return get_venue_date() + timedelta(days=day_offset)


def add_entry(dog: Dog, entry_type: DiaryEntryType, day_offset: int, **columns: Any) -> None:
    db.session.add(DiaryEntry(dog_id=dog.id, type=entry_type, date=get_date(day_offset), **columns))


def add_weights(dog: Dog, rows: tuple[tuple[int, str, str], ...]) -> None:
    for age_days, weight_kg, memo in rows:
        add_entry(dog, DiaryEntryType.WEIGHT, -age_days, value_kg=Decimal(weight_kg), memo=memo)


def add_vaccination(dog: Dog, vaccine: Vaccine, due_offset: int, interval_days: int = 365) -> None:
    add_entry(
        dog,
        DiaryEntryType.VACCINE,
        due_offset - interval_days,
        vaccine=vaccine,
        clinic=CLINIC,
        next_due_date=get_date(due_offset),
    )


def add_required_vaccinations(dog: Dog, rabies_due_offset: int = 240) -> None:
    add_vaccination(dog, Vaccine.DHPPL, 150)
    add_vaccination(dog, Vaccine.KENNEL_COUGH, 164)
    add_vaccination(dog, Vaccine.RABIES, rabies_due_offset)


def add_reminder(
    dog: Dog, kind: ReminderKind, label: str, hours: list[int], **columns: Any
) -> None:
    times = [time(hour) for hour in hours]
    fields = {"days": EVERY_DAY, **columns}
    db.session.add(Reminder(dog_id=dog.id, kind=kind, label=label, times=times, **fields))


def seed_diary(accounts: DemoAccounts) -> None:
    bori, mochi = accounts.bori, accounts.mochi
    add_weights(bori, BORI_WEIGHTS)
    add_entry(bori, DiaryEntryType.DDAY, -1420, title="가족이 된 날", repeats_yearly=True)
    add_entry(bori, DiaryEntryType.DDAY, 24, title="강릉 바다 여행", memo="구명조끼 챙기기")
    add_entry(bori, DiaryEntryType.DDAY, -312, title="첫 등원")
    add_required_vaccinations(bori)
    add_vaccination(bori, Vaccine.HEARTWORM, 5, interval_days=30)
    memo = "슬개골 이상 없음. 왼쪽 귀에 가벼운 염증이 있어요."
    add_entry(bori, DiaryEntryType.VET, -35, title="정기 검진", clinic=CLINIC, memo=memo)
    add_reminder(bori, ReminderKind.MEAL, "사료 60g", [8, 19])
    add_reminder(bori, ReminderKind.MEDICINE, "귀 염증약", [13], end_date=get_date(25))
    add_reminder(bori, ReminderKind.MEDICINE, "관절 영양제", [21], days=[1, 3, 5], enabled=False)

    add_weights(mochi, MOCHI_WEIGHTS)
    add_required_vaccinations(mochi)
    add_reminder(mochi, ReminderKind.MEAL, "사료 40g", [8, 19])

    for index, (_, dog) in enumerate(accounts.customers):
        add_entry(dog, DiaryEntryType.WEIGHT, -20, value_kg=dog.weight_kg)
        add_required_vaccinations(dog, RABIES_DUE_OFFSETS.get(index, 240))
    db.session.flush()
