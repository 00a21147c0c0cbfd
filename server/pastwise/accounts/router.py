from http import HTTPStatus

from fastapi import APIRouter

from pastwise.accounts.dependencies import CurrentSessionToken, CurrentUser
from pastwise.accounts.email_codes import (
    RESEND_INTERVAL_SECONDS,
    CodePurpose,
    RequestCodeSender,
    consume_code,
)
from pastwise.accounts.normalization import normalize_email
from pastwise.accounts.schemas import (
    CodeRequest,
    CodeResponse,
    ProfileUpdate,
    SignInResponse,
    UserResponse,
    VerificationRequest,
)
from pastwise.accounts.service import find_or_create_user, update_profile
from pastwise.accounts.tokens import issue_token, revoke_token
from pastwise.core.database import DbSession
from pastwise.core.settings import AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/code")
async def send_sign_in_code(body: CodeRequest, code_sender: RequestCodeSender) -> CodeResponse:
    """Email a six-digit code. The response is the same whether or not the account exists."""
    await code_sender.send_code(CodePurpose.SIGN_IN, normalize_email(body.email))
    return CodeResponse(resend_after_seconds=RESEND_INTERVAL_SECONDS)


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: VerificationRequest, db_session: DbSession, settings: AppSettings
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    email = normalize_email(body.email)
    await consume_code(db_session, settings, CodePurpose.SIGN_IN, email, body.code)
    user = await find_or_create_user(db_session, email)
    token = await issue_token(db_session, settings, user)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def revoke_current_token(db_session: DbSession, session_token: CurrentSessionToken) -> None:
    await revoke_token(db_session, session_token)


@router.get("/me")
async def get_own_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_own_profile(
    body: ProfileUpdate, db_session: DbSession, user: CurrentUser
) -> UserResponse:
    await update_profile(db_session, user, body)
    return UserResponse.model_validate(user)
