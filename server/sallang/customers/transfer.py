"""Moves a customer that staff added into the account that redeemed the owner invite."""

from uuid import UUID

from sqlalchemy import delete, select, update

from sallang.bookings.models import Booking
from sallang.bookings.ownership import transfer_bookings
from sallang.bookings.transitions import lock_bookings
from sallang.core.database import db
from sallang.customers.models import CustomerNote
from sallang.dogs.models import DogMember, DogMemberRole
from sallang.family.redemption import build_accepted_invite, mark_invite_used
from sallang.family.schemas import AcceptedInvite
from sallang.rewards.bones import grant_bones
from sallang.rewards.models import BoneTransaction
from sallang.users.models import User
from sallang.users.service import lock_user_for_deletion


def transfer_bones(customer_id: UUID, user_id: UUID) -> None:
    """Each grant keeps its source, so that a repeated check-out cannot grant it again."""
    grants = select(BoneTransaction).filter_by(user_id=customer_id).order_by(BoneTransaction.id)
    for grant in db.session.scalars(grants).all():
        grant_bones(user_id, grant.amount, grant.reason, grant.source_id)


def transfer_customer(customer_id: UUID, user_id: UUID) -> None:
    customer = db.session.get_one(User, customer_id)
    transfer_bookings(customer_id, user_id)
    db.session.execute(update(DogMember).filter_by(user_id=customer_id).values(user_id=user_id))
    db.session.execute(
        update(CustomerNote).filter_by(customer_id=customer_id).values(customer_id=user_id)
    )
    transfer_bones(customer_id, user_id)
    db.session.execute(
        update(User)
        .filter_by(id=user_id, contact_phone=None)
        .values(contact_phone=customer.contact_phone)
    )
    db.session.execute(delete(User).filter_by(id=customer_id))


def redeem_owner_invite(user_id: UUID, invite_id: UUID, customer_id: UUID) -> AcceptedInvite:
    """Lock the customer before the invite, as reissuing the invite does."""
    lock_bookings(Booking.user_id == customer_id)
    lock_user_for_deletion(customer_id)
    mark_invite_used(user_id, invite_id)
    dog_ids = list(db.session.scalars(select(DogMember.dog_id).filter_by(user_id=customer_id)))
    transfer_customer(customer_id, user_id)
    return build_accepted_invite(DogMemberRole.OWNER, dog_ids)
