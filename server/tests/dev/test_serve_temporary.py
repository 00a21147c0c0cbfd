import os
import subprocess
import sys
import uuid

import httpx

from dev.api_process import SERVER_DIRECTORY, wait_for_listening_port
from dev.database import connect_to_server


def fetch_values(query, parameter):
    with connect_to_server() as connection:
        return {value for (value,) in connection.execute(query, [parameter])}


def test_sigterm_deletes_the_database_and_the_storage_directory(tmp_path):
    application_name = uuid.uuid4().hex
    log_path = tmp_path / "api.log"
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", "dev.serve_temporary", "--port", "0"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"TMPDIR": str(tmp_path), "PGAPPNAME": application_name},
            stderr=log_file,
        ) as process,
    ):
        try:
            port = wait_for_listening_port(process, log_path)
            httpx.get(f"http://127.0.0.1:{port}/faculties", trust_env=False).raise_for_status()
            [database_name] = fetch_values(
                "SELECT datname FROM pg_stat_activity WHERE application_name = %s", application_name
            )
        finally:
            process.terminate()

    assert not fetch_values("SELECT datname FROM pg_database WHERE datname = %s", database_name)
    assert list(tmp_path.iterdir()) == [log_path]
