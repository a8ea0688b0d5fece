from io import BytesIO

import pytest

from tests.media_uploads import build_jpeg
from waypost.core.images import decode_image


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2048, 1536), (480, 360)), ((4000, 1), (480, 1)), ((64, 48), (64, 48))],
)
def test_reduces_a_jpeg_to_max_dimension(size, expected_size):
    assert decode_image(BytesIO(build_jpeg(size)), max_dimension=480).size == expected_size
