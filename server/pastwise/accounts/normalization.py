"""Canonical forms of email addresses and display names."""

import unicodedata

from email_validator import EmailNotValidError, validate_email

from pastwise.accounts.models import DELETED_AUTHOR_NAME
from pastwise.core.errors import InvalidInputError

MIN_DISPLAY_NAME_LETTERS = 2
MAX_DISPLAY_NAME_LENGTH = 60
# Unicode classifies these as letters, but they render as blanks.
HANGUL_FILLERS = "\u115f\u1160\u3164\uffa0"


def remove_invisible_characters(text: str) -> str:
    """Remove the zero-width, direction and filler characters that pasted text can contain."""
    return "".join(
        character
        for character in text
        if unicodedata.category(character) != "Cf" and character not in HANGUL_FILLERS
    )


def normalize_email(email: str) -> str:
    """Validate `email` and return it in lower case and without whitespace."""
    email = "".join(remove_invisible_characters(email).split()).lower()
    # A header parser would decode an RFC 2047 encoded word into a different address.
    if "=?" in email:
        raise InvalidInputError("invalid_email", "email must not contain '=?'")
    try:
        address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidInputError("invalid_email", f"email is invalid: {error}") from None
    return str(address.ascii_email)


def extract_base_letters(text: str) -> str:
    """Return the letters of `text` without case and diacritics."""
    return "".join(filter(str.isalpha, unicodedata.normalize("NFKD", text).casefold()))


def normalize_display_name(display_name: str) -> str:
    """Validate `display_name` and return it in NFC with single spaces."""
    words = remove_invisible_characters(display_name).split()
    display_name = unicodedata.normalize("NFC", " ".join(words))
    if len(display_name) > MAX_DISPLAY_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_display_name",
            f"displayName must have at most {MAX_DISPLAY_NAME_LENGTH} characters, "
            f"got {len(display_name)}",
        )
    if any(unicodedata.category(character) == "Cc" for character in display_name):
        raise InvalidInputError(
            "invalid_display_name",
            f"displayName must have no control characters, got {display_name!r}",
        )
    base_letters = extract_base_letters(display_name)
    if len(base_letters) < MIN_DISPLAY_NAME_LETTERS:
        raise InvalidInputError(
            "invalid_display_name",
            f"displayName must have at least {MIN_DISPLAY_NAME_LETTERS} letters, "
            f"got {display_name!r}",
        )
    if base_letters == extract_base_letters(DELETED_AUTHOR_NAME):
        raise InvalidInputError(
            "reserved_display_name",
            f"displayName {display_name!r} is reserved for deleted accounts",
        )
    return display_name
