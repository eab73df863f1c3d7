from functools import partial

from sallang.users.models import UserRole
from tests.support.concurrency import run_concurrently


def demote_user(admin, user):
    return admin.put(f"/users/{user.id}/role", json={"role": "guardian"})


def test_admin_grants_the_staff_role_by_identifier(admin, owner):
    admin.post("/staff/members", json={"identifier": owner.auth_id.upper()})

    assert owner.get("/me").json["role"] == "staff"


def test_add_staff_member_refuses_an_unknown_identifier(admin):
    response = admin.post("/staff/members", json={"identifier": "nobody@example.com"})

    assert response.json["code"] == "account_not_found"


def test_demotion_applies_to_the_next_request(admin, create_user):
    other_admin = create_user(role=UserRole.ADMIN)

    demote_user(admin, other_admin)

    assert other_admin.get("/staff/members").status_code == 403


def test_last_admin_cannot_be_demoted(admin):
    assert demote_user(admin, admin).json["code"] == "last_admin"


def test_concurrent_demotions_leave_one_admin(admin, create_user):
    admins = [admin, create_user(role=UserRole.ADMIN)]

    responses = run_concurrently([partial(demote_user, user, user) for user in admins])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_create_admin_command_promotes_the_account(app, owner):
    app.test_cli_runner().invoke(args=["create-admin", owner.auth_id])

    assert owner.get("/me").json["role"] == "admin"


def test_create_admin_command_refuses_an_invalid_identifier(app):
    result = app.test_cli_runner().invoke(args=["create-admin", "jiwoo@"])

    assert "not a valid e-mail address" in result.output


def test_last_admin_cannot_delete_their_account(admin):
    assert admin.delete("/me").json["code"] == "last_admin"
