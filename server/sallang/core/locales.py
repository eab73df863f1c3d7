"""The languages of messages that the server writes."""

from collections.abc import Mapping
from enum import StrEnum


class Locale(StrEnum):
    KO = "ko"
    EN = "en"
    JA = "ja"
    ZH = "zh"


LocalizedText = Mapping[Locale, str]
