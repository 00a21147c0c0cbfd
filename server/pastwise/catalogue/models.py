import uuid
from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    case,
    exists,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import (
    Mapped,
    column_property,
    declared_attr,
    mapped_column,
    query_expression,
    relationship,
)

from pastwise.accounts.models import DELETED_AUTHOR_NAME, User
from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type
from pastwise.storage.models import Document

ANSWER_KEY_PRODUCT_PREFIX = "key_"
LEVELS = (100, 200, 300, 400, 500, 600, 700)
MATERIAL_SORT_COLUMNS = ["session_year", "is_past_question", "id"]
SEARCH_COLUMNS = ["status", "type", "document_id"]


class Semester(StrEnum):
    FIRST = "first"
    SECOND = "second"


class MaterialType(StrEnum):
    PAST_QUESTION = "past_question"
    NOTE = "note"
    TEST = "test"
    ASSIGNMENT = "assignment"
    OFFICIAL_DOC = "official_doc"


class ModerationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Faculty(Base):
    __tablename__ = "faculties"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)

    departments: Mapped[list["Department"]] = relationship(
        lazy="raise", order_by="Department.name", viewonly=True
    )


class Department(Base):
    __tablename__ = "departments"
    __table_args__ = (UniqueConstraint("faculty_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    faculty_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("faculties.id"))
    name: Mapped[str]


class Course(Base):
    __tablename__ = "courses"
    __table_args__ = (
        CheckConstraint("level BETWEEN 100 AND 700 AND mod(level, 100) = 0", name="level"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "title", postgresql_using="gin", postgresql_ops={"title": "gin_trgm_ops"}),
    )

    id: Mapped[UuidPrimaryKey]
    department_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("departments.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    # The lookup key without the campus prefix: CSC103 for LAG-CSC 103. Empty for other codes.
    unprefixed_key: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("replace(split_part(code, '-', 2), ' ', '')", persisted=True),
        deferred=True,
        index=True,
    )
    former_codes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    title: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("build_title_vector(code || ' ' || title)", persisted=True),
        deferred=True,
    )
    level: Mapped[int]
    semester: Mapped[Semester | None] = mapped_column(create_enum_type(Semester, "semester"))
    # A general studies course, which students of every faculty take.
    is_general: Mapped[bool] = mapped_column(default=False)

    department: Mapped[Department] = relationship(lazy="joined", innerjoin=True)
    # The number of approved materials. Only `select_courses` loads it.
    material_count: Mapped[int] = query_expression()

    @property
    def faculty_id(self) -> uuid.UUID:
        return self.department.faculty_id

    @property
    def department_name(self) -> str:
        return self.department.name

    @property
    def lookup_keys(self) -> set[str]:
        return {get_lookup_key(code) for code in [self.code, *self.former_codes]}


class CourseCode(Base):
    """A current or former code as a lookup key. The primary key gives each code one course."""

    __tablename__ = "course_codes"

    # The C collation lets the primary key index serve prefix matches.
    lookup_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    course_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )


class Submission(Base):
    """A document that passes through moderation: a material, a solution or an answer key."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"), unique=True)
    # Null for an imported row, and after the author's account is deleted.
    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_imported: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ModerationStatus] = mapped_column(
        create_enum_type(ModerationStatus, "status"), default=ModerationStatus.PENDING
    )
    reject_reason: Mapped[str | None]
    # Set, together with the rejected status, when a moderator removes a published submission.
    taken_down_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @declared_attr
    @classmethod
    def document(cls) -> Mapped[Document]:
        return relationship(
            lazy="joined", innerjoin=True, foreign_keys=f"{cls.__name__}.document_id"
        )

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[User | None]:
        return relationship(lazy="joined")

    @hybrid_property
    def author_name(self) -> str | None:
        if self.is_imported:
            return None
        if self.author is None or self.author.is_suspended:
            return DELETED_AUTHOR_NAME
        return self.author.display_name

    @author_name.inplace.expression
    @classmethod
    def select_author_name(cls) -> ColumnElement[str | None]:
        active_author = select(User.display_name).where(
            User.id == cls.author_id, User.suspended_at.is_(None)
        )
        return case(
            (cls.is_imported, None),
            (~active_author.exists(), DELETED_AUTHOR_NAME),
            else_=active_author.scalar_subquery(),
        )


def create_submission_constraints(table_name: str) -> tuple[CheckConstraint, Index]:
    return (
        CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name="reject_reason"
        ),
        Index(
            f"ix_{table_name}_pending", "created_at", postgresql_where=text("status = 'pending'")
        ),
    )


class Material(Submission):
    __tablename__ = "materials"
    __table_args__ = (
        *create_submission_constraints("materials"),
        CheckConstraint("is_session_year(session_year)", name="session_year"),
        # The included columns let search and counts use index-only scans.
        Index(None, "course_id", *MATERIAL_SORT_COLUMNS, postgresql_include=SEARCH_COLUMNS),
        Index(None, *MATERIAL_SORT_COLUMNS, postgresql_include=["course_id", *SEARCH_COLUMNS]),
        Index(None, "created_at"),
        Index(None, "title_vector", postgresql_using="gin"),
    )

    course_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("courses.id"))
    type: Mapped[MaterialType] = mapped_column(create_enum_type(MaterialType, "type"))
    # A sort key: within a session, past questions come first.
    is_past_question: Mapped[bool] = mapped_column(
        Computed("type = 'past_question'", persisted=True), deferred=True
    )
    session_year: Mapped[str]
    title: Mapped[str]
    title_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("build_title_vector(title)", persisted=True), deferred=True
    )

    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)

    if TYPE_CHECKING:
        # Mapped below, once AnswerKey is defined.
        has_answer_key: Mapped[bool]


# Materials are listed in descending order of this key.
MATERIAL_SORT_KEY = (Material.session_year, Material.is_past_question, Material.id)


class AnswerKey(Submission):
    __tablename__ = "answer_keys"
    __table_args__ = (
        *create_submission_constraints("answer_keys"),
        CheckConstraint("price_naira > 0", name="price_naira"),
        Index(None, "material_id", unique=True, postgresql_where=text("replaces_id IS NULL")),
    )

    material_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("materials.id"))
    price_naira: Mapped[int]
    source_official: Mapped[bool] = mapped_column(default=True)
    # Set on a replacement file in moderation. Approval moves its document and price to the
    # replaced key and deletes this row, so the key keeps its id, product and buyers.
    replaces_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("answer_keys.id"))

    material: Mapped[Material] = relationship(lazy="raise")

    @property
    def product_id(self) -> str:
        return f"{ANSWER_KEY_PRODUCT_PREFIX}{self.id.hex}"


Material.has_answer_key = column_property(
    exists()
    .where(
        AnswerKey.material_id == Material.id,
        AnswerKey.replaces_id.is_(None),
        AnswerKey.status == ModerationStatus.APPROVED,
    )
    .correlate_except(AnswerKey)
)


class Solution(Submission):
    __tablename__ = "solutions"
    __table_args__ = create_submission_constraints("solutions")

    # Lists the solution on the course page, also after its request is deleted.
    course_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("courses.id"), index=True)
    material_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("materials.id", ondelete="SET NULL"), index=True
    )
    request_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("material_requests.id", ondelete="SET NULL"), index=True
    )
    # Copied from the material or request at upload.
    session_year: Mapped[str | None]

    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)
