import ast
from importlib.util import resolve_name

import pytest

from dev.api_process import SERVER_DIRECTORY

SOURCE_DIRECTORY = SERVER_DIRECTORY / "pastwise"
PACKAGE_ORDER = (
    "core",
    "storage",
    "accounts",
    "catalogue",
    "billing",
    "usage",
    "community",
    "uploads",
    "moderation",
    "files",
    "privacy",
)


def list_imported_names(directory):
    """Return the dotted name of everything that the modules under `directory` import."""
    names = set()
    for path in directory.rglob("*.py"):
        package = ".".join(path.parent.relative_to(SERVER_DIRECTORY).parts)
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import):
                names.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                module = resolve_name("." * node.level + (node.module or ""), package)
                names.update(f"{module}.{alias.name}" for alias in node.names)
    return names


def test_order_lists_every_package():
    packages = {path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")}

    assert packages == {*PACKAGE_ORDER, "migrations"}


@pytest.mark.parametrize("package", PACKAGE_ORDER)
def test_package_imports_only_earlier_packages(package):
    allowed_packages = set(PACKAGE_ORDER[: PACKAGE_ORDER.index(package) + 1])

    names = list_imported_names(SOURCE_DIRECTORY / package)

    imported_packages = {name.split(".")[1] for name in names if name.startswith("pastwise.")}
    assert imported_packages <= allowed_packages


def test_release_package_imports_no_development_code():
    top_level_names = {name.split(".")[0] for name in list_imported_names(SOURCE_DIRECTORY)}

    assert top_level_names & {"dev", "tests", "benchmarks"} == set()
