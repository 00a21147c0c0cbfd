"""Persists the store's response for one purchase. This module makes no store requests."""

import re
import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.billing.access import was_published
from pastwise.billing.models import (
    SUBSCRIPTION_PRODUCT_ID,
    Entitlement,
    EntitlementKind,
    EntitlementState,
    PendingPurchase,
    PurchaseRecord,
)
from pastwise.billing.poll_schedule import get_retry_time, schedule_next_poll
from pastwise.billing.receipts import lock_receipt
from pastwise.billing.revocations import is_superseded, is_voided, request_poll, supersede_receipt
from pastwise.billing.verifier import PurchaseState, StorePurchase, UnknownProductError
from pastwise.catalogue.models import ANSWER_KEY_PRODUCT_PREFIX, AnswerKey
from pastwise.core.errors import ConflictError, InvalidInputError

KEY_PRODUCT_PATTERN = re.compile(rf"{ANSWER_KEY_PRODUCT_PREFIX}([0-9a-f]{{32}})")


def is_record_of(model: type[PurchaseRecord], purchase: StorePurchase) -> ColumnElement[bool]:
    return and_(
        model.store == purchase.store,
        model.store_receipt_id == purchase.store_receipt_id,
        model.is_test == purchase.is_test,
    )


async def get_answer_key_id(db_session: AsyncSession, purchase: StorePurchase) -> uuid.UUID | None:
    """Return None for the subscription. A key that was taken down is still a valid product."""
    match = KEY_PRODUCT_PATTERN.fullmatch(purchase.product_id)
    if purchase.kind == EntitlementKind.SUBSCRIPTION:
        if purchase.product_id == SUBSCRIPTION_PRODUCT_ID:
            return None
    elif match:
        statement = select(AnswerKey.id).where(AnswerKey.id == uuid.UUID(match[1]), was_published())
        if answer_key_id := await db_session.scalar(statement):
            return answer_key_id
    raise UnknownProductError(purchase.product_id)


async def find_owner(
    db_session: AsyncSession, purchase: StorePurchase, claimant: User | None
) -> User | None:
    """Return the first that exists: the account that paid, the current holder, `claimant`.

    The payer comes first because Apple keeps `originalTransactionId` when a second student
    resubscribes on a shared phone. The row lock defers a concurrent account deletion.
    """
    holder_ids = [
        await db_session.scalar(select(model.user_id).where(is_record_of(model, purchase)))
        for model in (Entitlement, PendingPurchase)
    ]
    for user_id in filter(None, [purchase.account_id, *holder_ids, claimant and claimant.id]):
        statement = select(User).filter_by(id=user_id).with_for_update(read=True, key_share=True)
        if user := await db_session.scalar(statement):
            return user
    return None


async def record_purchase(
    db_session: AsyncSession,
    purchase: StorePurchase,
    *,
    verified_at: datetime,
    claimant: User | None,
    tester_emails: frozenset[str],
) -> Entitlement | None:
    """Idempotently bind `purchase` to its owner. `claimant` posted it; a poll passes None."""
    await lock_receipt(db_session, purchase.store, purchase.store_receipt_id)
    answer_key_id = await get_answer_key_id(db_session, purchase)
    owner = await find_owner(db_session, purchase, claimant)
    if owner is None:
        return None
    if claimant is not None and claimant.id != owner.id:
        raise ConflictError(
            "purchase_owned_by_another_account", "receipt is bound to another existing account"
        )
    if purchase.is_test and owner.email not in tester_emails:
        raise InvalidInputError(
            "test_purchase_not_allowed", "a test purchase needs an account in STORE_TESTER_EMAILS"
        )

    if purchase.state == PurchaseState.PENDING:
        await save_pending_purchase(db_session, purchase, owner)
        return None
    await db_session.execute(delete(PendingPurchase).where(is_record_of(PendingPurchase, purchase)))
    if purchase.state == PurchaseState.CANCELLED:
        return await cancel_purchase(db_session, purchase)
    return await save_entitlement(db_session, purchase, owner, answer_key_id, verified_at)


