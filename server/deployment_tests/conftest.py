from contextlib import ExitStack
from functools import partial

import pytest

from deployment_tests.venue import start_venue
from dev.deployment.local_deployment import prepare_deployment


@pytest.fixture(scope="module")
def deployment():
    with prepare_deployment() as deployment:
        deployment.run_command("db", "upgrade")
        deployment.start_services()
        yield deployment


@pytest.fixture(scope="module")
def venue(deployment):
    with start_venue(deployment) as venue:
        yield venue


@pytest.fixture
def stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def guardian(venue, stack):
    """A new guardian whose dog is checked in and whose phone is registered for pushes."""
    return venue.create_guardian(stack)


@pytest.fixture
def list_pushes(deployment, guardian):
    return partial(deployment.gateways.list_messages, guardian.push_token)
