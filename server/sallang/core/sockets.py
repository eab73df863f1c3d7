"""The Socket.IO server and its rooms."""

from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO

from sallang.core.adapters import Adapters

socketio = SocketIO()


def init_sockets(app: Flask, adapters: Adapters) -> None:
    socketio.init_app(
        app,
        async_mode=adapters.socket_async_mode,
        message_queue=adapters.socket_message_queue_url,
        cors_allowed_origins=list(adapters.socket_origins),
        transports=["websocket"],
        async_handlers=False,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def disconnect_user_sockets(user_id: UUID) -> None:
    """Close the user's sockets, so that each must authenticate again."""
    participants = socketio.server.manager.get_participants("/", get_user_room(user_id))
    for socket_id, _ in list(participants):
        socketio.server.disconnect(socket_id)
