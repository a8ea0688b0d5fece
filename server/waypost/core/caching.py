"""Marks responses `no-store` and answers an unchanged JSON GET with 304."""

from hashlib import sha256

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class CachingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        deferred_start: Message | None = None

        async def send_with_cache_headers(message: Message) -> None:
            nonlocal deferred_start
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("cache-control", "no-store")
                headers["x-content-type-options"] = "nosniff"
                if needs_etag(scope, message):
                    deferred_start = message
                    return
            elif deferred_start is not None:
                apply_etag(scope, start=deferred_start, body=message)
                await send(deferred_start)
                deferred_start = None
            await send(message)

        await self.app(scope, receive, send_with_cache_headers)


def needs_etag(scope: Scope, start: Message) -> bool:
    headers = Headers(raw=start["headers"])
    return (
        scope["method"] == "GET"
        and start["status"] == 200
        and headers.get("content-type") == "application/json"
        and "content-length" in headers
    )


def apply_etag(scope: Scope, *, start: Message, body: Message) -> None:
    headers = MutableHeaders(scope=start)
    # Weak, so that a proxy that compresses the body leaves the tag unchanged.
    headers["etag"] = f'W/"{sha256(body["body"]).hexdigest()[:32]}"'

    if Headers(scope=scope).get("if-none-match") == headers["etag"]:
        start["status"] = 304
        del headers["content-length"]
        body["body"] = b""
