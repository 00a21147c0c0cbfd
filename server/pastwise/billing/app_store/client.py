"""Authenticated calls to the App Store Server API."""

from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt

from pastwise.billing.app_store.schemas import Environment, ErrorBody
from pastwise.billing.settings import AppStoreSettings
from pastwise.billing.store_http import (
    describe_response,
    parse_body,
    report_integration_error,
    report_outage,
    send_request,
)
from pastwise.billing.verifier import InvalidReceiptError, StoreUnavailableError
from pastwise.core.clock import get_current_time
from pastwise.core.errors import ApiError

BASE_URLS = {
    Environment.PRODUCTION: "https://api.storekit.apple.com/inApps/v1",
    Environment.SANDBOX: "https://api.storekit-sandbox.apple.com/inApps/v1",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)
INVALID_RECEIPT_ERROR_CODES = (4000006, 4000008, 4040001, 4040005, 4040010)
# Apple marks these as retryable, although their HTTP status is 404.
RETRYABLE_ERROR_CODES = (4040002, 4040004, 4040006)


def convert_error_response(response: httpx.Response) -> ApiError:
    description = describe_response(response)
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return report_outage(description)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        return report_integration_error(f"{description}; check the In-App Purchase key")
    error_code = parse_body(response, ErrorBody).error_code
    description = f"{description} with errorCode {error_code}"
    if error_code in INVALID_RECEIPT_ERROR_CODES:
        return InvalidReceiptError(f"token is not a purchase of this app: {description}")
    if error_code in RETRYABLE_ERROR_CODES:
        return report_outage(description)
    return report_integration_error(description)


class AppStoreClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: AppStoreSettings) -> None:
        self.http_client = http_client
        self.settings = settings
        # Apple's Retry-After is an absolute time in epoch milliseconds, not a delay.
        self.retry_after_ms = dict.fromkeys(Environment, 0)

    async def fetch_resource(self, environment: Environment, path: str) -> httpx.Response:
        """Return a 2xx response. After a 429, send nothing until its Retry-After time."""
        if get_current_time().timestamp() * 1000 < self.retry_after_ms[environment]:
            raise StoreUnavailableError(f"the App Store's {environment} rate limit is exceeded")
        headers = {"Authorization": f"Bearer {self.sign_api_token()}"}
        url = f"{BASE_URLS[environment]}/{path}"
        request = self.http_client.build_request("GET", url, headers=headers)
        response = await send_request(self.http_client, request)
        retry_after = response.headers.get("Retry-After", "")
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS and retry_after.isdecimal():
            self.retry_after_ms[environment] = int(retry_after)
        if not response.is_success:
            raise convert_error_response(response)
        return response

    def sign_api_token(self) -> str:
        issue_time = get_current_time()
        claims = {
            "iss": self.settings.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self.settings.bundle_id,
            "iat": issue_time,
            "exp": issue_time + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.settings.private_key, "ES256", {"kid": self.settings.key_id})
