"""Creates materials, solutions and answer keys from stored documents."""

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import AnswerKey, Material, Solution
from pastwise.catalogue.service import get_course_by_code, get_visible_material
from pastwise.catalogue.session_years import validate_session_year
from pastwise.community.models import MaterialRequest
from pastwise.community.request_uploads import link_upload_to_request
from pastwise.community.visibility import lock_visible_request
from pastwise.core.errors import InvalidInputError
from pastwise.storage.models import Document
from pastwise.uploads.answer_keys import build_answer_key
from pastwise.uploads.schemas import AnswerKeyForm, MaterialForm, SolutionForm


async def create_material(
    db_session: AsyncSession, form: MaterialForm, document: Document, author: User
) -> Material:
    course = await get_course_by_code(db_session, form.course_code)
    material = Material(
        document=document,
        author=author,
        course=course,
        type=form.type,
        session_year=validate_session_year(form.session_year),
        title=form.title or course.title,
    )
    db_session.add(material)
    if form.request_id is not None:
        await db_session.flush()
        await link_upload_to_request(db_session, material.id, form.request_id, author)
    return material


async def create_solution(
    db_session: AsyncSession, form: SolutionForm, document: Document, author: User
) -> Solution:
    target = await get_solution_target(db_session, form, author)
    solution = Solution(
        document=document,
        author=author,
        material_id=form.material_id,
        request_id=form.request_id,
        course_id=target.course_id,
        session_year=target.session_year,
    )
    db_session.add(solution)
    return solution


async def get_solution_target(
    db_session: AsyncSession, form: SolutionForm, author: User
) -> Material | MaterialRequest:
    if form.material_id is not None and form.request_id is None:
        return await get_visible_material(db_session, form.material_id, viewer=None)
    if form.request_id is not None and form.material_id is None:
        return await lock_visible_request(db_session, form.request_id, author)
    raise InvalidInputError(
        "invalid_request", "exactly one of materialId and requestId is required"
    )


async def create_answer_key(
    db_session: AsyncSession, form: AnswerKeyForm, document: Document, author: User
) -> AnswerKey:
    answer_key = await build_answer_key(db_session, form.material_id, form.price_naira)
    answer_key.document = document
    answer_key.author = author
    db_session.add(answer_key)
    return answer_key
