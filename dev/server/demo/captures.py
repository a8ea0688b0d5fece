"""Generates the location, photo and signature answers of a demo submission."""

from collections.abc import Callable
from datetime import datetime
from random import Random
from uuid import uuid4

from dev.server.demo.pictures.canvas import Photo
from dev.server.demo.pictures.signatures import generate_signature
from dev.server.demo.tenant import JsonObject
from tests.media_uploads import build_declaration, post_declarations, put_part
from tests.tenants import UserClient

METERS_PER_DEGREE_OF_LATITUDE = 111_250
PHOTO_VARIANT_COUNT = 6


class CaptureBuilder:
    """Builds answers, and collects their files for upload_files."""

    def __init__(self, random: Random, place: JsonObject, captured_at: datetime) -> None:
        self.random = random
        self.place = place
        self.captured_at = captured_at
        self.submission_id = str(uuid4())
        self.offset_meters = random.choice([-1, 1]) * random.randint(4, 35)
        self.position = {
            "lat": round(place["lat"] + self.offset_meters / METERS_PER_DEGREE_OF_LATITUDE, 6),
            "lng": place["lng"],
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
            "placeName": self.place["name"],
            "placeDistanceMeters": abs(self.offset_meters),
        }

    def build_photos(self, generate_photo: Callable[[int], Photo]) -> list[JsonObject]:
        details = self.position | {"captureSource": "camera"}
        seeds = self.random.sample(range(PHOTO_VARIANT_COUNT), self.random.choice([1, 2, 2, 3]))
        return [
            self.add_file(photo.jpeg, "photo") | details | {"caption": photo.caption}
            for photo in map(generate_photo, seeds)
        ]

    def build_signature(self, signer_name: str) -> list[JsonObject]:
        item = self.add_file(generate_signature(signer_name), "signature")
        return [item | {"captureSource": "drawing", "signerName": signer_name}]

    async def upload_files(self, client: UserClient) -> None:
        declarations = [declaration for declaration, _ in self.files]
        (await post_declarations(client, *declarations)).raise_for_status()
        for declaration, content in self.files:
            (await put_part(client, declaration, content)).raise_for_status()
