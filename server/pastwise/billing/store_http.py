"""HTTP calls to a store. Logs and errors omit URLs and bodies, which hold purchase tokens."""

from typing import Any, TypeVar

import httpx
import structlog
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from pastwise.billing.verifier import StoreUnavailableError

# A verification makes up to three calls, and the app's request times out after 20 seconds.
STORE_TIMEOUT_SECONDS = 6

logger = structlog.get_logger()

Body = TypeVar("Body", bound=BaseModel)


class StoreModel(BaseModel):
    """A store's camelCase JSON object. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


def report_outage(message: str) -> StoreUnavailableError:
    """Log a transient failure and return the error to raise."""
    logger.warning("store_outage", reason=message)
    return StoreUnavailableError(message)


def report_integration_error(message: str) -> StoreUnavailableError:
    """Log a failure that needs the operator and return the error to raise."""
    logger.error("store_integration_error", reason=message)
    return StoreUnavailableError(message)


def describe_response(response: httpx.Response) -> str:
    return f"{response.url.host} answered HTTP {response.status_code}"


async def send_request(
    http_client: httpx.AsyncClient, method: str, url: str, **options: Any
) -> httpx.Response:
    try:
        return await http_client.request(method, url, timeout=STORE_TIMEOUT_SECONDS, **options)
    except httpx.RequestError as error:
        message = f"request to {httpx.URL(url).host} failed with {type(error).__name__}"
        raise report_outage(message) from None


def parse_body(response: httpx.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError as error:
        locations = [detail["loc"] for detail in error.errors()]
        raise report_integration_error(
            f"{describe_response(response)} with an invalid {body_class.__name__} at {locations}"
        ) from None
