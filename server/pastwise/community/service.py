"""Posts requests and replies, and changes a request's state."""

import uuid
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.catalogue.service import get_course_by_code, get_visible_material
from pastwise.catalogue.session_years import validate_session_year
from pastwise.community import feed
from pastwise.community.models import MaterialRequest, Post, Reply, RequestState
from pastwise.community.schemas import ReplyCreate, RequestCreate
from pastwise.community.unread import notify_participants, publish_thread_changes
from pastwise.community.visibility import lock_visible_request
from pastwise.core.errors import ConflictError, ForbiddenError
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit
from pastwise.core.settings import Settings

REQUEST_RATE_LIMIT = RateLimit("requests", max_count=20, window=timedelta(days=1))
REPLY_RATE_LIMIT = RateLimit("replies", max_count=30, window=timedelta(minutes=10))


async def find_retried_post_id(
    db_session: AsyncSession, post: Post, compared_columns: list[str]
) -> uuid.UUID | None:
    """Return the id of the earlier post of which the unsaved `post` is a retry, if any."""
    if post.idempotency_key is None:
        return None
    earlier_post = await db_session.scalar(
        select(type(post)).filter_by(author_id=post.author_id, idempotency_key=post.idempotency_key)
    )
    if earlier_post is None:
        return None
    is_equal = all(getattr(post, name) == getattr(earlier_post, name) for name in compared_columns)
    if not is_equal or earlier_post.taken_down_at:
        raise ConflictError(
            "idempotency_key_reused",
            f"Idempotency-Key belongs to post {earlier_post.id}, which differs or was taken down",
        )
    return earlier_post.id


async def check_open_request_limit(db_session: AsyncSession, author: User) -> None:
    open_request_count = await feed.count_open_requests(db_session, author)
    if open_request_count >= feed.MAX_OPEN_REQUESTS:
        raise ConflictError(
            "too_many_open_requests",
            f"at most {feed.MAX_OPEN_REQUESTS} requests can be open, got {open_request_count}",
        )


def check_request_not_closed(material_request: MaterialRequest) -> None:
    if material_request.state == RequestState.CLOSED:
        raise ConflictError("request_closed", f"request {material_request.id} is closed")


async def create_request(
    db_session: AsyncSession,
    settings: Settings,
    content: RequestCreate,
    author: User,
    idempotency_key: str | None,
) -> MaterialRequest:
    # The lock makes the retry check and the open request limit hold under concurrency.
    await lock_user(db_session, author)
    material_request = MaterialRequest(
        author_id=author.id,
        idempotency_key=idempotency_key,
        course_id=(await get_course_by_code(db_session, content.course_code)).id,
        type=content.type,
        session_year=validate_session_year(content.year) if content.year else None,
        body=content.body,
    )
    compared_columns = ["course_id", "type", "session_year", "body"]
    request_id = await find_retried_post_id(db_session, material_request, compared_columns)
    if request_id is None:
        await check_open_request_limit(db_session, author)
        await enforce_rate_limit(db_session, settings, REQUEST_RATE_LIMIT, author.id)
        db_session.add(material_request)
        await db_session.flush()
        request_id = material_request.id
    return await feed.get_visible_request(db_session, request_id, author)


async def publish_reply(db_session: AsyncSession, reply: Reply) -> None:
    db_session.add(reply)
    await db_session.flush()
    await notify_participants(db_session, reply.request_id, reply.author_id)


async def create_reply(
    db_session: AsyncSession,
    settings: Settings,
    request_id: uuid.UUID,
    content: ReplyCreate,
    author: User,
    idempotency_key: str | None,
) -> Reply:
    await lock_user(db_session, author)
    material_request = await lock_visible_request(db_session, request_id, author)
    reply = Reply(
        author_id=author.id, idempotency_key=idempotency_key, request_id=request_id, **dict(content)
    )
    reply_id = await find_retried_post_id(db_session, reply, ["request_id", "body", "material_id"])
    if reply_id is None:
        check_request_not_closed(material_request)
        if content.material_id is not None:
            await get_visible_material(db_session, content.material_id, viewer=None)
        await enforce_rate_limit(db_session, settings, REPLY_RATE_LIMIT, author.id)
        await publish_reply(db_session, reply)
        reply_id = reply.id
    return (await db_session.scalars(feed.select_replies().filter_by(id=reply_id))).one()


async def lock_own_request(
    db_session: AsyncSession, request_id: uuid.UUID, user: User
) -> MaterialRequest:
    material_request = await lock_visible_request(db_session, request_id, user)
    if material_request.author_id != user.id:
        raise ForbiddenError(
            "not_request_author", f"only its author can change request {request_id}"
        )
    return material_request


async def fulfil_request(db_session: AsyncSession, request_id: uuid.UUID, user: User) -> None:
    material_request = await lock_own_request(db_session, request_id, user)
    check_request_not_closed(material_request)
    if not await feed.has_linked_material(db_session, request_id, user):
        raise ConflictError(
            "no_linked_material", f"no reply to request {request_id} links an approved material"
        )
    material_request.state = RequestState.FULFILLED
    await publish_thread_changes(db_session, [request_id])


async def close_request(db_session: AsyncSession, request_id: uuid.UUID, user: User) -> None:
    material_request = await lock_own_request(db_session, request_id, user)
    material_request.state = RequestState.CLOSED
    await publish_thread_changes(db_session, [request_id])
