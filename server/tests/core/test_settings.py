import os
import subprocess
import sys
from unittest.mock import patch

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.api_process import build_environment
from pastwise.core.settings import Settings, load_settings

REQUIRED_NAMES = (
    "DATABASE_URL",
    "STORAGE_DIRECTORY",
    "JWT_SECRET",
    "SMTP_HOST",
    "SMTP_PORT",
    "MAIL_FROM",
    "UNIVERSITY_NAME",
    "UNIVERSITY_FORMER_NAME",
    "PARTNER_CENTRE_NAME",
    "OPERATOR_NAME",
    "OPERATOR_ADDRESS",
    "SUPPORT_EMAIL",
)
SECRET = "s3cr3t"


@pytest.fixture(autouse=True)
def environment(settings):
    with patch.dict(os.environ, build_environment(settings)) as environment:
        yield environment


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_is_named(environment, name):
    del environment[name]

    with pytest.raises(SystemExit) as error:
        load_settings(Settings)

    assert error.value.code == f"Invalid settings. {name}: Field required"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", SECRET),
        ("DATABASE_URL", f"mysql://pastwise:{SECRET}@localhost/pastwise"),
        ("DATABASE_URL", f"postgresql://pastwise:{SECRET}/pastwise"),
        ("DATABASE_URL", f"postgresql://pastwise:a@{SECRET}@localhost/pastwise"),
        ("DATABASE_URL", f"postgresql://pastwise:a/{SECRET}@localhost/pastwise"),
        ("DATABASE_URL", f"postgresql://pastwise:a%{SECRET}@localhost/pastwise"),
        ("SMTP_PASSWORD", SECRET),
        ("SMTP_USERNAME", SECRET),
        ("SMTP_PORT", "70000"),
        ("SMTP_SECURITY", "ssl"),
        ("MAIL_FROM", "Pastwise"),
        ("MAIL_FROM", "Pastwise, Ltd <no-reply@example.com>"),
        ("UNIVERSITY_NAME", ""),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, name, value):
    environment[name] = value

    with pytest.raises(SystemExit, match=name) as error:
        load_settings(Settings)

    assert SECRET not in error.value.code


@pytest.mark.parametrize(
    "database_url",
    [
        "postgres://pastwise:a%40b%2Fc@db.example.com:6432/pastwise?sslmode=verify-full",
        "postgresql:///pastwise?host=/var/run/postgresql",
        "postgresql://pastwise@[::1]/pastwise",
    ],
)
def test_database_url_is_accepted(environment, database_url):
    environment["DATABASE_URL"] = database_url

    assert load_settings(Settings).database_url == database_url


def test_aliases_are_split_and_trimmed(environment):
    environment["UNIVERSITY_ALIASES"] = " ZVU, Zuma Valley ,,"

    assert load_settings(Settings).university_aliases == ["ZVU", "Zuma Valley"]


def test_representation_omits_secrets(environment):
    environment["DATABASE_URL"] = f"postgresql://pastwise:{SECRET}@localhost/pastwise"
    environment.update(JWT_SECRET=SECRET * 6, SMTP_USERNAME="pastwise", SMTP_PASSWORD=SECRET)

    assert SECRET not in repr(load_settings(Settings))


def test_missing_setting_exits_with_the_code_that_uvicorn_does_not_restart(environment):
    del environment["JWT_SECRET"]

    result = subprocess.run([sys.executable, "-m", "pastwise.main"], capture_output=True, text=True)

    assert result.returncode == STARTUP_FAILURE
    assert "JWT_SECRET: Field required" in result.stderr
