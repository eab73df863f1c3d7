from dev.seed.accounts import DemoAccounts


def seed_diary(accounts: DemoAccounts) -> None:
    pass
