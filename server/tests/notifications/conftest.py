import pytest

from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType


@pytest.fixture
def notify_media(commit, dog):
    return lambda **arguments: commit(
        notify_users, DOG_MEMBERS, NotificationType.MEDIA_ADDED, dog_id=dog.id, **arguments
    )
