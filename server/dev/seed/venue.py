"""The demo venue's contacts, special dates and announcement."""

from datetime import time, timedelta

from dev.seed.accounts import DemoAccounts
from sallang.core.clock import get_venue_date
from sallang.core.database import db
from sallang.venue.models import Announcement, Service, SpecialDate
from sallang.venue.service import get_venue_info


def seed_venue(accounts: DemoAccounts) -> None:
    venue = get_venue_info()
    venue.general_phone = "+82220001000"
    venue.grooming_phone = "+82220001001"
    venue.social_handle = "sallang.example"
    venue.address = "서울특별시 마포구 살랑로 12, 1층"
    venue.business_registration_number = "000-00-00000"

    peak_date = get_venue_date() + timedelta(days=26)
    training_date = get_venue_date() + timedelta(days=38)
    db.session.add_all(
        [
            SpecialDate(
                date=peak_date,
                name="연휴 성수기",
                peak_surcharge_krw=10_000,
                peak_services=[Service.HOTEL],
                accepts_vouchers=False,
            ),
            SpecialDate(
                date=training_date,
                name="선생님 교육일",
                opens_at=time(12),
                closes_at=time(20),
                closed_services=[Service.GROOMING],
            ),
            Announcement(
                title="연휴 호텔 예약을 받고 있어요",
                body=(
                    f"{peak_date.month}월 {peak_date.day}일 밤은 성수기 요금이 더해져요. "
                    "객실이 빨리 마감되니 미리 예약해 주세요."
                ),
                is_pinned=True,
            ),
        ]
    )
    db.session.flush()
