"""Invented stores and buildings around Bristol."""

from dev.server.demo.tenant import DemoTenant, post_json

PLACES_BY_KEY = {
    "retail": [
        ("Quayside Market", "14 Harbour Way", 51.45036, -2.59764),
        ("Mill Lane Express", "3 Mill Lane", 51.45312, -2.59421),
        ("Station Road", "88 Station Road", 51.44968, -2.58062),
        ("Riverside Superstore", "Unit 2, Riverside Retail Park", 51.44571, -2.56388),
        ("Clifton Village", "21 The Mall", 51.45553, -2.62041),
        ("Gloucester Road", "147 Gloucester Road", 51.47618, -2.59003),
        ("Temple Gate", "5 Temple Gate", 51.44602, -2.58105),
        ("Bedminster Parade", "60 Bedminster Parade", 51.43887, -2.60112),
        ("Café Métro", "9 Stokes Croft", 51.46231, -2.58987),
        ("Redland Corner", "32 Chandos Road", 51.46842, -2.60419),
        ("Fishponds Central", "710 Fishponds Road", 51.48035, -2.52874),
        ("Southville Local", "204 North Street", 51.44168, -2.61463),
        ("Harbour Kiosk", "Cumberland Basin", 51.44812, -2.61902),
        ("Horfield Extra", "1 Filton Road", 51.49327, -2.58116),
    ],
    "lifts": [
        ("Albion House", "8 Prince Street", 51.44989, -2.59741),
        ("Castle Park Tower", "1 Castle Street", 51.45561, -2.58702),
        ("St Anne’s Clinic", "40 Wick Road", 51.44623, -2.55147),
        ("The Maltings", "17 Counterslip", 51.45339, -2.58768),
        ("Queen Square Hotel", "55 Queen Square", 51.45092, -2.59403),
        ("Avon Court", "26 Coronation Road", 51.44518, -2.60574),
        ("Brunel Library", "2 Deanery Road", 51.45171, -2.60312),
    ],
}


def list_place_names(key: str) -> list[str]:
    return [name for name, *_ in PLACES_BY_KEY[key]]


async def seed_places(tenant: DemoTenant) -> None:
    for name, address, lat, lng in PLACES_BY_KEY[tenant.definition.key]:
        body = {"name": name, "address": address, "lat": lat, "lng": lng}
        tenant.places.append(await post_json(tenant.admin, "/places", body))
