"""The Socket.IO server and its rooms."""

import json
import logging
import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from redis import Redis, RedisError
from socketio import Manager, RedisManager

from sallang.core.adapters import Adapters
from sallang.core.api import MAX_JSON_BODY_BYTES
from sallang.core.schemas import ResponseSchema
from sallang.core.transactions import run_after_commit

logger = logging.getLogger(__name__)

STAFF_ROOM = "staff"
REDIS_TIMEOUT_SEC = 2
MAX_PUBLISH_DELAY_SEC = 10

socketio = SocketIO()


class DisconnectingManager(Manager):  # type: ignore[misc]
    """Closing a room also disconnects this process's sockets in it."""

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
        super().close_room(room, namespace)


class RedisSocketManager(RedisManager, DisconnectingManager):  # type: ignore[misc]
    """Relays `emit` and `close_room` to every process. Callers never wait for Redis."""

    def __init__(self, url: str) -> None:
        # The subscriber has no read timeout, which would fire whenever the channel is idle.
        options = {"socket_connect_timeout": REDIS_TIMEOUT_SEC, "socket_keepalive": True}
        super().__init__(url, redis_options=options)
        self._publisher = Redis.from_url(url, socket_timeout=REDIS_TIMEOUT_SEC, **options)
        # A single worker preserves the order of events.
        self._publish_executor = ThreadPoolExecutor(max_workers=1)

    def _publish(self, data: dict[str, Any]) -> None:
        deadline = time.monotonic() + MAX_PUBLISH_DELAY_SEC
        self._publish_executor.submit(self._publish_before, deadline, json.dumps(data))

    def _publish_before(self, deadline: float, message: str) -> None:
        """Discard an overdue message, which bounds the backlog while Redis is stalled."""
        if time.monotonic() > deadline:
            return
        try:
            self._publisher.publish(self.channel, message)
        except RedisError as error:
            logger.warning("socket event was not relayed to other processes: %s", error)


def init_sockets(app: Flask, adapters: Adapters) -> None:
    queue_url = adapters.socket_message_queue_url
    # The type stubs omit the Engine.IO option `transports`.
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode=adapters.socket_async_mode,
        client_manager=RedisSocketManager(queue_url) if queue_url else DisconnectingManager(),
        cors_allowed_origins=list(adapters.socket_origins),
        transports=["websocket"],
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
        async_handlers=False,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(event_name: str, payload: ResponseSchema, rooms: list[str]) -> None:
    """A socket that is in several of `rooms` receives the event once."""
    # Socket.IO would broadcast to every socket for an empty list.
    if rooms:
        data = payload.model_dump(mode="json")
        run_after_commit(partial(socketio.emit, event_name, data, to=rooms))  # type: ignore[arg-type]


def disconnect_user_sockets(user_id: UUID) -> None:
    """Close the user's sockets in every process, so that each must authenticate again."""
    socketio.close_room(get_user_room(user_id), "/")
