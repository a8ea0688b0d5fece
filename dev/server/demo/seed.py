import asyncio

from fastapi import FastAPI

from dev.server.demo.branding import seed_branding
from dev.server.demo.dashboards import seed_dashboards
from dev.server.demo.forms import publish_form
from dev.server.demo.organisations import DEMO_ORGANISATIONS, DemoOrganisation
from dev.server.demo.places import seed_places
from dev.server.demo.reports import seed_reports
from dev.server.demo.task_plans import PLANS_BY_KEY
from dev.server.demo.tasks import seed_other_tasks, seed_visits
from dev.server.demo.tenant import create_demo_tenant
from waypost.users.service import find_user_by_email


async def seed_organisation(app: FastAPI, definition: DemoOrganisation) -> None:
    async with app.state.resources.session_factory() as session:
        if await find_user_by_email(session, email=definition.users[0].email):
            return

    tenant = await create_demo_tenant(app, definition)
    plan = PLANS_BY_KEY.get(definition.key)
    if plan is None:
        return

    await seed_branding(tenant)
    await seed_places(tenant)
    for form in plan.forms:
        await publish_form(tenant, form)
    await seed_visits(tenant, plan)
    await seed_other_tasks(tenant, plan)
    await seed_dashboards(tenant)
    await seed_reports(tenant)


async def seed_demo_data(app: FastAPI) -> None:
    """Add each demo organisation that the database lacks, dated relative to today."""
    async with app.router.lifespan_context(app):
        await asyncio.gather(*(seed_organisation(app, item) for item in DEMO_ORGANISATIONS))
