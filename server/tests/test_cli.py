import pytest
from typer.testing import CliRunner

from tests.tenants import generate_email
from waypost.cli import cli


@pytest.fixture
def runner(settings):
    return CliRunner(env={"DATABASE_URL": settings.database_url})


def create_organisation(runner, *, email=None, time_zone="Europe/Paris"):
    return runner.invoke(
        cli,
        f"create-organisation --name Acme --admin-email {email or generate_email()} "
        f"--licence-ends 2040-01-31 --time-zone {time_zone}",
    )


def test_created_organisation_is_listed(runner):
    org_id = create_organisation(runner).output.strip()

    result = runner.invoke(cli, "list-organisations")

    assert f"{org_id}\tactive\t2040-01-31\tAcme" in result.output


def test_unknown_time_zone_is_reported(runner):
    result = create_organisation(runner, time_zone="Paris")

    assert "time_zone='Paris' is not an IANA time zone name" in result.output


def test_duplicate_admin_email_is_reported(runner):
    email = generate_email()
    create_organisation(runner, email=email)

    result = create_organisation(runner, email=email)

    assert "email already belongs to a user" in result.output


def test_set_licence_changes_the_status(runner):
    org_id = create_organisation(runner).output.strip()

    runner.invoke(cli, f"set-licence --organisation-id {org_id} --status expired")

    assert f"{org_id}\texpired" in runner.invoke(cli, "list-organisations").output


def test_set_licence_renews_an_expired_licence(runner):
    org_id = create_organisation(runner).output.strip()
    runner.invoke(cli, f"set-licence --organisation-id {org_id} --status expired")

    runner.invoke(cli, f"set-licence --organisation-id {org_id} --licence-ends 2041-12-31")

    assert f"{org_id}\tactive\t2041-12-31" in runner.invoke(cli, "list-organisations").output
