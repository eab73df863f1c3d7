"""Issues and verifies session tokens."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt
from flask import Flask, current_app, request
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token
from jwt.types import Options

from sallang.core.clock import get_current_time
from sallang.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"
# `verify_token` checks the expiry against the injected clock.
DECODE_OPTIONS: Options = {"verify_exp": False, "require": ["type", "sub", "generation", "exp"]}


@dataclass(frozen=True)
class TokenClaims:
    token_type: str
    session_id: UUID
    generation: int
    expires_at_sec: int


def init_tokens(app: Flask, secret_key: str) -> None:
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(secret_key, ALGORITHM),
        JWT_ALGORITHM=ALGORITHM,
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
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
        # Flask-JWT-Extended's `decode_token` parses the token three times.
        key = current_app.config["JWT_SECRET_KEY"]
        claims = jwt.decode(token, key, [ALGORITHM], options=DECODE_OPTIONS)
    except jwt.PyJWTError as error:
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
