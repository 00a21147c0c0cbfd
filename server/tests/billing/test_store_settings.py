import pytest

from pastwise.billing.stores import create_store_verifiers
from tests.billing.constants import PLUS_PRODUCT_ID


def test_store_without_settings_has_no_verifier(store_environment, monkeypatch):
    monkeypatch.delenv("GOOGLE_PLAY_PACKAGE_NAME")
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", "")

    assert list(create_store_verifiers()) == ["app_store"]


async def test_store_without_a_verifier_returns_503(app, student, google_play):
    app.state.store_verifiers = {}

    result = await student.verify_receipt(google_play.set_subscription())

    assert result == (503, "store_unavailable")


@pytest.mark.parametrize("name", ["GOOGLE_PLAY_PACKAGE_NAME", "APP_STORE_KEY_ID"])
def test_incomplete_settings_stop_start_up(store_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_store_verifiers()


@pytest.mark.parametrize("name", ["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", "APP_STORE_PRIVATE_KEY_FILE"])
@pytest.mark.parametrize("file_name", ["absent", "invalid"])
def test_unusable_credential_file_stops_start_up(
    store_environment, monkeypatch, tmp_path, name, file_name
):
    (tmp_path / "invalid").write_text("not a key")
    monkeypatch.setenv(name, str(tmp_path / file_name))

    with pytest.raises(SystemExit, match=name):
        create_store_verifiers()


@pytest.mark.parametrize("store", ["google_play", "app_store"])
async def test_release_verifiers_reject_a_fake_receipt(student, store_router, store):
    store_router.get(host="androidpublisher.googleapis.com").respond(400)
    token = f"fake:1:{PLUS_PRODUCT_ID}:{student.user.id}"
    receipt = {"store": store, "productId": PLUS_PRODUCT_ID, "token": token}

    assert await student.verify_receipt(receipt) == (422, "invalid_receipt")


async def test_release_verifier_trusts_only_apples_root(app, student, app_store):
    app.state.store_verifiers = create_store_verifiers()

    assert await student.verify_receipt(app_store.set_subscription()) == (422, "invalid_receipt")
