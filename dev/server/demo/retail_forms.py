from datetime import datetime, timedelta
from random import Random

from dev.server.demo.captures import CaptureBuilder
from dev.server.demo.forms import DemoForm, build_options, pick_option_id
from dev.server.demo.pictures.shelves import generate_shelf_photo
from dev.server.demo.places import list_place_names
from dev.server.demo.tenant import JsonObject
from tests.builders import build_field

NOTES_BY_STOCK_LEVEL = {
    "Full": ["End cap moved to aisle 4.", "Manager asked for more shelf strips.", ""],
    "Low": ["Coffee is selling faster than forecast.", "A competitor has taken two facings."],
    "Empty": ["Delivery was late, so the chiller was empty."],
}
PENCE_BY_PRODUCT = {
    "Oat milk 1 l": 190,
    "Sparkling water 6-pack": 275,
    "Ground coffee 227 g": 425,
    "Granola 500 g": 310,
    "Orange juice 1 l": 230,
    "Dark chocolate 100 g": 185,
    "Green tea 40 bags": 220,
}
CONTACTS = ["Sam Doe", "Rita Okafor", "Chris Lindqvist", "Mei Tanaka"]

STORES = build_options(*list_place_names("retail"))
PURPOSES = build_options("Routine visit", "Promotion audit", "New product launch", "Complaint")
PROMOTION = build_options("Yes", "No", "N/A", scores=(2, 0, None))
STOCK_LEVELS = build_options(*NOTES_BY_STOCK_LEVEL, scores=(2, 1, 0))
PROBLEMS = build_options(
    "Missing price labels", "Damaged packs", "Out-of-date stock", "Wrong shelf"
)
PRODUCTS = build_options(*PENCE_BY_PRODUCT)


def generate_visit_values(random: Random, place_index: int, created_at: datetime) -> JsonObject:
    contact_name = CONTACTS[place_index % len(CONTACTS)]
    [stock_level] = random.choices(STOCK_LEVELS, [6, 3, 1])
    return {
        "arrivedAt": created_at.isoformat(),
        "purpose": pick_option_id(random, PURPOSES, [8, 0, 2, 1]),
        "promotion": pick_option_id(random, PROMOTION, [8, 1, 1]),
        "promotionReason": "The display kit has not arrived.",
        "share": random.randint(22, 61),
        "stock": stock_level["id"],
        "tidiness": random.randint(2, 5),
        "problems": [option["id"] for option in random.sample(PROBLEMS, random.randint(0, 2))],
        "notes": random.choice(NOTES_BY_STOCK_LEVEL[stock_level["label"]]),
        "cases": random.randint(2, 30),
        "casePrice": random.choice([11.4, 14.95, 18.2]),
        "deliveryDate": (created_at + timedelta(days=3)).date().isoformat(),
        "contactName": contact_name,
        "contactEmail": f"{contact_name.split()[0].lower()}@example.com",
        "contactPhone": f"+44 117 496 0{120 + place_index}",
    }


def generate_visit_media(captures: CaptureBuilder, values: JsonObject) -> JsonObject:
    return {
        "photos": captures.build_photos(generate_shelf_photo),
        "signature": captures.build_signature(values["contactName"]),
    }


def generate_price_values(random: Random, _place_index: int, _created_at: datetime) -> JsonObject:
    product = random.choice(PRODUCTS)
    pence = PENCE_BY_PRODUCT[product["label"]]
    return {
        "product": product["id"],
        "ownPrice": pence / 100,
        "rivalPrice": (pence + random.randrange(-30, 45, 5)) / 100,
        "isLabelled": random.random() < 0.85,
        "fullness": random.randrange(30, 105, 5),
    }


STORE_VISIT = DemoForm(
    name="Store visit",
    settings={
        "consentNotice": "We use these details only to follow up this visit, "
        "and erase them after 12 months.",
        "retentionDays": 365,
    },
    generate_values=generate_visit_values,
    generate_media=generate_visit_media,
    place_field_id="store",
    fields=[
        build_field("visit", "section", label="The visit"),
        build_field("store", "singleChoice", required=True, options=STORES),
        build_field("arrivedAt", "dateTime", label="Arrived", required=True),
        build_field("purpose", "singleChoice", label="Reason for the visit", options=PURPOSES),
        build_field("location", "location"),
        build_field("shelf", "section", label="Shelf and stock"),
        build_field(
            "promotion",
            "singleChoice",
            label="Is the promotion on display?",
            required=True,
            options=PROMOTION,
        ),
        build_field(
            "promotionReason",
            "text",
            label="Why not?",
            visibilityCondition={
                "rules": [{"fieldId": "promotion", "operator": "equals", "value": "option1"}]
            },
        ),
        build_field(
            "share", "number", label="Share of shelf", required=True, min=0, max=100, unit="%"
        ),
        build_field("photos", "photo", label="Shelf photos"),
        build_field("stock", "singleChoice", label="Stock level", options=STOCK_LEVELS),
        build_field("tidiness", "rating"),
        build_field("problems", "multiChoice", label="Problems found", options=PROBLEMS),
        build_field("notes", "longText"),
        build_field("order", "section", hint="Leave this empty if the store orders nothing."),
        build_field("cases", "number", label="Cases ordered", min=0, max=500),
        build_field("casePrice", "decimal", label="Price per case", min=0, unit="GBP"),
        build_field(
            "orderValue",
            "calculated",
            label="Order value",
            formula="{cases} * {casePrice}",
            unit="GBP",
        ),
        build_field("deliveryDate", "date", label="Deliver by"),
        build_field("contact", "section", label="Store contact"),
        build_field("contactName", "text", label="Name", isPersonal=True),
        build_field("contactEmail", "email", label="E-mail"),
        build_field("contactPhone", "phone", label="Phone"),
        build_field("signature", "signature"),
    ],
)

PRICE_CHECK = DemoForm(
    name="Price check",
    generate_values=generate_price_values,
    place_field_id="store",
    fields=[
        build_field("store", "singleChoice", required=True, options=STORES),
        build_field("product", "singleChoice", required=True, options=PRODUCTS),
        build_field("ownPrice", "decimal", label="Our price", required=True, min=0, unit="GBP"),
        build_field("rivalPrice", "decimal", label="Nearest competitor", min=0, unit="GBP"),
        build_field("difference", "calculated", formula="{ownPrice} - {rivalPrice}", unit="GBP"),
        build_field("isLabelled", "yesNo", label="Does the shelf label match the till?"),
        build_field("fullness", "slider", label="How full is the shelf?", step=5, unit="%"),
        build_field("location", "location"),
    ],
)
