import math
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

FLOOR_TOP = 1020
WALL_COLORS = [("#EADFCD", "#C2B399"), ("#BCD0D6", "#87A3AD"), ("#CFD8C4", "#9BAA8E")]
MACHINE_COLORS = ["#2E6F8E", "#2F7A5B", "#A8402F"]


def draw_steel_panel(draw: ImageDraw, random: Random, box: tuple[int, int, int, int]) -> None:
    left, top, right, bottom = box
    for x in range(left, right):
        brightness = 1 + 0.13 * math.sin(x / 58) + random.uniform(-0.02, 0.02)
        draw.line((x, top, x, bottom), scale_color("#B4BBC4", brightness))
    draw.rectangle(box, outline="#666E79", width=3)


def draw_landing(draw: ImageDraw, random: Random) -> None:
    floor_number = str(random.randint(1, 9))
    draw.rectangle((450, 220, 1150, FLOOR_TOP), "#7E8792")
    draw.rectangle((484, 254, 1116, FLOOR_TOP), "#262B33")
    draw_steel_panel(draw, random, (492, 262, 797, FLOOR_TOP))
    draw_steel_panel(draw, random, (803, 262, 1108, FLOOR_TOP))
    draw.rectangle((492, 262, 1108, 296), "#00000030")
    draw.polygon([(492, FLOOR_TOP), (1108, FLOOR_TOP), (1220, HEIGHT), (380, HEIGHT)], "#FFFFFF22")

    draw.rounded_rectangle((690, 100, 910, 190), 12, "#14171C", "#8B939E", 6)
    draw.regular_polygon((758, 151, 27), 3, fill="#FF9B3D")
    draw.text((840, 145), floor_number, "#FF9B3D", load_font(62), "mm")

    draw_steel_panel(draw, random, (1220, 520, 1320, 730))
    for center_y, rotation, ring_color in [(578, 0, "#3FA9F5"), (672, 180, "#666E79")]:
        draw.circle((1270, center_y), 32, "#E4E8ED", ring_color, 6)
        draw.regular_polygon((1270, center_y, 14), 3, rotation, "#2B313A")

    draw.rounded_rectangle((180, 380, 350, 580), 14, "#27303C")
    draw.text((265, 420), "Floor", "white", load_font(34), "mm")
    draw.text((265, 506), floor_number, "white", load_font(110), "mm")


def draw_machine(draw: ImageDraw, random: Random) -> None:
    color = random.choice(MACHINE_COLORS)
    draw.ellipse((120, 1010, 1480, 1120), "#00000050")
    draw.rectangle((200, 950, 1400, 1060), "#E9B824")
    for left in range(200, 1300, 120):
        draw.polygon([(left, 1060), (left + 60, 950), (left + 120, 950), (left + 60, 1060)], "#222")
    draw.polygon([(400, 700), (1100, 700), (1180, 950), (320, 950)], scale_color(color, 0.65))

    draw.rounded_rectangle((230, 350, 900, 780), 70, color)
    for top in range(395, 750, 40):
        draw.rounded_rectangle((270, top, 860, top + 14), 7, scale_color(color, 0.72))
    draw_steel_panel(draw, random, (350, 505, 570, 615))
    draw.text((460, 560), f"{random.choice([7.5, 11, 15])} kW", "#20252E", load_font(44), "mm")

    center_x, center_y = 1010, 530
    for radius in (322, 338, 354):
        box = (center_x - radius, center_y - radius, center_x + radius, center_y + radius)
        draw.arc(box, 180, 360, "#30353D", 10)
        for x in (box[0] + 4, box[2] - 5):
            draw.line((x, center_y, x, 950), "#30353D", 10)
    draw.circle((center_x, center_y), 312, "#D9A514", "#F6CB3F", 44)
    for index in range(6):
        angle = index * math.tau / 6
        center = (center_x + 175 * math.cos(angle), center_y + 175 * math.sin(angle))
        draw.circle(center, 58, scale_color(color, 0.4), "#B5880C", 8)
    draw.circle((center_x, center_y), 78, "#B4BBC4", "#666E79", 10)
    draw.regular_polygon((center_x, center_y, 38), 6, fill="#565E69")


SCENES = [(draw_landing, "Landing doors"), (draw_machine, "Machine and brake")]


@cache
def generate_lift_photo(seed: int) -> Photo:
    random = Random(seed)
    image = create_gradient((WIDTH, HEIGHT), *random.choice(WALL_COLORS))
    image.paste(create_gradient((WIDTH, HEIGHT - FLOOR_TOP), "#6B6F76", "#41454C"), (0, FLOOR_TOP))
    draw_scene, caption = SCENES[seed % len(SCENES)]
    draw_scene(Draw(image, "RGBA"), random)
    return Photo(encode_photo(image, random), caption)