def get_record_columns(purchase: StorePurchase) -> dict[str, object]:
    return {
        "store": purchase.store,
        "store_receipt_id": purchase.store_receipt_id,
        "is_test": purchase.is_test,
        "product_id": purchase.product_id,
        "poll_attempt_count": 0,
    }


async def save_pending_purchase(
    db_session: AsyncSession, purchase: StorePurchase, owner: User
) -> None:
    await db_session.execute(
        insert(PendingPurchase)
        .values(**get_record_columns(purchase), user_id=owner.id, next_poll_at=get_retry_time(0))
        .on_conflict_do_nothing()
    )


async def find_entitlement(db_session: AsyncSession, purchase: StorePurchase) -> Entitlement | None:
    return await db_session.scalar(
        select(Entitlement).where(is_record_of(Entitlement, purchase)).with_for_update()
    )


async def cancel_purchase(db_session: AsyncSession, purchase: StorePurchase) -> Entitlement | None:
    """A cancelled purchase creates nothing. If it was granted before, it has been refunded."""
    if purchase.linked_receipt_id:
        await request_poll(db_session, purchase.store, purchase.linked_receipt_id)
    entitlement = await find_entitlement(db_session, purchase)
    if entitlement is not None:
        entitlement.state = EntitlementState.REFUNDED
        entitlement.next_poll_at = None
    return entitlement


async def resolve_state(
    db_session: AsyncSession, purchase: StorePurchase, previous_state: EntitlementState | None
) -> EntitlementState:
    # A store reports a refunded subscription as expired later on.
    is_still_refunded = (
        previous_state == EntitlementState.REFUNDED and purchase.state == PurchaseState.EXPIRED
    )
    if is_still_refunded or await is_voided(db_session, purchase):
        return EntitlementState.REFUNDED
    if await is_superseded(db_session, purchase):
        return EntitlementState.EXPIRED
    return EntitlementState(purchase.state)


async def save_entitlement(
    db_session: AsyncSession,
    purchase: StorePurchase,
    owner: User,
    answer_key_id: uuid.UUID | None,
    verified_at: datetime,
) -> Entitlement:
    """Create or update the entitlement, unless it already reflects a later lookup."""
    entitlement = await find_entitlement(db_session, purchase)
    if entitlement is not None and entitlement.verified_at > verified_at:
        return entitlement
    state = await resolve_state(db_session, purchase, entitlement.state if entitlement else None)
    is_active = state == EntitlementState.ACTIVE
    if is_active and purchase.linked_receipt_id:
        await supersede_receipt(db_session, purchase.store, purchase.linked_receipt_id)

    if entitlement is None:
        entitlement = Entitlement(
            **get_record_columns(purchase), kind=purchase.kind, answer_key_id=answer_key_id
        )
        db_session.add(entitlement)
    entitlement.user_id = owner.id
    entitlement.state = state
    entitlement.expires_at = purchase.expires_at
    entitlement.is_auto_renewing = purchase.is_auto_renewing
    entitlement.latest_order_id = purchase.latest_order_id
    entitlement.verified_at = verified_at
    schedule_next_poll(
        entitlement, needs_acknowledgement=is_active and purchase.needs_acknowledgement
    )
    return entitlement


async def record_rejection(
    db_session: AsyncSession, record: PurchaseRecord, *, is_permanent: bool
) -> None:
    """Handle a stored receipt that is now rejected.

    Incorrect store settings also cause a rejection, so one that is not `is_permanent` never removes
    paid time: it ends only an overdue subscription, and polling continues.
    """
    await lock_receipt(db_session, record.store, record.store_receipt_id)
    await db_session.execute(delete(PendingPurchase).filter_by(id=record.id))
    entitlement = await db_session.get(Entitlement, record.id, with_for_update=True)
    if entitlement is None:
        return
    is_active_subscription = (
        entitlement.kind == EntitlementKind.SUBSCRIPTION
        and entitlement.state == EntitlementState.ACTIVE
    )
    if entitlement.is_overdue or (is_permanent and is_active_subscription):
        entitlement.state = EntitlementState.EXPIRED
        entitlement.is_auto_renewing = False
    if is_permanent:
        entitlement.next_poll_at = None
    else:
        schedule_next_poll(entitlement)
