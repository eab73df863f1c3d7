"""The breed catalogue, read from `breeds.csv`, whose rows are in the picker's order."""

import csv
from importlib.resources import files
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from sallang.core.schemas import ResponseSchema, normalize_typed_text
from sallang.dogs.models import DogCoat, DogEars
from sallang.dogs.schemas import DogAppearance

MAX_BREED_LENGTH = 40
DEFAULT_APPEARANCE = DogAppearance(coat=DogCoat.APRICOT, ears=DogEars.DROP)


class BreedNames(ResponseSchema):
    ko: str
    en: str
    ja: str
    zh: str


class Breed(ResponseSchema):
    code: str
    names: BreedNames
    aliases: list[str]
    appearance: DogAppearance


def load_breeds() -> dict[str, Breed]:
    lines = files("sallang.dogs").joinpath("breeds.csv").read_text("utf-8").splitlines()
    return {
        row["code"]: Breed(
            code=row["code"],
            names=BreedNames.model_validate(row),
            aliases=row["aliases"].split("|") if row["aliases"] else [],
            appearance=DogAppearance.model_validate(row),
        )
        for row in csv.DictReader(lines)
    }


def build_lookup_key(text: str) -> str:
    """Ignore letter case, character width, spaces and punctuation."""
    return "".join(char for char in normalize_typed_text(text).casefold() if char.isalnum())


def list_spellings(breed: Breed) -> list[str]:
    return [breed.code, *breed.names.model_dump().values(), *breed.aliases]


BREED_BY_CODE = load_breeds()
CODE_BY_LOOKUP_KEY = {
    build_lookup_key(spelling): breed.code
    for breed in BREED_BY_CODE.values()
    for spelling in list_spellings(breed)
}


def normalize_breed(text: str) -> str:
    """Return the code of the breed that `text` names in any language, otherwise `text`."""
    return CODE_BY_LOOKUP_KEY.get(build_lookup_key(text), text)


def get_breed_appearance(breed: str) -> DogAppearance:
    return BREED_BY_CODE[breed].appearance if breed in BREED_BY_CODE else DEFAULT_APPEARANCE


BreedText = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_BREED_LENGTH),
    AfterValidator(normalize_breed),
]
