"""The one normaliser of course codes, such as CSC 201, GSP 1201, CHM 130.1 and LAG-CSC 103."""

import re
import unicodedata

from pastwise.core.errors import InvalidInputError

SEPARATOR_PATTERN = r"[\s._\-\u2010-\u2015]"
COURSE_CODE_PATTERN = re.compile(
    rf"(?:(?P<institution>[A-Z]{{2,8}}){SEPARATOR_PATTERN}+)?"
    rf"(?P<subject>[A-Z]{{2,8}}){SEPARATOR_PATTERN}*"
    r"(?P<number>[0-9]{3,4}(?:\.[0-9]{1,2})?[A-Z]?)"
)
# Matches every separator except a decimal point, which distinguishes CHM 130.1 from CHM 1301.
INSIGNIFICANT_SEPARATOR_PATTERN = re.compile(rf"(?!(?<=[0-9])\.[0-9]){SEPARATOR_PATTERN}")


def convert_to_uppercase(text: str) -> str:
    return unicodedata.normalize("NFKC", text).strip().upper()


def normalize_course_code(text: str) -> str:
    """Return the display form of a code: `' csc-201 '` becomes `'CSC 201'`."""
    match = COURSE_CODE_PATTERN.fullmatch(convert_to_uppercase(text))
    if match is None:
        raise InvalidInputError(
            "invalid_course_code",
            f"course code must be letters then 3 or 4 digits, such as 'CSC 201', got {text!r}",
        )
    prefix = f"{match['institution']}-" if match["institution"] else ""
    return f"{prefix}{match['subject']} {match['number']}"


def get_lookup_key(text: str) -> str:
    """Return the key that every spelling of a whole or partial code shares, such as `'CSC201'`."""
    return INSIGNIFICANT_SEPARATOR_PATTERN.sub("", convert_to_uppercase(text))
