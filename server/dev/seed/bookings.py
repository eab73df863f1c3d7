from dev.seed.accounts import DemoAccounts


def seed_bookings(accounts: DemoAccounts) -> None:
    pass
