"""Refuses an oversized request body before it is held in memory."""

from collections.abc import AsyncIterator

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waypost.core.errors import ApiError
from waypost.core.schemas import describe_binary_content

MAX_JSON_BYTES = 5 * 1024 * 1024
LIMIT_SCOPE_KEY = "waypost.max_body_bytes"

# The `openapi_extra` of a route that reads its body with stream_body.
BINARY_BODY = {
    "requestBody": {
        "required": True,
        **describe_binary_content("application/octet-stream"),
    }
}


def stream_body(request: Request, *, max_bytes: int) -> AsyncIterator[bytes]:
    """Stream a raw body with `max_bytes` as its limit instead of MAX_JSON_BYTES."""
    request.scope[LIMIT_SCOPE_KEY] = max_bytes
    return request.stream()


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        def check_size(byte_count: int) -> None:
            max_bytes = scope.get(LIMIT_SCOPE_KEY, MAX_JSON_BYTES)
            if byte_count > max_bytes:
                raise ApiError(413, "body_too_large", f"body exceeds max_bytes={max_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
