"""Parses the CSV file of `import-courses`."""

import re
from dataclasses import dataclass, field
from pathlib import Path

from pastwise.catalogue.course_codes import normalize_course_code
from pastwise.catalogue.models import LEVELS, Semester
from pastwise.core.csv_import import (
    CsvImportError,
    CsvRow,
    convert_to_snake_case,
    normalize_text,
    parse_rows,
    read_csv_rows,
)

REQUIRED_COLUMNS = ("faculty", "department", "course_code", "title", "level")
MAX_NAME_LENGTH = 200

LEVEL_PATTERN = re.compile(r"([0-9]{3})(?:[.,]0{1,2}|\s*l|\s*level)?", re.IGNORECASE)
CODE_SEPARATOR_PATTERN = re.compile(r"[;,|/\n]")
SEMESTERS_BY_NAME = {
    **dict.fromkeys(["first", "1", "1st", "harmattan"], Semester.FIRST),
    **dict.fromkeys(["second", "2", "2nd", "rain"], Semester.SECOND),
}
BOOLEANS_BY_NAME = {
    **dict.fromkeys(["true", "yes", "y", "1"], True),
    **dict.fromkeys(["false", "no", "n", "0"], False),
}


@dataclass(frozen=True)
class CourseRow:
    source: CsvRow = field(compare=False)
    faculty_name: str
    department_name: str
    code: str
    title: str
    level: int
    semester: Semester | None
    former_codes: list[str]
    is_general: bool

    def create_code_error(self, code: str, message: str) -> CsvImportError:
        column = "course_code" if code == self.code else "former_codes"
        return self.source.create_error(column, f"{code!r} {message}")


def parse_name(text: str) -> str:
    name = normalize_text(text)
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"length must be at most {MAX_NAME_LENGTH}, got {len(name)}")
    return name


def parse_level(text: str) -> int:
    match = LEVEL_PATTERN.fullmatch(text)
    if match is None or int(match[1]) not in LEVELS:
        raise ValueError(f"level must be one of {LEVELS}, got {text!r}")
    return int(match[1])


def parse_semester(text: str) -> Semester:
    name = convert_to_snake_case(text).removesuffix("_semester")
    if name not in SEMESTERS_BY_NAME:
        raise ValueError(f"semester must be 'first' or 'second', got {text!r}")
    return SEMESTERS_BY_NAME[name]


def parse_boolean(text: str) -> bool:
    if text.lower() not in BOOLEANS_BY_NAME:
        raise ValueError(f"value must be 'true' or 'false', got {text!r}")
    return BOOLEANS_BY_NAME[text.lower()]


def parse_course_codes(text: str) -> list[str]:
    codes = filter(str.strip, CODE_SEPARATOR_PATTERN.split(text))
    return list(dict.fromkeys(map(normalize_course_code, codes)))


def parse_course_row(row: CsvRow) -> CourseRow:
    code = row.parse_required("course_code", normalize_course_code)
    former_codes = row.parse_optional("former_codes", parse_course_codes) or []
    return CourseRow(
        source=row,
        faculty_name=row.parse_required("faculty", parse_name),
        department_name=row.parse_required("department", parse_name),
        code=code,
        title=row.parse_required("title", parse_name),
        level=row.parse_required("level", parse_level),
        semester=row.parse_optional("semester", parse_semester),
        former_codes=[former_code for former_code in former_codes if former_code != code],
        is_general=row.parse_optional("is_general", parse_boolean) or False,
    )


def read_course_rows(path: Path) -> list[CourseRow]:
    """Return one row per course. Rows that share a code must be identical."""
    rows_by_code: dict[str, CourseRow] = {}

    def parse_unique_row(source: CsvRow) -> CourseRow:
        row = parse_course_row(source)
        for code in [row.code, *row.former_codes]:
            first_row = rows_by_code.setdefault(code, row)
            if first_row != row:
                raise row.create_code_error(code, f"is also on row {first_row.source.number}")
        return row

    rows = parse_rows(read_csv_rows(path, REQUIRED_COLUMNS), parse_unique_row)
    return [row for row in rows if rows_by_code[row.code] is row]
