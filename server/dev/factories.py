"""Inserts users and dogs for the seed, the fixture routes and the tests."""

from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sallang.core.database import db
from sallang.dogs.models import Dog, DogMember, DogMemberRole, DogSex
from sallang.users.models import User
from sallang.users.service import REQUIRED_CONSENT_TYPES, record_consents


def insert_user(**columns: Any) -> User:
    """Insert a user who has completed onboarding."""
    defaults = {"auth_id": f"user-{uuid4().hex[:12]}@example.com", "display_name": "Jiwoo"}
    user = User(**defaults | columns)
    db.session.add(user)
    db.session.flush()
    record_consents(user.id, list(REQUIRED_CONSENT_TYPES))
    return user


def insert_dog_member(dog_id: UUID, user_id: UUID, role: DogMemberRole) -> None:
    db.session.add(DogMember(dog_id=dog_id, user_id=user_id, role=role))
    db.session.flush()


def insert_dog(owner_id: UUID, **columns: Any) -> Dog:
    defaults = {"name": "Bori", "breed": "mixed", "weight_kg": Decimal("8.2"), "sex": DogSex.FEMALE}
    dog = Dog(**defaults | columns)
    db.session.add(dog)
    db.session.flush()
    insert_dog_member(dog.id, owner_id, DogMemberRole.OWNER)
    return dog
