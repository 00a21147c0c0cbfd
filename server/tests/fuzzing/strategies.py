"""Generates a request as `{location: {name: value}}`, valid or with an edge case value."""

import uuid

from hypothesis import strategies as st

from pastwise.core.pagination import encode_cursor
from tests.api_operations import resolve_schema

NIL_UUID = str(uuid.UUID(int=0))
BOUNDARY_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
# PostgreSQL or its driver raises an error for each of these in some column type.
UNSTORABLE_VALUES = ["CSC\x00201", "\ud800", "a" * 5000, 2**63]
EDGE_CASE_VALUES = st.one_of(
    st.sampled_from(UNSTORABLE_VALUES),
    st.sampled_from(["", " ", "\x00", "\r\n", "\u202e", "\u0301", "😀"]),
    st.sampled_from(["%", "\\", "'", '"', "a:* & !(", "{0}", "../..", "²⁰¹", "٢٠٢٣/٢٠٢٤"]),
    st.sampled_from(["ﷺ" * 40, "a " * 100, "9999/0000", "0000/0001", NIL_UUID]),
    st.sampled_from([0, -1, 2**31, 10**400, 0.5, float("nan"), None, True, [], [[]], {}]),
    st.text(),
)
EDGE_CASE_CURSORS = [
    *(encode_cursor(boundary_time, NIL_UUID) for boundary_time in BOUNDARY_TIMES),
    *(encode_cursor(count, BOUNDARY_TIMES[0], NIL_UUID) for count in (0, 2**63)),
    *(encode_cursor(True, text) for text in ("%", "\x00")),
    *(encode_cursor(1, 0, text, True, NIL_UUID) for text in ("%", "\x00")),
]


def build_object_strategy(schemas_by_name, required_names, known_values):
    strategies = {
        name: st.sampled_from(known_values[name])
        if name in known_values
        else build_value_strategy(schema, known_values)
        for name, schema in schemas_by_name.items()
    }
    required_strategies = {name: strategies.pop(name) for name in required_names}
    return st.fixed_dictionaries(required_strategies, optional=strategies)


def build_value_strategy(schema, known_values):
    schema = resolve_schema(schema)
    match schema:
        case {"anyOf": [non_null_schema, {"type": "null"}]}:
            return build_value_strategy(non_null_schema, known_values)
        case {"properties": properties}:
            return build_object_strategy(properties, schema.get("required", []), known_values)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return st.uuids().map(str)
        case {"type": "integer"}:
            return st.integers(1, int(schema["maximum"]))
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "string"}:
            return st.just("Data structures")
    raise ValueError(f"no strategy for schema {schema}")


def build_valid_request_strategy(operation, known_values):
    """`known_values` maps a parameter or field name to values that exist in the database."""
    strategies = {}
    for location in ("path", "query", "header"):
        parameters = [item for item in operation.parameters if item["in"] == location]
        strategies[location] = build_object_strategy(
            {parameter["name"]: parameter["schema"] for parameter in parameters},
            [parameter["name"] for parameter in parameters if parameter["required"]],
            known_values,
        )
    if operation.media_type:
        strategies["body"] = build_value_strategy(operation.body_schema, known_values)
    return st.fixed_dictionaries(strategies)


def list_property_paths(schema, parent_path):
    paths = []
    for name, property_schema in resolve_schema(schema).get("properties", {}).items():
        paths += [(*parent_path, name), *list_property_paths(property_schema, (*parent_path, name))]
    return paths


def list_field_paths(operation):
    """Return the keys that lead to each field, such as `("body", "receipt", "token")`."""
    paths = [(parameter["in"], parameter["name"]) for parameter in operation.parameters]
    if operation.media_type:
        paths += list_property_paths(operation.body_schema, ("body",))
    return paths


def replace_field(values, field_path, value):
    name, *nested_path = field_path
    return values | {
        name: replace_field(values[name], nested_path, value) if nested_path else value
    }


def build_mutated_request_strategy(operation, known_values):
    """Replace at most one field, so that the other fields pass validation."""
    requests = build_valid_request_strategy(operation, known_values)
    if field_paths := list_field_paths(operation):
        return (
            st.builds(replace_field, requests, st.sampled_from(field_paths), EDGE_CASE_VALUES)
            | requests
        )
    return requests
