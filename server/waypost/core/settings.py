"""Server settings, read from environment variables."""

import re
from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "[::1]"})

AppleAppId = Annotated[str, Field(pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")]
CertificateFingerprint = Annotated[str, Field(pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and operator commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://", repr=False)

    def get_driver_url(self) -> URL:
        url = make_url(self.database_url)
        # asyncpg's name for PostgreSQL's standard `sslmode` parameter is `ssl`.
        query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
        return url.set(drivername="postgresql+asyncpg", query=query)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    smtp_url: AnyUrl = Field(repr=False)
    mail_from: str
    storage_url: AnyUrl

    # The apps that may use this server's passkeys. Each variable is a comma-separated list.
    ios_app_ids: Annotated[list[AppleAppId], NoDecode] = []
    android_package_names: Annotated[list[str], NoDecode] = ["com.waypost.field"]
    android_cert_fingerprints: Annotated[list[CertificateFingerprint], NoDecode] = []
    # Matches the web origins that may use them too.
    passkey_origin_pattern: re.Pattern[str] | None = None

    @field_validator(
        "ios_app_ids", "android_package_names", "android_cert_fingerprints", mode="before"
    )
    @classmethod
    def split_list(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"PUBLIC_URL must use https for non-loopback host={url.host}")
        return url

    @field_validator("smtp_url")
    @classmethod
    def require_smtp_scheme(cls, url: AnyUrl) -> AnyUrl:
        if url.scheme not in {"smtp", "smtps"}:
            raise ValueError(f"SMTP_URL scheme={url.scheme} is neither smtp nor smtps")
        return url

    @field_validator("storage_url")
    @classmethod
    def require_storage_scheme(cls, url: AnyUrl) -> AnyUrl:
        if url.scheme not in {"file", "s3"}:
            raise ValueError(f"STORAGE_URL scheme={url.scheme} is neither file nor s3")
        return url
