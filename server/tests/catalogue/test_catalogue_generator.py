from benchmarks.catalogue_generator import generate_catalogue
from pastwise.catalogue.models import Material
from pastwise.storage.models import DocumentPage


async def test_generated_catalogue_has_four_distinct_pages_per_material(database_url, factory):
    generate_catalogue(database_url, material_count=40)

    assert len(await factory.list_rows(Material)) == 40
    assert len({page.text for page in await factory.list_rows(DocumentPage)}) == 160
