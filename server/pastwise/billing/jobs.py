"""Polls the stores for renewals, refunds, completed payments and missing acknowledgements."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, select, true

from pastwise.billing.models import Entitlement, EntitlementKind, PendingPurchase, PurchaseRecord
from pastwise.billing.poll_schedule import get_retry_time
from pastwise.billing.revocations import record_voided_purchase
from pastwise.billing.verification import refresh_purchase
from pastwise.billing.verifier import StoreVerifiers
from pastwise.core.clock import get_current_time
from pastwise.core.database import SessionFactory
from pastwise.core.jobs import ScheduledJob

CONCURRENT_POLL_COUNT = 4

# In order of priority: a backlog of daily key polls must not delay a renewal or a payment.
POLL_QUEUES: tuple[tuple[type[PurchaseRecord], ColumnElement[bool]], ...] = (
    (Entitlement, Entitlement.kind == EntitlementKind.SUBSCRIPTION),
    (PendingPurchase, true()),
    (Entitlement, Entitlement.kind == EntitlementKind.SINGLE),
)


async def claim_due_records(session_factory: SessionFactory) -> Sequence[PurchaseRecord]:
    """Return the highest-priority due records, each with a retry scheduled for a failed poll."""
    async with session_factory.begin() as db_session:
        for model, is_in_queue in POLL_QUEUES:
            statement = (
                select(model)
                .where(is_in_queue, model.next_poll_at <= get_current_time())
                .order_by(model.next_poll_at)
                .limit(CONCURRENT_POLL_COUNT)
                .with_for_update(skip_locked=True)
            )
            records = (await db_session.scalars(statement)).all()
            for record in records:
                record.next_poll_at = get_retry_time(record.poll_attempt_count)
                record.poll_attempt_count += 1
            if records:
                return records
    return []


async def poll_due_purchases(
    store_verifiers: StoreVerifiers, session_factory: SessionFactory
) -> None:
    while records := await claim_due_records(session_factory):
        await asyncio.gather(
            *(refresh_purchase(session_factory, store_verifiers, record) for record in records)
        )


async def poll_voided_purchases(
    store_verifiers: StoreVerifiers, session_factory: SessionFactory
) -> None:
    for store, verifier in store_verifiers.items():
        for voided_purchase in await verifier.list_voided_purchases():
            async with session_factory.begin() as db_session:
                await record_voided_purchase(db_session, store, voided_purchase)


def create_jobs(store_verifiers: StoreVerifiers) -> list[ScheduledJob]:
    return [
        ScheduledJob(
            "poll_voided_purchases",
            timedelta(hours=1),
            partial(poll_voided_purchases, store_verifiers),
        ),
        ScheduledJob(
            "poll_due_purchases", timedelta(minutes=1), partial(poll_due_purchases, store_verifiers)
        ),
    ]
