import pytest

from pastwise.catalogue.models import Course, CourseCode, Department, Faculty

REQUIRED_HEADER = "faculty,department,course_code,title,level"
FULL_HEADER = f"{REQUIRED_HEADER},semester,former_codes,is_general"
VALID_ROW = "Science,Computer Science,CSC 201,Data Structures,200"


@pytest.fixture
def import_rows(run_command, tmp_path):
    async def run_import(*rows, header=FULL_HEADER):
        csv_path = tmp_path / "courses.csv"
        csv_path.write_text("\n".join([header, *rows]), encoding="utf-8")
        return await run_command("import-courses", csv_path)

    return run_import


async def test_import_stores_normalized_values(import_rows, fetch_all_items):
    await import_rows("Arts,General Studies,gst-111,Use of  English,200L,Rain,gns101; GES 101,Yes")

    [course] = await fetch_all_items("/courses", q="gns 101")

    expected_fields = {
        "code": "GST 111",
        "title": "Use of English",
        "level": 200,
        "semester": "second",
        "formerCodes": ["GNS 101", "GES 101"],
        "isGeneral": True,
        "departmentName": "General Studies",
    }
    assert {name: course[name] for name in expected_fields} == expected_fields


async def test_second_import_changes_nothing(import_rows):
    await import_rows(f"{VALID_ROW},first,COS 211,no")

    result = await import_rows(f"{VALID_ROW},first,COS 211,no")

    assert result.stdout == "Courses: 0 created, 0 updated, 1 unchanged.\n"


async def test_changed_row_updates_the_course(import_rows, factory):
    course = await factory.create_course(title="Old title")

    await import_rows(VALID_ROW)

    assert (await factory.find_row(Course, id=course.id)).title == "Data Structures"


async def test_absent_optional_columns_keep_their_values(import_rows, factory):
    await factory.create_course(semester="first", former_codes=["COS 211"], is_general=True)

    result = await import_rows(VALID_ROW, header=REQUIRED_HEADER)

    assert "1 unchanged" in result.stdout


async def test_blank_former_codes_cell_removes_the_codes(import_rows, factory):
    await factory.create_course(former_codes=["COS 211"])

    await import_rows(VALID_ROW)

    assert [code.lookup_key for code in await factory.list_rows(CourseCode)] == ["CSC201"]


async def test_renamed_course_keeps_its_materials(import_rows, factory, search_ids):
    material = await factory.create_material()

    await import_rows("Science,Computer Science,COS 211,Data Structures,200,,CSC 201")

    assert await search_ids("cos 211") == await search_ids("csc 201") == [material.id]


async def test_faculty_and_department_names_ignore_case_and_punctuation(import_rows, factory):
    await import_rows(VALID_ROW, "SCIENCE.,computer science,CSC 202,Compilers,200")

    assert [row.name for row in await factory.list_rows(Faculty)] == ["Science"]
    assert [row.name for row in await factory.list_rows(Department)] == ["Computer Science"]


async def test_identical_rows_create_one_course(import_rows):
    result = await import_rows(VALID_ROW, VALID_ROW)

    assert result.stdout == "Courses: 1 created, 0 updated, 0 unchanged.\n"


@pytest.mark.parametrize(
    ("row", "column"),
    [
        (",Physics,PHY 101,Mechanics,100", "faculty"),
        ("Science,Physics,Physics,Mechanics,100", "course_code"),
        ("Science,Physics,csc201,Mechanics,100", "course_code"),
        (f"Science,Physics,PHY 101,{'x' * 201},100", "title"),
        ("Science,Physics,PHY 101,Mechanics,150", "level"),
        ("Science,Physics,PHY 101,Mechanics,100,third", "semester"),
        ("Science,Physics,PHY 101,Mechanics,100,,old", "former_codes"),
        ("Science,Physics,PHY 101,Mechanics,100,,CSC 201", "former_codes"),
        ("Science,Physics,PHY 101,Mechanics,100,,,maybe", "is_general"),
    ],
)
async def test_invalid_row_is_named_and_nothing_is_imported(import_rows, factory, row, column):
    result = await import_rows(VALID_ROW, row)

    assert result.exit_code == 1
    assert f"row 3, column {column}:" in result.stderr
    assert await factory.list_rows(Faculty) == []


async def test_code_of_another_course_rolls_back_the_import(import_rows, factory):
    await factory.create_course("COS 211", former_codes=["CSC 201"])

    result = await import_rows("Arts,English,ENG 101,Phonetics,100", VALID_ROW)

    assert "row 3, column course_code: 'CSC 201' already belongs" in result.stderr
    assert [course.code for course in await factory.list_rows(Course)] == ["COS 211"]
