"""Production senders of sign-in codes: SMTP and the SMS gateway."""

import smtplib
import ssl
from functools import cache

import httpx
from flask import current_app
from flask_mail import Connection, Message

from sallang.core.adapters import DeliveryError
from sallang.core.settings import ProductionSettings

TIMEOUT_SEC = 5


@cache
def get_host_name() -> str:
    """`smtplib` would otherwise make a DNS lookup for every connection."""
    return smtplib.SMTP().local_hostname


class VerifiedConnection(Connection):
    """Flask-Mail's own connection sets no timeout and verifies no certificate."""

    def __init__(self, settings: ProductionSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.smtp_host, settings.smtp_port)
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, get_host_name(), timeout=TIMEOUT_SEC, context=context)
        else:
            host = smtplib.SMTP(*address, get_host_name(), timeout=TIMEOUT_SEC)
        if settings.smtp_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


class SmtpMailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    def send(self, recipient: str, subject: str, text: str) -> None:
        message = Message(subject, [recipient], text, sender=self._settings.mail_sender)
        try:
            with VerifiedConnection(self._settings) as connection:
                connection.send(message)
        except OSError as error:
            # The exception's text can hold the recipient, so only its type is reported.
            raise DeliveryError(f"SMTP failed with {type(error).__name__}") from error


class GatewaySmsSender:
    """Posts `{to, text}` to the venue's SMS gateway."""

    def __init__(self, url: str, token: str | None) -> None:
        self._url = url
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        self._client = httpx.Client(headers=headers, timeout=TIMEOUT_SEC)

    def send(self, phone_number: str, text: str) -> None:
        try:
            self._client.post(self._url, json={"to": phone_number, "text": text}).raise_for_status()
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS gateway failed with {type(error).__name__}") from error
