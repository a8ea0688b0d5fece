import pytest
from pydantic import ValidationError
from sqlalchemy import make_url, select

from tests.stand_ins import build_settings
from waypost.core.database import create_engine
from waypost.core.settings import DatabaseSettings


@pytest.mark.parametrize(
    "override",
    [
        {"public_url": "http://waypost.example.com"},
        {"secret_key": "short"},
        {"smtp_url": "http://localhost"},
        {"storage_url": "ftp://localhost/files"},
    ],
    ids=str,
)
def test_unsafe_setting_is_refused(tmp_path, override):
    with pytest.raises(ValidationError, match=next(iter(override))):
        build_settings(database_url="postgresql:///waypost", storage_directory=tmp_path, **override)


async def test_database_url_accepts_sslmode(settings):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_engine(DatabaseSettings(database_url=url.render_as_string(hide_password=False)))

    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1
    await engine.dispose()
