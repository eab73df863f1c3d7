import phonenumbers
import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.core.phone_numbers import format_phone_number


@given(st.from_regex(r"\+8210[0-9]{8}", fullmatch=True))
def test_format_phone_number_matches_the_library_for_a_korean_mobile_number(number):
    expected_text = phonenumbers.format_number(
        phonenumbers.parse(number), phonenumbers.PhoneNumberFormat.NATIONAL
    )

    assert format_phone_number(number) == expected_text


@pytest.mark.parametrize(
    ("number", "expected_text"),
    [("+82220001000", "02-2000-1000"), ("+819012345678", "+81 90-1234-5678")],
)
def test_format_phone_number_keeps_only_a_foreign_country_code(number, expected_text):
    assert format_phone_number(number) == expected_text
