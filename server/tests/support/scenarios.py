from datetime import date

import httpx
import pytest

from dev.factories import insert_dog_member
from dev.operations.definitions import Account
from dev.operations.scenario import Scenario
from sallang.dogs.models import DogMemberRole
from sallang.users.models import UserRole

USER_ROLES = {
    "stranger": UserRole.GUARDIAN,
    "family": UserRole.GUARDIAN,
    "owner": UserRole.GUARDIAN,
    "staff": UserRole.STAFF,
    "admin": UserRole.ADMIN,
}


@pytest.fixture
def create_scenario(app, reset_state, create_user, create_dog, commit, outbox):
    """Return a function that empties the database and creates one account of each role."""

    def get_last_message(recipient):
        return [message.text for message in outbox if message.recipient == recipient][-1]

    def create():
        reset_state()
        users = {
            name: create_user(role=role, display_name=f"{name} name")
            for name, role in USER_ROLES.items()
        }
        dog = create_dog(users["owner"])
        commit(insert_dog_member, dog.id, users["family"].id, DogMemberRole.FAMILY)
        accounts = {
            name: Account(user.id, user.session_id, user.auth_id) for name, user in users.items()
        }
        today, free_date = date(2027, 3, 1), date(2027, 3, 10)
        return Scenario(app, client, get_last_message, accounts, dog.id, today, free_date)

    with httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost") as client:
        yield create
