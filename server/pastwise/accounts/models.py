import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.core.clock import get_current_time
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type


class Role(StrEnum):
    STUDENT = "student"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(terms_accepted_at IS NULL) = (terms_version IS NULL)", name="terms"),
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
    created_at: Mapped[CreationTime]

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR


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
