"""Seeds an empty database."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.activity import create_reads, create_replies, create_report, create_request
from dev.seed.courses import create_courses, create_faculties
from dev.seed.documents import store_submissions
from dev.seed.papers import build_papers
from dev.seed.schemas import load_community_seed, load_course_seeds
from dev.seed.submissions import build_solutions, build_submissions
from dev.seed.typesetting import DocumentText
from dev.seed.users import create_subscription, create_user
from pastwise.catalogue.models import Faculty, Submission
from pastwise.core.database import open_database
from pastwise.core.settings import Settings
from pastwise.storage.file_storage import FileStorage


async def insert_seed_data(db_session: AsyncSession, settings: Settings) -> None:
    course_seeds = load_course_seeds()
    community_seed = load_community_seed()
    papers = build_papers(course_seeds)

    faculties = await create_faculties(db_session, course_seeds)
    courses = await create_courses(db_session, course_seeds, faculties)
    users = {
        user_key: await create_user(db_session, user_seed, faculties[user_seed.faculty])
        for user_key, user_seed in community_seed.users.items()
    }
    requests = [await create_request(db_session, seed, users) for seed in community_seed.requests]

    texts: dict[Submission, DocumentText] = {}
    for paper in papers.values():
        course = courses[paper.course.code]
        texts.update(build_submissions(paper, course, users, settings.university_name))
    for request, seed in zip(requests, community_seed.requests, strict=True):
        if seed.solutions:
            texts.update(build_solutions(request, papers[seed.key], seed.solutions, users))
    await store_submissions(db_session, FileStorage(settings.storage_directory), texts)

    for request, seed in zip(requests, community_seed.requests, strict=True):
        await create_replies(db_session, request, seed, users)
    for report_seed in community_seed.reports:
        await create_report(db_session, report_seed, users[report_seed.reporter])
    for reads_seed in community_seed.reads:
        await create_reads(db_session, reads_seed)
    await create_subscription(db_session, settings, users["subscriber"])


async def seed_database(settings: Settings) -> None:
    """Seed a database that has no faculty, in one transaction whose rollback deletes its files."""
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory.begin() as db_session,
    ):
        if await db_session.scalar(select(Faculty).limit(1)) is None:
            await insert_seed_data(db_session, settings)
