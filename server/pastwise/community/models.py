import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, query_expression, relationship

from pastwise.accounts.models import User
from pastwise.catalogue.models import Course, Material, MaterialType
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type

MAX_REQUEST_BODY_LENGTH = 500
MAX_REPLY_BODY_LENGTH = 1000

UserReference = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
RequestReference = Annotated[
    uuid.UUID, mapped_column(ForeignKey("material_requests.id", ondelete="CASCADE"))
]


class RequestState(StrEnum):
    OPEN = "open"
    FULFILLED = "fulfilled"
    CLOSED = "closed"


class Post(Base):
    """Text that is published without moderation: a request or a reply."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    author_id: Mapped[UserReference]
    idempotency_key: Mapped[str | None]
    taken_down_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[User]:
        return relationship(lazy="joined", innerjoin=True)


class MaterialRequest(Post):
    __tablename__ = "material_requests"
    __table_args__ = (
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_REQUEST_BODY_LENGTH}", name="body"),
        CheckConstraint("is_session_year(session_year)", name="session_year"),
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "created_at", "id"),
        Index(None, "course_id", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
    )

    course_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("courses.id"))
    type: Mapped[MaterialType] = mapped_column(create_enum_type(MaterialType, "type"))
    session_year: Mapped[str | None]
    body: Mapped[str]
    state: Mapped[RequestState] = mapped_column(
        create_enum_type(RequestState, "state"), default=RequestState.OPEN
    )

    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)

    # These depend on the viewer. `feed.select_requests` loads them.
    reply_count: Mapped[int] = query_expression()
    solution_count: Mapped[int] = query_expression()
    is_unread: Mapped[bool] = query_expression()


class Reply(Post):
    __tablename__ = "replies"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_REPLY_BODY_LENGTH}", name="body"),
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "request_id", "created_at", "id"),
    )

    request_id: Mapped[RequestReference]
    # Empty when the reply only links a material.
    body: Mapped[str]
    material_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("materials.id", ondelete="SET NULL"), index=True
    )

    material: Mapped[Material | None] = relationship(lazy="raise")


class RequestUpload(Base):
    """Links a pending material to the request that it answers. Approval posts the reply."""

    __tablename__ = "request_uploads"

    material_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("materials.id", ondelete="CASCADE"), primary_key=True
    )
    request_id: Mapped[RequestReference] = mapped_column(index=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

    blocked_user: Mapped[User] = relationship(
        lazy="joined", innerjoin=True, foreign_keys="UserBlock.blocked_id"
    )


class UnreadThread(Base):
    """The sender added a reply or solution to a thread after the recipient last read it."""

    __tablename__ = "unread_threads"

    recipient_id: Mapped[UserReference] = mapped_column(primary_key=True)
    request_id: Mapped[RequestReference] = mapped_column(primary_key=True, index=True)
    sender_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
