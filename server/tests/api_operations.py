"""The operations that openapi.json describes."""

import json
from dataclasses import dataclass

from dev.api_process import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]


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
        return resolve_schema(self.definition["requestBody"]["content"][self.media_type]["schema"])

    @property
    def parameters(self):
        return self.definition.get("parameters", [])


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
