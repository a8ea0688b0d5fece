from datetime import datetime, timedelta
from random import Random

from dev.server.demo.captures import CaptureBuilder
from dev.server.demo.forms import DemoForm, build_options, pick_option_id
from dev.server.demo.pictures.lifts import generate_lift_photo
from dev.server.demo.places import list_place_names
from dev.server.demo.tenant import JsonObject
from tests.builders import build_field

UNIT_COSTS_BY_PART = {
    "Door roller": 18.5,
    "Brake lining": 96,
    "Guide shoe": 61.75,
    "Landing button": 42,
    "Car light": 8.5,
    "Door belt": 24,
}
REPAIRS_BY_FAULT = {
    "Doors stuck": "Removed a stone from the sill and realigned the landing door.",
    "Stopped between floors": "Reset the controller after a supply dip. No fault found since.",
    "Alarm fault": "Replaced the alarm battery and made a test call.",
    "Noisy ride": "Adjusted the guide shoes and topped up the rail oilers.",
}
SERVICE_NOTES = [
    "Adjusted the door operator and tested ten full cycles.",
    "Cleaned the sill tracks and lubricated the guide rails.",
    "Checked the rope tension, tested the brake and cleaned the pit.",
]
CUSTOMERS = ["Dana Whitfield", "Yusuf Demir", "Grace Adeyemi"]

BUILDINGS = build_options(*list_place_names("lifts"))
CHECK_RESULTS = build_options("Pass", "Fail", "N/A", scores=(1, 0, None))
PARTS = build_options(*UNIT_COSTS_BY_PART)
FAULTS = build_options(*REPAIRS_BY_FAULT)


def generate_part_rows(random: Random) -> list[JsonObject]:
    return [
        {
            "rowId": f"row{index}",
            "values": {
                "part": part["id"],
                "quantity": random.randint(1, 4),
                "unitCost": UNIT_COSTS_BY_PART[part["label"]],
            },
        }
        for index, part in enumerate(random.sample(PARTS, random.randint(0, 3)))
    ]


def generate_service_values(random: Random, place_index: int, created_at: datetime) -> JsonObject:
    return {
        "liftNumber": f"00{place_index + 11}{random.randint(1, 6)}",
        "startedAt": f"{created_at:%H:%M}",
        "doorsClose": random.random() < 0.85,
        "doorFault": "The car door reopens on the second floor.",
        "alarm": pick_option_id(random, CHECK_RESULTS, [12, 1, 1]),
        "levelling": pick_option_id(random, CHECK_RESULTS, [8, 2, 0]),
        "brakeGap": random.randint(25, 70) / 100,
        "ropeWear": random.randrange(0, 60, 5),
        "parts": generate_part_rows(random),
        "work": random.choice(SERVICE_NOTES),
        "nextService": (created_at + timedelta(weeks=4)).date().isoformat(),
        "customerName": CUSTOMERS[place_index % len(CUSTOMERS)],
    }


def generate_service_media(captures: CaptureBuilder, values: JsonObject) -> JsonObject:
    return {
        "photos": captures.build_photos(generate_lift_photo),
        "signature": captures.build_signature(values["customerName"]),
    }


def generate_call_out_values(
    random: Random, _place_index: int, _created_at: datetime
) -> JsonObject:
    fault = random.choice(FAULTS)
    return {
        "fault": fault["id"],
        "hasTrappedPassenger": fault["label"] == "Stopped between floors" and random.random() < 0.5,
        "downtime": random.randrange(15, 240, 5),
        "work": REPAIRS_BY_FAULT[fault["label"]],
    }


LIFT_SERVICE = DemoForm(
    name="Lift service",
    generate_values=generate_service_values,
    generate_media=generate_service_media,
    place_field_id="building",
    fields=[
        build_field("site", "section", label="The lift"),
        build_field("building", "singleChoice", required=True, options=BUILDINGS),
        build_field(
            "liftNumber",
            "text",
            label="Lift number",
            hint="On the plate inside the car.",
            required=True,
        ),
        build_field("startedAt", "time", label="Work started"),
        build_field("location", "location"),
        build_field("checks", "section", label="Doors and brakes"),
        build_field("doorsClose", "yesNo", label="Do the doors close fully?", required=True),
        build_field(
            "doorFault",
            "longText",
            label="Describe the fault",
            required=True,
            visibilityCondition={
                "rules": [{"fieldId": "doorsClose", "operator": "equals", "value": False}]
            },
        ),
        build_field("alarm", "singleChoice", label="Alarm and intercom", options=CHECK_RESULTS),
        build_field("levelling", "singleChoice", label="Floor levelling", options=CHECK_RESULTS),
        build_field("photos", "photo", label="Doors and machine"),
        build_field("brakeGap", "decimal", label="Brake gap", min=0.2, max=0.8, unit="mm"),
        build_field("ropeWear", "slider", label="Rope wear", step=5, unit="%"),
        build_field(
            "parts",
            "section",
            label="Parts used",
            hint="Add an entry for each part that you fitted.",
            isRepeating=True,
        ),
        build_field("part", "singleChoice", required=True, options=PARTS),
        build_field("quantity", "number", required=True, min=1, max=99),
        build_field("unitCost", "decimal", label="Cost each", min=0, unit="GBP"),
        build_field(
            "lineCost",
            "calculated",
            label="Cost",
            formula="{quantity} * {unitCost}",
            unit="GBP",
        ),
        build_field("signOff", "section", label="Sign-off"),
        build_field(
            "partsCost", "calculated", label="Parts total", formula="{lineCost}", unit="GBP"
        ),
        build_field("work", "longText", label="Work done", required=True),
        build_field("nextService", "date", label="Next service due"),
        build_field("customerName", "text", label="Customer’s name", isPersonal=True),
        build_field("signature", "signature", label="Customer’s signature"),
    ],
)

CALL_OUT = DemoForm(
    name="Call-out",
    generate_values=generate_call_out_values,
    place_field_id="building",
    fields=[
        build_field("building", "singleChoice", required=True, options=BUILDINGS),
        build_field("fault", "singleChoice", required=True, options=FAULTS),
        build_field("hasTrappedPassenger", "yesNo", label="Was anyone trapped?", required=True),
        build_field("downtime", "number", label="Out of service for", min=0, unit="min"),
        build_field("work", "longText", label="Work done"),
        build_field("location", "location"),
    ],
)
