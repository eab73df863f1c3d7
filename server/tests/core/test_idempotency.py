from sallang.core.idempotency import delete_expired_idempotency_records


def rename_user(user, display_name, key):
    return user.patch("/me", json={"displayName": display_name}, headers={"Idempotency-Key": key})


def test_retry_returns_the_first_response(owner):
    first_response = rename_user(owner, "First", "key-1")
    owner.patch("/me", json={"locale": "ja"})

    assert rename_user(owner, "First", "key-1").json == first_response.json


def test_retry_does_not_apply_the_write_again(owner):
    rename_user(owner, "First", "key-1")
    rename_user(owner, "Second", "key-2")

    rename_user(owner, "First", "key-1")

    assert owner.get("/me").json["displayName"] == "Second"


def test_same_key_with_another_body_returns_422(owner):
    rename_user(owner, "First", "key-1")

    assert rename_user(owner, "Second", "key-1").json["code"] == "idempotency_key_reused"


def test_keys_are_scoped_to_the_user(owner, stranger):
    rename_user(owner, "First", "key-1")

    assert rename_user(stranger, "First", "key-1").json["id"] == str(stranger.id)


def test_refused_request_does_not_consume_its_key(owner):
    rename_user(owner, "", "key-1")

    assert rename_user(owner, "First", "key-1").status_code == 200


def test_key_expires_after_30_days(owner, clock):
    rename_user(owner, "First", "key-1")
    clock.advance_time(days=30, seconds=1)

    delete_expired_idempotency_records()

    assert rename_user(owner, "Second", "key-1").status_code == 200
