"""HTML pages that work without the app and without JavaScript."""

from datetime import date
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from pastwise.accounts.email_codes import CodePurpose, RequestCodeSender, consume_code
from pastwise.accounts.models import DELETED_AUTHOR_NAME
from pastwise.accounts.normalization import normalize_email
from pastwise.accounts.schemas import UnnormalizedText
from pastwise.accounts.service import find_user_by_email
from pastwise.core.database import DbSession
from pastwise.core.errors import ApiError, LimitExceededError
from pastwise.core.settings import AppSettings, Settings
from pastwise.privacy.deletion import delete_account
from pastwise.privacy.legal import LegalSlug, build_legal_document
from pastwise.storage.file_storage import AppFileStorage

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}
ERROR_TEXTS = {
    "invalid_email": "That doesn't look like an email address. Check it and try again.",
    "rate_limited": "We can't send another code yet. Use the last one, or ask again later.",
    "email_unavailable": "We couldn't send the email just now. Please try again.",
    "invalid_code": "That code isn't right. Check the newest email from us and try again.",
    "code_expired": "That code has expired or was already used. Ask for a new one.",
    "too_many_attempts": "That was too many wrong tries. Ask for a new code.",
}

FormField = Annotated[UnnormalizedText, Form()]

templates = Environment(
    loader=PackageLoader("pastwise.privacy"), autoescape=True, undefined=StrictUndefined
)
templates.globals["deleted_author_name"] = DELETED_AUTHOR_NAME
router = APIRouter(default_response_class=HTMLResponse)


def render_page(
    template_name: str, settings: Settings, error: ApiError | None = None, **context: object
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        settings=settings, error_text=ERROR_TEXTS[error.code] if error else None, **context
    )
    return HTMLResponse(html, error.status_code if error else HTTPStatus.OK, PAGE_HEADERS)


def render_legal_page(settings: Settings, slug: LegalSlug) -> HTMLResponse:
    document = build_legal_document(settings, slug)
    version_date = date.fromisoformat(document.version)
    return render_page("legal.html", settings, document=document, version_date=version_date)


@router.get("/terms")
async def show_terms_page(settings: AppSettings) -> HTMLResponse:
    return render_legal_page(settings, LegalSlug.TERMS)


@router.get("/privacy")
async def show_privacy_page(settings: AppSettings) -> HTMLResponse:
    return render_legal_page(settings, LegalSlug.PRIVACY)


@router.get("/delete-account")
async def show_deletion_page(settings: AppSettings) -> HTMLResponse:
    return render_page("deletion_email.html", settings, email="")


@router.post("/delete-account")
async def send_deletion_code(
    settings: AppSettings, code_sender: RequestCodeSender, email: FormField = ""
) -> HTMLResponse:
    try:
        email = normalize_email(email)
        await code_sender.send_code(CodePurpose.ACCOUNT_DELETION, email)
    except LimitExceededError as error:
        # A reload or a double click repeats the request, and the first code is still valid.
        return render_page("deletion_code.html", settings, error, email=email)
    except ApiError as error:
        return render_page("deletion_email.html", settings, error, email=email)
    return render_page("deletion_code.html", settings, email=email)


@router.post("/delete-account/confirm")
async def confirm_account_deletion(
    db_session: DbSession,
    settings: AppSettings,
    file_storage: AppFileStorage,
    email: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    try:
        email = normalize_email(email)
        await consume_code(db_session, settings, CodePurpose.ACCOUNT_DELETION, email, code)
    except ApiError as error:
        return render_page("deletion_code.html", settings, error, email=email)
    user = await find_user_by_email(db_session, email)
    if user is not None:
        await delete_account(db_session, settings, file_storage, user)
    return render_page("deletion_result.html", settings, email=email, is_deleted=user is not None)
