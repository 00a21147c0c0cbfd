import html

import pytest


async def fetch_paragraphs(client, slug):
    document = (await client.get(f"/legal/{slug}")).json()
    return [paragraph for section in document["sections"] for paragraph in section["paragraphs"]]


@pytest.mark.parametrize("slug", ["terms", "privacy"])
async def test_web_page_has_every_paragraph_that_the_app_shows(client, slug):
    paragraphs = await fetch_paragraphs(client, slug)

    page_text = html.unescape((await client.get(f"/{slug}")).text)

    assert {paragraph in page_text for paragraph in paragraphs} == {True}


@pytest.mark.parametrize(
    "expected_text",
    [
        "Pastwise Learning Ltd runs Pastwise and is the data controller",
        "12 Campus Road, Zuma, Niger State",
        "support@pastwise.example",
        "lawful basis",
        "hosting provider",
        "reading records after 90 days",
        "export a copy of your data",
        "complain to the Nigeria Data Protection Commission",
        "automated decisions",
    ],
)
async def test_privacy_notice_has_the_information_of_section_27(client, expected_text):
    assert expected_text in " ".join(await fetch_paragraphs(client, "privacy"))


async def test_settings_are_escaped_in_web_pages(client, settings):
    settings.operator_name = "<b>{Obi} & Sons</b>"

    page_text = (await client.get("/privacy")).text

    assert "&lt;b&gt;{Obi} &amp; Sons&lt;/b&gt;" in page_text
    assert "<b>" not in page_text


async def test_unknown_slug_returns_422(client):
    assert (await client.get("/legal/cookies")).status_code == 422
