"""Stores the response to a write under its `Idempotency-Key`, and replays it for a retry.

The key is inserted last, in the write's own transaction. A retry therefore runs the route again,
fails either on a rule or on the key's primary key, is rolled back and receives the stored response.
A first attempt costs one statement and holds no lock while the route runs.
"""

import hashlib
import re
from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

from flask import Response, request
from sqlalchemy import (
    ForeignKey,
    Index,
    Text,
    Uuid,
    any_,
    bindparam,
    delete,
    insert,
    or_,
    text,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.orm.exc import StaleDataError

from sallang.core.clock import get_current_time
from sallang.core.database import CreationTime, Model, db
from sallang.core.errors import ApiError, InvalidInputError
from sallang.core.schemas import ErrorResponse
from sallang.core.tasks import define_task
from sallang.core.transactions import roll_back_transaction

MAX_KEY_LENGTH = 128
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
RETENTION = timedelta(days=30)
ERASED_RESPONSE_BODY = ErrorResponse(
    code="already_applied", message="the request was applied and its response erased", details={}
).model_dump_json()
# An empty response has status 204, and an erased one 409.
HAS_BODY = text("response_status < 204")


class IdempotencyRecord(Model):
    __tablename__ = "idempotency_records"
    __table_args__ = (
        Index(None, "user_id", postgresql_where=HAS_BODY),
        # Every search scans the pending list, so it has the minimum size of 64 kB.
        Index(
            None,
            "resource_ids",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 64},
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes]
    response_status: Mapped[int]
    response_body: Mapped[str]
    # The ids that `response_body` names.
    resource_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[CreationTime] = mapped_column(index=True)


INSERT_RECORD = insert(Model.metadata.tables[IdempotencyRecord.__tablename__])
ERASE_RESPONSES = (
    update(IdempotencyRecord)
    .where(
        HAS_BODY,
        or_(
            IdempotencyRecord.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
            IdempotencyRecord.resource_ids.overlap(bindparam("named_ids")),
        ),
    )
    .values(response_status=409, response_body=ERASED_RESPONSE_BODY, resource_ids=[])
)


def calculate_request_digest() -> bytes:
    digest = hashlib.sha256(f"{request.method} {request.full_path}".encode())
    if request.mimetype != "multipart/form-data":
        digest.update(request.get_data())
        return digest.digest()
    # The multipart boundary differs between attempts, so hash the parts instead of the body.
    digest.update(repr(sorted(request.form.lists())).encode())
    for file in request.files.values():
        while chunk := file.stream.read(1024 * 1024):
            digest.update(chunk)
        file.stream.seek(0)
    return digest.digest()


def replay_response(record: IdempotencyRecord, request_digest: bytes) -> Response:
    if record.request_digest != request_digest:
        raise InvalidInputError(
            "idempotency_key_reused", f"Idempotency-Key {record.key} belongs to another request"
        )
    return Response(record.response_body, record.response_status, mimetype="application/json")


def run_idempotently(user_id: UUID, key: str, run_route: Callable[[], Response]) -> Response:
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise InvalidInputError(
            "invalid_idempotency_key",
            f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters",
        )
    request_digest = calculate_request_digest()
    try:
        response = run_route()
        body = response.get_data(as_text=True)
        db.session.flush()
        db.session.connection().execute(
            INSERT_RECORD,
            {
                "user_id": user_id,
                "key": key,
                "request_digest": request_digest,
                "response_status": response.status_code,
                "response_body": body,
                "resource_ids": list(set(UUID_PATTERN.findall(body))),
            },
        )
    except (ApiError, IntegrityError, StaleDataError):
        roll_back_transaction()
        record = db.session.get(IdempotencyRecord, (user_id, key))
        if record is None:
            raise
        return replay_response(record, request_digest)
    return response


def erase_stored_responses(user_ids: Sequence[UUID], resource_ids: Sequence[UUID]) -> None:
    """Erase the responses sent to `user_ids`, and those that name one of `resource_ids`.

    The keys stay, so that a retry is refused instead of being applied twice.
    """
    db.session.connection().execute(
        ERASE_RESPONSES,
        {"user_ids": user_ids, "named_ids": [str(item) for item in resource_ids]},
    )


@define_task(schedule=timedelta(hours=1))
def delete_expired_idempotency_records() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
