import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pastwise.core.models import Base


class IdempotencyRecord(Base):
    """The document that an `Idempotency-Key` created, so that a retry returns the same result."""

    __tablename__ = "idempotency_records"

    document_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(index=True)
