import json

import pytest
import respx
import time_machine
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from sqlalchemy import delete

from pastwise.accounts.models import User
from pastwise.billing.jobs import create_jobs
from pastwise.billing.stores import create_store_verifiers
from tests.billing.app_store_mock import BUNDLE_ID, AppStoreMock
from tests.billing.certificate_chain import CertificateChain
from tests.billing.constants import CURRENT_TIME
from tests.billing.google_play_mock import PACKAGE_NAME, SERVICE_ACCOUNT_KEY, GooglePlayMock
from tests.responses import get_error


class BillingClient:
    """Calls the billing endpoints as one signed-in user."""

    def __init__(self, client, user, headers):
        self.client = client
        self.user = user
        self.headers = headers

    async def post_receipt(self, receipt):
        return await self.client.post(
            "/entitlements/verify", json={"receipt": receipt}, headers=self.headers
        )

    async def verify_receipt(self, receipt):
        """Return the result of a 200, or the status and code of an error."""
        response = await self.post_receipt(receipt)
        if response.is_success:
            return response.json()["result"]
        return get_error(response)

    async def list_entitlements(self):
        response = await self.client.get("/entitlements", headers=self.headers)
        return response.raise_for_status().json()["items"]

    async def list_states(self):
        return [item["state"] for item in await self.list_entitlements()]


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(CURRENT_TIME, tick=False) as clock:
        yield clock


@pytest.fixture(autouse=True)
def store_router():
    """Intercepts every outgoing httpx request, and fails one that has no mocked route."""
    with respx.mock(assert_all_called=False, assert_all_mocked=True) as router:
        yield router


@pytest.fixture
def chain(request):
    return CertificateChain(**getattr(request, "param", {}))


@pytest.fixture
def google_play(store_router):
    return GooglePlayMock(store_router)


@pytest.fixture
def app_store(store_router, chain):
    return AppStoreMock(store_router, chain)


@pytest.fixture
def app_store_api_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def store_environment(monkeypatch, tmp_path, app_store_api_key):
    service_account = {
        "client_email": "billing@example.iam.gserviceaccount.com",
        "private_key_id": "google-key-id",
        "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
    }
    (tmp_path / "google.json").write_text(json.dumps(service_account))
    (tmp_path / "apple.p8").write_text(encode_private_key(app_store_api_key))
    environment = {
        "GOOGLE_PLAY_PACKAGE_NAME": PACKAGE_NAME,
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": str(tmp_path / "google.json"),
        "APP_STORE_BUNDLE_ID": BUNDLE_ID,
        "APP_STORE_ISSUER_ID": "apple-issuer-id",
        "APP_STORE_KEY_ID": "apple-key-id",
        "APP_STORE_PRIVATE_KEY_FILE": str(tmp_path / "apple.p8"),
        "STORE_TESTER_EMAILS": "reviewer@example.com, Tester@Example.com",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return environment


@pytest.fixture
def store_verifiers(store_environment, chain, google_play):
    """The release's verifiers, with the generated root certificate in place of Apple's."""
    store_verifiers = create_store_verifiers()
    store_verifiers["app_store"].root_certificate = chain.root
    return store_verifiers


@pytest.fixture
def create_student(client, factory):
    async def create_billing_client(**columns):
        user = await factory.create_user(**columns)
        return BillingClient(client, user, await factory.create_headers(user))

    return create_billing_client


@pytest.fixture
async def student(create_student):
    return await create_student()


@pytest.fixture
async def answer_key(factory):
    return await factory.create_answer_key()


@pytest.fixture
def delete_user(session_factory):
    async def delete_user_row(user):
        async with session_factory.begin() as db_session:
            await db_session.execute(delete(User).filter_by(id=user.id))

    return delete_user_row


@pytest.fixture
def run_jobs(session_factory, store_verifiers):
    async def run_billing_jobs():
        for job in create_jobs(store_verifiers):
            await job.run(session_factory)

    return run_billing_jobs
