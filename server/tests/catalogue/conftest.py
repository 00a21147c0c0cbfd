import uuid

import pytest


@pytest.fixture
def fetch_all_items(client):
    """Follow `nextCursor` and return the items of every page."""

    async def fetch_items(path, **parameters):
        items = []
        while True:
            page = (await client.get(path, params=parameters)).raise_for_status().json()
            items += page["items"]
            if page["nextCursor"] is None:
                return items
            parameters["cursor"] = page["nextCursor"]

    return fetch_items


@pytest.fixture
def search_ids(fetch_all_items):
    async def search_material_ids(query="", **parameters):
        items = await fetch_all_items("/materials", q=query, **parameters)
        return [uuid.UUID(item["id"]) for item in items]

    return search_material_ids


@pytest.fixture
def create_paper(factory):
    """Create a material whose pages have the given texts."""

    async def create_material(*page_texts, **columns):
        document = await factory.create_document(page_texts=page_texts)
        return await factory.create_material(document=document, **columns)

    return create_material


@pytest.fixture
def create_course_material(factory):
    """Create a course with one material, and return the material."""

    async def create_material(code, title="Data Structures", **course_columns):
        course = await factory.create_course(code, title=title, **course_columns)
        return await factory.create_material(course, title="Paper")

    return create_material
