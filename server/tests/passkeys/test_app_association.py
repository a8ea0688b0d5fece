import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import ValidationError

from tests.stand_ins import MemoryMailer, build_settings
from waypost.app import create_app
from waypost.core.file_store import create_file_store
from waypost.passkeys.relying_party import list_allowed_origins

FINGERPRINT = ":".join(["FB"] * 32)


def build_production_settings(storage_directory):
    return build_settings(
        database_url="postgresql:///unused",
        storage_directory=storage_directory,
        public_url="https://waypost.example.com",
        passkey_origin_pattern=None,
    )


@pytest.fixture
def production_settings(monkeypatch, tmp_path):
    monkeypatch.setenv("IOS_APP_IDS", "ABCDE12345.com.waypost.field, ABCDE12345.com.example.app")
    monkeypatch.setenv("ANDROID_CERT_FINGERPRINTS", FINGERPRINT.lower())
    return build_production_settings(tmp_path)


@pytest.fixture
def client(production_settings):
    app = create_app(production_settings, MemoryMailer(), create_file_store(production_settings))
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


async def test_apple_association_lists_the_app_ids(client):
    response = await client.get("/.well-known/apple-app-site-association")

    expected_ids = ["ABCDE12345.com.waypost.field", "ABCDE12345.com.example.app"]
    assert response.json() == {"webcredentials": {"apps": expected_ids}}


async def test_asset_links_name_the_package_and_its_certificate(client):
    [link] = (await client.get("/.well-known/assetlinks.json")).json()

    assert "delegate_permission/common.get_login_creds" in link["relation"]
    assert link["target"] == {
        "namespace": "android_app",
        "package_name": "com.waypost.field",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_only_the_origins_of_the_apps_are_allowed(production_settings):
    origins = list_allowed_origins(production_settings, client_origin="http://localhost:3000")

    assert origins == ["https://waypost.example.com", f"android:apk-key-hash:{'-_v7' * 10}-_s"]


def test_malformed_fingerprint_is_refused(monkeypatch, tmp_path):
    monkeypatch.setenv("ANDROID_CERT_FINGERPRINTS", "FB:FB")

    with pytest.raises(ValidationError, match="android_cert_fingerprints"):
        build_production_settings(tmp_path)
