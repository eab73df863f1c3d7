from dev.seed.accounts import DemoAccounts


def seed_venue(accounts: DemoAccounts) -> None:
    pass
