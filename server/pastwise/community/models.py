import uuid
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.accounts.models import User
from pastwise.catalogue.models import Course, MaterialType
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type


class RequestState(StrEnum):
    OPEN = "open"
    FULFILLED = "fulfilled"
    CLOSED = "closed"


class MaterialRequest(Base):
    __tablename__ = "material_requests"
    __table_args__ = (
        CheckConstraint("char_length(body) BETWEEN 1 AND 500", name="body"),
        CheckConstraint("is_session_year(session_year)", name="session_year"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    course_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("courses.id"), index=True)
    type: Mapped[MaterialType] = mapped_column(create_enum_type(MaterialType, "type"))
    session_year: Mapped[str | None]
    body: Mapped[str]
    state: Mapped[RequestState] = mapped_column(
        create_enum_type(RequestState, "state"), default=RequestState.OPEN
    )
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)
