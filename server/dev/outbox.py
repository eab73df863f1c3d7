"""Records the messages that the fake senders receive."""

import logging
from dataclasses import dataclass, field
from typing import Literal

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OutboxMessage:
    channel: Literal["sms", "email", "push"]
    recipient: str
    text: str
    data: dict[str, str] = field(default_factory=dict)


class Outbox:
    def __init__(self) -> None:
        self.messages: list[OutboxMessage] = []

    def record_message(self, message: OutboxMessage) -> None:
        self.messages.append(message)
        logger.info("%s to %s: %s", message.channel, message.recipient, message.text)
