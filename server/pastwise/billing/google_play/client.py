"""Authenticated calls to the purchase resources of the Google Play Developer API."""

from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import AliasPath, BaseModel, Field

from pastwise.billing.settings import GooglePlaySettings
from pastwise.billing.store_http import (
    describe_response,
    parse_body,
    report_integration_error,
    report_outage,
    send_request,
)
from pastwise.billing.verifier import InvalidReceiptError, ReceiptGoneError
from pastwise.core.clock import get_current_time
from pastwise.core.errors import ApiError

TOKEN_URL = "https://oauth2.googleapis.com/token"
APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_REFRESH_MARGIN = timedelta(minutes=5)
RATE_LIMIT_REASONS = ("rateLimitExceeded", "userRateLimitExceeded")


class TokenBody(BaseModel):
    access_token: str
    expires_in: timedelta


class ErrorBody(BaseModel):
    reason: str | None = Field(None, validation_alias=AliasPath("error", "errors", 0, "reason"))


def is_authorization_failure(response: httpx.Response) -> bool:
    if response.status_code == HTTPStatus.FORBIDDEN:
        return parse_body(response, ErrorBody).reason not in RATE_LIMIT_REASONS
    return response.status_code == HTTPStatus.UNAUTHORIZED


def convert_error_response(response: httpx.Response) -> ApiError:
    description = describe_response(response)
    if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
        return InvalidReceiptError(f"token is not a purchase of this app: {description}")
    if response.status_code == HTTPStatus.GONE:
        return ReceiptGoneError(f"token is no longer valid: {description}")
    if is_authorization_failure(response):
        return report_integration_error(f"{description}; check the service account's permissions")
    return report_outage(description)


class GooglePlayClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: GooglePlaySettings) -> None:
        self.http_client = http_client
        self.base_url = f"{APPLICATIONS_URL}/{settings.package_name}/purchases"
        self.service_account = settings.service_account
        self.access_token: str | None = None
        self.token_refresh_time = get_current_time()

    async def fetch_resource(
        self, path: str, parameters: dict[str, str] | None = None
    ) -> httpx.Response:
        url = f"{self.base_url}/{path}"
        return await self.call_api(self.http_client.build_request("GET", url, params=parameters))

    async def post_action(self, path: str) -> None:
        url = f"{self.base_url}/{path}"
        await self.call_api(self.http_client.build_request("POST", url, json={}))

    async def call_api(self, request: httpx.Request) -> httpx.Response:
        """Return a 2xx response. An access token that Google refuses is refreshed once."""
        if self.access_token is None or get_current_time() >= self.token_refresh_time:
            await self.refresh_access_token()
        response = await self.send_authorized_request(request)
        if is_authorization_failure(response):
            await self.refresh_access_token()
            response = await self.send_authorized_request(request)
        if not response.is_success:
            raise convert_error_response(response)
        return response

    async def send_authorized_request(self, request: httpx.Request) -> httpx.Response:
        request.headers["Authorization"] = f"Bearer {self.access_token}"
        return await send_request(self.http_client, request)

    async def refresh_access_token(self) -> None:
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": self.sign_assertion()}
        request = self.http_client.build_request("POST", TOKEN_URL, data=form)
        response = await send_request(self.http_client, request)
        is_retryable = response.is_server_error or response.status_code in (
            HTTPStatus.REQUEST_TIMEOUT,
            HTTPStatus.TOO_MANY_REQUESTS,
        )
        if is_retryable:
            raise report_outage(describe_response(response))
        if not response.is_success:
            raise report_integration_error(
                f"{describe_response(response)}; check the service account's key and the clock"
            )
        body = parse_body(response, TokenBody)
        self.access_token = body.access_token
        self.token_refresh_time = get_current_time() + body.expires_in - TOKEN_REFRESH_MARGIN

    def sign_assertion(self) -> str:
        issue_time = get_current_time()
        claims = {
            "iss": self.service_account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": TOKEN_URL,
            "iat": issue_time,
            "exp": issue_time + ASSERTION_LIFETIME,
        }
        headers = {"kid": self.service_account.private_key_id}
        return jwt.encode(claims, self.service_account.private_key, "RS256", headers)
