"""Installing from a wheel, and restoring a backup."""

import shutil
import subprocess
import sys

import httpx

from deployment_tests.venue import start_venue
from dev.deployment.clients import create_http_client
from dev.deployment.local_deployment import prepare_deployment
from dev.settings import SERVER_DIRECTORY


def run_command(*command):
    return subprocess.run(command, check=True, stdout=subprocess.PIPE, text=True).stdout


def install_wheel(directory):
    """Install only the project; its dependencies come from the running environment."""
    run_command("poetry", "-C", SERVER_DIRECTORY, "build", "--format=wheel", "--output", directory)
    (wheel_path,) = directory.glob("*.whl")
    package_directory = directory / "site-packages"
    pip_options = ("--no-deps", "--no-index", "--target", package_directory)
    run_command(sys.executable, "-m", "pip", "install", *pip_options, wheel_path)
    return package_directory


def test_wheel_migrates_and_serves_outside_the_checkout(tmp_path, stack):
    package_directory = install_wheel(tmp_path)
    deployment = stack.enter_context(prepare_deployment(package_directory))
    deployment.run_command("db", "upgrade")
    deployment.start_services()

    guardian = stack.enter_context(start_venue(deployment)).create_guardian(stack)

    assert not (package_directory / "dev").exists()
    assert guardian.client.get("/breeds").json()["items"]
    assert httpx.get(f"{deployment.url}/account-deletion").status_code == 200


def test_restored_backup_serves_the_same_data_and_media(
    deployment, venue, guardian, tmp_path, stack
):
    photo_url = venue.upload_media(guardian.dog_id).json()["items"][0]["url"]
    dump_path = tmp_path / "sallang.dump"
    run_command("pg_dump", "--format=custom", "--file", dump_path, deployment.database_url)

    restored = stack.enter_context(prepare_deployment())
    restored.environment["SECRET_KEY"] = deployment.environment["SECRET_KEY"]
    run_command("pg_restore", "--no-owner", "--dbname", restored.database_url, dump_path)
    shutil.copytree(deployment.media_directory, restored.media_directory, dirs_exist_ok=True)
    restored.run_command("db", "upgrade")
    restored.start_services()

    client = stack.enter_context(create_http_client(restored.url, guardian.session["accessToken"]))
    restored_url = client.get(f"/dogs/{guardian.dog_id}/media").json()["items"][0]["url"]
    assert client.get("/bookings").json() == guardian.client.get("/bookings").json()
    assert httpx.get(restored_url).content == httpx.get(photo_url).raise_for_status().content
