"""Seeds an empty database."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.activity import create_reads, create_report, create_request
from dev.seed.courses import create_courses, create_faculties
from dev.seed.papers import build_papers
from dev.seed.schemas import load_community_seed, load_course_seeds
from dev.seed.submissions import SubmissionSeeder
from dev.seed.users import create_subscription, create_user
from pastwise.catalogue.models import Faculty
from pastwise.core.database import open_database
from pastwise.core.settings import Settings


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
    submission_seeder = SubmissionSeeder(db_session, settings, users)
    for paper in papers.values():
        await submission_seeder.create_material(courses[paper.course.code], paper)
    for request_seed in community_seed.requests:
        request = await create_request(db_session, request_seed, users)
        if request_seed.solutions:
            paper = papers[request_seed.key]
            await submission_seeder.create_solutions(request, paper, request_seed.solutions)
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
