from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text

from dev.booking_factories import insert_booking
from dev.factories import insert_dog, insert_user
from sallang.account_deletion import service
from sallang.auth.models import SignInCode
from sallang.bookings.models import Booking
from sallang.core.database import db
from sallang.dogs.models import Dog, DogMember
from sallang.meadow import service as meadow_service
from tests.support.family import accept_invite
from tests.support.images import list_stored_files, upload_image
from tests.support.media import list_gallery, upload_media

# Together, these fill the tables that can hold a guardian's data.
ACTIVITY_EXAMPLE_NAMES = """
    recordConsents registerPushToken updateNotificationSetting createDiaryEntry saveCareSheet
    createInvite recordHomeDose recordVenueDose uploadImage uploadMedia createCareLogs
    checkOutBooking createStamp selectVoucherService createVirtualDog performCareAction
    purchaseDecoration likePost reportComment blockUser sendChatMessage:reply createCustomerNote
    getCustomer
""".split()  # noqa: SIM905


def dump_database():
    return {
        table.name: repr(db.session.execute(select(table)).all())
        for table in db.metadata.sorted_tables
    }


def list_tables_containing(commit, values):
    return [name for name, dump in commit(dump_database).items() if any(v in dump for v in values)]


@pytest.fixture
def active_scenario(create_scenario):
    scenario = create_scenario()
    for example_name in ACTIVITY_EXAMPLE_NAMES:
        scenario.get_result(example_name)
    return scenario


