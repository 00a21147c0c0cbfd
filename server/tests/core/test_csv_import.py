import csv
import io
import zipfile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pastwise.core.csv_import import CsvImportError, parse_rows, read_csv_rows

COLUMNS = ["course_code", "title"]

cell_texts = (
    st.text(st.characters(codec="utf-8", exclude_characters="\x00\r")).map(str.strip).filter(bool)
)


@pytest.fixture(scope="module")
def read_rows(tmp_path_factory):
    csv_path = tmp_path_factory.mktemp("csv") / "rows.csv"

    def read_text_rows(text, encoding="utf-8"):
        csv_path.write_bytes(text.encode(encoding))
        return read_csv_rows(csv_path, COLUMNS)

    return read_text_rows


@pytest.mark.parametrize(
    "text",
    [
        "course_code,title\nYOR 101,Èdè",
        "\ufeffcourse_code,title\r\nYOR 101,Èdè\r\n",
        "course_code,title\rYOR 101,Èdè\r",
        'sep=;\n"course_code";"title"\n"YOR 101";"Èdè"',
        "course_code\ttitle\nYOR 101\tÈdè",
        " Course Code , TITLE \n YOR 101 , Èdè ",
        "course_code,title\n\n,\nYOR 101,Èdè\n , \n",
        "Courses, first semester;\n\ncourse_code;title\nYOR 101;Èdè",
        "title,remarks,course_code,,\nÈdè,new,YOR 101,,",
    ],
)
def test_spreadsheet_variant_reads_like_a_clean_file(read_rows, text):
    [row] = read_rows(text)

    assert [row.cells[column] for column in COLUMNS] == ["YOR 101", "Èdè"]


@given(
    records=st.lists(st.tuples(cell_texts, cell_texts), max_size=5),
    delimiter=st.sampled_from(",;\t"),
)
def test_written_cells_are_read_back(read_rows, records, delimiter):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows([COLUMNS, *records])

    rows = read_rows(output.getvalue())

    assert [tuple(row.cells.values()) for row in rows] == records


def test_row_numbers_match_the_spreadsheet(read_rows):
    rows = read_rows('Courses\ncourse_code,title\nA,"two\nlines"\n\nB,b')

    assert [row.number for row in rows] == [3, 5]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "the file is empty"),
        ("Courses\ncourse_code,name\nA,a", "row 2: the header is missing the columns title"),
        ("course_code,title,Title\nA,a,b", "row 1, column title: duplicate column"),
        ("course_code,title\nA,Peace, Conflict", "row 2: 3 cells for 2 columns"),
        ('course_code,title\nA,"unclosed\nB,b', "row 2: invalid quoting"),
    ],
)
def test_malformed_file_error_names_the_cause(read_rows, text, expected_message):
    with pytest.raises(CsvImportError, match=expected_message):
        read_rows(text)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16", "utf-16-le"])
def test_other_encoding_error_names_the_required_format(read_rows, encoding):
    with pytest.raises(CsvImportError, match="save the file as 'CSV UTF-8'"):
        read_rows("course_code,title\nYOR 101,Èdè", encoding)


def test_renamed_workbook_error_names_the_format(tmp_path):
    csv_path = tmp_path / "rows.csv"
    with zipfile.ZipFile(csv_path, "w") as workbook:
        workbook.writestr("xl/workbook.xml", "<workbook/>")

    with pytest.raises(CsvImportError, match="the file is a workbook"):
        read_csv_rows(csv_path, COLUMNS)


def test_every_invalid_row_is_reported_with_its_column(read_rows):
    rows = read_rows("course_code,title\nA,\nB,1\nC,x")

    with pytest.raises(CsvImportError) as error:
        parse_rows(rows, lambda row: row.parse_required("title", int))

    locations = [message.partition(":")[0] for message in error.value.messages]
    assert locations == ["row 2, column title", "row 4, column title"]
