import asyncio
from datetime import date, timedelta

import time_machine

from tests.stand_ins import find_code
from tests.tenants import generate_email
from waypost.auth.models import SignInCode
from waypost.core.clock import get_now
from waypost.organisations.models import Organisation
from waypost.users.models import User


async def request_code(client, mailer, email):
    (await client.post("/auth/start", json={"email": email})).raise_for_status()
    return find_code(mailer.get_messages(email)[-1])


async def verify_code(client, email, code):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def test_correct_code_returns_a_working_token(anonymous, mailer, tenant):
    email = tenant.field_user.email
    code = await request_code(anonymous, mailer, email)

    token = (await verify_code(anonymous, email, code)).json()["token"]

    session = await anonymous.get("/auth/session", headers={"Authorization": f"Bearer {token}"})
    assert session.json()["user"]["email"] == email


async def test_email_case_and_surrounding_spaces_are_ignored(anonymous, mailer, tenant):
    typed_email = f"  {tenant.field_user.email.upper()} "
    await anonymous.post("/auth/start", json={"email": typed_email})
    code = find_code(mailer.get_messages(tenant.field_user.email)[-1])

    response = await verify_code(anonymous, typed_email, code)

    assert response.status_code == 200


async def test_unknown_address_gets_the_same_response(anonymous, tenant):
    known = await anonymous.post("/auth/start", json={"email": tenant.field_user.email})
    unknown = await anonymous.post("/auth/start", json={"email": generate_email()})

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_deactivated_user_gets_no_code(anonymous, mailer, tenant):
    await tenant.update_row(User, tenant.field_user.user_id, active=False)

    await anonymous.post("/auth/start", json={"email": tenant.field_user.email})

    assert mailer.get_messages(tenant.field_user.email) == []


async def test_code_is_not_stored_in_plain_text(anonymous, mailer, tenant):
    code = await request_code(anonymous, mailer, tenant.field_user.email)

    async with tenant.session_factory() as session:
        stored = await session.get_one(SignInCode, tenant.field_user.user_id)

    assert code not in stored.code_hash


async def test_code_works_once_under_concurrent_use(anonymous, mailer, tenant):
    email = tenant.field_user.email
    code = await request_code(anonymous, mailer, email)

    responses = await asyncio.gather(*(verify_code(anonymous, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_expires_after_ten_minutes(anonymous, mailer, tenant):
    code = await request_code(anonymous, mailer, tenant.field_user.email)

    with time_machine.travel(get_now() + timedelta(minutes=10, seconds=1)):
        response = await verify_code(anonymous, tenant.field_user.email, code)

    assert response.json()["code"] == "invalid_code"


async def test_five_wrong_attempts_invalidate_the_code(anonymous, mailer, tenant):
    email = tenant.field_user.email
    code = await request_code(anonymous, mailer, email)
    await asyncio.gather(*(verify_code(anonymous, email, "wrong") for _ in range(5)))

    response = await verify_code(anonymous, email, code)

    assert response.status_code == 401


async def test_sixth_code_request_is_rate_limited(anonymous):
    body = {"email": generate_email()}

    responses = [await anonymous.post("/auth/start", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


async def test_expired_licence_blocks_sign_in(anonymous, mailer, tenant):
    await tenant.update_row(Organisation, tenant.org_id, licence_ends=date(2020, 1, 1))
    code = await request_code(anonymous, mailer, tenant.field_user.email)

    response = await verify_code(anonymous, tenant.field_user.email, code)

    assert (response.status_code, response.json()["code"]) == (403, "licence_expired")
