"""Conversion of exceptions to error responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from coincide.body_limit import BodyTooLargeError
from coincide.errors import ApiError
from coincide.schemas import Schema

MAX_REPORTED_VALIDATION_ERRORS = 5

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    detail: str


def create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)


def break_reference_cycles(error: RequestValidationError) -> None:
    """Free the parsed body now. It can take 10 MB without triggering a garbage collection."""
    error.__traceback__ = None
    for item in error.errors():
        # "ctx" holds a validator's ValueError, whose traceback leads back to `item`.
        item.pop("ctx", None)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_body_limit_error(_request: Request, error: BodyTooLargeError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        messages = [
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        break_reference_cycles(error)
        return create_error_response(422, "invalid_input", "; ".join(messages))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return create_error_response(503, "service_unavailable", "PostgreSQL is unavailable")
