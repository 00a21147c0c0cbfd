"""The rules that decide who sees a material, solution or answer key."""

from sqlalchemy import ColumnElement, literal_column, or_, true

from pastwise.accounts.models import User
from pastwise.catalogue.models import ModerationStatus, Submission


def is_approved(model: type[Submission]) -> ColumnElement[bool]:
    return model.status == literal_column(f"'{ModerationStatus.APPROVED}'")


def is_visible_to(model: type[Submission], viewer: User | None) -> ColumnElement[bool]:
    """Approved rows are public. Other rows are visible only to their author and moderators."""
    if viewer is None:
        return is_approved(model)
    if viewer.is_moderator:
        return true()
    return or_(is_approved(model), model.author_id == viewer.id)
