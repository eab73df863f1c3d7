"""Issues and verifies session tokens."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt
from flask import Flask, request
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException

from sallang.core.clock import get_current_time
from sallang.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class TokenClaims:
    token_type: str
    session_id: UUID
    generation: int
    expires_at_sec: int


def init_tokens(app: Flask, secret_key: str) -> None:
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(secret_key, "HS256"), JWT_COOKIE_CSRF_PROTECT=False
    )
    JWTManager(app)


def issue_tokens(session_id: UUID, generation: int) -> tuple[str, str]:
    """Return an access token and a refresh token. Their expiry follows the injected clock."""
    now = get_current_time()
    access_claims = {"generation": generation, "exp": now + ACCESS_TOKEN_LIFETIME}
    refresh_claims = {"generation": generation, "exp": now + REFRESH_TOKEN_LIFETIME}
    return (
        create_access_token(str(session_id), additional_claims=access_claims),
        create_refresh_token(str(session_id), additional_claims=refresh_claims),
    )


@lru_cache(maxsize=4096)
def decode_claims(token: str) -> TokenClaims:
    """Cached, since a token's claims never change. Expiry and revocation are checked per use."""
    try:
        claims = decode_token(token, allow_expired=True)
    except (jwt.PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("invalid_token", "token is malformed or wrongly signed") from error
    return TokenClaims(claims["type"], UUID(claims["sub"]), claims["generation"], claims["exp"])


def verify_token(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    claims = decode_claims(token)
    if claims.token_type != expected_type:
        raise UnauthorizedError("invalid_token", f"token type must be {expected_type}")
    if claims.expires_at_sec <= get_current_time().timestamp():
        raise UnauthorizedError("token_expired", f"{expected_type} token has expired")
    return claims


def get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError("invalid_token", "Authorization header must hold a bearer token")
    return token.strip()
