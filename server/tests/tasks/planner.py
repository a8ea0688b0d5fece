"""The requests of a manager who plans tasks for the tenant's field user."""

from sqlalchemy import select

from waypost.core.clock import get_now
from waypost.notifications.models import Notification


def build_period(day, start_time="09:00", end_time="10:00"):
    return {"start": f"{day}T{start_time}:00Z", "end": f"{day}T{end_time}:00Z"}


class Planner:
    def __init__(self, tenant, client):
        self.tenant = tenant
        self.client = client

    def build_body(self, **attributes):
        defaults = {
            "title": "Promotion audit",
            "assigneeIds": [str(self.tenant.field_user.user_id)],
        }
        return defaults | build_period("2027-03-26") | attributes

    async def post_task(self, **attributes):
        return await self.client.post("/tasks", json=self.build_body(**attributes))

    async def create_task(self, **attributes):
        return (await self.post_task(**attributes)).raise_for_status().json()

    async def create_series(self, *, period=None, **recurrence):
        recurrence = {"frequency": "daily", "until": "2027-03-29"} | recurrence
        await self.create_task(recurrence=recurrence, **(period or {}))
        return await self.list_tasks()

    async def patch_task(self, task, **changes):
        now = get_now().isoformat()
        body = {"updatedAt": now, "sentAt": now, "baseUpdatedAt": task["updatedAt"]} | changes
        return await self.client.patch(f"/tasks/{task['id']}", json=body)

    async def get_task(self, task):
        return (await self.client.get(f"/tasks/{task['id']}")).raise_for_status().json()

    async def list_tasks(self, **params):
        return (await self.client.get("/tasks", params=params)).raise_for_status().json()["items"]

    async def list_values(self, attribute, **params):
        return [task[attribute] for task in await self.list_tasks(**params)]

    async def list_notification_kinds(self, recipient):
        statement = (
            select(Notification.kind)
            .where(Notification.user_id == recipient.user_id)
            .order_by(Notification.created_at)
        )
        async with self.tenant.session_factory() as session:
            return list(await session.scalars(statement))
