from dev.seed.accounts import DemoAccounts


def seed_chat(accounts: DemoAccounts) -> None:
    pass
