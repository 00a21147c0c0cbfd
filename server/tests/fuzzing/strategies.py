"""Generates a request as `{location: {name: value}}`, valid or with odd values in it."""

import copy
import uuid

from hypothesis import strategies as st

from pastwise.core.pagination import encode_cursor
from tests.api_operations import OPENAPI_DOCUMENT

NIL_UUID = str(uuid.UUID(int=0))
ODD_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
ODD_VALUES = st.one_of(
    st.sampled_from(["", " ", "\x00", "CSC\x00201", "\ud800", "\r\n", "\u202e", "\u0301", "😀"]),
    st.sampled_from(["%", "\\", "'", '"', "a:* & !(", "{0}", "../..", "²⁰¹", "٢٠٢٣/٢٠٢٤"]),
    st.sampled_from(["a" * 5000, "ﷺ" * 40, "a " * 100, "9999/0000", "0000/0001", NIL_UUID]),
    st.sampled_from([0, -1, 2**31, 2**63, 10**400, 0.5, float("nan"), None, True, [], [[]], {}]),
    st.text(),
)
ODD_CURSORS = [
    encode_cursor(*prefix, odd_time, NIL_UUID)
    for prefix in ([], [0], [2**63])
    for odd_time in ODD_TIMES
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
    match schema:
        case {"$ref": reference}:
            component = OPENAPI_DOCUMENT["components"]["schemas"][reference.split("/")[-1]]
            return build_value_strategy(component, known_values)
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
    """`known_values` maps a parameter or field name to values that the database knows."""
    strategies = {}
    for location in ("path", "query", "header"):
        parameters = operation.list_parameters(location)
        strategies[location] = build_object_strategy(
            {parameter["name"]: parameter["schema"] for parameter in parameters},
            [parameter["name"] for parameter in parameters if parameter["required"]],
            known_values,
        )
    if operation.media_type:
        strategies["body"] = build_value_strategy(operation.body_schema, known_values)
    return st.fixed_dictionaries(strategies)


def list_fields(values):
    """Return `(dictionary, name)` for each field of `values`, nested ones included."""
    fields = []
    for name, value in values.items():
        fields.append((values, name))
        if isinstance(value, dict):
            fields += list_fields(value)
    return fields


@st.composite
def insert_odd_values(draw, valid_request):
    """Replace few fields, so that the others carry the request past validation."""
    request = copy.deepcopy(valid_request)
    fields = [field for values in request.values() for field in list_fields(values)]
    replacement_count = draw(st.sampled_from([0, 1, 1, 2])) if fields else 0
    for _ in range(replacement_count):
        values, name = draw(st.sampled_from(fields))
        values[name] = draw(ODD_VALUES)
    return request
