from dev.seed.accounts import DemoAccounts


def seed_posts(accounts: DemoAccounts) -> None:
    pass
