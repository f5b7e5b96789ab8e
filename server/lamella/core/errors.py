"""Errors that reach a client as `{code, message, fields?}`. The app translates `code`; `message` is for programmers."""

from typing import ClassVar

from lamella.core.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str
    # Maps the camelCase name of a request field to the code of its error.
    fields: dict[str, str] | None = None


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, *, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, fields=fields)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("database_unavailable", "The database did not complete the transaction")
