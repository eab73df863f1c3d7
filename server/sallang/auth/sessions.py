"""Starting, refreshing and ending sessions."""

from functools import partial

from sqlalchemy import delete, update

from sallang.auth.schemas import SessionResponse
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import UnauthorizedError
from sallang.core.sockets import disconnect_user_sockets
from sallang.core.transactions import run_after_commit
from sallang.users.models import AuthSession, User
from sallang.users.service import build_user_response, get_user
from sallang.users.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims, issue_tokens


def build_session_response(session: AuthSession, user: User) -> SessionResponse:
    access_token, refresh_token = issue_tokens(session.id, session.refresh_generation + 1)
    return SessionResponse(
        access_token=access_token, refresh_token=refresh_token, user=build_user_response(user)
    )


def start_session(user: User) -> SessionResponse:
    session = AuthSession(user_id=user.id, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return build_session_response(session, user)


def rotate_refresh_token(claims: TokenClaims) -> SessionResponse:
    """A token stays valid until its successor is used, so a lost response signs nobody out."""
    session = db.session.scalar(
        update(AuthSession)
        .where(
            AuthSession.id == claims.session_id,
            AuthSession.refresh_generation <= claims.generation,
        )
        .values(
            refresh_generation=claims.generation,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
        .returning(AuthSession)
    )
    if session is None:
        raise UnauthorizedError("session_revoked", "refresh token was revoked or superseded")
    return build_session_response(session, get_user(session.user_id))


def end_session(claims: TokenClaims) -> None:
    user_id = db.session.scalar(
        delete(AuthSession)
        .where(AuthSession.id == claims.session_id)
        .returning(AuthSession.user_id)
    )
    if user_id is not None:
        run_after_commit(partial(disconnect_user_sockets, user_id))
