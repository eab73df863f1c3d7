from dev.seed.accounts import DemoAccounts


def seed_meadow(accounts: DemoAccounts) -> None:
    pass
