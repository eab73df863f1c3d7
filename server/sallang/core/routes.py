from typing import Literal

from flask import Blueprint, Response, jsonify
from sqlalchemy import select

from sallang.core.api import api, public_endpoint
from sallang.core.database import db
from sallang.core.schemas import ResponseSchema

blueprint = Blueprint("core", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@public_endpoint()
def get_health() -> HealthResponse:
    """Answer 200 if the database is reachable, otherwise 503."""
    db.session.execute(select(1))
    return HealthResponse()


@blueprint.get("/openapi.json")
def get_openapi_document() -> Response:
    return jsonify(api.spec)
