"""A machine-readable copy of the rows that belong to one user."""

import uuid
from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pastwise.accounts.models import SessionToken, User
from pastwise.accounts.service import lock_user
from pastwise.billing.models import Entitlement, PendingPurchase
from pastwise.catalogue.models import AnswerKey, Course, Faculty, Material, Solution
from pastwise.community.models import MaterialRequest, Reply, UnreadThread, UserBlock
from pastwise.core.clock import get_current_time
from pastwise.moderation.models import CourseSuggestion, ModerationDecision, Report
from pastwise.storage.models import Document
from pastwise.usage.models import UsageGrant


@dataclass(frozen=True)
class ExportSection:
    """The rows whose `owner_column` is the user's id."""

    owner_column: InstrumentedAttribute[Any]
    omitted_column_names: tuple[str, ...] = ()


# Whoever holds a store receipt can claim the purchase once the account is deleted.
OMITTED_PURCHASE_COLUMNS = ("store_receipt_id", "next_poll_at", "poll_attempt_count")

EXPORT_SECTIONS = {
    "sessions": ExportSection(SessionToken.user_id, ("id",)),
    "usage": ExportSection(UsageGrant.user_id, ("deleted_email_hash", "is_counted_as_reader")),
    "materials": ExportSection(Material.author_id, ("title_vector",)),
    "solutions": ExportSection(Solution.author_id),
    "answerKeys": ExportSection(AnswerKey.author_id),
    "requests": ExportSection(MaterialRequest.author_id),
    "replies": ExportSection(Reply.author_id),
    "unreadThreads": ExportSection(UnreadThread.recipient_id),
    "blocks": ExportSection(UserBlock.blocker_id),
    "reports": ExportSection(Report.reporter_id),
    "courseSuggestions": ExportSection(CourseSuggestion.author_id),
    "decisionsReceived": ExportSection(ModerationDecision.affected_user_id, ("moderator_id",)),
    "decisionsMade": ExportSection(ModerationDecision.moderator_id, ("affected_user_id",)),
    "entitlements": ExportSection(Entitlement.user_id, OMITTED_PURCHASE_COLUMNS),
    "pendingPurchases": ExportSection(PendingPurchase.user_id, OMITTED_PURCHASE_COLUMNS),
}

# For a foreign key column: the name and source of a readable value that is exported with it.
DESCRIPTIVE_COLUMNS: dict[str, tuple[str, InstrumentedAttribute[Any]]] = {
    "blocked_id": ("blockedName", User.display_name),
    "course_id": ("courseCode", Course.code),
    "document_id": ("fileKey", Document.original_file_key),
    "faculty_id": ("facultyName", Faculty.name),
    "material_id": ("materialTitle", Material.title),
}


def build_output_columns(section: ExportSection) -> list[ColumnElement[Any]]:
    output_columns: list[ColumnElement[Any]] = []
    for column in section.owner_column.table.columns:
        if column.name in section.omitted_column_names:
            continue
        output_columns.append(column.label(to_camel(column.name)))
        if column.name in DESCRIPTIVE_COLUMNS:
            label, source = DESCRIPTIVE_COLUMNS[column.name]
            output_columns.append(select(source).where(source.table.c.id == column).label(label))
    return output_columns


async def fetch_section_rows(
    db_session: AsyncSession, section: ExportSection, user_id: uuid.UUID
) -> list[dict[str, Any]]:
    statement = select(*build_output_columns(section)).where(section.owner_column == user_id)
    return [dict(row) for row in (await db_session.execute(statement)).mappings()]


async def export_user_data(db_session: AsyncSession, user: User) -> dict[str, Any]:
    await lock_user(db_session, user)
    [profile] = await fetch_section_rows(db_session, ExportSection(User.id), user.id)
    export: dict[str, Any] = {"exportedAt": get_current_time(), "user": profile}
    for name, section in EXPORT_SECTIONS.items():
        export[name] = await fetch_section_rows(db_session, section, user.id)
    return export
