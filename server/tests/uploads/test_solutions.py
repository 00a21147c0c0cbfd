import uuid

import pytest

from tests.factory import build_pdf

PDF = build_pdf("Worked solution")


async def test_solution_takes_the_course_and_session_of_its_material(student, factory):
    material = await factory.create_material()

    solution = (await student.upload_solution(PDF, materialId=material.id)).json()

    assert (solution["status"], solution["authorName"]) == ("pending", "Amaka Obi")
    assert (solution["course"]["code"], solution["sessionYear"]) == ("CSC 201", "2023/2024")
    assert solution["materialId"] == str(material.id)


async def test_solution_takes_the_course_and_session_of_its_request(student, material_request):
    solution = (await student.upload_solution(PDF, requestId=material_request.id)).json()

    assert (solution["course"]["code"], solution["sessionYear"]) == ("CSC 201", "2021/2022")
    assert solution["requestId"] == str(material_request.id)


@pytest.mark.parametrize(
    ("field_names", "expected_code"),
    [
        ([], "invalid_request"),
        (["materialId", "requestId"], "invalid_request"),
        (["materialId"], "material_not_found"),
        (["requestId"], "request_not_found"),
    ],
)
async def test_solution_needs_exactly_one_existing_target(student, field_names, expected_code):
    response = await student.upload_solution(PDF, **dict.fromkeys(field_names, uuid.uuid4()))

    assert response.json()["code"] == expected_code


async def test_solution_to_a_pending_material_returns_404(student, factory):
    material = await factory.create_material(author=student.user, status="pending")

    response = await student.upload_solution(PDF, materialId=material.id)

    assert response.status_code == 404
