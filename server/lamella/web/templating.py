"""Jinja and the response headers of every server-rendered page."""

from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from lamella.web.static_routes import get_static_url

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
# No page has a script or an inline style, so injected markup could run nothing.
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def create_template_environment(*template_directories: Path) -> Environment:
    """Return an environment that looks in `template_directories`, then in the directory of `base.html.jinja`."""
    environment = Environment(
        loader=FileSystemLoader([*template_directories, TEMPLATE_DIRECTORY]),
        autoescape=True,
        auto_reload=False,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals["get_static_url"] = get_static_url
    return environment


def create_html_response(html: str, *, status_code: int = 200) -> HTMLResponse:
    # no-cache: a hidden or withdrawn item must disappear at once.
    return HTMLResponse(html, status_code=status_code, headers={**SECURITY_HEADERS, "Cache-Control": "no-cache"})
