"""The route class for multipart uploads."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from coincide.auth.dependencies import authenticate_request
from coincide.context import get_context
from coincide.errors import ContentTooLargeError, InvalidInputError

MAX_FILE_MEGABYTES = 15
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_TEXT_PART_COUNT = 10
# The margin holds the text parts and the multipart framing.
MAX_BODY_BYTES = MAX_FILE_BYTES + 256 * 1024


class FileTooLargeError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__("file_too_large", f"A file may be at most {MAX_FILE_MEGABYTES} MB")


class UploadRoute(APIRoute):
    """Authenticates and limits the request first, because FastAPI reads a form before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            credentials = await HTTPBearer(auto_error=False)(request)
            await run_in_threadpool(authenticate_request, await get_context(request), credentials)
            limited_request = limit_body_size(request)
            try:
                # The request caches the form, so handle_request does not parse it again.
                async with limited_request.form(max_files=1, max_fields=MAX_TEXT_PART_COUNT) as form:
                    file = form.get("file")
                    if isinstance(file, UploadFile) and file.size and file.size > MAX_FILE_BYTES:
                        raise FileTooLargeError
                    return await handle_request(limited_request)
            except ClientDisconnect as error:
                raise InvalidInputError("upload_incomplete", "The client disconnected mid-upload") from error

        return handle_upload


def limit_body_size(request: Request) -> Request:
    """Refuse a declared length past MAX_BODY_BYTES at once, and a chunked body when it gets there."""
    if int(request.headers.get("Content-Length", 0)) > MAX_BODY_BYTES:
        raise FileTooLargeError
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > MAX_BODY_BYTES:
            raise FileTooLargeError
        return message

    return Request(request.scope, receive_message)
