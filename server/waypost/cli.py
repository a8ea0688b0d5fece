"""Operator commands: `python -m waypost --help`."""

import asyncio
import gc
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.app import create_api, create_app
from waypost.core.database import create_engine
from waypost.core.errors import ApiError
from waypost.core.file_store import create_file_store
from waypost.core.logs import configure_logging
from waypost.core.mailer import SmtpMailer
from waypost.core.resources import Resources
from waypost.core.settings import DatabaseSettings, Settings
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.service import get_all_organisations, update_licence
from waypost.users.provisioning import OrganisationCreate, provision_organisation

ResultT = TypeVar("ResultT")

# Longer than the idle timeout of common proxies, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 25
LICENCE_ENDS_OPTION = typer.Option(formats=["%Y-%m-%d"], help="Last licensed day.")

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def report_input_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from error
    except ApiError as error:
        raise SystemExit(error.body.message) from error


async def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    engine = create_engine(DatabaseSettings())
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await operation(session)
    finally:
        await engine.dispose()


@cli.command()
@report_input_errors()
def run_server(port: int = 8000, host: str = "127.0.0.1") -> None:
    """Serve the API."""
    settings = Settings()
    configure_logging()
    app = create_app(settings, SmtpMailer(settings), create_file_store(settings))
    # Excludes the long-lived modules and schemas from every later garbage collection.
    gc.freeze()
    # uvicorn's access log prints query strings, which can contain personal values.
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        log_config=None,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command()
@report_input_errors()
def run_worker() -> None:
    """Run the background jobs."""
    # Imported here, so that an API process does not load the report renderers.
    from waypost import worker

    settings = Settings()
    configure_logging()
    resources = Resources(settings, SmtpMailer(settings), create_file_store(settings))
    asyncio.run(worker.run_worker(resources))


@cli.command()
@report_input_errors()
def create_organisation(
    name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    licence_ends: Annotated[datetime, LICENCE_ENDS_OPTION],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as Europe/London.")],
    admin_name: str | None = None,
) -> None:
    """Create an organisation with its default groups and first admin, and print its id."""
    body = OrganisationCreate(
        name=name,
        admin_email=admin_email,
        admin_name=admin_name,
        licence_ends=licence_ends.date(),
        time_zone=time_zone,
    )
    organisation = asyncio.run(
        run_in_transaction(lambda session: provision_organisation(session, body=body))
    )
    typer.echo(organisation.id)


@cli.command()
@report_input_errors()
def list_organisations() -> None:
    """Print each organisation's id, licence status, licence end date and name."""
    for row in asyncio.run(run_in_transaction(get_all_organisations)):
        typer.echo(f"{row.id}\t{row.licence_status}\t{row.licence_ends}\t{row.name}")


@cli.command()
@report_input_errors()
def set_licence(
    organisation_id: Annotated[UUID, typer.Option()],
    status: LicenceStatus = LicenceStatus.ACTIVE,
    licence_ends: Annotated[datetime | None, LICENCE_ENDS_OPTION] = None,
) -> None:
    """Renew or end an organisation's licence."""
    ends = licence_ends.date() if licence_ends else None
    organisation = asyncio.run(
        run_in_transaction(
            lambda session: update_licence(
                session, org_id=organisation_id, status=status, ends=ends
            )
        )
    )
    typer.echo(f"status={organisation.licence_status} licence_ends={organisation.licence_ends}")


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
