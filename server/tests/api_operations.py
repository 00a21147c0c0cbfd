"""The operations that openapi.json describes."""

import json
from dataclasses import dataclass

from dev.api_process import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", {})), None)

    @property
    def body_schema(self):
        return self.definition["requestBody"]["content"][self.media_type]["schema"]

    def list_parameters(self, location):
        parameters = self.definition.get("parameters", [])
        return [parameter for parameter in parameters if parameter["in"] == location]


def list_operations(openapi_document):
    return [
        Operation(method.upper(), path, definition)
        for path, definitions in openapi_document["paths"].items()
        for method, definition in definitions.items()
    ]


OPERATIONS = list_operations(OPENAPI_DOCUMENT)
