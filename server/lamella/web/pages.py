"""Renders the public pages, including those for errors."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from lamella.catalog.service import SPECIES_BY_ID
from lamella.core.errors import GoneError, InvalidInputError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.web import formatting
from lamella.web.display_images import get_display_url
from lamella.web.preview_images import PREVIEW_HEIGHT, PREVIEW_WIDTH
from lamella.web.templating import create_html_response, create_template_environment

# Some crawlers check a link with HEAD before they fetch it.
READ_METHODS = ["GET", "HEAD"]

_environment = create_template_environment()
_environment.globals.update(
    formatting=formatting,
    get_display_url=get_display_url,
    SPECIES_BY_ID=SPECIES_BY_ID,
    PREVIEW_WIDTH=PREVIEW_WIDTH,
    PREVIEW_HEIGHT=PREVIEW_HEIGHT,
)


def render_page(transaction: Transaction, page_name: str, *, app_path: str, **context: object) -> HTMLResponse:
    """Render `pages/<page_name>.html.jinja`. `app_path` is the route that "Open in Lamella" opens."""
    html = _render_template(
        page_name, app_path=app_path, public_url=transaction.public_url, current_date=transaction.now.date(), **context
    )
    return create_html_response(html)


class PageRoute(APIRoute):
    """Answers a link that leads nowhere with a page instead of the API's JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except GoneError:
                return create_html_response(_render_template("withdrawn", app_path="/"), status_code=410)
            except (NotFoundError, InvalidInputError, RequestValidationError):
                return create_html_response(_render_template("not-found", app_path="/"), status_code=404)

        return handle_page_request


def _render_template(page_name: str, *, app_path: str, **context: object) -> str:
    # The custom scheme, because a browser keeps an https link to its current domain for itself.
    app_url = f"lamella://{app_path.removeprefix('/')}"
    return _environment.get_template(f"pages/{page_name}.html.jinja").render(app_url=app_url, **context)
