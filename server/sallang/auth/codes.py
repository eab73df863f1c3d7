"""Single-use sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from flask import request
from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from sallang.auth.messages import CODE_SUBJECT, CODE_TEXT
from sallang.auth.models import SignInCode
from sallang.core.adapters import DeliveryError, get_adapters, get_settings
from sallang.core.clock import get_current_time
from sallang.core.database import db, inline_constant
from sallang.core.errors import InvalidInputError, ServiceUnavailableError
from sallang.core.locales import Locale
from sallang.core.rate_limits import enforce_rate_limit
from sallang.core.transactions import transaction
from sallang.users.models import User
from sallang.users.schemas import is_email_address

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
REQUEST_LIMIT_PER_IDENTIFIER = "5/hour"
# Every guest on the café's Wi-Fi shares one address.
REQUEST_LIMIT_PER_ADDRESS = "120/hour"
ATTEMPT_LIMIT_PER_ADDRESS = "600/hour"

ACCOUNT_LOCALE = select(User.locale).where(User.auth_id == bindparam("auth_id")).scalar_subquery()
REQUESTED_LOCALE = bindparam("requested_locale", type_=SignInCode.locale.type)
INSERT_CODE = insert(SignInCode).values(
    locale=func.coalesce(REQUESTED_LOCALE, ACCOUNT_LOCALE, inline_constant(Locale.KO))
)
UPSERT_CODE = INSERT_CODE.on_conflict_do_update(
    index_elements=[SignInCode.identifier], set_=dict(INSERT_CODE.excluded.items())
).returning(SignInCode.locale)


def calculate_code_digest(identifier: str, code: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"sign-in:{identifier}:{code}".encode(), "sha256")


def store_code(identifier: str, code: str, requested_locale: Locale | None) -> Locale:
    """Return the code's language: `requested_locale`, or else the account's, or else Korean."""
    parameters = {
        "identifier": identifier,
        "auth_id": identifier,
        "requested_locale": requested_locale,
        "code_digest": calculate_code_digest(identifier, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    return db.session.connection().execute(UPSERT_CODE, parameters).scalar_one()


def deliver_code(identifier: str, code: str, locale: Locale) -> None:
    adapters = get_adapters()
    text = CODE_TEXT[locale].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    if is_email_address(identifier):
        adapters.mail_sender.send(identifier, CODE_SUBJECT[locale], text)
    elif adapters.sms_sender:
        adapters.sms_sender.send(identifier, text)
    else:
        raise InvalidInputError(
            "phone_sign_in_unavailable", "no SMS gateway is configured", field="identifier"
        )


def send_code(identifier: str, requested_locale: Locale | None) -> None:
    """Commit a new code before sending it, so that no lock is held during SMTP or SMS."""
    enforce_rate_limit("code-request-address", REQUEST_LIMIT_PER_ADDRESS, request.remote_addr)
    enforce_rate_limit("code-request-identifier", REQUEST_LIMIT_PER_IDENTIFIER, identifier)
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction():
        locale = store_code(identifier, code, requested_locale)
    try:
        deliver_code(identifier, code, locale)
    except DeliveryError as error:
        logger.error("sign-in code delivery failed: %s", error)
        raise ServiceUnavailableError("code_delivery_failed", "the code was not sent") from error


def consume_code(identifier: str, code: str) -> Locale:
    """Delete the code and return the language it was sent in, or commit a failed attempt."""
    enforce_rate_limit("code-attempt-address", ATTEMPT_LIMIT_PER_ADDRESS, request.remote_addr)
    stored_code = db.session.get(SignInCode, identifier, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise InvalidInputError("code_expired", "identifier has no valid code", field="code")
    if not hmac.compare_digest(stored_code.code_digest, calculate_code_digest(identifier, code)):
        with transaction():
            stored_code.failed_attempt_count += 1
        raise InvalidInputError("code_incorrect", "code does not match", field="code")
    db.session.delete(stored_code)
    return stored_code.locale
