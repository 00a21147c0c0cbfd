"""Creates the materials, answer keys and solutions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.documents import store_pdf
from dev.seed.papers import Paper
from dev.seed.schemas import SolutionSeed
from pastwise.accounts.models import User
from pastwise.catalogue.models import AnswerKey, Course, Material, ModerationStatus, Solution
from pastwise.community.models import MaterialRequest
from pastwise.core.clock import get_current_time
from pastwise.core.settings import Settings
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.models import Document

DELETED_AUTHOR_KEY = "former"


def get_upload_time(paper: Paper) -> datetime:
    """Date an approved material in its session's second year, and any other in the last 2 days."""
    random = Random(paper.key)
    if paper.material.status != ModerationStatus.APPROVED:
        return get_current_time() - timedelta(hours=random.uniform(1, 48))
    end_year = int(paper.material.session_year[-4:])
    return datetime(end_year, 3, 1, tzinfo=UTC) + timedelta(days=random.uniform(0, 180))


@dataclass(frozen=True)
class SubmissionSeeder:
    db_session: AsyncSession
    settings: Settings
    users: dict[str, User]

    def get_author(self, author_key: str | None) -> User | None:
        if author_key is None or author_key == DELETED_AUTHOR_KEY:
            return None
        return self.users[author_key]

    async def create_document(self, content: bytes, *, is_confidential: bool = False) -> Document:
        file_storage = FileStorage(self.settings.storage_directory)
        return await store_pdf(
            self.db_session, file_storage, content, is_confidential=is_confidential
        )

    async def create_material(self, course: Course, paper: Paper) -> None:
        """Create the material of `paper`, with its answer key and solutions."""
        seed = paper.material
        document = await self.create_document(paper.render_material(self.settings.university_name))
        material = Material(
            course=course,
            type=seed.type,
            session_year=seed.session_year,
            title=seed.title or course.title,
            document=document,
            author=self.get_author(seed.author),
            is_imported=seed.author is None,
            status=seed.status,
            reject_reason=seed.reject_reason,
            created_at=get_upload_time(paper),
        )
        self.db_session.add(material)
        await self.db_session.flush()
        if seed.key_price_naira is not None:
            await self.create_answer_key(material, paper)
        await self.create_solutions(material, paper, seed.solutions)

    async def create_answer_key(self, material: Material, paper: Paper) -> None:
        document = await self.create_document(paper.render_answer_key(), is_confidential=True)
        self.db_session.add(
            AnswerKey(
                material_id=material.id,
                price_naira=paper.material.key_price_naira,
                document=document,
                is_imported=True,
                status=ModerationStatus.APPROVED,
                created_at=material.created_at,
            )
        )

    async def create_solutions(
        self, target: Material | MaterialRequest, paper: Paper, seeds: Sequence[SolutionSeed]
    ) -> None:
        for index, seed in enumerate(seeds):
            document = await self.create_document(
                paper.render_solution(omitted_question_count=index)
            )
            self.db_session.add(
                Solution(
                    material_id=target.id if isinstance(target, Material) else None,
                    request_id=target.id if isinstance(target, MaterialRequest) else None,
                    course_id=target.course_id,
                    session_year=target.session_year,
                    document=document,
                    author=self.get_author(seed.author),
                    status=seed.status,
                    created_at=get_current_time() - seed.age,
                )
            )
