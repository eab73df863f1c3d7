"""Creates the application with the real adapters."""

from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from logging.config import dictConfig
from typing import Literal

from flask import Flask
from flask_mail import Mail
from pydantic import ValidationError

from sallang.app import create_app
from sallang.auth.senders import GatewaySmsSender, SmtpMailSender
from sallang.core.adapters import Adapters
from sallang.core.clock import SystemClock
from sallang.core.logs import LOGGING_CONFIG, init_request_logs
from sallang.core.rate_limits import RedisRateLimiter
from sallang.core.settings import ProductionSettings
from sallang.notifications.gorush import create_push_sender

FLUSH_THREAD_COUNT = 4


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise RuntimeError(f"Invalid settings. {'; '.join(problems)}") from None


def create_sms_sender(settings: ProductionSettings) -> GatewaySmsSender | None:
    if settings.sms_gateway_url is None:
        return None
    token = settings.sms_gateway_token
    return GatewaySmsSender(settings.sms_gateway_url, token.get_secret_value() if token else None)


def create_production_app(
    create_executor: Callable[[int], Executor], socket_async_mode: Literal["gevent", "threading"]
) -> Flask:
    dictConfig(LOGGING_CONFIG)
    settings = load_settings()
    adapters = Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        sms_sender=create_sms_sender(settings),
        push_sender=create_push_sender(settings),
        rate_limiter=RedisRateLimiter(settings.redis_url),
        # One thread bounds the memory of decoding.
        image_executor=create_executor(1),
        flush_executor=create_executor(FLUSH_THREAD_COUNT),
        task_broker_url=settings.redis_url,
        socket_message_queue_url=settings.redis_url,
        socket_async_mode=socket_async_mode,
        socket_origins=(settings.public_url,),
    )
    app = create_app(settings, adapters)
    Mail(app)
    init_request_logs(app)
    return app


def create_threaded_app() -> Flask:
    """For the processes that do not run under gevent: Celery and the command line."""
    return create_production_app(ThreadPoolExecutor, "threading")
