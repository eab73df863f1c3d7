import re
from functools import partial

from sqlalchemy import func, select

from sallang.core.database import db
from sallang.family.models import Invite
from sallang.family.tasks import delete_expired_invites
from sallang.users.models import User
from tests.support.concurrency import run_blocked_in_order, run_concurrently
from tests.support.family import accept_invite


def create_invite(owner, *dogs):
    return owner.post("/invites", json={"dogIds": [str(dog.id) for dog in dogs]})


def test_invite_code_has_six_unambiguous_characters(owner, dog):
    assert re.fullmatch(r"[^0O1IL]{6}", create_invite(owner, dog).json["code"])


def test_invite_expires_in_48_hours(owner, dog):
    assert create_invite(owner, dog).json["expiresAt"] == "2027-03-03T00:00:00Z"


def test_create_invite_returns_403_for_family_member(family_member, dog):
    assert create_invite(family_member, dog).status_code == 403


def test_create_invite_returns_404_for_another_familys_dog(stranger, dog):
    assert create_invite(stranger, dog).status_code == 404


def test_create_invite_refuses_virtual_dog(owner, create_dog):
    assert create_invite(owner, create_dog(owner, is_virtual=True)).json["code"] == "virtual_dog"


def test_accept_invite_joins_every_invited_dog(owner, dog, create_dog, stranger):
    code = create_invite(owner, dog, create_dog(owner, name="Mochi")).json["code"]

    accepted = accept_invite(stranger, code).json

    assert accepted["role"] == "family"
    assert sorted(item["name"] for item in accepted["dogs"]) == ["Bori", "Mochi"]


def test_accept_invite_reads_lower_case_full_width_and_hyphens(owner, dog, stranger):
    code = create_invite(owner, dog).json["code"]
    full_width_suffix = "".join(chr(ord(char) + 0xFEE0) for char in code[3:])

    assert accept_invite(stranger, f" {code[:3].lower()}-{full_width_suffix} ").status_code == 200


def test_accept_invite_succeeds_once_for_concurrent_users(owner, dog, create_user):
    code = create_invite(owner, dog).json["code"]

    responses = run_concurrently([partial(accept_invite, create_user(), code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_accept_invite_refuses_code_after_48_hours(owner, dog, stranger, clock):
    code = create_invite(owner, dog).json["code"]
    clock.freeze_time("2027-03-03T09:00:00+09:00")

    assert accept_invite(stranger, code).json["code"] == "invite_expired"


def test_accept_invite_by_existing_member_leaves_code_usable(owner, dog, stranger):
    code = create_invite(owner, dog).json["code"]

    assert accept_invite(owner, code).json["code"] == "already_member"
    assert accept_invite(stranger, code).status_code == 200


def test_accept_invite_refuses_revoked_code(owner, dog, stranger):
    invite = create_invite(owner, dog).json
    owner.delete(f"/invites/{invite['id']}")

    assert accept_invite(stranger, invite["code"]).json["code"] == "invalid_invite_code"


def test_revoke_invite_returns_404_for_another_user(owner, dog, family_member):
    invite = create_invite(owner, dog).json

    assert family_member.delete(f"/invites/{invite['id']}").status_code == 404


def test_accept_invite_allows_ten_concurrent_wrong_codes(stranger):
    responses = run_concurrently([partial(accept_invite, stranger, "000000")] * 12)

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 2


def test_accept_invite_refuses_correct_code_for_an_hour_after_ten_wrong_codes(
    owner, dog, stranger, clock
):
    code = create_invite(owner, dog).json["code"]
    for _ in range(10):
        accept_invite(stranger, "000000")

    assert accept_invite(stranger, code).status_code == 429
    clock.freeze_time("2027-03-01T10:00:00+09:00")
    assert accept_invite(stranger, code).status_code == 200


def test_accept_invite_during_the_owners_deletion_is_refused_without_a_deadlock(
    engine, owner, dog, stranger
):
    code = create_invite(owner, dog).json["code"]
    lock_owner = select(User.id).filter_by(id=owner.id).with_for_update()
    calls = [partial(owner.delete, "/me"), partial(accept_invite, stranger, code)]

    responses = run_blocked_in_order(engine, lock_owner, calls)

    assert [response.status_code for response in responses] == [204, 422]


def test_delete_expired_invites_keeps_valid_invite(owner, dog, clock, commit):
    create_invite(owner, dog)
    clock.freeze_time("2027-03-03T09:00:00+09:00")
    create_invite(owner, dog)

    delete_expired_invites()

    assert commit(lambda: db.session.scalar(select(func.count(Invite.id)))) == 1
