from fastapi import FastAPI

from dev.server.demo.branding import seed_branding
from dev.server.demo.dashboards import seed_dashboards
from dev.server.demo.forms import seed_form
from dev.server.demo.lift_forms import LIFT_FORMS
from dev.server.demo.organisations import DEMO_ORGANISATIONS, DemoOrganisation
from dev.server.demo.places import seed_places
from dev.server.demo.reports import seed_reports
from dev.server.demo.retail_forms import RETAIL_FORMS
from dev.server.demo.tasks import seed_tasks
from dev.server.demo.tenant import create_demo_tenant
from waypost.users.service import find_user_by_email

FORMS_BY_KEY = {"retail": RETAIL_FORMS, "lifts": LIFT_FORMS}


async def seed_organisation(app: FastAPI, definition: DemoOrganisation) -> None:
    tenant = await create_demo_tenant(app, definition)
    if definition.key not in FORMS_BY_KEY:
        return

    await seed_branding(tenant)
    await seed_places(tenant)
    for form in FORMS_BY_KEY[definition.key]:
        await seed_form(tenant, form)
    await seed_tasks(tenant)
    await seed_dashboards(tenant)
    await seed_reports(tenant)


async def seed_demo_data(app: FastAPI) -> None:
    """Add each demo organisation that the database lacks, dated relative to today."""
    async with app.router.lifespan_context(app):
        for definition in DEMO_ORGANISATIONS:
            async with app.state.resources.session_factory() as session:
                admin = await find_user_by_email(session, email=definition.users[0].email)
            if admin is None:
                await seed_organisation(app, definition)
