from dev.outbox import Outbox, OutboxMessage


class FakeMailSender:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, recipient: str, subject: str, text: str) -> None:
        self._outbox.record_message(OutboxMessage("email", recipient, text, {"subject": subject}))


class FakeSmsSender:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, phone_number: str, text: str) -> None:
        self._outbox.record_message(OutboxMessage("sms", phone_number, text))
