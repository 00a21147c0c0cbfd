"""Creates accounts for the end-to-end tests, so that no two tests share a quota or a limit."""

import secrets

from fastapi import APIRouter

from pastwise.accounts.models import Role, User
from pastwise.accounts.schemas import SignInResponse, UserResponse
from pastwise.accounts.service import TERMS_VERSION
from pastwise.accounts.tokens import issue_token
from pastwise.core.clock import get_current_time
from pastwise.core.database import DbSession
from pastwise.core.schemas import ApiModel
from pastwise.core.settings import AppSettings

router = APIRouter(prefix="/dev", tags=["dev"])


class AccountCreate(ApiModel):
    display_name: str
    role: Role


@router.post("/accounts")
async def create_account(
    db_session: DbSession, settings: AppSettings, body: AccountCreate
) -> SignInResponse:
    user = User(
        email=f"{body.role}.{secrets.token_hex(4)}@example.com",
        display_name=body.display_name,
        role=body.role,
        terms_accepted_at=get_current_time(),
        terms_version=TERMS_VERSION,
    )
    db_session.add(user)
    await db_session.flush()
    token = await issue_token(db_session, settings, user)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))
