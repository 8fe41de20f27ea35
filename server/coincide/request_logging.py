"""Request ids and the access log."""

import logging
import re
import secrets
from time import perf_counter

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from coincide.error_handlers import create_error_response

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Logs the route template and never the path, which can hold an invite code or a calendar token."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = perf_counter()
        request_id = resolve_request_id(Headers(scope=scope))
        # The binding lasts for the request's task, so uvicorn's record of an exception has it too.
        bind_contextvars(request_id=request_id)
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            # Starlette's own 500 handler runs outside all middleware, so its response would have no id.
            if status is None:
                detail = f"Unexpected error: request_id={request_id}"
                response = create_error_response(500, "internal_error", detail, {"Connection": "close"})
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            log_request(scope, status=status, duration_seconds=perf_counter() - start_time)


def resolve_request_id(headers: Headers) -> str:
    request_id = headers.get("x-request-id", "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else secrets.token_hex(16)


def log_request(scope: Scope, *, status: int | None, duration_seconds: float) -> None:
    fields = {
        "method": scope["method"],
        "route": scope["route"].path if "route" in scope else None,
        "status": status,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    logger.info("Request finished", extra=fields)
