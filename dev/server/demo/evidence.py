"""Generates the location, photo and signature answers of a demo submission."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from dev.server.demo.pictures.signatures import generate_signature
from dev.server.demo.tenant import DemoTenant, JsonObject
from tests.media_uploads import build_declaration, post_declarations, put_part
from tests.tenants import UserClient

METERS_PER_DEGREE_OF_LATITUDE = 111_250
PHOTO_VARIANT_COUNT = 6


@dataclass
class EvidenceBuilder:
    """Builds answers, and collects their files for upload_evidence."""

    tenant: DemoTenant
    submission_id: str
    place_name: str
    captured_at: datetime

    def __post_init__(self) -> None:
        random = self.tenant.random
        self.place = next(place for place in self.tenant.places if place["name"] == self.place_name)
        self.offset_meters = random.choice([-1, 1]) * random.randint(4, 35)
        self.position = {
            "lat": round(self.place["lat"] + self.offset_meters / METERS_PER_DEGREE_OF_LATITUDE, 6),
            "lng": self.place["lng"],
            "accuracyMeters": random.randint(4, 16),
        }
        self.files: list[tuple[JsonObject, bytes]] = []

    def add_file(self, content: bytes, kind: str) -> JsonObject:
        declaration = build_declaration(content, kind=kind, submissionId=self.submission_id)
        self.files.append((declaration, content))
        return {
            "mediaId": declaration["id"],
            "bytes": declaration["bytes"],
            "contentType": declaration["contentType"],
            "capturedAt": self.captured_at.isoformat(),
        }

    def build_location(self) -> JsonObject:
        return self.position | {
            "capturedAt": self.captured_at.isoformat(),
            "captureSource": "gps",
            "isMocked": False,
            "placeId": self.place["id"],
            "placeName": self.place_name,
            "placeDistanceMeters": abs(self.offset_meters),
        }

    def build_photos(self, generate_photo: Callable[[int], bytes]) -> list[JsonObject]:
        random = self.tenant.random
        details = self.position | {"captureSource": "camera"}
        seeds = random.sample(range(PHOTO_VARIANT_COUNT), random.randint(1, 3))
        return [self.add_file(generate_photo(seed), "photo") | details for seed in seeds]

    def build_signature(self, signer_name: str) -> list[JsonObject]:
        item = self.add_file(generate_signature(signer_name), "signature")
        return [item | {"captureSource": "drawing", "signerName": signer_name}]


async def upload_evidence(client: UserClient, builders: list[EvidenceBuilder]) -> None:
    files = [file for builder in builders for file in builder.files]
    if not files:
        return

    (await post_declarations(client, *(declaration for declaration, _ in files))).raise_for_status()
    for declaration, content in files:
        (await put_part(client, declaration, content)).raise_for_status()
