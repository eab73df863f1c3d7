"""The development server: one process with fake adapters, a Celery worker and Celery beat."""

import argparse
import logging
import signal
from contextlib import ExitStack
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

from celery.beat import Scheduler, Service
from celery.contrib.testing.worker import start_worker
from flask import Flask
from flask_cors import CORS

from dev.app import create_app_with_fakes
from dev.database_reset import capture_database_state
from dev.database_setup import set_up_database
from dev.databases import create_database_if_missing, create_temporary_database, get_database_name
from dev.routes import blueprint
from dev.settings import SERVER_DIRECTORY, DevSettings
from sallang.core.database import db
from sallang.core.sockets import socketio
from sallang.core.tasks import QUEUE_NAMES, celery_app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--host", default="localhost", help="this machine's LAN address, for a phone"
    )
    parser.add_argument("--temporary", action="store_true", help="use a throw-away database")
    parser.add_argument("--no-demo-data", action="store_true", help="leave the database empty")
    parser.add_argument(
        "--frozen-time",
        type=datetime.fromisoformat,
        help="date the demo data from this ISO 8601 instant, and stop the clock a minute after it",
    )
    return parser.parse_args()


def open_storage(stack: ExitStack, database_url: str, is_temporary: bool) -> tuple[str, Path]:
    """Return the database URL and the media directory."""
    if is_temporary:
        media_directory = Path(stack.enter_context(TemporaryDirectory()))
        return stack.enter_context(create_temporary_database(database_url)), media_directory
    create_database_if_missing(database_url)
    return database_url, SERVER_DIRECTORY / "var" / get_database_name(database_url)


def add_dev_routes(app: Flask, preview_origins: tuple[str, ...]) -> None:
    app.config["CORS_ORIGINS"] = list(preview_origins)
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    app.register_blueprint(blueprint)


def start_background_jobs(stack: ExitStack) -> None:
    celery_app.conf.broker_transport_options = {"polling_interval": 0.05}
    stack.enter_context(
        start_worker(celery_app, perform_ping_check=False, queues=QUEUE_NAMES, shutdown_timeout=10)
    )
    beat = Service(celery_app, scheduler_cls=Scheduler)
    Thread(target=beat.start, daemon=True).start()


def interrupt_once(*_arguments: object) -> None:
    """Unwind the stack, which drops a temporary database. A second signal must not abort that."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    raise KeyboardInterrupt


def run_server() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    public_url = f"http://{arguments.host}:{settings.port}"
    origin = settings.preview_origin
    preview_origins = (origin, origin.replace("localhost", "127.0.0.1"))
    signal.signal(signal.SIGINT, interrupt_once)
    signal.signal(signal.SIGTERM, interrupt_once)

    with ExitStack() as stack:
        storage = open_storage(stack, settings.database_url, arguments.temporary)
        app = create_app_with_fakes(*storage, public_url, preview_origins)
        add_dev_routes(app, preview_origins)
        with app.app_context():
            # The clock runs while seeding, so that rows have distinct creation times.
            clock = app.extensions["fake_clock"]
            clock.set_time(arguments.frozen_time)
            set_up_database(has_demo_data=not arguments.no_demo_data)
            if arguments.frozen_time:
                clock.freeze_time(arguments.frozen_time + timedelta(minutes=1))
            if arguments.temporary:
                app.extensions["restore_database_state"] = capture_database_state(db.engine)
        start_background_jobs(stack)
        logging.basicConfig(format="%(message)s", level=logging.WARNING, force=True)
        logging.getLogger("werkzeug").setLevel(logging.WARNING)
        logging.getLogger("dev").setLevel(logging.INFO)
        print(f"Sallang server: {public_url}", flush=True)
        bind_address = "127.0.0.1" if arguments.host == "localhost" else "0.0.0.0"
        socketio.run(app, bind_address, settings.port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    run_server()
