from uuid import UUID

from flask import Blueprint

from sallang.bookings.queries import list_user_bookings
from sallang.bookings.schemas import BookingListQuery, BookingPage
from sallang.customers import search, service
from sallang.customers.schemas import (
    CustomerDetail,
    CustomerNoteRequest,
    CustomerNoteResponse,
    CustomerPage,
    CustomerQuery,
    CustomerRequest,
    OwnerInvite,
)
from sallang.customers.transfer import redeem_owner_invite
from sallang.family import service as invites
from sallang.family.redemption import redeem_family_invite, resolve_invite_code
from sallang.family.schemas import AcceptedInvite, InviteAcceptRequest
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint
from sallang.users.models import User
from sallang.users.service import get_user, lock_user

blueprint = Blueprint("customers", __name__)


@blueprint.get("/staff/customers")
@staff_endpoint()
def list_customers(query: CustomerQuery) -> CustomerPage:
    return search.list_customers(query)


@blueprint.post("/staff/customers")
@staff_endpoint(status=201)
def create_customer(json: CustomerRequest) -> CustomerDetail:
    """Add a phone or walk-in customer, who has no login."""
    return service.build_customer_detail(service.save_customer(User(), json))


@blueprint.get("/staff/customers/<uuid:customer_id>")
@staff_endpoint()
def get_customer(customer_id: UUID) -> CustomerDetail:
    return service.build_customer_detail(get_user(customer_id))


@blueprint.put("/staff/customers/<uuid:customer_id>")
@staff_endpoint()
def update_customer(customer_id: UUID, json: CustomerRequest) -> CustomerDetail:
    customer = service.lock_customer_without_login(customer_id)
    return service.build_customer_detail(service.save_customer(customer, json))


@blueprint.get("/staff/customers/<uuid:customer_id>/bookings")
@staff_endpoint()
def list_customer_bookings(customer_id: UUID, query: BookingListQuery) -> BookingPage:
    return list_user_bookings(customer_id, query)


@blueprint.post("/staff/customers/<uuid:customer_id>/notes")
@staff_endpoint(status=201)
def create_customer_note(customer_id: UUID, json: CustomerNoteRequest) -> CustomerNoteResponse:
    return service.create_note(lock_user(customer_id), get_current_user(), json.body)


@blueprint.delete("/staff/customer-notes/<uuid:note_id>")
@staff_endpoint()
def delete_customer_note(note_id: UUID) -> None:
    service.delete_note(note_id)


@blueprint.post("/staff/customers/<uuid:customer_id>/owner-invite")
@staff_endpoint(status=201)
def create_owner_invite(customer_id: UUID) -> OwnerInvite:
    """Replace the customer's earlier invite, if any."""
    customer = service.lock_customer_without_login(customer_id)
    invite = invites.create_owner_invite(customer.id, get_current_user().id)
    return OwnerInvite.model_validate(invite)


@blueprint.post("/invites/accept")
@user_endpoint()
def accept_invite(json: InviteAcceptRequest) -> AcceptedInvite:
    """Redeem a family invite or an owner invite."""
    user_id = get_current_user().id
    invite = resolve_invite_code(user_id, json.code)
    if invite.customer_id:
        return redeem_owner_invite(user_id, invite.id, invite.customer_id)
    return redeem_family_invite(user_id, invite.id)
