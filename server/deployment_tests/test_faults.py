"""Each fault happens under a mixed load, and the processes recover without help."""

from contextlib import contextmanager

import httpx
import pytest

from deployment_tests.load import MixedLoad
from deployment_tests.venue import post_json
from dev.databases import connect_to_server, get_database_name
from dev.deployment.clients import REQUEST_TIMEOUT_SEC, connect_socket
from dev.deployment.processes import wait_until


@pytest.fixture
def load(venue, guardian):
    return MixedLoad(venue, guardian)


@pytest.fixture
def wait_for_media_pushes(load, list_pushes):
    """The first two pushes are the confirmation and the check-in. Delivery is at least once."""
    return lambda: wait_until(lambda: len(list_pushes()) - 2 >= len(load.acknowledged_ids["media"]))


@contextmanager
def stop_process(deployment, name):
    deployment.processes[name].kill()
    try:
        yield
    finally:
        deployment.processes[name].start()


@contextmanager
def stall_gateways(deployment):
    deployment.gateways.is_responsive.clear()
    try:
        yield
    finally:
        deployment.gateways.is_responsive.set()


def replace_link(link_path, target_path):
    """Replace atomically, since an upload would create a directory where the link is missing."""
    temporary_path = link_path.with_suffix(".new")
    temporary_path.symlink_to(target_path)
    temporary_path.replace(link_path)


@pytest.fixture
def media_link(deployment):
    """Turn the media directory's path into a symbolic link, while no upload is running."""
    link_path = deployment.media_directory
    directory = link_path.rename(link_path.with_name("linked-media"))
    link_path.symlink_to(directory)
    yield link_path
    link_path.unlink()
    directory.rename(link_path)


@contextmanager
def make_unwritable(link_path):
    """Permission bits do not stop root, so the link points to a regular file instead."""
    directory, file_path = link_path.readlink(), link_path.with_name("regular-file")
    file_path.touch()
    replace_link(link_path, file_path)
    try:
        yield
    finally:
        replace_link(link_path, directory)


def terminate_database_connections(database_url):
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s",
            [get_database_name(database_url)],
        )


def request_code(deployment, identifier):
    url = f"{deployment.url}/auth/request-code"
    return httpx.post(url, json={"identifier": identifier}, timeout=REQUEST_TIMEOUT_SEC)


def test_killed_web_workers_lose_no_write(deployment, load):
    with load.run():
        for worker in deployment.list_web_workers():
            worker.kill()
            load.wait_for_writes()

    load.assert_each_write_is_stored_once()


def test_killed_celery_worker_loses_no_write_or_push(deployment, load, wait_for_media_pushes):
    with load.run(), stop_process(deployment, "worker"):
        load.wait_for_writes()

    load.assert_each_write_is_stored_once()
    wait_for_media_pushes()


def test_redis_restart_loses_no_write_or_push(deployment, load, wait_for_media_pushes):
    with load.run(), stop_process(deployment, "redis"):
        load.wait_for_writes()

    load.assert_each_write_is_stored_once()
    wait_for_media_pushes()


def test_open_sockets_receive_messages_after_a_redis_restart(deployment, venue, guardian, stack):
    received_messages = []
    socket = stack.enter_context(connect_socket(deployment.url, venue.admin_session["accessToken"]))
    socket.on("message:new", received_messages.append)
    with stop_process(deployment, "redis"):
        pass

    def send_and_check_receipt():
        httpx.post(
            f"{deployment.url}/chat/messages", json={"text": "Hi"}, headers=guardian.client.headers
        )
        return received_messages

    assert wait_until(send_and_check_receipt)[0]["text"] == "Hi"


def test_sign_in_works_while_redis_is_down(deployment):
    with stop_process(deployment, "redis"):
        assert request_code(deployment, "no-redis@example.com").status_code == 200


def test_terminated_database_connections_lose_no_write_or_push(
    deployment, load, wait_for_media_pushes
):
    with load.run():
        for _ in range(3):
            terminate_database_connections(deployment.database_url)
            load.wait_for_writes()

    load.assert_each_write_is_stored_once()
    wait_for_media_pushes()


def test_stalled_push_gateway_loses_no_write_or_push(deployment, load, wait_for_media_pushes):
    with load.run(), stall_gateways(deployment):
        load.wait_for_writes()

    load.assert_each_write_is_stored_once()
    wait_for_media_pushes()


@pytest.mark.parametrize(
    "identifier", ["stalled@example.com", "+821020009999"], ids=["smtp", "sms"]
)
def test_stalled_code_sender_returns_503_until_it_recovers(deployment, load, identifier):
    with load.run(), stall_gateways(deployment):
        response = request_code(deployment, identifier)

    assert (response.status_code, response.json()["code"]) == (503, "code_delivery_failed")
    assert request_code(deployment, identifier).status_code == 200
    load.assert_each_write_is_stored_once()


def test_unwritable_media_directory_returns_503_for_uploads_only(media_link, venue, guardian, load):
    with load.run(), make_unwritable(media_link):
        upload_response = venue.upload_media(guardian.dog_id)
        stamp = post_json(guardian.client, "/stamps")

    assert upload_response.status_code == 503
    assert stamp["boneBalance"] == 10
    load.assert_each_write_is_stored_once()
