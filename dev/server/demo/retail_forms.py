from datetime import datetime, timedelta
from random import Random

from dev.server.demo.evidence import EvidenceBuilder
from dev.server.demo.forms import DemoForm, build_options, generate_location_evidence, pick_option
from dev.server.demo.pictures.shelves import generate_shelf_photo
from dev.server.demo.tenant import JsonObject
from tests.builders import build_field

STORES = build_options(
    "Quayside Market", "Mill Lane Express", "Station Road", "Riverside Superstore",
    "Clifton Village", "Gloucester Road", "Temple Gate", "Bedminster Parade", "Café Métro",
    "Redland Corner", "Fishponds Central", "Southville Local", "Harbour Kiosk", "Horfield Extra",
)  # fmt: skip
PURPOSES = build_options("Routine visit", "Promotion audit", "New product launch", "Complaint")
PROMOTION = build_options("Yes", "No", "N/A", scores=(2, 0, None))
STOCK_LEVELS = build_options("Full", "Low", "Empty", scores=(2, 1, 0))
PROBLEMS = build_options(
    "Missing price labels", "Damaged packs", "Out-of-date stock", "Wrong shelf"
)
PRODUCTS = build_options(
    "Oat milk 1 l", "Sparkling water 6-pack", "Ground coffee 227 g", "Granola 500 g",
    "Orange juice 1 l", "Dark chocolate 100 g", "Green tea 40 bags",
)  # fmt: skip
NOTES = [
    "End cap moved to aisle 4.",
    "Delivery was late, so the chiller was half empty.",
    "Manager asked for more shelf strips.",
    "A competitor has taken the space by the tills.",
    "",
]
CONTACTS = ["Sam Doe", "Rita Okafor", "Chris Lindqvist", "Mei Tanaka"]


def generate_visit_values(random: Random, created_at: datetime) -> JsonObject:
    contact_index = random.randrange(len(CONTACTS))
    return {
        "store": pick_option(random, STORES),
        "arrivedAt": created_at.isoformat(),
        "purpose": pick_option(random, PURPOSES, [6, 3, 1, 1]),
        "promotion": pick_option(random, PROMOTION, [7, 2, 1]),
        "promotionReason": "The display kit has not arrived.",
        "share": random.randint(22, 61),
        "stock": pick_option(random, STOCK_LEVELS, [6, 3, 1]),
        "tidiness": random.randint(2, 5),
        "problems": [option["id"] for option in random.sample(PROBLEMS, random.randint(0, 2))],
        "notes": random.choice(NOTES),
        "cases": random.randint(2, 30),
        "casePrice": random.choice([11.4, 14.95, 18.2]),
        "deliveryDate": (created_at + timedelta(days=3)).date().isoformat(),
        "contactName": CONTACTS[contact_index],
        "contactEmail": f"{CONTACTS[contact_index].split()[0].lower()}@example.com",
        "contactPhone": f"+44 117 496 012{contact_index}",
    }


def generate_visit_evidence(evidence: EvidenceBuilder, values: JsonObject) -> JsonObject:
    return {
        "location": evidence.build_location(),
        "photos": evidence.build_photos(generate_shelf_photo),
        "signature": evidence.build_signature(values["contactName"]),
    }


def generate_price_values(random: Random, created_at: datetime) -> JsonObject:
    return {
        "store": pick_option(random, STORES),
        "product": pick_option(random, PRODUCTS),
        "ownPrice": random.randint(120, 420) / 100,
        "rivalPrice": random.randint(120, 420) / 100,
        "isLabelled": random.random() < 0.85,
        "fullness": random.randrange(30, 105, 5),
    }


RETAIL_FORMS = [
    DemoForm(
        name="Store visit",
        settings={
            "consentNotice": "We use these details only to follow up this visit, "
            "and erase them after 12 months.",
            "retentionDays": 365,
        },
        generate_values=generate_visit_values,
        generate_evidence=generate_visit_evidence,
        place_field_id="store",
        max_daily_count=6,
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
    ),
    DemoForm(
        name="Price check",
        generate_values=generate_price_values,
        generate_evidence=generate_location_evidence,
        place_field_id="store",
        max_daily_count=2,
        fields=[
            build_field("store", "singleChoice", required=True, options=STORES),
            build_field("product", "singleChoice", required=True, options=PRODUCTS),
            build_field("ownPrice", "decimal", label="Our price", required=True, min=0, unit="GBP"),
            build_field("rivalPrice", "decimal", label="Nearest competitor", min=0, unit="GBP"),
            build_field(
                "difference", "calculated", formula="{ownPrice} - {rivalPrice}", unit="GBP"
            ),
            build_field("isLabelled", "yesNo", label="Does the shelf label match the till?"),
            build_field("fullness", "slider", label="How full is the shelf?", step=5, unit="%"),
            build_field("location", "location"),
        ],
    ),
]
