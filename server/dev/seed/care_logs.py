from dev.seed.accounts import DemoAccounts


def seed_care_logs(accounts: DemoAccounts) -> None:
    pass
