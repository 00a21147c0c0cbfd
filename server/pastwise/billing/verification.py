"""Looks a purchase up in its store, records the response and acknowledges it.

These functions open their own short transactions, so no connection is held during a store call.
"""

from datetime import datetime

import structlog
from sqlalchemy import select

from pastwise.accounts.models import User
from pastwise.billing.models import Entitlement, EntitlementKind, EntitlementState, PurchaseRecord
from pastwise.billing.purchases import record_purchase, record_rejection
from pastwise.billing.schemas import Receipt, VerificationResult
from pastwise.billing.verifier import (
    InvalidReceiptError,
    PurchaseState,
    ReceiptGoneError,
    StorePurchase,
    StoreUnavailableError,
    StoreVerifier,
    StoreVerifiers,
    get_store_verifier,
)
from pastwise.core.clock import get_current_time
from pastwise.core.database import SessionFactory
from pastwise.core.errors import InvalidInputError

logger = structlog.get_logger()


async def verify_receipt(
    session_factory: SessionFactory, store_verifiers: StoreVerifiers, user: User, receipt: Receipt
) -> VerificationResult:
    verifier = get_store_verifier(store_verifiers, receipt.store)
    verified_at = get_current_time()
    try:
        purchase = await verifier.verify_receipt(receipt.product_id, receipt.token)
    except ReceiptGoneError:
        return VerificationResult.NOT_GRANTED
    entitlement = await apply_purchase(session_factory, verifier, purchase, verified_at, user)
    if purchase.state == PurchaseState.PENDING or (entitlement and entitlement.is_overdue):
        return VerificationResult.PROCESSING
    if entitlement and entitlement.state == EntitlementState.ACTIVE:
        return VerificationResult.GRANTED
    return VerificationResult.NOT_GRANTED


async def refresh_purchase(
    session_factory: SessionFactory, store_verifiers: StoreVerifiers, record: PurchaseRecord
) -> None:
    """Repeat the store lookup of `record`. A store outage leaves it unchanged."""
    verified_at = get_current_time()
    try:
        verifier = get_store_verifier(store_verifiers, record.store)
        purchase = await verifier.fetch_purchase(record)
        await apply_purchase(session_factory, verifier, purchase, verified_at, claimant=None)
    except StoreUnavailableError as error:
        logger.info("purchase_refresh_postponed", record_id=str(record.id), reason=error.message)
    except InvalidInputError as error:
        logger.warning("stored_receipt_rejected", record_id=str(record.id), reason=error.message)
        async with session_factory.begin() as db_session:
            is_permanent = isinstance(error, ReceiptGoneError)
            await record_rejection(db_session, record, is_permanent=is_permanent)


async def refresh_overdue_subscriptions(
    session_factory: SessionFactory, store_verifiers: StoreVerifiers, user: User
) -> None:
    statement = select(Entitlement).filter_by(user_id=user.id, kind=EntitlementKind.SUBSCRIPTION)
    async with session_factory() as db_session:
        subscriptions = (await db_session.scalars(statement)).all()
    for subscription in subscriptions:
        if subscription.is_overdue:
            await refresh_purchase(session_factory, store_verifiers, subscription)


async def apply_purchase(
    session_factory: SessionFactory,
    verifier: StoreVerifier,
    purchase: StorePurchase,
    verified_at: datetime,
    claimant: User | None,
) -> Entitlement | None:
    """Commit the entitlement, then acknowledge. The next poll repeats a failed acknowledgement."""
    async with session_factory.begin() as db_session:
        entitlement = await record_purchase(
            db_session,
            purchase,
            verified_at=verified_at,
            claimant=claimant,
            tester_emails=verifier.tester_emails,
        )
    is_active = entitlement is not None and entitlement.state == EntitlementState.ACTIVE
    if is_active and purchase.needs_acknowledgement:
        try:
            await verifier.acknowledge_purchase(purchase)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("purchase_acknowledgement_failed", reason=error.message)
    return entitlement
