"""The API's single error shape and the handlers that produce it."""

from http import HTTPStatus

from botocore.exceptions import ConnectionError as S3ConnectionError
from botocore.exceptions import HTTPClientError as S3TransportError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from waypost.core.schemas import ApiModel
from waypost.core.text import sanitize_text

MAX_REPORTED_ERRORS = 50
UNAVAILABILITY_ERRORS = (OSError, PoolTimeoutError, S3ConnectionError, S3TransportError)
# Connection exceptions, insufficient resources, and operator intervention such as a restart.
UNAVAILABILITY_SQLSTATE_CLASSES = ("08", "53", "57")


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(HTTPException):
    """An expected failure. `field_errors` maps an input's path to an error code."""

    def __init__(
        self, status_code: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.body = ErrorBody(
            code=code,
            message=sanitize_text(message),
            field_errors={sanitize_text(path): code for path, code in (field_errors or {}).items()},
        )

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(), self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(404, "not_found", f"no {entity_name} with id={entity_id}")


def get_sqlstate(error: BaseException) -> str | None:
    return getattr(getattr(error, "orig", error), "sqlstate", None)


def is_unavailability_error(error: Exception) -> bool:
    return (
        isinstance(error, UNAVAILABILITY_ERRORS)
        or (isinstance(error, DBAPIError) and error.connection_invalidated)
        or (get_sqlstate(error) or "").startswith(UNAVAILABILITY_SQLSTATE_CLASSES)
    )


def convert_unexpected_error(error: Exception) -> ApiError:
    """503 when a dependency is down, such as PostgreSQL during a restart, and otherwise 500."""
    if is_unavailability_error(error):
        return ApiError(503, "service_unavailable", "database or file store is unavailable")
    return ApiError(500, "internal_error", "unexpected server error")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        api_error = ApiError(error.status_code, code, error.detail)
        api_error.headers = error.headers
        return api_error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = {
            ".".join(map(str, detail["loc"][1:])) or "body": detail
            for detail in error.errors()[:MAX_REPORTED_ERRORS]
        }
        message = "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items())
        field_errors = {path: detail["type"] for path, detail in details.items()}
        return ApiError(422, "invalid_request", message, field_errors).build_response()
