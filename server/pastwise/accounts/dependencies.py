"""Dependencies that identify and authorise the caller."""

import uuid
from typing import Annotated

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pastwise.accounts.models import SessionToken, User
from pastwise.accounts.tokens import authenticate_token, is_last_use_stale, record_token_use
from pastwise.core.database import DbSession
from pastwise.core.errors import ForbiddenError, UnauthorizedError
from pastwise.core.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_installation_id(
    installation_id: Annotated[uuid.UUID | None, Header(alias="X-Installation-Id")] = None,
) -> uuid.UUID | None:
    return installation_id


InstallationId = Annotated[uuid.UUID | None, Depends(get_installation_id)]


async def get_optional_session_token(
    db_session: DbSession, settings: AppSettings, credentials: BearerCredentials
) -> SessionToken | None:
    """Return None for a guest. An invalid token is a 401, so that the app signs in again."""
    if credentials is None:
        return None
    session_token = await authenticate_token(db_session, settings, credentials.credentials)
    if is_last_use_stale(session_token):
        await record_token_use(db_session, session_token)
        # A separate commit keeps the update when the endpoint raises, and releases its row lock.
        await db_session.commit()
    return session_token


OptionalSessionToken = Annotated[SessionToken | None, Depends(get_optional_session_token)]


async def get_current_session_token(session_token: OptionalSessionToken) -> SessionToken:
    if session_token is None:
        raise UnauthorizedError("sign_in_required", "Authorization header is required")
    return session_token


CurrentSessionToken = Annotated[SessionToken, Depends(get_current_session_token)]


async def get_optional_user(session_token: OptionalSessionToken) -> User | None:
    return session_token.user if session_token else None


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(session_token: CurrentSessionToken) -> User:
    return session_token.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_contributor(user: CurrentUser) -> User:
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "posting is disabled for a suspended account")
    if user.display_name is None or not user.has_accepted_terms:
        raise ForbiddenError(
            "profile_incomplete", "posting requires displayName and hasAcceptedTerms on PATCH /me"
        )
    return user


Contributor = Annotated[User, Depends(get_contributor)]


async def get_moderator(user: CurrentUser) -> User:
    if not user.is_moderator:
        raise ForbiddenError("moderator_required", f"role must be 'moderator', got '{user.role}'")
    return user


Moderator = Annotated[User, Depends(get_moderator)]
