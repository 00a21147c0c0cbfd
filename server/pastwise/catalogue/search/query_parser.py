"""Pure functions that split search text into course codes, hints and terms."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, replace

from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.models import MaterialType, Semester
from pastwise.catalogue.session_years import format_session_year

WORD_PATTERN = re.compile(r"[^\W_]+")
DIACRITIC_OR_INVISIBLE_PATTERN = re.compile(r"[\u0300-\u036f\u00ad\u200b-\u200f\ufeff]")
DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")

# Looser than a valid code, because the student may still be typing the number.
CODE_PATTERN = re.compile(
    r"\b[a-z]{2,8}[ .\-]*(?P<number>[0-9]{1,4})(?:\.[0-9]{1,2})?(?:[a-z]\b)?(?![0-9]| ?level)"
)
CAMPUS_PREFIX_PATTERN = re.compile(r"\b[a-z]{2,8}[ .\-]+$")
HYPHENATED_CODE_PATTERN = r"-[a-z]{2,8}[ \-]?[0-9]"
MIN_CODE_DIGIT_COUNT = 3

LEVEL_PATTERN = re.compile(r"\b([1-7]00)[ \-]?(?:level|lvl|l)\b|\blevel ([1-7]00)\b")
SEMESTER_PATTERN = re.compile(
    r"\b(?:(?P<first>first|1st|harmattan)|(?P<second>second|2nd|rain)) semester\b"
)
SESSION_PATTERN = re.compile(
    r"\b(?P<year>199[0-9]|20[0-9]{2})(?P<end> ?[/\-] ?[0-9]{1,4}| 20[0-9]{2})?\b(?: session\b)?"
)
SHORT_SESSION_PATTERN = re.compile(r"(?<![0-9/.\-])\b([0-9]{2})[/\-]([0-9]{2})\b")
# Each group is named after a MaterialType value.
TYPE_PATTERN = re.compile(
    r"\b(?:"
    r"(?P<past_question>past ?(?:exam )?(?:q[a-z]*|papers?)|pqs?"
    r"|exam(?:ination)?s?(?: questions?| papers?)?)"
    r"|(?P<note>(?:lecture )?(?:notes?|slides)|handouts?)"
    r"|(?P<test>(?:tests?|quiz)(?: questions?)?)"
    r"|(?P<assignment>assignments?|homework)"
    r"|(?P<official_doc>official doc[a-z]*)"
    r")\b"
)
FILLER_PATTERN = re.compile(r"\b(?:pdf|(?:free )?download|(?:and|with) (?:answers|solutions))\b")
# Words that describe a past question or its answers, and not its topic.
EXAM_WORD_PATTERN = re.compile(
    r"\b(?:past|(?:pass )?questions?|papers?|exam(?:ination)?s?|cbt|p\.?qs?|academic session"
    r"|answers?(?: keys?)?|marking schemes?|(?:and|with) solution)\b"
)
NAME_CONNECTOR_PATTERN = r"(?:and|of)"
STOP_WORDS = frozenset({"a", "an", "and", "at", "for", "in", "of", "on", "the", "to", "with"})


@dataclass(frozen=True)
class CodeCandidate:
    """A span of the text that has the format of a course code. Only the database can confirm it."""

    lookup_key: str
    start: int
    end: int
    is_partial: bool


@dataclass(frozen=True)
class ParsedQuery:
    # The text without its hints.
    text: str
    # The text with its type word and year, which can be content: "assignment problem".
    literal_text: str
    material_type: MaterialType | None
    # Most likely first.
    session_years: tuple[str, ...]
    level: int | None
    semester: Semester | None


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text)


def split_terms(text: str) -> list[str]:
    return [word for word in split_words(text) if word not in STOP_WORDS]


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def normalize_query(text: str) -> str:
    """Return `text` in lower case, without diacritics, with plain hyphens and single spaces."""
    text = DIACRITIC_OR_INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())
    text = DASH_PATTERN.sub("-", text).replace("_", " ")
    return collapse_spaces(unicodedata.normalize("NFC", text))


def remove_names(text: str, names: Iterable[str]) -> str:
    """Remove each name from normalised `text`, unless it is the campus prefix of a code.

    Punctuation, "and" and "of" are optional between the words of a name.
    """
    for name in sorted(names, key=len, reverse=True):
        if words := split_words(re.sub(f" {NAME_CONNECTOR_PATTERN} ", " ", normalize_query(name))):
            name_pattern = rf"\W*(?:{NAME_CONNECTOR_PATTERN}\W+)?".join(words)
            text = re.sub(rf"\W*\b{name_pattern}\b(?!{HYPHENATED_CODE_PATTERN})\W*", " ", text)
    return collapse_spaces(text)


def remove_exam_words(query: ParsedQuery) -> ParsedQuery | None:
    """Convert the matches of EXAM_WORD_PATTERN to a type hint. Return None if there are none."""
    text, match_count = EXAM_WORD_PATTERN.subn(" ", query.text)
    if match_count == 0:
        return None
    material_type = query.material_type or MaterialType.PAST_QUESTION
    return replace(query, text=collapse_spaces(text), material_type=material_type)


def find_code_candidates(text: str) -> list[CodeCandidate]:
    """Return the candidates in text order, each with its possible campus prefix first."""
    candidates = []
    for match in CODE_PATTERN.finditer(text):
        prefix_match = CAMPUS_PREFIX_PATTERN.search(text, endpos=match.start())
        starts = [prefix_match.start(), match.start()] if prefix_match else [match.start()]
        is_partial = len(match["number"]) < MIN_CODE_DIGIT_COUNT
        candidates += [
            CodeCandidate(get_lookup_key(text[start : match.end()]), start, match.end(), is_partial)
            for start in starts
        ]
    return candidates


def mask_candidate(text: str, candidate: CodeCandidate) -> str:
    """Replace the candidate with spaces, so that the offsets of other candidates stay valid."""
    return text[: candidate.start].ljust(candidate.end) + text[candidate.end :]


def extract_last_match(pattern: re.Pattern[str], text: str) -> tuple[re.Match[str] | None, str]:
    """Return the last match of `pattern`, and `text` without it."""
    matches = list(pattern.finditer(text))
    if not matches:
        return None, text
    match = matches[-1]
    return match, collapse_spaces(f"{text[: match.start()]} {text[match.end() :]}")


def expand_short_session(match: re.Match[str]) -> str:
    is_consecutive = int(match[2]) == int(match[1]) + 1
    return f"20{match[0]}" if is_consecutive else match[0]


def get_session_years(match: re.Match[str]) -> tuple[str, ...]:
    """A single year is the start of one session and the end of another."""
    year = int(match["year"])
    start_years = [year] if match["end"] else [year, year - 1]
    return tuple(map(format_session_year, start_years))


def parse_query(text: str, *, has_type_hint: bool = True) -> ParsedQuery:
    """Extract the hints from normalised `text` that holds no course code.

    Without `has_type_hint`, a type word stays in the text, as in "test and measurement".
    """
    text = collapse_spaces(FILLER_PATTERN.sub(" ", text))
    text = SHORT_SESSION_PATTERN.sub(expand_short_session, text)
    level, text = extract_last_match(LEVEL_PATTERN, text)
    semester, literal_text = extract_last_match(SEMESTER_PATTERN, text)
    session, text = extract_last_match(SESSION_PATTERN, literal_text)
    material_type, text = extract_last_match(TYPE_PATTERN, text) if has_type_hint else (None, text)
    return ParsedQuery(
        text=text,
        literal_text=literal_text,
        material_type=MaterialType(str(material_type.lastgroup)) if material_type else None,
        session_years=get_session_years(session) if session else (),
        level=int(level[1] or level[2]) if level else None,
        semester=Semester(str(semester.lastgroup)) if semester else None,
    )
