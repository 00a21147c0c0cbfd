"""Voided and superseded purchases, which a store lookup may still report as active."""

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.billing.models import (
    Entitlement,
    EntitlementKind,
    EntitlementState,
    Store,
    SupersededReceipt,
    VoidedOrder,
)
from pastwise.billing.receipts import compute_receipt_hash, lock_receipt
from pastwise.billing.verifier import StorePurchase, VoidedPurchase
from pastwise.core.clock import get_current_time


async def is_voided(db_session: AsyncSession, purchase: StorePurchase) -> bool:
    """Renewals share a receipt, so only a subscription's latest order voids it."""
    receipt_hash = compute_receipt_hash(purchase.store, purchase.store_receipt_id)
    has_voided_order = exists().where(VoidedOrder.receipt_hash == receipt_hash)
    if purchase.kind == EntitlementKind.SUBSCRIPTION:
        has_voided_order = has_voided_order.where(VoidedOrder.order_id == purchase.latest_order_id)
    return bool(await db_session.scalar(select(has_voided_order)))


async def is_superseded(db_session: AsyncSession, purchase: StorePurchase) -> bool:
    receipt_hash = compute_receipt_hash(purchase.store, purchase.store_receipt_id)
    return await db_session.get(SupersededReceipt, receipt_hash) is not None


async def request_poll(db_session: AsyncSession, store: Store, store_receipt_id: str) -> None:
    await db_session.execute(
        update(Entitlement)
        .filter_by(store=store, store_receipt_id=store_receipt_id)
        .values(next_poll_at=get_current_time())
    )


async def supersede_receipt(db_session: AsyncSession, store: Store, store_receipt_id: str) -> None:
    await lock_receipt(db_session, store, store_receipt_id)
    receipt_hash = compute_receipt_hash(store, store_receipt_id)
    await db_session.merge(SupersededReceipt(receipt_hash=receipt_hash))
    await db_session.execute(
        update(Entitlement)
        .filter_by(store=store, store_receipt_id=store_receipt_id, state=EntitlementState.ACTIVE)
        .values(state=EntitlementState.EXPIRED, is_auto_renewing=False, next_poll_at=None)
    )


async def record_voided_purchase(
    db_session: AsyncSession, store: Store, voided_purchase: VoidedPurchase
) -> None:
    """Mark a key as refunded. For a subscription, a poll compares `order_id` with its latest."""
    store_receipt_id = voided_purchase.store_receipt_id
    await lock_receipt(db_session, store, store_receipt_id)
    inserted_hash = await db_session.scalar(
        insert(VoidedOrder)
        .values(
            receipt_hash=compute_receipt_hash(store, store_receipt_id),
            order_id=voided_purchase.order_id,
        )
        .on_conflict_do_nothing()
        .returning(VoidedOrder.receipt_hash)
    )
    if inserted_hash is None:
        return
    await db_session.execute(
        update(Entitlement)
        .filter_by(store=store, store_receipt_id=store_receipt_id, kind=EntitlementKind.SINGLE)
        .values(state=EntitlementState.REFUNDED)
    )
    await request_poll(db_session, store, store_receipt_id)
