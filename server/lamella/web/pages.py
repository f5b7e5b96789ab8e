"""Renders the public pages, including those for errors."""

from fastapi.responses import HTMLResponse

from lamella.catalog.service import SPECIES_BY_ID, get_species_name
from lamella.core.errors import ApiError, GoneError
from lamella.core.runtime import Transaction
from lamella.web import formatting
from lamella.web.display_images import get_display_url
from lamella.web.error_pages import HtmlErrorRoute
from lamella.web.preview_images import PREVIEW_HEIGHT, PREVIEW_WIDTH
from lamella.web.templating import create_html_response, create_template_environment

# Some crawlers check a link with HEAD before they fetch it.
READ_METHODS = ["GET", "HEAD"]

_environment = create_template_environment()
_environment.globals.update(
    formatting=formatting,
    get_display_url=get_display_url,
    get_species_name=get_species_name,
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


class PageRoute(HtmlErrorRoute):
    def render_error(self, error: ApiError) -> HTMLResponse:
        page_name, status_code = ("withdrawn", 410) if isinstance(error, GoneError) else ("not-found", 404)
        return create_html_response(_render_template(page_name, app_path="/"), status_code=status_code)


def _render_template(page_name: str, *, app_path: str, **context: object) -> str:
    # The custom scheme, because a browser keeps an https link to its current domain for itself.
    app_url = f"lamella://{app_path.removeprefix('/')}"
    return _environment.get_template(f"pages/{page_name}.html.jinja").render(app_url=app_url, **context)
