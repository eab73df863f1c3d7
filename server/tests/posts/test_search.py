import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.posts import create_post, list_post_bodies

BODIES = [
    "한강에서 산책을 했어요",
    "今日は散歩に行きました",
    "Best VET near the café?",
    "50% off at the pet_shop",
]


@pytest.mark.parametrize(
    ("search", "expected_indexes"),
    [
        ("산책", [0]),
        (unicodedata.normalize("NFD", "산책"), [0]),
        ("산책\u3000한강", [0]),
        ("散歩", [1]),
        ("散", [1]),
        (" vet ", [2]),
        ("ＶＥＴ", [2]),
        ("%", [3]),
        ("_", [3]),
        ("\\", []),
        ("산책 vet", []),
    ],
)
def test_search_matches_every_word_as_a_literal_substring(owner, search, expected_indexes):
    for body in BODIES:
        create_post(owner, body)

    assert list_post_bodies(owner, search=search) == [BODIES[index] for index in expected_indexes]


def test_search_for_a_frequent_word_pages_through_every_match(owner):
    for body in ["Walk"] * 7 + ["Bath"]:
        create_post(owner, body)

    first_page = owner.get("/posts?search=walk&limit=4").json

    assert [item["body"] for item in first_page["items"]] == ["Walk"] * 4
    assert list_post_bodies(owner, search="walk", cursor=first_page["nextCursor"]) == ["Walk"] * 3


def test_search_follows_an_edit(owner):
    owner.patch(create_post(owner, "kibble"), json={"body": "harness"})

    assert list_post_bodies(owner, search="kibble") == []
    assert list_post_bodies(owner, search="harness") == ["harness"]


@settings(max_examples=25)
@given(parts=st.tuples(*[st.text("aB가散🐶%_\\' ", max_size=5)] * 3))
def test_search_finds_a_post_by_any_substring(owner, parts):
    body = f"({''.join(parts)})"
    create_post(owner, body)

    assert body in list_post_bodies(owner, search=parts[1], limit=100)
