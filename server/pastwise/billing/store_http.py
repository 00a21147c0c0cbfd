"""HTTP calls to a store. Logs and errors omit URLs and bodies, which hold purchase tokens."""

import uuid
from typing import Annotated, TypeVar

import httpx
import structlog
from pydantic import BaseModel, BeforeValidator, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from pastwise.billing.verifier import StoreUnavailableError

logger = structlog.get_logger()

Body = TypeVar("Body", bound=BaseModel)


def parse_account_id(value: object) -> uuid.UUID | None:
    """A value that is not a UUID names no user, so the purchase is unbound."""
    try:
        return uuid.UUID(str(value))
    except ValueError:
        return None


AccountId = Annotated[uuid.UUID | None, BeforeValidator(parse_account_id)]


class StoreModel(BaseModel):
    """A store's camelCase JSON object. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


def report_outage(message: str) -> StoreUnavailableError:
    """Log a transient failure and return the error to raise."""
    logger.warning("store_outage", reason=message)
    return StoreUnavailableError(message)


def report_integration_error(message: str) -> StoreUnavailableError:
    """Log a failure that requires operator action and return the error to raise."""
    logger.error("store_integration_error", reason=message)
    return StoreUnavailableError(message)


def describe_response(response: httpx.Response) -> str:
    return f"{response.url.host} returned HTTP {response.status_code}"


async def send_request(http_client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    try:
        return await http_client.send(request)
    except httpx.RequestError as error:
        message = f"request to {request.url.host} failed with {type(error).__name__}"
        raise report_outage(message) from None


def parse_body(response: httpx.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError as error:
        locations = [detail["loc"] for detail in error.errors()]
        raise report_integration_error(
            f"{describe_response(response)} with an invalid {body_class.__name__} at {locations}"
        ) from None
