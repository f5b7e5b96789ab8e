from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from lamella.core.errors import ApiError, InvalidInputError


class HtmlErrorRoute(APIRoute):
    """A route that a browser opens, so it answers an error with a page instead of the API's JSON."""

    def render_error(self, error: ApiError) -> Response:
        raise NotImplementedError

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except ApiError as error:
                return self.render_error(error)
            except RequestValidationError:
                return self.render_error(InvalidInputError("invalid_input", "path, query or form is not valid"))

        return handle_page_request
