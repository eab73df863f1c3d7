from datetime import date, datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete

from sallang.core.database import db
from sallang.core.locales import Locale
from sallang.dogs.models import Dog
from sallang.notifications.recipients import ALL_STAFF, DOG_MEMBERS, DOG_OWNER
from sallang.notifications.service import notify_users
from sallang.notifications.tasks import delete_expired_notifications
from sallang.notifications.types import NotificationType
from sallang.users.models import User
from tests.support.notifications import list_inbox, list_pushes


@pytest.fixture
def notify_media(commit, dog):
    return lambda **arguments: commit(
        notify_users, DOG_MEMBERS, NotificationType.MEDIA_ADDED, dog_id=dog.id, **arguments
    )
