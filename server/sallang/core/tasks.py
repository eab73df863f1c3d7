"""The Celery application, and transactional task definitions."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial, wraps
from typing import TYPE_CHECKING, ParamSpec

from celery import Celery
from celery.schedules import crontab
from flask import Flask

from sallang.core.clock import VENUE_TIME_ZONE
from sallang.core.transactions import run_after_commit, transaction

if TYPE_CHECKING:
    from celery import Task

Parameters = ParamSpec("Parameters")

DEFAULT_QUEUE = "default"
# Transcoding takes minutes, so it has its own queue and pushes never wait behind it.
VIDEO_QUEUE = "video"
QUEUE_NAMES = [DEFAULT_QUEUE, VIDEO_QUEUE]
BROKER_TIMEOUT_SEC = 2

celery_app = Celery("sallang")
celery_app.conf.update(
    timezone=VENUE_TIME_ZONE.key,
    task_default_queue=DEFAULT_QUEUE,
    task_ignore_result=True,
    task_publish_retry=False,
    worker_prefetch_multiplier=1,
    worker_hijack_root_logger=False,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    broker_transport_options={
        "max_retries": 0,
        "socket_timeout": BROKER_TIMEOUT_SEC,
        "socket_connect_timeout": BROKER_TIMEOUT_SEC,
    },
    task_routes={},
    beat_schedule={},
)


def init_tasks(app: Flask, broker_url: str, package_names: list[str]) -> None:
    celery_app.conf.update(broker_url=broker_url, flask_app=app)
    celery_app.autodiscover_tasks(package_names, force=True)


def define_task(
    *, schedule: timedelta | crontab | None = None, queue: str = DEFAULT_QUEUE
) -> Callable[[Callable[Parameters, None]], "Task[Parameters, None]"]:
    """Define a task that runs in one transaction. A `crontab` schedule is in venue time."""

    def decorate(function: Callable[Parameters, None]) -> "Task[Parameters, None]":
        @wraps(function)
        def run_in_transaction(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
            with celery_app.conf["flask_app"].app_context(), transaction():
                function(*args, **kwargs)

        name = f"{function.__module__}.{function.__name__}"
        if schedule is not None:
            celery_app.conf.beat_schedule[name] = {"task": name, "schedule": schedule}
        celery_app.conf.task_routes[name] = {"queue": queue}
        return celery_app.task(name=name)(run_in_transaction)

    return decorate


def enqueue_after_commit(
    task: "Task[Parameters, None]", *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """The message is lost if the broker is down, so a periodic task must retry pending work."""
    run_after_commit(partial(task.delay, *args, **kwargs))
