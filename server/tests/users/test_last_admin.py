import asyncio
from itertools import combinations_with_replacement

import pytest


def deactivate_self(client, group_id):
    return client.patch(f"/users/{client.user_id}", json={"active": False})


def leave_groups(client, group_id):
    return client.patch(f"/users/{client.user_id}", json={"groupIds": []})


def remove_right(client, group_id):
    return client.patch(f"/groups/{group_id}", json={"rights": ["fillForms"]})


def remove_member(client, group_id):
    return client.patch(f"/groups/{group_id}", json={"removedMemberIds": [str(client.user_id)]})


def delete_group(client, group_id):
    return client.delete(f"/groups/{group_id}")


CHANGES = [deactivate_self, leave_groups, remove_right, remove_member, delete_group]


@pytest.mark.parametrize("send_change", CHANGES)
async def test_last_active_admin_keeps_the_right(tenant, send_change):
    former_admin = await tenant.add_user(rights=["manageGroups"])
    await tenant.admin.patch(f"/users/{former_admin.user_id}", json={"active": False})

    response = await send_change(tenant.admin, tenant.group_ids["Admins"])

    assert response.json()["code"] == "last_admin"
    assert (await tenant.admin.get("/users")).status_code == 200


@pytest.mark.parametrize(
    ("send_first", "send_second"), list(combinations_with_replacement(CHANGES, 2))
)
async def test_one_of_two_concurrent_changes_is_refused(tenant, send_first, send_second):
    second_admin = await tenant.add_user(rights=["manageGroups"])
    [second_group_id] = (await second_admin.get("/auth/session")).json()["user"]["groupIds"]

    responses = await asyncio.gather(
        send_first(tenant.admin, tenant.group_ids["Admins"]),
        send_second(second_admin, second_group_id),
    )

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["last_admin"]
