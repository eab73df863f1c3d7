"""Input as people type it, sent without the app's own parsing."""

import unicodedata

import pytest

from sallang.core.schemas import normalize_code
from tests.support.dogs import post_dog


def post_shop_item(staff, price):
    item = {"name": "Harness", "priceKrw": price, "linkUrl": "https://shop.example.com"}
    return staff.post("/staff/shop-items", json=item)


@pytest.mark.parametrize("text", ["8,2", "\uff18\uff0e\uff12", " 8.2 ", "8。2"])
def test_typed_weight_is_read_as_a_number(owner, text):
    dog = post_dog(owner, weightKg=text).json

    assert (dog["weightKg"], dog["sizeClass"]) == (8.2, "M")


@pytest.mark.parametrize("text", ["30,000", "30 000", "\uff13\uff10\uff0c\uff10\uff10\uff10"])
def test_typed_amount_is_read_as_a_number(staff, text):
    assert post_shop_item(staff, text).json["priceKrw"] == 30_000


@pytest.mark.parametrize("value", ["", "1e3", "1,2,3", "30,5", "-1", "9" * 30, True])
def test_invalid_amount_returns_422_naming_the_field(staff, value):
    assert list(post_shop_item(staff, value).json["details"]["fields"]) == ["priceKrw"]


def test_decomposed_hangul_is_composed_before_the_length_check(owner):
    name = "콩" * 20

    assert post_dog(owner, name=unicodedata.normalize("NFD", name)).json["name"] == name


def test_line_break_in_a_name_becomes_a_space(owner):
    assert post_dog(owner, name="Bori\n Kim").json["name"] == "Bori Kim"


@pytest.mark.parametrize("name", ["\u200b", "\u3164", "\u3164 \u200b \u3164"])
def test_name_without_a_visible_character_returns_422(owner, name):
    assert owner.patch("/me", json={"displayName": name}).status_code == 422


def test_normalize_code_drops_the_hyphen_of_a_japanese_input_method():
    assert normalize_code("123\u30fc456") == "123456"
