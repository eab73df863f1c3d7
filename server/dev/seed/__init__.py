"""A demo venue, dated relative to today."""

from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.care_logs import seed_care_logs
from dev.seed.care_records import seed_care_records
from dev.seed.chat import seed_chat
from dev.seed.customers import seed_customers
from dev.seed.diary import seed_diary
from dev.seed.meadow import seed_meadow
from dev.seed.media import seed_media
from dev.seed.posts import seed_posts
from dev.seed.rewards import seed_rewards
from dev.seed.shop import seed_shop
from dev.seed.venue import seed_venue


def seed_demo_venue() -> None:
    accounts = seed_accounts()
    seed_venue(accounts)
    seed_rewards(accounts)
    seed_bookings(accounts)
    seed_diary(accounts)
    seed_care_records(accounts)
    seed_media(accounts)
    seed_care_logs(accounts)
    seed_meadow(accounts)
    seed_posts(accounts)
    seed_chat(accounts)
    seed_shop(accounts)
    seed_customers(accounts)
