"""Child processes, free ports and polling."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

Result = TypeVar("Result")

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(get_result: Callable[[], Result | None], timeout_sec: float = 120) -> Result:
    """Poll until `get_result` returns a truthy value, and return it."""
    deadline = time.monotonic() + timeout_sec
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(0.05)
    raise TimeoutError(f"{get_result!r} had no result within {timeout_sec} s")


class ManagedProcess:
    """A command in its own process group, whose output is appended to `log_path`."""

    def __init__(self, command: Sequence[str], environment: dict[str, str], log_path: Path) -> None:
        self._command = command
        self._environment = environment
        self.log_path = log_path
        self.start()

    @property
    def process_id(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=self.log_path.parent,
                env=self._environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self) -> None:
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
