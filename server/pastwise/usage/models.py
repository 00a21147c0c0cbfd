import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pastwise.core.models import Base, UuidPrimaryKey, create_enum_type


class UsageAction(StrEnum):
    OPEN = "open"
    DOWNLOAD = "download"


class UsageGrant(Base):
    """One day's permission for an installation and its signed-in user to use one material."""

    __tablename__ = "usage_grants"
    __table_args__ = (
        Index(None, "installation_id", "usage_date"),
        Index(None, "user_id", "usage_date"),
        Index(None, "deleted_email_hash", postgresql_where=text("deleted_email_hash IS NOT NULL")),
        Index(None, "granted_at", postgresql_where=text("is_counted_as_reader")),
    )

    id: Mapped[UuidPrimaryKey]
    installation_id: Mapped[uuid.UUID | None]
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Replaces `user_id` for the rest of the day on which the account is deleted.
    deleted_email_hash: Mapped[bytes | None]
    material_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("materials.id", ondelete="CASCADE"), index=True
    )
    action: Mapped[UsageAction] = mapped_column(create_enum_type(UsageAction, "action"))
    # The date in West Africa Time.
    usage_date: Mapped[date] = mapped_column(index=True)
    # The time of the latest request on that date.
    granted_at: Mapped[datetime]
    # True on a reader's newest grant for the material while it is in the trending window.
    is_counted_as_reader: Mapped[bool]


class TrendingScore(Base):
    """The number of a material's grants with `is_counted_as_reader`. Absent when that is zero."""

    __tablename__ = "trending_scores"
    __table_args__ = (
        Index(
            "ix_trending_scores_rank",
            "reader_count",
            "material_created_at",
            "material_id",
            "course_id",
        ),
    )

    material_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("materials.id", ondelete="CASCADE"), primary_key=True
    )
    reader_count: Mapped[int]
    # Copies of the material's columns, so that one index serves the sort order and the filter.
    material_created_at: Mapped[datetime]
    course_id: Mapped[uuid.UUID]
