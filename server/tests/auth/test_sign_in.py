import hashlib
import re
from functools import partial

import pytest
from sqlalchemy import func, select

from sallang.auth.models import SignInCode
from sallang.auth.tasks import delete_expired_credentials
from sallang.core.database import db
from tests.support.concurrency import run_concurrently

EMAIL = "jiwoo@example.com"


@pytest.fixture
def request_code(client, outbox):
    def request(identifier=EMAIL, **body):
        client.post("/auth/request-code", json={"identifier": identifier, **body})
        return re.search(r"\d{6}", outbox[-1].text).group()

    return request


def verify_code(client, code, identifier=EMAIL):
    return client.post("/auth/verify", json={"identifier": identifier, "code": code})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_verify_returns_a_working_access_token(client, request_code):
    session = verify_code(client, request_code()).json

    response = client.get("/me", headers={"Authorization": f"Bearer {session['accessToken']}"})

    assert response.json["authId"] == EMAIL


def test_second_sign_in_returns_the_same_user(client, request_code):
    first_user = verify_code(client, request_code()).json["user"]

    assert verify_code(client, request_code()).json["user"]["id"] == first_user["id"]


@pytest.mark.parametrize(
    ("typed_identifier", "expected_channel", "expected_recipient"),
    [
        ("  Jiwoo@Example.COM ", "email", EMAIL),
        ("ｊｉｗｏｏ＠example.com", "email", EMAIL),
        ("010-1234-5678", "sms", "+821012345678"),
        ("０１０ １２３４ ５６７８", "sms", "+821012345678"),
        ("\u202a+82 10-1234-5678\u202c", "sms", "+821012345678"),
        ("+81 90-1234-5678", "sms", "+819012345678"),
    ],
)
def test_request_code_normalizes_the_identifier(
    request_code, outbox, typed_identifier, expected_channel, expected_recipient
):
    request_code(typed_identifier)

    assert (outbox[0].channel, outbox[0].recipient) == (expected_channel, expected_recipient)


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [
        ("jiwoo@", "invalid_email"),
        ("a@example.com\nBcc: b@example.com", "invalid_email"),
        ("010-12", "invalid_phone_number"),
    ],
)
def test_request_code_refuses_an_invalid_identifier(client, identifier, expected_code):
    response = client.post("/auth/request-code", json={"identifier": identifier})

    assert response.json["details"]["fields"]["identifier"]["code"] == expected_code


def test_request_code_response_does_not_reveal_an_account(client, create_user):
    response_without_account = client.post("/auth/request-code", json={"identifier": EMAIL})
    create_user(auth_id=EMAIL)

    response = client.post("/auth/request-code", json={"identifier": EMAIL})

    assert response.json == response_without_account.json


def test_request_code_uses_the_language_of_the_account(create_user, request_code, outbox):
    create_user(auth_id=EMAIL, locale="ja")

    request_code()

    assert "認証コード" in outbox[0].text


def test_new_account_takes_the_language_of_the_code_request(client, request_code):
    assert verify_code(client, request_code(locale="zh")).json["user"]["locale"] == "zh"


@pytest.mark.usefixtures("rate_limits")
def test_sixth_code_request_in_an_hour_returns_429(client):
    responses = [client.post("/auth/request-code", json={"identifier": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3601


@pytest.mark.usefixtures("rate_limits")
def test_forwarded_header_does_not_change_the_rate_limit_address(client):
    statuses = [
        client.post(
            "/auth/request-code",
            json={"identifier": f"guest{index}@example.com"},
            headers={"X-Forwarded-For": f"127.0.1.{index}"},
        ).status_code
        for index in range(121)
    ]

    assert statuses == [200] * 120 + [429]


def test_verify_accepts_a_code_with_spaces_and_hyphens(client, request_code):
    code = request_code()

    assert verify_code(client, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_verify_refuses_a_used_code(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "code_expired"


def test_verify_refuses_a_code_after_10_minutes(client, request_code, clock):
    code = request_code()
    clock.advance_time(minutes=10)

    assert verify_code(client, code).json["code"] == "code_expired"


def test_verify_accepts_the_code_after_4_wrong_attempts(client, request_code):
    code = request_code()
    for _ in range(4):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_verify_refuses_the_code_after_20_concurrent_wrong_attempts(client, request_code):
    code = request_code()

    responses = run_concurrently([partial(verify_code, client, get_wrong_code(code))] * 20)

    assert [response.json["code"] for response in responses].count("code_incorrect") == 5
    assert verify_code(client, code).json["code"] == "code_expired"


def test_cleanup_task_deletes_only_expired_codes(request_code, clock, commit):
    request_code("first@example.com")
    clock.advance_time(minutes=10)
    request_code("second@example.com")

    delete_expired_credentials()

    assert commit(db.session.scalar, select(func.count()).select_from(SignInCode)) == 1


def test_stored_digest_is_neither_the_code_nor_its_unkeyed_hash(request_code, commit):
    code = request_code().encode()

    digest = commit(lambda: db.session.scalar(select(SignInCode.code_digest)))

    assert code not in digest
    assert digest != hashlib.sha256(code).digest()
