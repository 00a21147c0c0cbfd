"""Creates committed rows with valid defaults. Keyword arguments override columns."""

import functools
import io
import uuid

from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import select

from pastwise.accounts.models import Role, User
from pastwise.accounts.tokens import issue_token
from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.models import (
    AnswerKey,
    Course,
    CourseCode,
    Department,
    Faculty,
    Material,
    Solution,
)
from pastwise.core.clock import get_current_time
from pastwise.storage.file_storage import generate_file_key
from pastwise.storage.models import Document, DocumentPage


@functools.cache
def build_pdf(*page_texts):
    """Return a PDF with one page per text. Equal texts give equal bytes."""
    output = io.BytesIO()
    canvas = Canvas(output, invariant=True)
    for page_text in page_texts:
        canvas.drawString(72, 720, page_text)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


class Factory:
    def __init__(self, session_factory, settings, file_storage):
        self.session_factory = session_factory
        self.settings = settings
        self.file_storage = file_storage

    async def save_row(self, row):
        async with self.session_factory.begin() as db_session:
            db_session.add(row)
            await db_session.flush()
            await db_session.refresh(row)
        return row

    async def find_row(self, model, **columns):
        async with self.session_factory() as db_session:
            return await db_session.scalar(select(model).filter_by(**columns))

    async def list_rows(self, model, **columns):
        async with self.session_factory() as db_session:
            return list(await db_session.scalars(select(model).filter_by(**columns)))

    async def find_or_create_row(self, model, **columns):
        return await self.find_row(model, **columns) or await self.save_row(model(**columns))

    async def create_user(self, **columns):
        defaults = {
            "email": f"{uuid.uuid4().hex}@example.com",
            "display_name": "Amaka Obi",
            "terms_accepted_at": get_current_time(),
            "terms_version": "2027-01-08",
        }
        return await self.save_row(User(**defaults | columns))

    async def create_moderator(self, **columns):
        return await self.create_user(role=Role.MODERATOR, **columns)

    async def create_headers(self, user=None):
        """Return the request headers of a new installation, signed in as `user` if given."""
        headers = {"X-Installation-Id": str(uuid.uuid4())}
        if user is not None:
            async with self.session_factory.begin() as db_session:
                token = await issue_token(db_session, self.settings, user)
            headers["Authorization"] = f"Bearer {token}"
        return headers

    async def create_course(
        self, code="CSC 201", faculty_name="Science", department_name="Computer Science", **columns
    ):
        faculty = await self.find_or_create_row(Faculty, name=faculty_name)
        department = await self.find_or_create_row(
            Department, name=department_name, faculty_id=faculty.id
        )
        defaults = {"title": "Data Structures", "level": 200, "department_id": department.id}
        course = await self.save_row(Course(code=code, **defaults | columns))
        for course_code in [course.code, *course.former_codes]:
            await self.save_row(
                CourseCode(lookup_key=get_lookup_key(course_code), course_id=course.id)
            )
        return course

    async def get_default_course(self):
        return await self.find_row(Course, code="CSC 201") or await self.create_course()

    def write_file(self, content, extension):
        file_key = generate_file_key(extension)
        path = self.file_storage.get_path(file_key)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        return file_key

    async def create_document(self, content=None, page_texts=(), **columns):
        """Store `content` as a processed PDF whose pages are searchable by `page_texts`."""
        content = content or build_pdf("Answer all questions.")
        file_key = self.write_file(content, "pdf")
        defaults = {
            "file_key": file_key,
            "original_file_key": file_key,
            "size_bytes": len(content),
            "page_count": len(page_texts) or 1,
        }
        document = await self.save_row(Document(**defaults | columns))
        for page_number, text in enumerate(page_texts, start=1):
            await self.save_row(
                DocumentPage(document_id=document.id, page_number=page_number, text=text)
            )
        return document

    async def create_submission(
        self, model, author=None, document=None, status="approved", **columns
    ):
        defaults = {
            "document_id": (document or await self.create_document()).id,
            "author_id": author and author.id,
            "is_imported": author is None,
            "status": status,
            "reject_reason": "The pages are blurred." if status == "rejected" else None,
        }
        return await self.save_row(model(**defaults | columns))

    async def create_material(self, course=None, **columns):
        course = course or await self.get_default_course()
        defaults = {"type": "past_question", "session_year": "2023/2024", "title": course.title}
        return await self.create_submission(Material, course_id=course.id, **defaults | columns)

    async def create_answer_key(self, material=None, **columns):
        material = material or await self.create_material()
        defaults = {"material_id": material.id, "price_naira": 500}
        return await self.create_submission(AnswerKey, **defaults | columns)

    async def create_solution(self, material=None, **columns):
        defaults = {
            "course_id": material.course_id if material else (await self.get_default_course()).id,
            "material_id": material and material.id,
            "session_year": material and material.session_year,
        }
        return await self.create_submission(Solution, **defaults | columns)
