"""Redeems invite codes, and limits wrong guesses."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask import request
from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, InvalidInputError, RateLimitError
from sallang.core.rate_limits import enforce_rate_limit
from sallang.core.transactions import transaction
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.family.models import Invite, InviteAttempt, InviteDog
from sallang.family.schemas import AcceptedInvite
from sallang.notifications.recipients import DOG_OWNER
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType

MAX_FAILED_ATTEMPTS = 10
ATTEMPT_WINDOW = timedelta(hours=1)

# Unlike a lock on the user's row, this one may be held before any other lock.
LOCK_ATTEMPTS = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("user_id", type_=Text))))
HAS_CODE = Invite.code == bindparam("code")
SELECT_ATTEMPTS_AND_INVITE = select(
    func.count(),
    func.min(InviteAttempt.created_at),
    select(Invite.id).where(HAS_CODE).scalar_subquery(),
    select(Invite.customer_id).where(HAS_CODE).scalar_subquery(),
).where(
    InviteAttempt.user_id == bindparam("user_id"),
    InviteAttempt.created_at > bindparam("window_start"),
)
HAS_INVITE_ID = Invite.id == bindparam("invite_id")
LOCK_INVITE = select(Invite.used_by_id, Invite.expires_at).where(HAS_INVITE_ID).with_for_update()
MARK_INVITE_USED = update(Invite).where(HAS_INVITE_ID).values(used_by_id=bindparam("user_id"))
LOCK_INVITED_DOGS = (
    select(Dog.id)
    .join(InviteDog)
    .where(InviteDog.invite_id == bindparam("invite_id"))
    .order_by(Dog.id)
    .with_for_update(of=Dog, read=True, key_share=True)
)
INSERT_MEMBERS = insert(DogMember).on_conflict_do_nothing().returning(DogMember.dog_id)
SELECT_DOGS = (
    select(*DOG_SUMMARY_COLUMNS)
    .where(Dog.id == any_(bindparam("dog_ids", type_=ARRAY(Uuid))))
    .order_by(Dog.created_at)
)


@dataclass(frozen=True)
class InviteReference:
    id: UUID
    # Set for an owner invite.
    customer_id: UUID | None


def create_invalid_code_error() -> InvalidInputError:
    return InvalidInputError("invalid_invite_code", "code matches no invite", field="code")


def resolve_invite_code(user_id: UUID, code: str) -> InviteReference:
    """Look up `code` and record a miss. The lock serializes one user's concurrent guesses."""
    enforce_rate_limit("redeem_invite", "200/hour", request.remote_addr)
    fetch_rows(LOCK_ATTEMPTS, {"user_id": str(user_id)})
    window_start = get_current_time() - ATTEMPT_WINDOW
    parameters = {"user_id": user_id, "window_start": window_start, "code": code}
    (row,) = fetch_rows(SELECT_ATTEMPTS_AND_INVITE, parameters)
    attempt_count, first_attempt_at, invite_id, customer_id = row
    if attempt_count >= MAX_FAILED_ATTEMPTS:
        retry_after_sec = int((first_attempt_at - window_start).total_seconds()) + 1
        raise RateLimitError(f"{MAX_FAILED_ATTEMPTS} wrong codes per hour", retry_after_sec)
    if invite_id is None:
        # A failed attempt is committed although the request is refused.
        with transaction():
            db.session.add(InviteAttempt(user_id=user_id))
        raise create_invalid_code_error()
    return InviteReference(invite_id, customer_id)


def mark_invite_used(user_id: UUID, invite_id: UUID) -> None:
    rows = fetch_rows(LOCK_INVITE, {"invite_id": invite_id})
    if not rows:
        raise create_invalid_code_error()
    (invite,) = rows
    if invite.used_by_id:
        raise ConflictError("invite_used", f"invite {invite_id} has been used")
    if invite.expires_at <= get_current_time():
        raise ConflictError("invite_expired", f"invite {invite_id} expired at {invite.expires_at}")
    db.session.connection().execute(MARK_INVITE_USED, {"invite_id": invite_id, "user_id": user_id})


def add_family_member(user_id: UUID, dog_ids: list[UUID]) -> list[UUID]:
    if not dog_ids:  # Every invited dog has since been deleted.
        raise create_invalid_code_error()
    rows = [
        {"dog_id": dog_id, "user_id": user_id, "role": DogMemberRole.FAMILY} for dog_id in dog_ids
    ]
    joined_dog_ids = list(db.session.connection().scalars(INSERT_MEMBERS, rows))
    if not joined_dog_ids:
        raise ConflictError("already_member", f"user {user_id} is a member of every invited dog")
    notify_users(
        DOG_OWNER, NotificationType.FAMILY_JOINED, dog_id=joined_dog_ids[0], actor_id=user_id
    )
    return joined_dog_ids


def build_accepted_invite(role: DogMemberRole, dog_ids: list[UUID]) -> AcceptedInvite:
    rows = fetch_rows(SELECT_DOGS, {"dog_ids": dog_ids})
    return AcceptedInvite(role=role, dogs=[build_dog_summary(row) for row in rows])


def redeem_family_invite(user_id: UUID, invite_id: UUID) -> AcceptedInvite:
    """Lock the dogs before the invite, as the deletion of their owner's account does."""
    dog_ids = [row.id for row in fetch_rows(LOCK_INVITED_DOGS, {"invite_id": invite_id})]
    mark_invite_used(user_id, invite_id)
    return build_accepted_invite(DogMemberRole.FAMILY, add_family_member(user_id, dog_ids))
