import uuid
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.accounts.models import User
from pastwise.catalogue.models import Material, Solution
from pastwise.community.models import MaterialRequest, Reply, UserReference
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type


class ReviewState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportTargetType(StrEnum):
    """Each value, followed by `_id`, names a column of `Report`."""

    MATERIAL = "material"
    SOLUTION = "solution"
    REQUEST = "request"
    REPLY = "reply"
    USER = "user"


class DecisionAction(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    EDIT = "edit"
    TAKE_DOWN = "take_down"
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"


class Ticket(Base):
    """A student's message to the moderators: a report or a course suggestion."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    state: Mapped[ReviewState] = mapped_column(
        create_enum_type(ReviewState, "state"), default=ReviewState.OPEN
    )
    created_at: Mapped[CreationTime]


def create_target_column(table_name: str) -> Mapped[uuid.UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), index=True)


class Report(Ticket):
    """Has one foreign key per target type, so that deleting the target deletes the report."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(material_id, solution_id, request_id, reply_id, user_id) = 1",
            name="one_target",
        ),
        Index(None, "state", "created_at", "id"),
    )

    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    reason: Mapped[str]
    material_id: Mapped[uuid.UUID | None] = create_target_column("materials")
    solution_id: Mapped[uuid.UUID | None] = create_target_column("solutions")
    request_id: Mapped[uuid.UUID | None] = create_target_column("material_requests")
    reply_id: Mapped[uuid.UUID | None] = create_target_column("replies")
    user_id: Mapped[uuid.UUID | None] = create_target_column("users")

    reporter: Mapped[User] = relationship(lazy="selectin", foreign_keys="Report.reporter_id")
    material: Mapped[Material | None] = relationship(lazy="selectin")
    solution: Mapped[Solution | None] = relationship(lazy="selectin")
    request: Mapped[MaterialRequest | None] = relationship(lazy="selectin")
    reply: Mapped[Reply | None] = relationship(lazy="selectin")
    user: Mapped[User | None] = relationship(lazy="selectin", foreign_keys="Report.user_id")

    @property
    def target_type(self) -> ReportTargetType:
        return next(name for name in ReportTargetType if getattr(self, f"{name}_id"))

    @property
    def target_id(self) -> uuid.UUID:
        target_id: uuid.UUID = getattr(self, f"{self.target_type}_id")
        return target_id


class CourseSuggestion(Ticket):
    __tablename__ = "course_suggestions"
    __table_args__ = (Index(None, "state", "created_at", "id"),)

    author_id: Mapped[UserReference] = mapped_column(index=True)
    course_code: Mapped[str]
    title: Mapped[str | None]


class ModerationDecision(Base):
    """The audit record of one action by a moderator. It outlives its target."""

    __tablename__ = "moderation_decisions"

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[DecisionAction] = mapped_column(create_enum_type(DecisionAction, "action"))
    target_table: Mapped[str]
    # Null when the target is a user, whose id only `affected_user_id` may hold.
    target_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    # The target's author, or the target itself when it is a user.
    affected_user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str | None]
    # True while a decision on an upload counts toward its author's badge.
    is_unread: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    moderator: Mapped[User | None] = relationship(
        lazy="joined", foreign_keys="ModerationDecision.moderator_id"
    )
