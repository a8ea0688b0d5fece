import math
from functools import cache
from random import Random

from PIL import Image
from PIL.ImageDraw import Draw

from waypost.core.images import encode_png

SIZE = (1800, 720)
BASELINE = 440
SLANT = 0.35
STEPS_PER_LETTER = 40
INK_COLOR = "#1B2A55"


def get_loop_height(letter: str) -> int:
    if letter.isupper():
        return 280
    if letter in "gjpqy":
        return -150
    return 190 if letter in "bdfhklt" else 70


def trace_word(
    random: Random, word: str, *, left: float, pitch: float
) -> list[tuple[float, float]]:
    """Each letter is one loop of a cycloid, which resembles cursive writing."""
    points = []
    for index, letter in enumerate(word):
        height = get_loop_height(letter) * random.uniform(0.75, 1.2)
        loop_width = pitch * (0.9 if letter.isupper() else random.uniform(0.05, 0.45))
        for step in range(STEPS_PER_LETTER):
            progress = step / STEPS_PER_LETTER
            rise = height * (1 - math.cos(progress * math.tau)) / 2
            x = left + (index + progress) * pitch + loop_width * math.sin(progress * math.tau)
            points.append((x + rise * SLANT, BASELINE - rise - x * 0.03))
    return points


@cache
def generate_signature(name: str) -> bytes:
    random = Random(name)
    image = Image.new("RGB", SIZE, "white")
    draw = Draw(image)
    pitch = 1350 / len(name)
    left = 200
    for word in name.split():
        draw.line(trace_word(random, word, left=left, pitch=pitch), INK_COLOR, 9, "curve")
        left += (len(word) + 1) * pitch

    underline = [(x, 590 - x * 0.05 - 45 * math.sin(x / 520)) for x in range(260, 1620, 20)]
    draw.line(underline, INK_COLOR, 7, "curve")
    return encode_png(image.reduce(2))
