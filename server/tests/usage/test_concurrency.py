import asyncio
from collections import Counter
from itertools import cycle

import httpx
import pytest

from dev.api_process import start_api_process
from dev.settings import create_settings


@pytest.fixture(scope="module")
def base_urls(database_url, tmp_path_factory):
    settings = create_settings(database_url, tmp_path_factory.mktemp("storage"))
    with start_api_process(settings) as first_api, start_api_process(settings) as second_api:
        yield [first_api.base_url, second_api.base_url]


async def open_materials_concurrently(factory, base_urls, header_sets):
    """Open one new material per header set, alternating processes, and count the statuses."""
    materials = [await factory.create_material() for _ in header_sets]
    async with httpx.AsyncClient(timeout=60, trust_env=False) as client:
        requests = [
            client.post(f"{url}/usage/open", headers=headers, json={"materialId": str(material.id)})
            for url, headers, material in zip(cycle(base_urls), header_sets, materials)
        ]
        return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_forty_opens_by_one_installation_grant_fifteen(factory, base_urls):
    header_sets = [await factory.create_headers()] * 40

    assert await open_materials_concurrently(factory, base_urls, header_sets) == {200: 15, 429: 25}


async def test_forty_opens_by_one_account_on_forty_installations_grant_fifteen(factory, base_urls):
    user = await factory.create_user()
    header_sets = [await factory.create_headers(user) for _ in range(40)]

    assert await open_materials_concurrently(factory, base_urls, header_sets) == {200: 15, 429: 25}
