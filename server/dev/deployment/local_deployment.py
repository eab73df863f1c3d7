"""The commands of docs/deployment.md, with a private Redis and local gateways."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil

from dev.databases import create_temporary_database
from dev.deployment.gateways import LocalGateways
from dev.deployment.processes import (
    LOOPBACK_ADDRESS,
    ManagedProcess,
    find_free_port,
    is_port_open,
    wait_until,
)
from dev.settings import SERVER_DIRECTORY, DevSettings

GUNICORN_ARGUMENTS = ("-m", "gunicorn", "--config", str(SERVER_DIRECTORY / "gunicorn.conf.py"))
CELERY_ARGUMENTS = ("-m", "celery", "--quiet", "--app", "sallang.worker")
WORKER_ARGUMENTS = (*CELERY_ARGUMENTS, "worker", "--without-mingle", "--without-gossip")
BACKGROUND_PROCESS_ARGUMENTS = {
    "worker": (*WORKER_ARGUMENTS, "-n", "default", "--queues", "default", "--concurrency", "2"),
    "video-worker": (*WORKER_ARGUMENTS, "-n", "video", "--queues", "video", "--concurrency", "1"),
    "beat": (*CELERY_ARGUMENTS, "beat"),
}


@dataclass
class LocalDeployment:
    directory: Path
    environment: dict[str, str]
    gateways: LocalGateways
    processes: dict[str, ManagedProcess]

    @property
    def url(self) -> str:
        return self.environment["PUBLIC_URL"]

    @property
    def database_url(self) -> str:
        return self.environment["DATABASE_URL"]

    @property
    def media_directory(self) -> Path:
        return Path(self.environment["MEDIA_DIRECTORY"])

    def run_command(self, *arguments: str) -> None:
        """Run `python -m sallang` with `arguments`."""
        command = [sys.executable, "-m", "sallang", *arguments]
        subprocess.run(command, cwd=self.directory, env=self.environment, check=True)

    def start_process(self, name: str, *command: str) -> None:
        log_path = self.directory / f"{name}.log"
        self.processes[name] = ManagedProcess(command, self.environment, log_path)

    def start_web_server(self, name: str, url: str, *arguments: str) -> None:
        bind_arguments = ("--bind", url.removeprefix("http://"))
        self.start_process(name, sys.executable, *GUNICORN_ARGUMENTS, *bind_arguments, *arguments)

    def start_services(self) -> None:
        self.start_web_server("web", self.url)
        for name, arguments in BACKGROUND_PROCESS_ARGUMENTS.items():
            self.start_process(name, sys.executable, *arguments)
        wait_until(lambda: is_healthy(self.url))

    def list_web_workers(self) -> list[psutil.Process]:
        return psutil.Process(self.processes["web"].process_id).children()

    def kill_processes(self) -> None:
        for process in self.processes.values():
            process.kill()


def is_healthy(url: str) -> bool:
    try:
        return httpx.get(f"{url}/health", timeout=30).is_success
    except httpx.TransportError:
        return False


@contextmanager
def prepare_deployment(package_directory: Path = SERVER_DIRECTORY) -> Iterator[LocalDeployment]:
    """Yield a deployment with an empty database, Redis and the gateways, but no server yet."""
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        gateways = stack.enter_context(closing(LocalGateways()))
        database_url = stack.enter_context(create_temporary_database(DevSettings().database_url))
        redis_port = find_free_port()
        environment = {
            **os.environ,
            "PYTHONPATH": str(package_directory),
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
            "SECRET_KEY": secrets.token_urlsafe(48),
            "PUBLIC_URL": f"http://{LOOPBACK_ADDRESS}:{find_free_port()}",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(gateways.smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_SENDER": "sallang@example.com",
            "SMS_GATEWAY_URL": f"{gateways.http_url}/sms",
            "PUSH_GATEWAY_URL": gateways.http_url,
        }
        deployment = LocalDeployment(directory, environment, gateways, {})
        stack.callback(deployment.kill_processes)
        deployment.media_directory.mkdir()
        redis_arguments = ("--bind", LOOPBACK_ADDRESS, "--port", str(redis_port), "--save", "")
        deployment.start_process("redis", "redis-server", *redis_arguments)
        wait_until(lambda: is_port_open(redis_port))
        yield deployment
