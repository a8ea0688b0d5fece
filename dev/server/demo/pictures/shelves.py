from functools import cache
from random import Random

from PIL.ImageDraw import Draw, ImageDraw

from dev.server.demo.pictures.canvas import (
    HEIGHT,
    WIDTH,
    Photo,
    create_gradient,
    encode_photo,
    load_font,
    scale_color,
)

SHELF_HEIGHT = 385
LABEL_COLOR = "#FBF6EA"
PACK_COLORS = ["#D9503F", "#EFA32B", "#3F9461", "#2F7FC1", "#7B54A3", "#1F8C8C", "#E2762D"]

Box = tuple[int, int, int, int]


def draw_pack(draw: ImageDraw, box: Box, color: str, name: str, *, radius: int) -> None:
    left, top, right, bottom = box
    center_x, center_y = (left + right) // 2, (top + bottom) // 2
    draw.rounded_rectangle((left + 9, top + 9, right + 9, bottom), radius, "#00000055")
    draw.rounded_rectangle(box, radius, color)
    draw.rectangle((left, center_y - 32, right, center_y + 32), LABEL_COLOR)
    draw.text((center_x, center_y - 6), name, scale_color(color, 0.7), load_font(21), "mm")
    draw.line((center_x - 20, center_y + 16, center_x + 20, center_y + 16), color, 3)
    draw.rounded_rectangle((left + 6, top + 12, left + 14, bottom - 12), 4, "#FFFFFF45")
    draw.rounded_rectangle((right - 14, top + 8, right, bottom - 4), 7, "#00000022")


def draw_bottle(draw: ImageDraw, box: Box, color: str, name: str) -> None:
    left, top, right, bottom = box
    center_x = (left + right) // 2
    neck = [(center_x - 14, top + 20), (center_x + 14, top + 20)]
    draw.polygon([*neck, (right - 2, top + 98), (left + 2, top + 98)], color)
    draw.rounded_rectangle((center_x - 18, top, center_x + 18, top + 24), 5, LABEL_COLOR)
    draw_pack(draw, (left, top + 85, right, bottom), color, name, radius=20)


def draw_jar(draw: ImageDraw, box: Box, color: str, name: str) -> None:
    left, top, right, bottom = box
    draw_pack(draw, (left, top + 24, right, bottom), color, name, radius=22)
    draw.rounded_rectangle((left + 8, top, right - 8, top + 30), 6, "#D8B86A")


def draw_carton(draw: ImageDraw, box: Box, color: str, name: str) -> None:
    left, top, right, bottom = box
    draw_pack(draw, box, color, name, radius=5)
    draw.circle(((left + right) // 2, top + 48), 24, scale_color(color, 1.3), LABEL_COLOR, 5)
    draw.pieslice((left + 24, bottom - 104, right - 24, bottom - 20), 0, 180, LABEL_COLOR)


# (drawing function, width, height, names)
PRODUCT_SHAPES = [
    (draw_bottle, 88, 285, ["Juice", "Water", "Tonic"]),
    (draw_jar, 112, 185, ["Coffee", "Honey", "Cocoa"]),
    (draw_carton, 140, 255, ["Granola", "Oats", "Muesli"]),
]


def draw_shelf(draw: ImageDraw, random: Random, bottom: int) -> None:
    draw.rectangle((0, bottom + 48, WIDTH, bottom + 84), "#00000040")
    draw.rectangle((0, bottom, WIDTH, bottom + 48), "#D5DAE1")
    draw.rectangle((0, bottom, WIDTH, bottom + 6), "#F5F7FA")

    left = random.randint(-40, 10)
    for color in random.sample(PACK_COLORS, len(PACK_COLORS)):
        draw_product, width, height, names = random.choice(PRODUCT_SHAPES)
        name = random.choice(names)
        tag_color = random.choice(["white", "white", "#FFDD44"])
        price = f"£{random.randint(1, 4)}.{random.choice([25, 49, 75, 99])}"
        draw.rectangle((left + 20, bottom + 10, left + 116, bottom + 44), tag_color)
        draw.text((left + 68, bottom + 27), price, "#20252E", load_font(24), "mm")

        for _ in range(random.randint(2, 4)):
            if random.random() < 0.92:
                draw_product(draw, (left, bottom - height, left + width, bottom), color, name)
            left += width + 10
        left += 14


@cache
def generate_shelf_photo(seed: int) -> Photo:
    random = Random(seed)
    image = create_gradient((WIDTH, HEIGHT), "#5A6270", "#2F343E")
    for index in range(1, 4):
        draw_shelf(Draw(image, "RGBA"), random, index * SHELF_HEIGHT - 45)
    return Photo(encode_photo(image, random), f"Aisle {seed + 2}, bay {random.randint(1, 6)}")
