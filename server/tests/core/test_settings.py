import pytest
from pydantic import ValidationError

from tests.stand_ins import build_settings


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
