from dev.seed.accounts import DemoAccounts


def seed_care_records(accounts: DemoAccounts) -> None:
    pass
