from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import select

from sallang.core.clock import get_venue_date
from sallang.core.database import db
from sallang.core.locales import Locale, LocalizedText
from sallang.core.tasks import define_task
from sallang.diary.entries import IS_LATEST_VACCINATION
from sallang.diary.models import DiaryEntry, Vaccine
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType

NOTICE_PERIOD = timedelta(days=7)

KO, EN, JA, ZH = Locale.KO, Locale.EN, Locale.JA, Locale.ZH
VACCINE_NAMES: dict[Vaccine, LocalizedText] = {
    Vaccine.DHPPL: {KO: "종합백신", EN: "DHPPL", JA: "混合ワクチン", ZH: "联合疫苗"},
    Vaccine.CORONA: {KO: "코로나 장염", EN: "Coronavirus", JA: "犬コロナ", ZH: "犬冠状病毒"},
    Vaccine.KENNEL_COUGH: {KO: "켄넬코프", EN: "Kennel cough", JA: "ケンネルコフ", ZH: "犬窝咳"},
    Vaccine.INFLUENZA: {KO: "인플루엔자", EN: "Influenza", JA: "インフルエンザ", ZH: "犬流感"},
    Vaccine.RABIES: {KO: "광견병", EN: "Rabies", JA: "狂犬病", ZH: "狂犬病"},
    Vaccine.HEARTWORM: {KO: "심장사상충", EN: "Heartworm", JA: "フィラリア", ZH: "心丝虫"},
}


@define_task(schedule=crontab(minute=0, hour="10-19"))
def notify_due_vaccinations() -> None:
    """Notify once per due date, at the first run within `NOTICE_PERIOD` of it."""
    today = get_venue_date()
    due_entries = db.session.scalars(
        select(DiaryEntry)
        .where(
            DiaryEntry.next_due_date.between(today, today + NOTICE_PERIOD),
            DiaryEntry.notified_due_date.is_distinct_from(DiaryEntry.next_due_date),
            IS_LATEST_VACCINATION,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for entry in due_entries:
        entry.notified_due_date = entry.next_due_date
        notify_users(
            DOG_MEMBERS,
            NotificationType.VACCINATION_DUE,
            dog_id=entry.dog_id,
            day=entry.next_due_date,
            text=VACCINE_NAMES[entry.vaccine] if entry.vaccine else entry.title,
        )
