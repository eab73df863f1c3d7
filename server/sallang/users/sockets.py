"""Authenticates sockets, and turns a typed function into a socket event handler."""

import logging
import time
from collections.abc import Callable
from functools import cache
from threading import Thread
from typing import Any, cast

from flask import Flask, request
from flask_socketio import disconnect, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select

from sallang.core.adapters import get_app
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.error_handlers import convert_to_api_error
from sallang.core.errors import UnauthorizedError
from sallang.core.request_parsing import validate_input
from sallang.core.schemas import RequestSchema, ResponseSchema
from sallang.core.sockets import STAFF_ROOM, get_user_room, socketio
from sallang.core.transactions import (
    commit_transaction,
    roll_back_transaction,
    run_callbacks_in_context,
    transaction,
)
from sallang.users.access import CurrentUser, authenticate_access_token, get_session_user
from sallang.users.models import AuthSession, User

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SEC = 10

# This process's sockets, each with its user as of the connection.
user_by_socket_id: dict[str, CurrentUser] = {}


def get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]


def build_error_body(error: Exception) -> dict[str, Any]:
    """The HTTP error body, plus the HTTP status."""
    api_error = convert_to_api_error(error)
    return {
        "status": api_error.status,
        "code": api_error.code,
        "message": api_error.message,
        "details": api_error.details,
    }


def disconnect_revoked_sockets() -> None:
    """Close this process's sockets whose session has ended or whose user has another role."""
    users = user_by_socket_id.copy()
    if not users:
        return
    with transaction():
        rows = db.session.execute(
            select(AuthSession.id, User.role)
            .join_from(AuthSession, User)
            .where(
                AuthSession.id.in_({user.session_id for user in users.values()}),
                AuthSession.expires_at > get_current_time(),
            )
        )
        role_by_session_id = {row.id: row.role for row in rows}
    for socket_id, user in users.items():
        if role_by_session_id.get(user.session_id) != user.role:
            disconnect(socket_id, "/")


@cache
def start_session_monitor(app: Flask) -> None:
    """Start once per process. It covers a `disconnect_user_sockets` that Redis did not relay."""

    def check_periodically() -> None:
        while True:
            time.sleep(SESSION_CHECK_INTERVAL_SEC)
            try:
                with app.app_context():
                    disconnect_revoked_sockets()
            except Exception:
                logger.exception("socket session check failed")

    Thread(target=check_periodically, daemon=True).start()


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    """Take `{token}`, an access token."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        if not isinstance(token, str) or not token.isascii():
            raise UnauthorizedError("invalid_token", "auth.token must be an access token")
        with transaction():
            user = authenticate_access_token(token)
    except Exception as error:
        body = build_error_body(error)
        raise SocketRefusedError(body["message"], body) from error
    user_by_socket_id[get_socket_id()] = user
    join_room(get_user_room(user.id))
    if user.is_staff:
        join_room(STAFF_ROOM)
    start_session_monitor(get_app())


@socketio.on("disconnect")
def unregister_socket(_reason: str) -> None:
    user_by_socket_id.pop(get_socket_id(), None)


def register_socket_event(
    event_name: str,
    schema: type[RequestSchema],
    handler: Callable[[CurrentUser, Any], ResponseSchema],
) -> None:
    """Run `handler` in one transaction, and acknowledge with `{data}` or `{error}`."""

    @socketio.on(event_name)
    def handle_event(payload: object = None, *_: object) -> dict[str, Any]:
        try:
            user = get_session_user(user_by_socket_id[get_socket_id()].session_id)
            result = handler(user, validate_input(schema, payload))
            callbacks = commit_transaction()
        except Exception as error:
            roll_back_transaction()
            if isinstance(error, UnauthorizedError):
                disconnect()
            return {"error": build_error_body(error)}
        # As over HTTP, the acknowledgement does not wait for the broker.
        socketio.start_background_task(run_callbacks_in_context, get_app(), callbacks)
        return {"data": result.model_dump(mode="json")}
