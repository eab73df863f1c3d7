from dev.seed.accounts import DemoAccounts


def seed_shop(accounts: DemoAccounts) -> None:
    pass
