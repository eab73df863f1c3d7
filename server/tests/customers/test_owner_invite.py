import re
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from dev.booking_factories import insert_booking
from dev.factories import insert_dog
from sallang.users.models import User
from tests.support.concurrency import run_blocked_in_order, run_concurrently
from tests.support.family import accept_invite
from tests.support.media import post_media

CUSTOMER = {"displayName": "Junghee", "contactPhone": "010-2000-7788"}


@pytest.fixture
def customer_id(staff):
    return staff.post("/staff/customers", json=CUSTOMER).json["id"]


@pytest.fixture
def customer_dog(customer_id, commit):
    return commit(insert_dog, UUID(customer_id), name="Boksil")


@pytest.fixture
def booking(customer_dog, commit):
    return commit(insert_booking, customer_dog.id, status="checked_in")


@pytest.fixture
def code(staff, customer_id, booking):
    return staff.post(f"/staff/customers/{customer_id}/owner-invite").json["code"]


def test_signing_in_with_the_contact_number_creates_a_separate_account(client, outbox, customer_id):
    body = {"identifier": CUSTOMER["contactPhone"]}
    client.post("/auth/request-code", json=body)
    sign_in_code = re.search(r"\d{6}", outbox[-1].text)[0]

    session = client.post("/auth/verify", json=body | {"code": sign_in_code}).json

    assert session["user"]["id"] != customer_id


def test_update_customer_changes_a_customer_without_a_login(staff, customer_id):
    response = staff.put(f"/staff/customers/{customer_id}", json={"displayName": "Moon"})

    assert (response.json["displayName"], response.json["phone"]) == ("Moon", None)


def test_update_customer_refuses_a_customer_with_a_login(staff, owner):
    response = staff.put(f"/staff/customers/{owner.id}", json=CUSTOMER)

    assert response.json["code"] == "customer_has_login"


def test_create_owner_invite_refuses_a_customer_with_a_login(staff, owner):
    response = staff.post(f"/staff/customers/{owner.id}/owner-invite")

    assert response.json["code"] == "customer_has_login"


def test_redeeming_makes_the_account_the_owner_of_the_dogs(owner, code):
    accept_invite(owner, code)

    dogs = owner.get("/dogs").json["items"]
    assert [(dog["name"], dog["role"]) for dog in dogs] == [("Boksil", "owner")]


def test_redeeming_gives_access_to_earlier_photos(staff, owner, code, customer_dog):
    post_media(staff, [customer_dog])

    accept_invite(owner, code)

    assert len(owner.get(f"/dogs/{customer_dog.id}/media").json["items"]) == 1


def test_redeeming_moves_the_bookings(owner, code, booking):
    accept_invite(owner, code)

    assert owner.get(f"/bookings/{booking.id}").json["isOwner"] is True


def test_redeeming_moves_the_notes(staff, owner, code, customer_id):
    staff.post(f"/staff/customers/{customer_id}/notes", json={"body": "Call after 14:00"})

    accept_invite(owner, code)

    notes = staff.get(f"/staff/customers/{owner.id}").json["notes"]
    assert [note["body"] for note in notes] == ["Call after 14:00"]


def test_redeeming_moves_the_contact_number(staff, owner, code):
    accept_invite(owner, code)

    customer = staff.get(f"/staff/customers/{owner.id}").json
    assert customer["phone"]["displayNumber"] == "010-2000-7788"


def test_redeeming_deletes_the_customer_without_a_login(staff, owner, code, customer_id):
    accept_invite(owner, code)

    assert staff.get(f"/staff/customers/{customer_id}").status_code == 404


def test_check_out_repeated_after_redeeming_grants_bones_once(staff, owner, code, booking):
    staff.post(f"/bookings/{booking.id}/check-out")
    accept_invite(owner, code)

    staff.post(f"/bookings/{booking.id}/undo-check-out")
    staff.post(f"/bookings/{booking.id}/check-out")

    assert owner.get("/me").json["boneBalance"] == 50


def test_concurrent_redemptions_succeed_once(owner, stranger, code):
    responses = run_concurrently([partial(accept_invite, user, code) for user in (owner, stranger)])

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_new_owner_invite_replaces_the_previous_one(staff, owner, code, customer_id):
    staff.post(f"/staff/customers/{customer_id}/owner-invite")

    assert accept_invite(owner, code).json["code"] == "invalid_invite_code"


def test_redeeming_during_a_reissue_is_refused_without_a_deadlock(
    engine, staff, owner, code, customer_id
):
    lock_customer = select(User.id).filter_by(id=UUID(customer_id)).with_for_update()
    reissue = partial(staff.post, f"/staff/customers/{customer_id}/owner-invite")

    responses = run_blocked_in_order(
        engine, lock_customer, [reissue, partial(accept_invite, owner, code)]
    )

    assert [response.status_code for response in responses] == [201, 422]
