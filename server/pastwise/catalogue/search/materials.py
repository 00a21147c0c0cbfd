"""Material search."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course, Material
from pastwise.catalogue.schemas import MaterialSearchPage, MaterialSearchParameters
from pastwise.catalogue.search.courses import match_course
from pastwise.catalogue.search.filters import build_material_filters
from pastwise.core.pagination import fetch_page_by_time
from pastwise.core.settings import Settings


async def search_materials(
    db_session: AsyncSession, settings: Settings, parameters: MaterialSearchParameters
) -> MaterialSearchPage:
    statement = select(Material).where(
        Material.course_id.in_(select(Course.id).where(match_course(parameters.q))),
        *build_material_filters(parameters),
    )
    materials, next_cursor = await fetch_page_by_time(
        db_session, statement, Material.created_at, Material.id, parameters.cursor
    )
    return MaterialSearchPage(items=materials, next_cursor=next_cursor)
