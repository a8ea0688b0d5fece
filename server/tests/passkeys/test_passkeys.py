import asyncio

import pytest
import time_machine

from tests.passkeys.authenticator import USER_PRESENT, Authenticator
from tests.tenants import generate_email
from waypost.core.clock import get_now
from waypost.organisations.models import Organisation
from waypost.passkeys.challenges import CHALLENGE_LIFETIME
from waypost.users.models import User

MALFORMED_VALUES = [None, 5, [], {}, "", "A", "é", "e30", "AAAA"]


async def create_attestation(client, authenticator):
    options = (await client.post("/passkeys/start")).json()["publicKey"]
    return authenticator.create_attestation(options)


def register_passkey(client, credential):
    return client.post("/passkeys", json={"label": "iPhone", "credential": credential})


async def create_assertion(client, authenticator):
    options = (await client.post("/auth/passkey/start")).json()["publicKey"]
    return authenticator.create_assertion(options)


def verify_assertion(client, email, credential):
    return client.post("/auth/passkey/verify", json={"email": email, "credential": credential})


async def sign_in(client, email, authenticator):
    return await verify_assertion(client, email, await create_assertion(client, authenticator))


def replace_attribute(credential, name, value):
    if name in credential["response"]:
        return credential | {"response": credential["response"] | {name: value}}
    return credential | {name: value}


@pytest.fixture
async def authenticator(tenant):
    """Holds a passkey of the field user."""
    authenticator = Authenticator()
    credential = await create_attestation(tenant.field_user, authenticator)
    (await register_passkey(tenant.field_user, credential)).raise_for_status()
    return authenticator


async def test_passkey_signs_its_user_in(anonymous, authenticator, tenant):
    token = (await sign_in(anonymous, tenant.field_user.email, authenticator)).json()["token"]

    response = await anonymous.get("/passkeys", headers={"Authorization": f"Bearer {token}"})

    [passkey] = response.json()["items"]
    assert passkey["lastUsedAt"] is not None


async def test_assertion_sent_twice_at_once_works_once(anonymous, authenticator, tenant):
    credential = await create_assertion(anonymous, authenticator)

    responses = await asyncio.gather(
        *(verify_assertion(anonymous, tenant.field_user.email, credential) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_expired_challenge_is_refused(anonymous, authenticator, tenant):
    credential = await create_assertion(anonymous, authenticator)

    with time_machine.travel(get_now() + CHALLENGE_LIFETIME):
        response = await verify_assertion(anonymous, tenant.field_user.email, credential)

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("origin", "http://localhost:3000.example.com"),
        ("relying_party_id", "other.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", Authenticator().private_key),
    ],
)
async def test_invalid_assertion_is_refused(anonymous, authenticator, tenant, attribute, value):
    setattr(authenticator, attribute, value)

    response = await sign_in(anonymous, tenant.field_user.email, authenticator)

    assert response.json()["code"] == "invalid_passkey"


async def test_repeated_sign_count_is_refused(anonymous, authenticator, tenant):
    authenticator.sign_count = 2**32 - 1

    responses = [await sign_in(anonymous, tenant.field_user.email, authenticator) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


async def test_refusal_is_the_same_for_every_account_state(anonymous, authenticator, tenant):
    await tenant.update_row(User, tenant.field_user.user_id, active=False)
    emails = [tenant.field_user.email, tenant.manager.email, generate_email()]

    responses = [await sign_in(anonymous, email, authenticator) for email in emails]

    assert {response.status_code for response in responses} == {401}
    assert len({response.text for response in responses}) == 1


async def test_expired_licence_blocks_sign_in(anonymous, authenticator, tenant):
    await tenant.update_row(Organisation, tenant.org_id, licence_status="expired")

    response = await sign_in(anonymous, tenant.field_user.email, authenticator)

    assert response.json()["code"] == "licence_expired"


@pytest.mark.parametrize(("remover", "expected_status"), [("field_user", 401), ("admin", 200)])
async def test_only_its_user_removes_a_passkey(
    anonymous, authenticator, tenant, remover, expected_status
):
    [passkey] = (await tenant.field_user.get("/passkeys")).json()["items"]

    await getattr(tenant, remover).delete(f"/passkeys/{passkey['id']}")

    response = await sign_in(anonymous, tenant.field_user.email, authenticator)
    assert response.status_code == expected_status


async def test_sign_out_of_all_devices_removes_the_passkeys(anonymous, authenticator, tenant):
    await tenant.admin.delete(f"/users/{tenant.field_user.user_id}/sessions")

    assert (await sign_in(anonymous, tenant.field_user.email, authenticator)).status_code == 401


async def test_email_change_removes_the_passkeys(anonymous, authenticator, tenant):
    email = generate_email()

    await tenant.admin.patch(f"/users/{tenant.field_user.user_id}", json={"email": email})

    assert (await sign_in(anonymous, email, authenticator)).status_code == 401


async def test_registration_challenge_is_bound_to_its_user(tenant):
    credential = await create_attestation(tenant.field_user, Authenticator())

    assert (await register_passkey(tenant.manager, credential)).json()["code"] == "passkey_rejected"


async def test_credential_is_registered_once(authenticator, tenant):
    credential = await create_attestation(tenant.manager, authenticator)

    assert (await register_passkey(tenant.manager, credential)).json()["code"] == "passkey_exists"


@pytest.mark.parametrize(
    "name", ["rawId", "type", "response", "clientDataJSON", "attestationObject"]
)
async def test_malformed_attestation_is_refused(tenant, name):
    for value in MALFORMED_VALUES:
        credential = await create_attestation(tenant.admin, Authenticator())

        response = await register_passkey(tenant.admin, replace_attribute(credential, name, value))

        assert response.status_code == 422, value


@pytest.mark.parametrize("name", ["rawId", "clientDataJSON", "authenticatorData", "signature"])
async def test_malformed_assertion_is_refused(anonymous, authenticator, tenant, name):
    for value in MALFORMED_VALUES:
        assertion = await create_assertion(anonymous, authenticator)
        credential = replace_attribute(assertion, name, value)

        response = await verify_assertion(anonymous, tenant.field_user.email, credential)

        assert response.status_code == 401, value