def test_every_foreign_key_to_users_or_dogs_has_a_deletion_policy():
    keys_without_policy = [
        str(foreign_key.parent)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in ("users", "dogs")
        and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert keys_without_policy == []


def test_delete_account_leaves_no_personal_data_in_any_row(active_scenario, commit):
    owner = active_scenario.accounts["owner"]
    identities = [str(owner.user_id), str(active_scenario.dog_id), owner.auth_id, "owner name"]
    typed_texts = [
        "Bori",
        "구름",
        "20001234",
        "Chicken",
        "Heart pill",
        "산책로",
        "고마워요",
        "미용 예약",
    ]
    assert len(list_tables_containing(commit, identities + typed_texts)) > 20

    active_scenario.get_result("deleteAccount")

    assert list_tables_containing(commit, identities + typed_texts) == []


def test_delete_account_leaves_no_file(active_scenario, media_directory):
    assert list_stored_files(media_directory)

    active_scenario.get_result("deleteAccount")

    assert list_stored_files(media_directory) == []


def test_delete_account_revokes_the_session(owner):
    owner.delete("/me")

    assert owner.get("/me").status_code == 401


def test_delete_account_deletes_only_its_own_sign_in_code(create_user, client, commit):
    user = create_user(auth_id="jiwoo@example.com")
    for identifier in ("jiwoo@example.com", "minjun@example.com"):
        client.post("/auth/request-code", json={"identifier": identifier})

    user.delete("/me")

    identifiers = commit(lambda: db.session.scalars(select(SignInCode.identifier)).all())
    assert identifiers == ["minjun@example.com"]


def test_delete_account_cancels_an_open_booking(owner, dog, commit):
    booking = commit(insert_booking, dog.id)

    owner.delete("/me")

    stored_booking = commit(db.session.get, Booking, booking.id)
    assert (stored_booking.status, stored_booking.user_id) == ("cancelled", None)


def test_delete_account_is_refused_while_a_dog_is_checked_in(owner, dog, commit):
    commit(insert_booking, dog.id, status="checked_in")

    response = owner.delete("/me").json

    assert (response["code"], response["details"]) == ("dog_checked_in", {"dogName": "Bori"})


def test_deleting_a_family_member_keeps_the_dog(owner, dog, family_member):
    family_member.delete("/me")

    assert owner.get(f"/dogs/{dog.id}").status_code == 200


def test_deleting_a_teacher_keeps_the_media_they_uploaded(owner, dog, staff, commit, client):
    commit(insert_booking, dog.id, status="checked_in")
    upload_media(staff, [dog])

    staff.delete("/me")

    assert client.get(list_gallery(owner, dog)[0]["url"]).status_code == 200


def test_deleting_an_account_keeps_a_photo_that_shows_another_dog(
    owner, dog, stranger, create_dog, staff, commit, client
):
    dogs = [dog, create_dog(stranger)]
    bookings = [commit(insert_booking, item.id, status="checked_in") for item in dogs]
    upload_media(staff, dogs)
    staff.post(f"/bookings/{bookings[0].id}/check-out")

    assert owner.delete("/me").status_code == 204
    assert client.get(list_gallery(stranger, dogs[1])[0]["url"]).status_code == 200


def test_deleting_an_account_keeps_another_users_unattached_image(owner, stranger, media_directory):
    upload_image(stranger)

    owner.delete("/me")

    assert list_stored_files(media_directory)


def test_staff_cannot_delete_a_customer_who_has_a_login(staff, owner):
    assert staff.delete(f"/staff/customers/{owner.id}").json["code"] == "customer_has_login"


def test_staff_retry_after_an_account_deletion_is_not_applied_twice(staff, owner):
    request = {"json": {"displayName": "Seojun"}, "headers": {"Idempotency-Key": "key-1"}}
    staff.post("/staff/customers", **request)

    owner.delete("/me")

    assert staff.post("/staff/customers", **request).json["code"] == "already_applied"


def test_delete_account_leaves_no_ownerless_dog_when_one_is_added_concurrently(
    owner, commit, monkeypatch
):
    def add_dog_in_another_transaction(*_):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(commit, insert_dog, owner.id).result()

    monkeypatch.setattr(service, "erase_stored_responses", add_dog_in_another_transaction)

    owner.delete("/me")

    ownerless_dog_ids = select(Dog.id).except_(select(DogMember.dog_id))
    assert commit(lambda: db.session.scalars(ownerless_dog_ids).all()) == []


def test_delete_customer_keeps_the_dogs_that_were_transferred_concurrently(
    staff, owner, commit, monkeypatch
):
    customer = commit(insert_user, auth_id=None)
    commit(insert_dog, customer.id, name="Boksil")
    code = staff.post(f"/staff/customers/{customer.id}/owner-invite").json["code"]

    def accept_invite_in_another_transaction(*_):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(accept_invite, owner, code).result()

    monkeypatch.setattr(service, "erase_stored_responses", accept_invite_in_another_transaction)

    staff.delete(f"/staff/customers/{customer.id}")

    assert [dog["name"] for dog in owner.get("/dogs").json["items"]] == ["Boksil"]


def test_deleting_a_teacher_removes_their_replies_from_the_unread_count(owner, staff, admin):
    thread_id = owner.post("/chat/messages", json={"text": "Hello"}).json["threadId"]
    for sender in (staff, staff, admin):
        sender.post("/chat/messages", json={"threadId": thread_id, "text": "Welcome"})

    staff.delete("/me")

    assert owner.get("/me/unread-counts").json["chatCount"] == 1


def test_request_that_overlaps_the_accounts_deletion_returns_409(owner, clock, monkeypatch):
    def delete_account_and_get_time():
        with ThreadPoolExecutor(1) as executor:
            executor.submit(owner.delete, "/me").result()
        return clock.get_current_time()

    monkeypatch.setattr(meadow_service, "get_current_time", delete_account_and_get_time)

    assert owner.get("/meadow").status_code == 409


def test_deleting_a_family_member_removes_their_membership(owner, dog, family_member):
    family_member.delete("/me")

    members = owner.get(f"/dogs/{dog.id}/family").json["members"]
    assert [member["userId"] for member in members] == [str(owner.id)]


def test_deleting_the_owner_deletes_a_dog_that_has_family_members(owner, dog, family_member):
    owner.delete("/me")

    assert family_member.get(f"/dogs/{dog.id}").status_code == 404


def test_delete_account_does_not_scan_a_table_that_one_teacher_wrote(
    active_scenario, stranger, commit
):
    scan_count = select(func.pg_stat_get_xact_numscans(func.to_regclass("daily_care_logs")))

    def count_sequential_scans_of_deletion():
        db.session.execute(text("ANALYZE daily_care_logs"))
        initial_count = db.session.scalar(scan_count)
        service.delete_user(stranger.id)
        return db.session.scalar(scan_count) - initial_count

    assert commit(count_sequential_scans_of_deletion) == 0


def test_deleting_a_teacher_removes_their_replies_that_were_read(owner, staff):
    thread_id = owner.post("/chat/messages", json={"text": "Hello"}).json["threadId"]
    reply = staff.post("/chat/messages", json={"threadId": thread_id, "text": "Welcome"}).json
    assert owner.post("/chat/read", json={"sequence": reply["sequence"]}).json["unreadUser"] == 0

    staff.delete("/me")

    assert [item["text"] for item in owner.get("/chat/messages").json["items"]] == ["Hello"]
