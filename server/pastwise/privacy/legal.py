"""The terms and the privacy notice, filled with the settings and limits that the server applies."""

import tomllib
from enum import StrEnum
from importlib.resources import files

from pastwise.accounts.email_codes import CODE_LIFETIME_MINUTES
from pastwise.accounts.models import DELETED_AUTHOR_NAME
from pastwise.accounts.service import TERMS_VERSION
from pastwise.accounts.tokens import TOKEN_IDLE_LIFETIME
from pastwise.core.settings import Settings
from pastwise.privacy.schemas import LegalDocument
from pastwise.usage.jobs import USAGE_RETENTION
from pastwise.usage.models import UsageAction
from pastwise.usage.quota import DAILY_LIMITS


class LegalSlug(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"


LEGAL_TEXTS = {
    slug: tomllib.loads((files("pastwise.privacy") / f"legal_texts/{slug}.toml").read_text("utf-8"))
    for slug in LegalSlug
}


def get_placeholder_values(settings: Settings) -> dict[str, object]:
    return {
        "operator_name": settings.operator_name,
        "operator_address": settings.operator_address,
        "support_email": settings.support_email,
        "university_name": settings.university_name,
        "university_former_name": settings.university_former_name,
        "partner_centre_name": settings.partner_centre_name,
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "token_lifetime_days": TOKEN_IDLE_LIFETIME.days,
        "usage_retention_days": USAGE_RETENTION.days,
        "open_limit": DAILY_LIMITS[UsageAction.OPEN],
        "download_limit": DAILY_LIMITS[UsageAction.DOWNLOAD],
        "deleted_author_name": DELETED_AUTHOR_NAME,
    }


def build_legal_document(settings: Settings, slug: LegalSlug) -> LegalDocument:
    document = LegalDocument(version=TERMS_VERSION, **LEGAL_TEXTS[slug])
    values = get_placeholder_values(settings)
    for section in document.sections:
        section.paragraphs = [paragraph.format_map(values) for paragraph in section.paragraphs]
    return document
