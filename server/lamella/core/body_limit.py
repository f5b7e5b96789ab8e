"""Request size limits, applied before a body is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from lamella.core.error_handlers import create_error_response
from lamella.core.errors import ErrorBody

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE


class BodyLimitMiddleware:
    """Starlette's body limit, with a limit for each path prefix and the API's error body."""

    def __init__(self, app: ASGIApp, *, max_bytes_by_prefix: dict[str, int]) -> None:
        self.app = app
        self.max_bytes_by_prefix = max_bytes_by_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def _select_handler(self, scope: Scope) -> ASGIApp:
        max_bytes = next(
            (limit for prefix, limit in self.max_bytes_by_prefix.items() if scope["path"].startswith(prefix)),
            MAX_JSON_BYTES,
        )
        content_length = int(Headers(scope=scope).get("content-length", "0"))
        if content_length > max_bytes:
            message = f"content_length={content_length} exceeds max_bytes={max_bytes}"
            return create_error_response(413, ErrorBody(code="body_too_large", message=message))
        return RequestBodyLimitMiddleware(self.app, max_bytes)
