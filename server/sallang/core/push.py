"""The interface to the push gateway."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushPayload:
    notification_id: int
    title: str
    body: str
    route: str
    android_channel_id: str
    # The recipient's registered device tokens.
    platform_by_token: dict[str, PushPlatform]


class PushSender(Protocol):
    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> list[str]:
        """Return the tokens reported as unregistered.

        Raise `PushRefusedError`, or `DeliveryError` for a gateway failure, to request a retry.
        """
        ...
