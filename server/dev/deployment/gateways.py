"""Local SMTP, SMS and push servers that record what they receive and can be stalled."""

import asyncio
import email
import email.policy
import time
from dataclasses import dataclass, field
from threading import Event, Thread
from typing import Any

from aiosmtpd.controller import Controller
from werkzeug import Request, Response
from werkzeug.serving import WSGIRequestHandler, make_server

from dev.deployment.processes import LOOPBACK_ADDRESS, find_free_port


@dataclass(frozen=True)
class ReceivedMessage:
    channel: str
    # An e-mail address, a phone number or a device token.
    recipient: str
    text: str
    received_at_sec: float = field(default_factory=time.perf_counter)


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Keep the gateway's access log out of the test output."""


class LocalGateways:
    def __init__(self) -> None:
        self.messages: list[ReceivedMessage] = []
        # While this is clear, requests receive no answer and are not recorded.
        self.is_responsive = Event()
        self.is_responsive.set()
        self.smtp_port = find_free_port()
        self._smtp_server = Controller(self, LOOPBACK_ADDRESS, self.smtp_port, ready_timeout=30)
        self._smtp_server.start()
        self._http_server = make_server(
            LOOPBACK_ADDRESS,
            0,
            Request.application(self.handle_http_request),
            threaded=True,
            request_handler=SilentRequestHandler,
        )
        self.http_url = f"http://{LOOPBACK_ADDRESS}:{self._http_server.port}"
        Thread(target=self._http_server.serve_forever, daemon=True).start()

    def close(self) -> None:
        self.is_responsive.set()
        self._smtp_server.stop()
        self._http_server.shutdown()
        self._http_server.server_close()

    def list_messages(self, recipient: str) -> list[ReceivedMessage]:
        return [message for message in self.messages if message.recipient == recipient]

    async def handle_DATA(self, _server: object, _session: object, envelope: Any) -> str:  # noqa: N802
        if not self.is_responsive.is_set():
            await asyncio.to_thread(self.is_responsive.wait)
            return "451 stalled"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(ReceivedMessage("email", envelope.rcpt_tos[0], message.get_content()))
        return "250 OK"

    def handle_http_request(self, request: Request) -> Response:
        if not self.is_responsive.is_set():
            self.is_responsive.wait()
            return Response(status=504)
        body = request.get_json()
        if request.path == "/sms":
            self.messages.append(ReceivedMessage("sms", body["to"], body["text"]))
        else:
            self.messages.extend(
                ReceivedMessage("push", token, notification["message"])
                for notification in body["notifications"]
                for token in notification["tokens"]
            )
        return Response('{"logs": [], "success": "ok"}', mimetype="application/json")
