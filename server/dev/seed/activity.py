"""Creates requests, replies, reports and the reads that rank trending materials."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.schemas import MaterialReference, ReadsSeed, ReportSeed, RequestSeed
from pastwise.accounts.models import User
from pastwise.catalogue.models import Material
from pastwise.catalogue.service import get_course_by_code
from pastwise.community.models import MaterialRequest, Reply
from pastwise.core.clock import get_current_date, get_current_time
from pastwise.moderation.models import Report
from pastwise.usage.models import UsageAction, UsageGrant
from pastwise.usage.trending import adjust_reader_count


async def get_material(db_session: AsyncSession, reference: MaterialReference) -> Material:
    materials = await db_session.scalars(
        select(Material)
        .filter_by(type=reference.type, session_year=reference.session_year)
        .where(Material.course.has(code=reference.course_code))
    )
    return materials.one()


async def create_request(
    db_session: AsyncSession, seed: RequestSeed, users: dict[str, User]
) -> MaterialRequest:
    request = MaterialRequest(
        author=users[seed.author],
        course=await get_course_by_code(db_session, seed.course_code),
        type=seed.type,
        session_year=seed.session_year,
        body=seed.body,
        state=seed.state,
        created_at=get_current_time() - seed.age,
    )
    db_session.add(request)
    await db_session.flush()
    return request


async def create_replies(
    db_session: AsyncSession, request: MaterialRequest, seed: RequestSeed, users: dict[str, User]
) -> None:
    """Spread the replies evenly between the creation of `request` and now."""
    reply_interval = seed.age / (len(seed.replies) + 1)
    for reply_number, reply_seed in enumerate(seed.replies, start=1):
        material = await get_material(db_session, seed) if reply_seed.links_material else None
        db_session.add(
            Reply(
                request_id=request.id,
                author=users[reply_seed.author],
                body=reply_seed.body,
                material=material,
                created_at=request.created_at + reply_number * reply_interval,
            )
        )


async def create_report(db_session: AsyncSession, seed: ReportSeed, reporter: User) -> None:
    material = await get_material(db_session, seed)
    db_session.add(Report(reporter=reporter, material=material, reason=seed.reason))


async def create_reads(db_session: AsyncSession, seed: ReadsSeed) -> None:
    """Record opens by guests, so that every login starts with its whole quota."""
    material = await get_material(db_session, seed)
    db_session.add_all(
        UsageGrant(
            installation_id=uuid.uuid4(),
            material_id=material.id,
            action=UsageAction.OPEN,
            usage_date=get_current_date(),
            granted_at=get_current_time(),
            is_counted_as_reader=True,
        )
        for _ in range(seed.reader_count)
    )
    await adjust_reader_count(db_session, material, seed.reader_count)
