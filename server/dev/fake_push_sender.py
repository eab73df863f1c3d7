from uuid import UUID

from dev.outbox import Outbox, OutboxMessage
from sallang.core.push import PushPayload


class FakePushSender:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> None:
        text = f"{payload.title}: {payload.body}"
        data = {"type": notification_type, **payload.data}
        self._outbox.record_message(OutboxMessage("push", str(user_id), text, data))
