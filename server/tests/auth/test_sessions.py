import pytest


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", headers=build_headers(refresh_token))


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer é"])
def test_malformed_token_returns_401(client, authorization):
    assert client.get("/me", headers={"Authorization": authorization}).status_code == 401


def test_access_token_expires_after_15_minutes(client, owner, clock):
    headers = build_headers(owner.access_token)
    clock.advance_time(minutes=15)

    assert client.get("/me", headers=headers).json["code"] == "token_expired"


def test_refresh_token_is_not_an_access_token(client, owner):
    assert client.get("/me", headers=build_headers(owner.refresh_token)).status_code == 401


def test_access_token_is_not_a_refresh_token(client, owner):
    assert refresh_session(client, owner.access_token).status_code == 401


def test_refresh_token_stays_valid_while_its_successor_is_unused(client, owner):
    refresh_session(client, owner.refresh_token)

    assert refresh_session(client, owner.refresh_token).status_code == 200


def test_refresh_token_is_invalid_once_its_successor_is_used(client, owner):
    successor_token = refresh_session(client, owner.refresh_token).json["refreshToken"]
    refresh_session(client, successor_token)

    assert refresh_session(client, owner.refresh_token).status_code == 401


def test_sign_out_revokes_the_access_token(client, owner):
    client.post("/auth/sign-out", headers=build_headers(owner.refresh_token))

    assert owner.get("/me").json["code"] == "session_revoked"


def test_sign_out_revokes_the_refresh_token(client, owner):
    client.post("/auth/sign-out", headers=build_headers(owner.refresh_token))

    assert refresh_session(client, owner.refresh_token).status_code == 401
