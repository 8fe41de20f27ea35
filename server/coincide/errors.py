"""Errors that the API reports as `{"code": ..., "detail": ...}`."""

from typing import ClassVar


class ApiError(Exception):
    """`code` is a stable identifier that the app maps to a text; `detail` is for developers."""

    status_code: ClassVar[int]

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str) -> None:
        super().__init__("unauthorized", detail)
        self.headers = {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user."""

    status_code = 404


class ConflictError(ApiError):
    """The request contradicts stored state or exceeds a per-user limit."""

    status_code = 409


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, detail)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
