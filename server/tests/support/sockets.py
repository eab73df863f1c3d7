from unittest.mock import Mock

import pytest

from sallang.core.sockets import socketio


def list_events(socket, event_name):
    """Return the payloads of `event_name` that `socket` has received since the last call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


@pytest.fixture
def connect_socket(app, monkeypatch):
    """Return a function that opens a socket. After-commit callbacks run before `emit` returns."""
    monkeypatch.setattr(socketio, "start_background_task", lambda target, *args: target(*args))
    # The monitor's thread would outlive the test and query the database during later ones.
    monkeypatch.setattr("sallang.users.sockets.start_session_monitor", Mock())
    sockets = []

    def connect(user=None, *, auth=None):
        auth = {"token": user.access_token} if user else auth
        sockets.append(socketio.test_client(app, auth=auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()
