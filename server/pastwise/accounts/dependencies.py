"""Dependencies that identify and authorise the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pastwise.accounts.models import User
from pastwise.accounts.tokens import authenticate_token
from pastwise.core.database import DbSession
from pastwise.core.errors import ForbiddenError, UnauthorizedError
from pastwise.core.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    db_session: DbSession, settings: AppSettings, credentials: BearerCredentials
) -> User | None:
    """Return None for a guest. An invalid token is a 401, so that the app signs in again."""
    if credentials is None:
        return None
    return (await authenticate_token(db_session, settings, credentials.credentials)).user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("sign_in_required", "Authorization header is required")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_contributor(user: CurrentUser) -> User:
    if user.display_name is None or user.terms_accepted_at is None:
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
