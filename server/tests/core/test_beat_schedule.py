from pathlib import Path

import sallang
from sallang.app import BLUEPRINTS
from sallang.core.tasks import celery_app


def test_every_scheduled_entry_names_a_task_that_runs_without_arguments(app):
    task_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    states = {celery_app.tasks[name].apply().state for name in task_names}

    assert states == {"SUCCESS"}


def test_every_task_module_is_in_a_package_that_workers_discover():
    package_names = {path.parent.name for path in Path(sallang.__file__).parent.glob("*/tasks.py")}

    assert package_names <= {blueprint.name for blueprint in BLUEPRINTS}
