"""The entry of the Celery workers and of Celery beat."""

from celery.signals import setup_logging

from sallang.core.tasks import celery_app
from sallang.production import create_threaded_app

__all__ = ["celery_app"]

flask_app = create_threaded_app()


@setup_logging.connect
def keep_json_logging(**_arguments: object) -> None:
    """Celery leaves the logging configuration alone when this signal has a receiver."""
