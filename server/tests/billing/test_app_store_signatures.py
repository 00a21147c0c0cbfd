import jwt
import pytest
from cryptography.hazmat.primitives import hashes
from hypothesis import given
from hypothesis import strategies as st

from pastwise.billing.app_store.schemas import Transaction
from pastwise.billing.app_store.signed_data import (
    load_apple_root_certificate,
    verify_signed_payload,
)
from pastwise.billing.verifier import InvalidReceiptError
from tests.billing.app_store_mock import build_transaction, convert_to_milliseconds
from tests.billing.certificate_chain import CertificateChain
from tests.billing.constants import PAST_TIME

INVALID_RECEIPT = (422, "invalid_receipt")
UNTRUSTED_CHAIN = CertificateChain()


@pytest.fixture
def transaction(answer_key):
    return build_transaction(answer_key.product_id)


@pytest.fixture
def verify_token(student, app_store, answer_key):
    """Post a token for a purchase that the store confirms, so only the token can be invalid."""
    receipt = app_store.set_product(answer_key.product_id)
    return lambda token: student.verify_receipt(receipt | {"token": token})


def test_pinned_root_is_apple_root_ca_g3():
    fingerprint = load_apple_root_certificate().fingerprint(hashes.SHA256())

    assert fingerprint.hex() == "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


async def test_valid_signature_is_accepted(verify_token, chain, transaction):
    assert await verify_token(chain.sign_payload(transaction)) == "granted"


async def test_two_certificates_are_rejected(verify_token, chain, transaction):
    token = chain.sign_payload(transaction, [chain.leaf, chain.intermediate])

    assert await verify_token(token) == INVALID_RECEIPT


@pytest.mark.parametrize("untrusted_count", [1, 2, 3])
async def test_certificates_from_an_untrusted_root_are_rejected(
    verify_token, chain, transaction, untrusted_count
):
    trusted = [chain.leaf, chain.intermediate, chain.root]
    untrusted = [UNTRUSTED_CHAIN.leaf, UNTRUSTED_CHAIN.intermediate, UNTRUSTED_CHAIN.root]
    certificates = untrusted[:untrusted_count] + trusted[untrusted_count:]

    result = await verify_token(UNTRUSTED_CHAIN.sign_payload(transaction, certificates))

    assert result == INVALID_RECEIPT


@pytest.mark.parametrize(
    "chain",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"is_intermediate_ca": False},
        {"expired_subject": "leaf"},
        {"expired_subject": "intermediate"},
        {"expired_subject": "root"},
    ],
    indirect=True,
    ids=str,
)
async def test_invalid_certificate_is_rejected(verify_token, chain, transaction):
    assert await verify_token(chain.sign_payload(transaction)) == INVALID_RECEIPT


def test_certificate_validity_is_evaluated_at_signed_date():
    chain = CertificateChain(expired_subject="leaf")
    transaction = build_transaction("key_1", signedDate=convert_to_milliseconds(PAST_TIME))

    payload = verify_signed_payload(chain.sign_payload(transaction), Transaction, chain.root)

    assert payload.product_id == "key_1"


async def test_altered_payload_is_rejected(verify_token, chain, transaction):
    header, _, signature = chain.sign_payload(transaction | {"productId": "other"}).split(".")
    _, altered_payload, _ = chain.sign_payload(transaction).split(".")

    assert await verify_token(f"{header}.{altered_payload}.{signature}") == INVALID_RECEIPT


async def test_unsigned_token_is_rejected(verify_token, chain, transaction):
    x5c = jwt.get_unverified_header(chain.sign_payload(transaction))["x5c"]

    assert (
        await verify_token(jwt.encode(transaction, None, "none", {"x5c": x5c})) == INVALID_RECEIPT
    )


async def test_bare_transaction_id_is_rejected(verify_token):
    assert await verify_token("1000") == INVALID_RECEIPT


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.example.other"}, {"environment": "Xcode"}, {"environment": "LocalTesting"}],
    ids=str,
)
async def test_transaction_of_another_app_or_environment_is_rejected(
    verify_token, chain, transaction, fields
):
    assert await verify_token(chain.sign_payload(transaction | fields)) == INVALID_RECEIPT


async def test_store_reply_from_another_environment_is_rejected(student, app_store):
    receipt = app_store.set_subscription(renewal_fields={"environment": "Sandbox"})

    assert await student.verify_receipt(receipt) == INVALID_RECEIPT


@given(
    x5c=st.none() | st.text() | st.lists(st.text() | st.integers(), min_size=3, max_size=3),
    signed_date=st.integers() | st.text() | st.datetimes().map(str),
)
def test_malformed_header_or_date_raises_invalid_receipt(x5c, signed_date):
    transaction = build_transaction("key_1", signedDate=signed_date)
    token = jwt.encode(transaction, UNTRUSTED_CHAIN.private_keys["leaf"], "ES256", {"x5c": x5c})

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(token, Transaction, UNTRUSTED_CHAIN.root)
