import pytest


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        ('{"displayName": ', 422, "malformed_json"),
        ('{"displayName": NaN}', 422, "malformed_json"),
        ('{"displayName": "\\ud800"}', 422, "malformed_json"),
        ("[" * 10_000 + "]" * 10_000, 422, "malformed_json"),
        ("[" * 9 + "]" * 9, 422, "nesting_too_deep"),
        ('{"displayName": "a\\u0000b"}', 422, "invalid_character"),
        ("[]", 422, "invalid_input"),
        (" " * (64 * 1024 + 1), 413, "payload_too_large"),
    ],
    ids=lambda value: str(value)[:20].strip(),
)
def test_invalid_body_is_refused(owner, body, expected_status, expected_code):
    response = owner.patch("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)


def test_form_body_on_a_json_endpoint_is_refused(owner):
    assert owner.patch("/me", data={"displayName": "A"}).json["code"] == "invalid_content_type"


def test_unknown_path_uses_the_error_format(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
