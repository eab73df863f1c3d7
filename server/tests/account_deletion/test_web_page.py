import re

import pytest

from dev.booking_factories import insert_booking


@pytest.fixture
def code(client, owner, outbox):
    client.post("/account-deletion", data={"identifier": owner.auth_id})
    return re.search(r"\d{6}", outbox[-1].text).group()


def confirm_deletion(client, user, code):
    form = {"identifier": user.auth_id, "code": code}
    return client.post("/account-deletion/confirmation?lang=en", data=form)


def test_page_follows_the_browser_language(client):
    response = client.get("/account-deletion", headers={"Accept-Language": "ja-JP"})

    assert "アカウントの削除" in response.text


def test_correct_code_deletes_the_account(client, owner, code):
    assert "has been deleted" in confirm_deletion(client, owner, code).text
    assert owner.get("/me").status_code == 401


def test_wrong_code_keeps_the_account(client, owner, code):
    assert confirm_deletion(client, owner, f"{code}0").status_code == 422
    assert owner.get("/me").status_code == 200


def test_page_explains_a_refusal_while_a_dog_is_checked_in(client, owner, dog, code, commit):
    commit(insert_booking, dog.id, status="checked_in")

    assert "Your dog is with us now" in confirm_deletion(client, owner, code).text


def test_invalid_identifier_is_shown_again_as_text(client):
    response = client.post("/account-deletion", data={"identifier": '"><b>x'})

    assert 'value="&#34;&gt;&lt;b&gt;x"' in response.text
