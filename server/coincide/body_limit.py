"""The size limit of request bodies. Starlette's middleware answers in plain text and names no limit."""

from dataclasses import dataclass

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send


@dataclass(frozen=True, kw_only=True)
class BodyLimit:
    max_byte_count: int
    error_code: str
    error_detail: str


JSON_BODY_LIMIT = BodyLimit(
    max_byte_count=1024 * 1024, error_code="body_too_large", error_detail="A JSON body may be at most 1 MB"
)


class BodyTooLargeError(HTTPException):
    """Not an ApiError, because FastAPI answers 400 to any other exception raised while it reads a body."""

    def __init__(self, limit: BodyLimit) -> None:
        super().__init__(413, limit.error_detail)
        self.code = limit.error_code


class BodyLimitMiddleware:
    """Enforces `request.state.body_limit`, which a route class may replace before it reads the body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request = Request(scope, receive)
            request.state.body_limit = JSON_BODY_LIMIT
            receive = create_limited_receive(request)
        await self._app(scope, receive, send)


def create_limited_receive(request: Request) -> Receive:
    """Refuse a declared length past the limit at once, and a chunked body when it exceeds the limit."""
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        limit: BodyLimit = request.state.body_limit
        if int(request.headers.get("Content-Length", 0)) > limit.max_byte_count:
            raise BodyTooLargeError(limit)
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > limit.max_byte_count:
            raise BodyTooLargeError(limit)
        return message

    return receive_message
