"""A software WebAuthn authenticator with one ES256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40
AAGUID = bytes(16)


class Authenticator:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.relying_party_id = "localhost"
        self.origin = "https://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0

    def build_client_data(self, ceremony_type, options):
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def build_authenticator_data(self, flags):
        id_hash = sha256(self.relying_party_id.encode()).digest()
        return id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_credential(self, response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }

    def create_attestation(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = (
            self.build_authenticator_data(self.flags | HAS_CREDENTIAL_DATA)
            + AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        return self.build_credential(
            {
                "clientDataJSON": self.build_client_data("webauthn.create", options),
                "attestationObject": encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
            }
        )

    def create_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        data = self.build_authenticator_data(self.flags)
        signed_data = data + sha256(client_data).digest()
        signature = self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256()))
        return self.build_credential(
            {"clientDataJSON": client_data, "authenticatorData": data, "signature": signature}
        )
