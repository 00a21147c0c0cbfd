"""Academic sessions, written as two consecutive years: 2023/2024."""

import re

from pastwise.core.errors import InvalidInputError

SESSION_YEAR_PATTERN = re.compile(r"([0-9]{4})/([0-9]{4})")


def format_session_year(start_year: int) -> str:
    return f"{start_year}/{start_year + 1}"


def validate_session_year(session_year: str) -> str:
    match = SESSION_YEAR_PATTERN.fullmatch(session_year)
    if match is None or int(match[2]) != int(match[1]) + 1:
        raise InvalidInputError(
            "invalid_session_year",
            f"sessionYear must be NNNN/NNNN with consecutive years, got {session_year!r}",
        )
    return session_year
