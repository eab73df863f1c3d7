"""Report cards for the guardian's first dog. The other dogs in care have none yet."""

from dev.seed.accounts import DemoAccounts
from dev.seed.media import list_stays
from sallang.care_logs.models import CareMeal, CareMood, CareNap, CareStool, DailyCareLog
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import db

CARE_LOG_ROWS = (
    (CareMood.GREAT, CareMeal.ALL, CareNap.ONE_HOUR, "콩이랑 공놀이를 하고, 창가에서 푹 잤어요."),
    (
        CareMood.CALM,
        CareMeal.HALF,
        CareNap.TWO_HOURS,
        "오늘은 느긋하게 쉬었어요. 간식은 잘 먹었답니다.",
    ),
    (CareMood.GREAT, CareMeal.ALL, CareNap.HALF_HOUR, "‘기다려’를 10초나 해냈어요!"),
)


def seed_care_logs(accounts: DemoAccounts) -> None:
    end_times = [stay.checked_out_at or get_current_time() for stay in list_stays(accounts.bori)]
    end_times_by_date = {to_venue_date(end_at): end_at for end_at in end_times}
    for (day, end_at), (mood, meal, nap, note) in zip(
        end_times_by_date.items(), CARE_LOG_ROWS, strict=False
    ):
        db.session.add(
            DailyCareLog(
                dog_id=accounts.bori.id,
                date=day,
                author_id=accounts.staff.id,
                mood=mood,
                meal=meal,
                stool=CareStool.NORMAL,
                nap=nap,
                note=note,
                updated_at=end_at,
            )
        )
