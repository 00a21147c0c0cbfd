"""The operations that reports and course suggestions share."""

import uuid
from collections.abc import Mapping
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import AlreadyDecidedError, lock_item
from pastwise.moderation.models import CourseSuggestion, DecisionAction, Report, ReviewState, Ticket

TicketType = TypeVar("TicketType", bound=Ticket)


async def find_or_create_ticket(
    db_session: AsyncSession, model: type[TicketType], columns: Mapping[str, object]
) -> TicketType:
    """Return the open ticket with these `columns`, so that a retry adds nothing to the queue."""
    ticket = await db_session.scalar(select(model).filter_by(state=ReviewState.OPEN, **columns))
    if ticket is None:
        ticket = model(**columns)
        db_session.add(ticket)
        await db_session.flush()
        await db_session.refresh(ticket)
    return ticket


def check_ticket_open(ticket: Ticket) -> None:
    if ticket.state != ReviewState.OPEN:
        raise AlreadyDecidedError(ticket.id, ticket.state)


async def dismiss_ticket(db_session: AsyncSession, item_id: uuid.UUID, moderator: User) -> None:
    ticket: Ticket = await lock_item(db_session, item_id, [Report, CourseSuggestion])
    check_ticket_open(ticket)
    ticket.state = ReviewState.RESOLVED
    await record_decision(db_session, moderator, DecisionAction.DISMISS, ticket)
