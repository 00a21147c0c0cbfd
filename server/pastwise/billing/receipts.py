"""The identity of a receipt, and the lock that serialises every write for it."""

import hashlib

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.billing.models import Store
from pastwise.core.advisory_locks import acquire_lock


def compute_receipt_hash(store: Store, store_receipt_id: str) -> str:
    return hashlib.sha256(f"{store}:{store_receipt_id}".encode()).hexdigest()


async def lock_receipt(db_session: AsyncSession, store: Store, store_receipt_id: str) -> None:
    """Hold an advisory lock until the transaction ends. A new receipt has no row to lock."""
    await acquire_lock(db_session, compute_receipt_hash(store, store_receipt_id))
