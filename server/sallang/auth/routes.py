from flask import Blueprint

from sallang.auth import codes, sessions
from sallang.auth.schemas import (
    CodeRequest,
    CodeRequestResponse,
    CodeVerification,
    SessionResponse,
    SignInMethodsResponse,
)
from sallang.core.adapters import get_adapters
from sallang.core.api import public_endpoint
from sallang.users.service import get_or_create_user
from sallang.users.tokens import get_bearer_token, verify_token

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/methods")
@public_endpoint()
def list_sign_in_methods() -> SignInMethodsResponse:
    has_sms_gateway = get_adapters().sms_sender is not None
    return SignInMethodsResponse(methods=["phone", "email"] if has_sms_gateway else ["email"])


@blueprint.post("/request-code")
@public_endpoint()
def request_code(json: CodeRequest) -> CodeRequestResponse:
    """Send a sign-in code. The response does not depend on whether the account exists."""
    codes.send_code(json.identifier, json.locale)
    return CodeRequestResponse(
        identifier=json.identifier, expires_in_sec=codes.CODE_LIFETIME_MINUTES * 60
    )


@blueprint.post("/verify")
@public_endpoint()
def verify_code(json: CodeVerification) -> SessionResponse:
    """Start a session, creating the account on its first sign-in."""
    locale = codes.consume_code(json.identifier, json.code)
    return sessions.start_session(get_or_create_user(json.identifier, locale))


@blueprint.post("/refresh")
@public_endpoint()
def refresh_session() -> SessionResponse:
    """Exchange the refresh token, sent as the bearer token, for new tokens."""
    return sessions.rotate_refresh_token(verify_token(get_bearer_token(), "refresh"))


@blueprint.post("/sign-out")
@public_endpoint()
def sign_out() -> None:
    """Revoke the session of the refresh token that is sent as the bearer token."""
    sessions.end_session(verify_token(get_bearer_token(), "refresh"))
