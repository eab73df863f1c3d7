"""The `/dev` routes: the outbox, the clock and test fixtures."""

from dataclasses import asdict
from datetime import datetime
from ipaddress import ip_address
from urllib.parse import urlsplit

from flask import Blueprint, Response, current_app, jsonify, request

from dev.fixtures import accounts, bookings, rewards
from sallang.core.clock import get_current_time
from sallang.core.errors import ForbiddenError

LOOPBACK_HOST_NAMES = {"localhost", "127.0.0.1", "::1"}

blueprint = Blueprint("dev", __name__, url_prefix="/dev")
for module in (accounts, bookings, rewards):
    blueprint.register_blueprint(module.blueprint)


@blueprint.before_request
def require_local_client() -> None:
    """The outbox holds sign-in codes, so other machines and other web pages are refused."""
    is_loopback = (
        ip_address(request.remote_addr or "0.0.0.0").is_loopback
        and urlsplit(request.host_url).hostname in LOOPBACK_HOST_NAMES
    )
    if not is_loopback or request.origin not in (None, *current_app.config["CORS_ORIGINS"]):
        raise ForbiddenError("forbidden", "/dev answers only loopback clients and the preview")


@blueprint.get("/outbox")
def list_outbox_messages() -> Response:
    return jsonify(items=[asdict(message) for message in current_app.extensions["outbox"].messages])


@blueprint.post("/reset")
def reset_state() -> Response:
    """Restore the rows that a `--temporary` server started with, and empty the outbox."""
    if "restore_database_state" not in current_app.extensions:
        raise ForbiddenError("forbidden", "only a server started with --temporary can be reset")
    current_app.extensions["restore_database_state"]()
    current_app.extensions["outbox"].messages.clear()
    return Response(status=204)


@blueprint.get("/clock")
def get_clock() -> Response:
    return jsonify(now=get_current_time().isoformat())


@blueprint.put("/clock")
def set_clock() -> Response:
    """Take `{now}`. The clock keeps running from there; null restores the system time."""
    now = request.get_json()["now"]
    current_app.extensions["fake_clock"].set_time(datetime.fromisoformat(now) if now else None)
    return get_clock()
