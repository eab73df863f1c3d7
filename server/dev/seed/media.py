from dev.seed.accounts import DemoAccounts


def seed_media(accounts: DemoAccounts) -> None:
    pass
