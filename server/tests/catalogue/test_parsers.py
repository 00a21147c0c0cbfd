import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pastwise.catalogue.course_codes import get_lookup_key, normalize_course_code
from pastwise.catalogue.search.query_parser import (
    find_code_candidates,
    normalize_query,
    parse_query,
    remove_names,
)
from pastwise.catalogue.session_years import validate_session_year
from pastwise.core.errors import InvalidInputError

course_codes = st.from_regex(r"([A-Z]{2,4}-)?[A-Z]{2,4} [0-9]{3,4}(\.[0-9])?[A-Z]?", fullmatch=True)
separators = st.sampled_from(["", " ", "  ", "-", " - ", "_", ".", "\u00a0", "\u2013"])
case_functions = st.sampled_from([str.lower, str.upper, str.title])
years = st.integers(2000, 2098)


@given(course_codes, separators, case_functions)
def test_every_spelling_normalizes_to_the_display_form(code, separator, convert_case):
    assert normalize_course_code(f" {convert_case(code.replace(' ', separator))} ") == code


@given(course_codes, separators, case_functions)
def test_every_spelling_in_a_query_is_a_code_candidate(code, separator, convert_case):
    text = normalize_query(f"notes for {convert_case(code.replace(' ', separator))} 2023")

    assert get_lookup_key(code) in [
        candidate.lookup_key for candidate in find_code_candidates(text)
    ]


def test_decimal_point_distinguishes_lookup_keys():
    assert get_lookup_key("CHM 130.1") != get_lookup_key("CHM 1301")


@pytest.mark.parametrize("text", ["", "CSC", "201", "CSC 20", "CSC 20111", "CSC 201 notes"])
def test_invalid_course_code_is_rejected(text):
    with pytest.raises(InvalidInputError):
        normalize_course_code(text)


@given(years, st.integers(-5, 5).filter(lambda difference: difference != 1))
def test_session_with_non_consecutive_years_is_rejected(year, difference):
    with pytest.raises(InvalidInputError):
        validate_session_year(f"{year}/{year + difference}")


@given(years, st.sampled_from(["{0}/{1}", "{0}-{1}", "{0} {1}", "{0}/{3}", "{2}/{3} session"]))
def test_every_session_form_gives_one_session(year, template):
    query = parse_query(template.format(year, year + 1, str(year)[2:], str(year + 1)[2:]))

    assert (query.session_years, query.text) == ((f"{year}/{year + 1}",), "")


@given(st.text(string.digits + "/- "))
def test_parsed_sessions_are_valid(text):
    for session_year in parse_query(f"20{text}").session_years:
        assert validate_session_year(session_year) == session_year


@given(st.text())
def test_query_normalization_is_idempotent(text):
    assert normalize_query(normalize_query(text)) == normalize_query(text)


@given(st.from_regex(r"[A-Za-zéọ]{1,9}([ ,.'(+-]{1,2}[A-Za-z]{1,9}){0,4}", fullmatch=True))
def test_any_configured_name_is_removed(name):
    assert remove_names(normalize_query(f"{name} 2023"), [name]) == "2023"


@pytest.mark.parametrize("name_connector", ["and", "&"])
@pytest.mark.parametrize("query_connector", ["and", "&"])
def test_name_is_removed_with_either_spelling_of_and(name_connector, query_connector):
    name = f"University of Science {name_connector} Arts"

    assert remove_names(f"university of science {query_connector} arts optics", [name]) == "optics"


def test_alias_inside_a_word_is_kept():
    assert remove_names("fuzzy logic", ["FUZ"]) == "fuzzy logic"


@pytest.mark.parametrize(
    ("text", "expected_type", "expected_text"),
    [
        ("pq", "past_question", ""),
        ("optics past que", "past_question", "optics"),
        ("optics lecture notes", "note", "optics"),
        ("quiz", "test", ""),
        ("assignments", "assignment", ""),
        ("official documents", "official_doc", ""),
        ("test and measurement notes", "note", "test and measurement"),
        ("past tense", None, "past tense"),
        ("software testing", None, "software testing"),
    ],
)
def test_last_type_word_is_the_hint(text, expected_type, expected_text):
    query = parse_query(text)

    assert (query.material_type, query.text) == (expected_type, expected_text)
