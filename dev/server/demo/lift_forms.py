from datetime import datetime, timedelta
from random import Random

from dev.server.demo.evidence import EvidenceBuilder
from dev.server.demo.forms import DemoForm, build_options, generate_location_evidence, pick_option
from dev.server.demo.pictures.lifts import generate_lift_photo
from dev.server.demo.tenant import JsonObject
from tests.builders import build_field

BUILDINGS = build_options(
    "Albion House", "Castle Park Tower", "St Anne’s Clinic", "The Maltings", "Queen Square Hotel",
    "Avon Court", "Brunel Library",
)  # fmt: skip
CHECK_RESULTS = build_options("Pass", "Fail", "N/A", scores=(1, 0, None))
PARTS = build_options(
    "Door roller", "Brake lining", "Guide shoe", "Landing button", "Car light", "Door belt"
)
FAULTS = build_options("Doors stuck", "Stopped between floors", "Alarm fault", "Noisy ride")
WORK_NOTES = [
    "Adjusted the door operator and tested ten full cycles.",
    "Cleaned the sill tracks and lubricated the guide rails.",
    "Reset the controller after a supply dip. No fault found since.",
]


def generate_service_values(random: Random, created_at: datetime) -> JsonObject:
    parts = [
        {
            "part": pick_option(random, PARTS),
            "quantity": random.randint(1, 4),
            "unitCost": random.choice([8.5, 24, 61.75]),
        }
        for _ in range(random.randint(0, 3))
    ]
    return {
        "building": pick_option(random, BUILDINGS),
        "liftNumber": f"00{random.randint(100, 999)}",
        "startedAt": f"{created_at:%H:%M}",
        "doorsClose": random.random() < 0.85,
        "doorFault": "The car door reopens on the second floor.",
        "alarm": pick_option(random, CHECK_RESULTS, [12, 1, 1]),
        "levelling": pick_option(random, CHECK_RESULTS, [8, 2, 0]),
        "brakeGap": random.randint(25, 70) / 100,
        "ropeWear": random.randrange(0, 60, 5),
        "parts": [{"rowId": f"row{index}", "values": part} for index, part in enumerate(parts)],
        "work": random.choice(WORK_NOTES),
        "nextService": (created_at + timedelta(days=91)).date().isoformat(),
        "customerName": random.choice(["Dana Whitfield", "Yusuf Demir"]),
    }


def generate_service_evidence(evidence: EvidenceBuilder, values: JsonObject) -> JsonObject:
    return {
        "location": evidence.build_location(),
        "photos": evidence.build_photos(generate_lift_photo),
        "signature": evidence.build_signature(values["customerName"]),
    }


def generate_call_out_values(random: Random, created_at: datetime) -> JsonObject:
    return {
        "building": pick_option(random, BUILDINGS),
        "fault": pick_option(random, FAULTS),
        "hasTrappedPassenger": random.random() < 0.15,
        "downtime": random.randrange(15, 240, 5),
        "work": random.choice(WORK_NOTES),
    }


LIFT_FORMS = [
    DemoForm(
        name="Lift service",
        generate_values=generate_service_values,
        generate_evidence=generate_service_evidence,
        place_field_id="building",
        max_daily_count=3,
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
            build_field(
                "levelling", "singleChoice", label="Floor levelling", options=CHECK_RESULTS
            ),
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
    ),
    DemoForm(
        name="Call-out",
        generate_values=generate_call_out_values,
        generate_evidence=generate_location_evidence,
        place_field_id="building",
        max_daily_count=1,
        fields=[
            build_field("building", "singleChoice", required=True, options=BUILDINGS),
            build_field("fault", "singleChoice", required=True, options=FAULTS),
            build_field("hasTrappedPassenger", "yesNo", label="Was anyone trapped?", required=True),
            build_field("downtime", "number", label="Out of service for", min=0, unit="min"),
            build_field("work", "longText", label="Work done"),
            build_field("location", "location"),
        ],
    ),
]
