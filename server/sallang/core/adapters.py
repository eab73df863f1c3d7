"""Interfaces to everything outside the process, and access to the running app's instances."""

from concurrent.futures import Executor
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol, cast

from flask import Flask, current_app
from werkzeug.local import LocalProxy

from sallang.core.push import PushSender
from sallang.core.settings import Settings


class DeliveryError(Exception):
    """The mail server or a gateway did not accept a message."""


class PushRefusedError(DeliveryError):
    """The gateway is reachable, but none of one recipient's devices accepted the push."""


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class MailSender(Protocol):
    def send(self, recipient: str, subject: str, text: str) -> None: ...


class SmsSender(Protocol):
    def send(self, phone_number: str, text: str) -> None: ...


class RateLimiter(Protocol):
    def count_request(self, limit: str, key: str) -> int | None:
        """Return `None` within `limit`, otherwise the seconds until its window ends."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    mail_sender: MailSender
    sms_sender: SmsSender | None
    push_sender: PushSender
    rate_limiter: RateLimiter
    image_executor: Executor
    flush_executor: Executor
    task_broker_url: str
    socket_message_queue_url: str | None
    socket_async_mode: Literal["gevent", "threading"]
    socket_origins: tuple[str, ...]


def get_app() -> Flask:
    """Return the app itself, which unlike `current_app` stays usable after its context ends."""
    return cast("LocalProxy[Flask]", current_app)._get_current_object()


def get_adapters() -> Adapters:
    return cast(Adapters, get_app().extensions["adapters"])


def get_settings() -> Settings:
    return cast(Settings, get_app().extensions["settings"])
