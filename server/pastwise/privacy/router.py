from http import HTTPStatus
from typing import Any

from fastapi import APIRouter

from pastwise.accounts.dependencies import CurrentUser
from pastwise.core.database import DbSession
from pastwise.core.settings import AppSettings
from pastwise.privacy.deletion import delete_account
from pastwise.privacy.export import export_user_data
from pastwise.privacy.legal import LegalSlug, build_legal_document
from pastwise.privacy.schemas import LegalDocument
from pastwise.privacy.web_pages import router as web_pages_router
from pastwise.storage.file_storage import AppFileStorage

router = APIRouter(tags=["privacy"])
router.include_router(web_pages_router)


@router.get("/legal/{slug}")
async def get_legal_document(slug: LegalSlug, settings: AppSettings) -> LegalDocument:
    return build_legal_document(settings, slug)


@router.get("/me/export")
async def export_own_data(db_session: DbSession, user: CurrentUser) -> dict[str, Any]:
    """Return `exportedAt`, `user`, and one list per kind of row that belongs to the user."""
    return await export_user_data(db_session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_account(
    db_session: DbSession, settings: AppSettings, file_storage: AppFileStorage, user: CurrentUser
) -> None:
    await delete_account(db_session, settings, file_storage, user)
