"""Session tokens: signed JWTs that name a revocable `SessionToken` row."""

import uuid
from datetime import timedelta

import jwt
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import SessionToken, User
from pastwise.core.clock import get_current_time
from pastwise.core.errors import UnauthorizedError
from pastwise.core.settings import Settings

JWT_ALGORITHM = "HS256"
TOKEN_IDLE_LIFETIME = timedelta(days=90)
LAST_USE_WRITE_INTERVAL = timedelta(minutes=10)


async def issue_token(db_session: AsyncSession, settings: Settings, user: User) -> str:
    session_token = SessionToken(user_id=user.id)
    db_session.add(session_token)
    await db_session.flush()
    claims = {"jti": str(session_token.id)}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def authenticate_token(
    db_session: AsyncSession, settings: Settings, token: str
) -> SessionToken:
    try:
        claims = jwt.decode(token, settings.jwt_secret.get_secret_value(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError("invalid_token", "bearer token has an invalid signature") from None
    session_token = await db_session.get(SessionToken, uuid.UUID(claims["jti"]))
    if not session_token or session_token.last_used_at + TOKEN_IDLE_LIFETIME <= get_current_time():
        raise UnauthorizedError("invalid_token", "bearer token is expired or revoked")
    return session_token


def is_last_use_stale(session_token: SessionToken) -> bool:
    return session_token.last_used_at + LAST_USE_WRITE_INTERVAL <= get_current_time()


async def record_token_use(db_session: AsyncSession, session_token: SessionToken) -> None:
    await db_session.execute(
        update(SessionToken).filter_by(id=session_token.id).values(last_used_at=get_current_time())
    )


async def revoke_token(db_session: AsyncSession, session_token: SessionToken) -> None:
    await db_session.execute(delete(SessionToken).filter_by(id=session_token.id))


async def delete_expired_tokens(db_session: AsyncSession) -> None:
    cutoff_time = get_current_time() - TOKEN_IDLE_LIFETIME
    await db_session.execute(delete(SessionToken).where(SessionToken.last_used_at <= cutoff_time))
