"""The interface to the push gateway."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> None: ...
