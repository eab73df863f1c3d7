"""The name of a real or virtual dog."""

from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from sallang.core.schemas import normalize_name

DogName = Annotated[
    str, StringConstraints(min_length=1, max_length=20), AfterValidator(normalize_name)
]
