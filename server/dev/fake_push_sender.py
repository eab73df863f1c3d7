from uuid import UUID

from dev.outbox import Outbox, OutboxMessage
from sallang.core.push import PushPayload


class FakePushSender:
    """Records one message per recipient, whether or not the recipient has a device token."""

    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> list[str]:
        text = f"{payload.title}: {payload.body}"
        data = {
            "type": notification_type,
            "route": payload.route,
            "tokens": ",".join(sorted(payload.platform_by_token)),
        }
        self._outbox.record_message(OutboxMessage("push", str(user_id), text, data))
        return []
