import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from pastwise.accounts.dependencies import CurrentUser, OptionalUser
from pastwise.billing import service, verification
from pastwise.billing.schemas import (
    AnswerKeyDetailResponse,
    EntitlementPage,
    VerifyReceiptRequest,
    VerifyReceiptResponse,
)
from pastwise.billing.verifier import StoreVerifiers
from pastwise.core.database import AppSessionFactory, DbSession
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit
from pastwise.core.settings import AppSettings

# Each verification uses the store's API quota, which all students share.
VERIFICATION_RATE_LIMIT = RateLimit("receipt_verifications", 300, timedelta(hours=1))

router = APIRouter(tags=["billing"])


async def get_store_verifiers(request: Request) -> StoreVerifiers:
    store_verifiers: StoreVerifiers = request.app.state.store_verifiers
    return store_verifiers


ConfiguredVerifiers = Annotated[StoreVerifiers, Depends(get_store_verifiers)]


@router.get("/entitlements")
async def list_entitlements(
    db_session: DbSession,
    session_factory: AppSessionFactory,
    store_verifiers: ConfiguredVerifiers,
    user: CurrentUser,
) -> EntitlementPage:
    """List every entitlement, after asking the store about a subscription past its expiry."""
    await db_session.commit()  # Returns the connection to the pool before the store call.
    await verification.refresh_overdue_subscriptions(session_factory, store_verifiers, user)
    return EntitlementPage(items=await service.list_entitlements(db_session, user))


@router.post("/entitlements/verify")
async def verify_receipt(
    db_session: DbSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    store_verifiers: ConfiguredVerifiers,
    user: CurrentUser,
    body: VerifyReceiptRequest,
) -> VerifyReceiptResponse:
    """Check a receipt with its store and bind the purchase to the caller. Idempotent."""
    await enforce_rate_limit(db_session, settings, VERIFICATION_RATE_LIMIT, user.id)
    await db_session.commit()  # Returns the connection to the pool before the store call.
    result = await verification.verify_receipt(session_factory, store_verifiers, user, body.receipt)
    items = await service.list_entitlements(db_session, user)
    return VerifyReceiptResponse(items=items, result=result)


@router.get("/answer-keys/{answer_key_id}")
async def get_answer_key(
    db_session: DbSession, viewer: OptionalUser, answer_key_id: uuid.UUID
) -> AnswerKeyDetailResponse:
    """A key on sale is public. Any other reaches only its buyers and moderators."""
    return await service.get_answer_key_detail(db_session, answer_key_id, viewer)
