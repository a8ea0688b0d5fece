import logging

from httpx import ASGITransport, AsyncClient
from structlog.testing import capture_logs

from waypost.app import create_app
from waypost.core.logs import LibraryLogHandler


def create_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


async def test_readiness_succeeds_with_a_database(anonymous):
    assert (await anonymous.get("/ready")).status_code == 200


async def test_readiness_returns_503_without_a_database(resources, tmp_path):
    database_url = f"postgresql:///waypost?host={tmp_path}"
    settings = resources.settings.model_copy(update={"database_url": database_url})
    app = create_app(settings, resources.mailer, resources.file_store)

    response = await create_client(app).get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_request_is_logged_under_the_id_of_its_response(anonymous):
    with capture_logs() as entries:
        response = await anonymous.get("/health")

    [entry] = entries
    assert (entry["request_id"], entry["route"]) == (response.headers["x-request-id"], "/health")


async def test_log_omits_query_values_and_tokens(anonymous):
    headers = {"Authorization": "Bearer confidential"}

    with capture_logs() as entries:
        await anonymous.get("/submissions?cursor=confidential", headers=headers)

    assert entries
    assert "confidential" not in str(entries)


async def test_log_omits_the_message_of_an_unexpected_error(resources):
    app = create_app(resources.settings, resources.mailer, resources.file_store)

    @app.get("/failure")
    async def raise_error():
        raise ValueError("sam@example.com")

    with capture_logs() as entries:
        await create_client(app).get("/failure")

    assert entries[0]["error_type"] == "ValueError"
    assert "sam@example.com" not in str(entries)


def test_library_log_omits_arguments_and_the_exception_message():
    library_logger = logging.Logger("asyncio")
    library_logger.addHandler(LibraryLogHandler())

    with capture_logs() as entries:
        library_logger.error("Task %s failed", "confidential", exc_info=ValueError("confidential"))

    assert entries[0]["error_type"] == "ValueError"
    assert "confidential" not in str(entries)
