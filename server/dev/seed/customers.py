from dev.seed.accounts import DemoAccounts


def seed_customers(accounts: DemoAccounts) -> None:
    pass
