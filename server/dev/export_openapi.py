"""Prints the OpenAPI document of the release API: `python -m dev.export_openapi`."""

import json

from dev.mailer import ConsoleMailer
from dev.settings import load_dev_settings
from pastwise.application import create_app

if __name__ == "__main__":
    app = create_app(load_dev_settings(), ConsoleMailer(), store_verifiers={})
    print(json.dumps(app.openapi(), indent=2))
