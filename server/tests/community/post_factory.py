"""Creates committed requests, replies and blocks, and users together with their headers."""

from dataclasses import dataclass

from pastwise.accounts.models import User
from pastwise.community.models import MaterialRequest, Reply, UserBlock


@dataclass(frozen=True)
class Caller:
    user: User
    headers: dict


async def create_caller(factory, **columns):
    user = await factory.create_user(**columns)
    return Caller(user, await factory.create_headers(user))


async def create_request(factory, author=None, course=None, **columns):
    defaults = {
        "author_id": (author or await factory.create_user()).id,
        "course_id": (course or await factory.get_default_course()).id,
        "type": "past_question",
        "session_year": "2022/2023",
        "body": "Does anyone have this paper?",
    }
    return await factory.save_row(MaterialRequest(**defaults | columns))


async def create_reply(factory, material_request=None, author=None, **columns):
    defaults = {
        "request_id": (material_request or await create_request(factory)).id,
        "author_id": (author or await factory.create_user()).id,
        "body": "I have it.",
    }
    return await factory.save_row(Reply(**defaults | columns))


async def create_block(factory, blocker, blocked_user):
    return await factory.save_row(UserBlock(blocker_id=blocker.id, blocked_id=blocked_user.id))
