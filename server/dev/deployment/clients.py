"""HTTP and socket clients of a local deployment."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
import socketio

from dev.deployment.local_deployment import LocalDeployment

# The app gives up after this time, so a slower response counts as a hang.
REQUEST_TIMEOUT_SEC = 15


def sign_in(deployment: LocalDeployment, identifier: str) -> dict[str, Any]:
    """Sign in with the code that the local gateway received, and return the session."""
    body = {"identifier": identifier}
    with httpx.Client(base_url=deployment.url, timeout=REQUEST_TIMEOUT_SEC) as client:
        client.post("/auth/request-code", json=body).raise_for_status()
        code = re.findall(r"\d{6}", deployment.gateways.list_messages(identifier)[-1].text)[0]
        response = client.post("/auth/verify", json={**body, "code": code})
    return dict(response.raise_for_status().json())


def create_http_client(url: str, access_token: str) -> httpx.Client:
    headers = {"Authorization": f"Bearer {access_token}"}
    return httpx.Client(base_url=url, headers=headers, timeout=REQUEST_TIMEOUT_SEC)


@contextmanager
def connect_socket(url: str, access_token: str) -> Iterator[socketio.Client]:
    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.connect(url, auth={"token": access_token}, transports=["websocket"], wait_timeout=15)
    try:
        yield client
    finally:
        client.disconnect()
