"""The route class for multipart uploads."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from coincide.auth.dependencies import authenticate_request
from coincide.body_limit import BodyLimit, BodyTooLargeError
from coincide.context import get_context
from coincide.errors import InvalidInputError

MAX_FILE_MEGABYTES = 15
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_TEXT_PART_COUNT = 10
UPLOAD_BODY_LIMIT = BodyLimit(
    # The margin holds the text parts and the multipart framing.
    max_byte_count=MAX_FILE_BYTES + 256 * 1024,
    error_code="file_too_large",
    error_detail=f"A file may be at most {MAX_FILE_MEGABYTES} MB",
)


class UploadRoute(APIRoute):
    """Authenticates and limits the request first, because FastAPI reads a form before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            credentials = await HTTPBearer(auto_error=False)(request)
            await run_in_threadpool(authenticate_request, await get_context(request), credentials)
            request.state.body_limit = UPLOAD_BODY_LIMIT
            try:
                # The request caches the form, so handle_request does not parse it again.
                async with request.form(max_files=1, max_fields=MAX_TEXT_PART_COUNT) as form:
                    file = form.get("file")
                    if isinstance(file, UploadFile) and file.size and file.size > MAX_FILE_BYTES:
                        raise BodyTooLargeError(UPLOAD_BODY_LIMIT)
                    return await handle_request(request)
            except ClientDisconnect as error:
                raise InvalidInputError("upload_incomplete", "The client disconnected mid-upload") from error

        return handle_upload
