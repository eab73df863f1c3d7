import pytest

from sallang.core.database import db
from sallang.users.models import Consent


def test_update_profile_trims_the_display_name(owner):
    assert owner.patch("/me", json={"displayName": " 지우 "}).json["displayName"] == "지우"


def test_update_profile_keeps_omitted_fields(owner):
    owner.patch("/me", json={"contactPhone": "010-1234-5678"})

    profile = owner.patch("/me", json={"locale": "ja"}).json

    assert (profile["displayName"], profile["contactPhone"]) == ("Jiwoo", "+821012345678")


@pytest.mark.parametrize(
    ("number", "expected_text"),
    [
        ("01012345678", "010-1234-5678"),
        ("0220001000", "02-2000-1000"),
        ("+819012345678", "+81 90-1234-5678"),
        (None, ""),
    ],
)
def test_profile_formats_the_contact_phone(owner, number, expected_text):
    profile = owner.patch("/me", json={"contactPhone": number}).json

    assert profile["displayContactPhone"] == expected_text


@pytest.mark.parametrize(
    ("auth_id", "expected_text"),
    [("+821012345678", "010-1234-5678"), ("jiwoo@example.org", "jiwoo@example.org")],
)
def test_profile_formats_the_sign_in_identifier(create_user, auth_id, expected_text):
    assert create_user(auth_id=auth_id).get("/me").json["displayAuthId"] == expected_text


def test_update_profile_names_the_length_limit(owner):
    response = owner.patch("/me", json={"displayName": "가" * 31})

    assert response.json["details"]["fields"]["displayName"]["context"] == {"max_length": 30}


def test_update_profile_ignores_a_role(owner):
    assert owner.patch("/me", json={"role": "admin"}).json["role"] == "guardian"


def test_required_consents_need_all_three_types(owner, commit):
    commit(db.session.execute, db.delete(Consent))

    partial_profile = owner.post("/me/consents", json={"types": ["terms", "privacy"]}).json
    complete_profile = owner.post("/me/consents", json={"types": ["terms", "age"]}).json

    assert not partial_profile["hasRequiredConsents"]
    assert complete_profile["hasRequiredConsents"]


def test_crash_report_consent_can_be_withdrawn(owner):
    owner.post("/me/consents", json={"types": ["crash_reports"]})

    profile = owner.delete("/me/consents/crash-reports").json

    assert profile["consents"] == ["age", "privacy", "terms"]
