"""The WebAuthn relying party: its id, and the apps and origins that may act for it."""

from webauthn.helpers import bytes_to_base64url

from waypost.core.settings import Settings
from waypost.passkeys.schemas import AndroidAssetLink, AndroidAssetTarget


def get_relying_party_id(settings: Settings) -> str:
    return str(settings.public_url.host)


def build_android_origin(fingerprint: str) -> str:
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


def list_allowed_origins(settings: Settings, *, client_origin: str) -> list[str]:
    """iOS reports the relying party's HTTPS origin, and Android the app's signing certificate."""
    origins = [
        f"https://{get_relying_party_id(settings)}",
        *map(build_android_origin, settings.android_cert_fingerprints),
    ]
    pattern = settings.passkey_origin_pattern
    if pattern and pattern.fullmatch(client_origin):
        origins.append(client_origin)
    return origins


def build_asset_links(settings: Settings) -> list[AndroidAssetLink]:
    fingerprints = [fingerprint.upper() for fingerprint in settings.android_cert_fingerprints]
    if not fingerprints:
        return []
    return [
        AndroidAssetLink(
            target=AndroidAssetTarget(package_name=name, sha256_cert_fingerprints=fingerprints)
        )
        for name in settings.android_package_names
    ]
