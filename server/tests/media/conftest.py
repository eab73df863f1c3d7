import pytest

from dev.booking_factories import insert_booking


@pytest.fixture
def booking(commit, dog):
    """Checks `dog` in."""
    return commit(insert_booking, dog.id, "checked_in")


@pytest.fixture
def create_checked_in_dog(commit, create_dog):
    def create(owner, **columns):
        dog = create_dog(owner, **columns)
        commit(insert_booking, dog.id, "checked_in")
        return dog

    return create
