"""The customer page, customers without a login, and staff notes."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select

from sallang.bookings.queries import list_upcoming_bookings
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError
from sallang.customers.models import CustomerNote
from sallang.customers.schemas import CustomerDetail, CustomerNoteResponse, CustomerRequest
from sallang.customers.search import SELECT_MEMBER_DOGS, build_customer_summary
from sallang.dogs.models import DogMemberRole
from sallang.dogs.schemas import build_dog_summary
from sallang.users.access import CurrentUser
from sallang.users.models import User
from sallang.users.schemas import is_email_address
from sallang.users.service import lock_user

SELECT_NOTES = (
    select(
        CustomerNote.id,
        CustomerNote.body,
        CustomerNote.created_at,
        User.display_name.label("author_name"),
    )
    .outerjoin_from(CustomerNote, User, User.id == CustomerNote.author_id)
    .where(CustomerNote.customer_id == bindparam("customer_id"))
    .order_by(CustomerNote.created_at.desc(), CustomerNote.id)
)


def build_customer_detail(customer: User) -> CustomerDetail:
    rows = fetch_rows(SELECT_MEMBER_DOGS, {"user_ids": [customer.id]})
    owned_dogs = [build_dog_summary(row) for row in rows if row.role == DogMemberRole.OWNER]
    shared_dogs = [build_dog_summary(row) for row in rows if row.role == DogMemberRole.FAMILY]
    return CustomerDetail(
        **dict(build_customer_summary(customer, owned_dogs)),
        email=customer.auth_id if is_email_address(customer.auth_id or "") else None,
        created_at=customer.created_at,
        shared_dogs=shared_dogs,
        upcoming_bookings=list_upcoming_bookings(customer.id),
        notes=fetch_rows(SELECT_NOTES, {"customer_id": customer.id}),
    )


def lock_customer_without_login(customer_id: UUID) -> User:
    """Staff can edit or transfer only a customer that staff added."""
    customer = lock_user(customer_id)
    if customer.auth_id is not None:
        raise ConflictError("customer_has_login", f"customer {customer_id} has a login")
    return customer


def save_customer(customer: User, request: CustomerRequest) -> User:
    customer.display_name = request.display_name
    customer.contact_phone = request.contact_phone
    db.session.add(customer)
    db.session.flush()
    return customer


def create_note(customer: User, author: CurrentUser, body: str) -> CustomerNoteResponse:
    note = CustomerNote(customer_id=customer.id, author_id=author.id, body=body)
    db.session.add(note)
    db.session.flush()
    return CustomerNoteResponse(
        id=note.id, body=note.body, author_name=author.display_name, created_at=note.created_at
    )


def delete_note(note_id: UUID) -> None:
    db.session.execute(delete(CustomerNote).where(CustomerNote.id == note_id))
