from dev.seed.accounts import DemoAccounts


def seed_rewards(accounts: DemoAccounts) -> None:
    pass
