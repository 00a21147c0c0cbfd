"""Live events, which PostgreSQL delivers to every API process when the transaction commits."""

import uuid
from collections.abc import Iterable
from enum import StrEnum

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.core.schemas import ApiModel

EVENT_CHANNEL = "pastwise_events"


class EventType(StrEnum):
    # Public: the replies, solutions or state of `request_id` changed.
    THREAD_CHANGED = "thread_changed"
    # Private: `request_id` has a reply or solution that the recipient has not read.
    THREAD_UNREAD = "thread_unread"
    # Private: a moderator approved, rejected or took down `submission_id`.
    SUBMISSION_DECIDED = "submission_decided"
    # Acknowledges a subscription: events are delivered from now on.
    SUBSCRIBED = "subscribed"
    # Events may have been lost, so the client must refetch.
    RESYNC = "resync"


class Event(ApiModel):
    """Holds only ids. Clients fetch the content over HTTP, where visibility is enforced."""

    type: EventType
    request_id: uuid.UUID | None = None
    submission_id: uuid.UUID | None = None


class EventEnvelope(BaseModel):
    """An event with its routing data, which clients never receive."""

    event: Event
    recipient_id: uuid.UUID | None = None
    # Followers who blocked this user do not receive the event.
    sender_id: uuid.UUID | None = None


async def publish_event(
    db_session: AsyncSession, event: Event, recipient_id: uuid.UUID | None = None
) -> None:
    """Send `event` to the user `recipient_id` or, if None, to followers of `event.request_id`."""
    await publish_envelopes(db_session, [EventEnvelope(event=event, recipient_id=recipient_id)])


async def publish_envelopes(db_session: AsyncSession, envelopes: Iterable[EventEnvelope]) -> None:
    payloads = cast([envelope.model_dump_json() for envelope in envelopes], ARRAY(Text))
    await db_session.execute(select(func.pg_notify(EVENT_CHANNEL, func.unnest(payloads))))
