"""Deletes an account. Most rows follow through each foreign key's `ondelete` policy."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from sallang.auth.models import SignInCode
from sallang.bookings.ownership import release_user_bookings
from sallang.core.database import db
from sallang.core.errors import ConflictError
from sallang.core.idempotency import delete_responses_containing
from sallang.core.sockets import disconnect_user_sockets
from sallang.core.transactions import run_after_commit
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.images.tasks import enqueue_file_cleanup
from sallang.users.models import User, UserRole
from sallang.users.roles import require_another_admin


def delete_owned_dogs(user_id: UUID) -> list[UUID]:
    owned_dog_ids = select(DogMember.dog_id).filter_by(user_id=user_id, role=DogMemberRole.OWNER)
    statement = delete(Dog).where(Dog.id.in_(owned_dog_ids)).returning(Dog.id)
    return list(db.session.scalars(statement))


def delete_user(user: User) -> None:
    release_user_bookings(user.id)
    dog_ids = delete_owned_dogs(user.id)
    if user.role == UserRole.ADMIN:
        require_another_admin(user.id)
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.execute(delete(SignInCode).filter_by(identifier=user.auth_id))
    delete_responses_containing([user.id, *dog_ids])
    enqueue_file_cleanup()
    run_after_commit(partial(disconnect_user_sockets, user.id))


def delete_customer_without_login(customer: User) -> None:
    if customer.auth_id is not None:
        raise ConflictError("customer_has_login", f"only user {customer.id} can delete the account")
    delete_user(customer)
