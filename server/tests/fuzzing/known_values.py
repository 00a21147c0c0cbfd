"""Creates rows of every kind, and lists the values that refer to them by parameter name."""

from datetime import timedelta

from pastwise.accounts.email_codes import CodePurpose, hash_code
from pastwise.accounts.models import EmailCode
from pastwise.core.clock import get_current_time
from pastwise.core.hashing import compute_keyed_hash
from pastwise.moderation.models import CourseSuggestion, Report
from tests.community.post_factory import create_reply, create_request
from tests.factory import build_pdf
from tests.fuzzing.strategies import EDGE_CASE_CURSORS

EMAIL_CODE = "123456"
UNUSED_COURSE_CODE = "BIO 305"


def list_ids(*rows):
    return [str(row.id) for row in rows]


async def create_account_values(factory, student):
    for purpose in CodePurpose:
        await factory.save_row(
            EmailCode(
                recipient_hash=compute_keyed_hash(factory.settings, purpose, student.email),
                code_hash=hash_code(factory.settings, student.email, EMAIL_CODE),
                failed_attempt_count=0,
                expires_at=get_current_time() + timedelta(days=1),
            )
        )
    suspended_user = await factory.create_user(suspended_at=get_current_time())
    return {
        "email": [student.email],
        "code": [EMAIL_CODE, UNUSED_COURSE_CODE],
        "user_id": list_ids(suspended_user, student),
    }


async def create_course_values(factory):
    course = await factory.get_default_course()
    return {
        "course_id": list_ids(course),
        "faculty": [str(course.faculty_id)],
        "level": [course.level],
        **dict.fromkeys(["department", "departmentId"], list_ids(course.department)),
        **dict.fromkeys(["course", "courseCode"], (course.code, UNUSED_COURSE_CODE)),
        **dict.fromkeys(["year", "sessionYear"], ("2023/2024",)),
    }


async def create_content_values(factory, student):
    material = await factory.create_material(author=student)
    answer_key = await factory.create_answer_key(material)
    request = await create_request(factory, student)
    reply = await create_reply(factory, request, material_id=material.id)
    pending_material = await factory.create_material(author=student, status="pending")
    solution = await factory.create_solution(
        author=student, status="pending", request_id=request.id
    )
    replacement = await factory.create_answer_key(
        material, status="pending", replaces_id=answer_key.id
    )
    submissions = [material, pending_material, solution, answer_key, replacement]
    tickets = [
        await factory.save_row(
            CourseSuggestion(author_id=student.id, course_code=UNUSED_COURSE_CODE)
        ),
        await factory.save_row(Report(reporter_id=student.id, reply_id=reply.id, reason="Spam")),
    ]
    return {
        "solution_id": list_ids(solution),
        "answer_key_id": list_ids(answer_key, replacement),
        "item_id": list_ids(*submissions, *tickets),
        "targetId": list_ids(material, solution, request, reply, student),
        "file_key": [submission.document.file_key for submission in submissions],
        "token": [f"fake:1:{answer_key.product_id}:{student.id}"],
        **dict.fromkeys(["material_id", "materialId"], list_ids(material, pending_material)),
        **dict.fromkeys(["request_id", "requestId"], list_ids(request)),
    }


async def create_known_values(factory, student):
    return {
        "files": [build_pdf("A new paper")],
        "cursor": EDGE_CASE_CURSORS,
        **await create_account_values(factory, student),
        **await create_course_values(factory),
        **await create_content_values(factory, student),
    }
