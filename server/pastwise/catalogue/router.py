import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from pastwise.accounts.dependencies import OptionalUser
from pastwise.catalogue.details import get_course_detail, get_faculty_page, get_material_detail
from pastwise.catalogue.schemas import (
    CourseDetailResponse,
    CourseResponse,
    CourseSearchParameters,
    FacultyPage,
    MaterialDetailResponse,
    MaterialSearchPage,
    MaterialSearchParameters,
    SolutionResponse,
    UniversityResponse,
)
from pastwise.catalogue.search.courses import search_courses
from pastwise.catalogue.search.materials import search_materials
from pastwise.catalogue.service import get_visible_solution
from pastwise.core.database import DbSession
from pastwise.core.pagination import Page
from pastwise.core.settings import AppSettings

router = APIRouter(tags=["catalogue"])


@router.get("/university")
async def get_university(settings: AppSettings) -> UniversityResponse:
    return UniversityResponse(
        name=settings.university_name,
        former_name=settings.university_former_name,
        aliases=settings.university_aliases,
        partner_centre_name=settings.partner_centre_name,
        support_email=settings.support_email,
    )


@router.get("/faculties")
async def list_faculties(db_session: DbSession) -> FacultyPage:
    return await get_faculty_page(db_session)


@router.get("/courses")
async def list_courses(
    db_session: DbSession,
    settings: AppSettings,
    parameters: Annotated[CourseSearchParameters, Query()],
) -> Page[CourseResponse]:
    return await search_courses(db_session, settings, parameters)


@router.get("/courses/{course_id}")
async def get_course(db_session: DbSession, course_id: uuid.UUID) -> CourseDetailResponse:
    return await get_course_detail(db_session, course_id)


@router.get("/materials")
async def list_materials(
    db_session: DbSession,
    settings: AppSettings,
    parameters: Annotated[MaterialSearchParameters, Query()],
) -> MaterialSearchPage:
    return await search_materials(db_session, settings, parameters)


@router.get("/materials/{material_id}")
async def get_material(
    db_session: DbSession, viewer: OptionalUser, material_id: uuid.UUID
) -> MaterialDetailResponse:
    return await get_material_detail(db_session, material_id, viewer)


@router.get("/solutions/{solution_id}")
async def get_solution(
    db_session: DbSession, viewer: OptionalUser, solution_id: uuid.UUID
) -> SolutionResponse:
    solution = await get_visible_solution(db_session, solution_id, viewer)
    return SolutionResponse.model_validate(solution)
