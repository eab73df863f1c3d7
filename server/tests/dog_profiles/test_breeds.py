import pytest

from sallang.dogs.breeds import BREED_BY_CODE, list_spellings, normalize_breed


def test_list_breeds_starts_with_commonest_breeds_in_korea(client):
    codes = [breed["code"] for breed in client.get("/breeds").json["items"]]

    assert len(codes) >= 80
    assert codes[:7] == [
        "maltese",
        "poodle",
        "mixed",
        "pomeranian",
        "jindo",
        "shih_tzu",
        "bichon_frise",
    ]


@pytest.mark.parametrize(
    ("text", "expected_breed"),
    [
        ("말티즈", "maltese"),
        ("몰티즈", "maltese"),
        ("ＭＡＬＴＥＳＥ", "maltese"),
        ("シーズー", "shih_tzu"),
        ("金毛", "golden_retriever"),
        ("비숑프리제", "bichon_frise"),
        ("Maltese mix", "Maltese mix"),
    ],
)
def test_normalize_breed_returns_code_only_for_catalogue_names(text, expected_breed):
    assert normalize_breed(text) == expected_breed


def test_each_spelling_belongs_to_one_breed():
    for breed in BREED_BY_CODE.values():
        assert {normalize_breed(spelling) for spelling in list_spellings(breed)} == {breed.code}
