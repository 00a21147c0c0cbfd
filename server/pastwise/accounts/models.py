import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.core.clock import get_current_time
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type

DELETED_AUTHOR_NAME = "Former student"


class Role(StrEnum):
    STUDENT = "student"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(terms_accepted_at IS NULL) = (terms_version IS NULL)", name="terms"),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    faculty_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("faculties.id", ondelete="SET NULL")
    )
    level: Mapped[int | None]
    role: Mapped[Role] = mapped_column(create_enum_type(Role, "role"), default=Role.STUDENT)
    terms_accepted_at: Mapped[datetime | None]
    terms_version: Mapped[str | None]
    # Set when a moderator takes down a reported user, who then can read but not post.
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def has_accepted_terms(self) -> bool:
        return self.terms_accepted_at is not None


class SessionToken(Base):
    """The server's record of an issued token. Deleting the row revokes the token."""

    __tablename__ = "session_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """The newest code that was sent to one address for one purpose."""

    __tablename__ = "email_codes"

    # The keyed hash of the purpose and the address.
    recipient_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
