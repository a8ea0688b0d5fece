"""JSON logs. They never contain a query string, header, body or exception message."""

import logging
import re
import secrets
import sys
import time
import traceback

import orjson
import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waypost.core.errors import convert_unexpected_error, get_sqlstate

REQUEST_ID_HEADER = "x-request-id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = structlog.get_logger()


class LibraryLogHandler(logging.Handler):
    """Writes the warnings and errors of uvicorn, asyncio and SQLAlchemy in the same format."""

    def emit(self, record: logging.LogRecord) -> None:
        # The arguments, and asyncio's further lines, can quote values.
        event = str(record.msg).partition("\n")[0]
        if record.exc_info and record.exc_info[1]:
            log_error(event, record.exc_info[1], library=record.name)
        else:
            logger.log(record.levelno, event, library=record.name)


def configure_logging(*, level: int = logging.INFO) -> None:
    logging.basicConfig(level=logging.WARNING, handlers=[LibraryLogHandler()])
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(serializer=orjson.dumps),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.BytesLoggerFactory(sys.stderr.buffer),
        cache_logger_on_first_use=True,
    )


def log_error(event: str, error: BaseException, **context: object) -> None:
    """Log the type and stack, but not the message: PostgreSQL and Pydantic quote values in it."""
    frames = traceback.extract_tb(error.__traceback__)
    logger.error(
        event,
        error_type=type(error).__qualname__,
        sqlstate=get_sqlstate(error),
        frames=[f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        **context,
    )


def get_request_id(scope: Scope) -> str:
    """Reuse a proxy's id, so that its log lines and ours can be joined."""
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else secrets.token_hex(16)


class RequestLogMiddleware:
    """Logs each request under an id, and answers an unexpected exception with 500 or 503."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = get_request_id(scope)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            log_error("request_failed", error, request_id=request_id)
            # After the response has started, returning makes uvicorn abort the connection.
            if status is None:
                response = convert_unexpected_error(error).build_response()
                await response(scope, receive, send_with_request_id)

        logger.info(
            "request",
            request_id=request_id,
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
