from decimal import Decimal
from enum import StrEnum

MIN_MEDIUM_WEIGHT_KG = 7
MAX_MEDIUM_WEIGHT_KG = 15


class SizeClass(StrEnum):
    S = "S"
    M = "M"
    L = "L"


def calculate_size_class(weight_kg: Decimal | float) -> SizeClass:
    if weight_kg < MIN_MEDIUM_WEIGHT_KG:
        return SizeClass.S
    return SizeClass.M if weight_kg <= MAX_MEDIUM_WEIGHT_KG else SizeClass.L
