from zipfile import ZipFile

from hatchling.build import build_wheel

from dev.api_process import SERVER_DIRECTORY


def test_wheel_contains_every_package_file_and_nothing_else(tmp_path, monkeypatch):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "pastwise").rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }
    monkeypatch.chdir(SERVER_DIRECTORY)

    with ZipFile(tmp_path / build_wheel(str(tmp_path))) as wheel:
        names = {name for name in wheel.namelist() if ".dist-info/" not in name}

    assert names == expected_names
