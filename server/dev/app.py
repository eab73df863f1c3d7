"""Creates the production application with fake adapters."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from flask import Flask
from pydantic import SecretStr

from dev.fake_clock import FakeClock
from dev.fake_push_sender import FakePushSender
from dev.fake_rate_limiter import FakeRateLimiter
from dev.fake_senders import FakeMailSender, FakeSmsSender
from dev.outbox import Outbox
from sallang.app import create_app
from sallang.core.adapters import Adapters
from sallang.core.settings import Settings

DEV_SECRET_KEY = "development-only-secret-key-0123456789"


def create_app_with_fakes(
    database_url: str,
    media_directory: Path,
    public_url: str = "http://localhost",
    preview_origins: tuple[str, ...] = (),
) -> Flask:
    """The fake clock and the outbox are in `app.extensions`. Rate limits are lifted."""
    clock = FakeClock()
    outbox = Outbox()
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr(DEV_SECRET_KEY),
        public_url=public_url,
        media_directory=media_directory,
        trusted_proxy_count=0,
    )
    adapters = Adapters(
        clock=clock,
        mail_sender=FakeMailSender(outbox),
        sms_sender=FakeSmsSender(outbox),
        push_sender=FakePushSender(outbox),
        rate_limiter=FakeRateLimiter(),
        image_executor=ThreadPoolExecutor(1),
        flush_executor=ThreadPoolExecutor(1),
        task_broker_url="memory://",
        socket_message_queue_url=None,
        socket_async_mode="threading",
        socket_origins=(public_url, public_url.replace("localhost", "127.0.0.1"), *preview_origins),
    )
    app = create_app(settings, adapters)
    app.extensions.update(fake_clock=clock, outbox=outbox)
    return app
