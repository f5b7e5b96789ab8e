"""Turns exceptions into the API's error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from lamella.core.errors import ApiError, DatabaseUnavailableError, ErrorBody

logger = logging.getLogger(__name__)


def create_error_response(status_code: int, body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code=status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # loc[0] is "body", "query" or "path".
        details = {".".join(map(str, detail["loc"][1:] or detail["loc"])): detail for detail in error.errors()}
        body = ErrorBody(
            code="invalid_input",
            message="; ".join(f"{name}: {detail['msg']}" for name, detail in details.items()),
            fields={name: detail["type"] for name, detail in details.items()},
        )
        return create_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = "body_too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name.lower()
        response = create_error_response(error.status_code, ErrorBody(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    # An outage, a deadlock, or a reference to a row that a concurrent request deleted. A retry resolves each.
    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        logger.error("Database error in %s %s: %s", request.method, request.url.path, error)
        return await handle_api_error(request, DatabaseUnavailableError())
