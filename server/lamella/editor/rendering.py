"""Renders the tool's pages and the Markdown preview."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from pathlib import Path
from typing import Annotated

from babel.dates import format_timedelta
from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from markdown_it import MarkdownIt
from markupsafe import Markup

from lamella.core.dependencies import CurrentTransaction
from lamella.core.errors import ApiError
from lamella.editor.authentication import CSRF_COOKIE, OptionalEditor, set_editor_cookie
from lamella.media.schemas import build_photo
from lamella.moderation.queue import MAX_COUNTED_OPEN_CASES, count_open_cases
from lamella.web.error_pages import HtmlErrorRoute
from lamella.web.templating import create_html_response, create_template_environment


class _WebLinkMarkdown(MarkdownIt):
    def validateLink(self, url: str) -> bool:
        return url.lower().startswith(("http://", "https://"))


# The same dialect as ArticleMarkdown in the app: no HTML, no images, and only http(s) links.
_markdown = _WebLinkMarkdown("js-default", {"html": False, "typographer": True}).disable("image")


def render_markdown(source: str) -> Markup:
    return Markup(_markdown.render(source))


_environment = create_template_environment(Path(__file__).with_name("templates"))
_environment.filters["render_markdown"] = render_markdown
# Relative URLs satisfy the content security policy under any host name.
_environment.filters["build_photo"] = partial(build_photo, public_url="")
_environment.globals["MAX_COUNTED_OPEN_CASES"] = MAX_COUNTED_OPEN_CASES


@dataclass(frozen=True)
class PageRenderer:
    request: Request
    transaction: CurrentTransaction
    editor: OptionalEditor

    def render_page(self, template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
        csrf_token = self.request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
        html = _environment.get_template(f"{template_name}.html.jinja").render(
            editor=self.editor,
            csrf_token=csrf_token,
            open_case_count=count_open_cases(self.transaction.session) if self.editor else 0,
            format_time_ago=self._format_time_ago,
            **context,
        )
        response = create_html_response(html, status_code=status_code)
        response.headers["Content-Security-Policy"] += "; script-src 'self'; connect-src 'self'"
        response.headers["Cache-Control"] = "no-store"
        set_editor_cookie(response, self.transaction.runtime.settings, name=CSRF_COOKIE, value=csrf_token)
        return response

    def _format_time_ago(self, timestamp: datetime) -> str:
        return f"{format_timedelta(self.transaction.now - timestamp, granularity='minute', locale='en')} ago"


Renderer = Annotated[PageRenderer, Depends()]


class EditorRoute(HtmlErrorRoute):
    def render_error(self, error: ApiError) -> HTMLResponse:
        html = _environment.get_template("error.html.jinja").render(editor=None, error_code=error.body.code)
        return create_html_response(html, status_code=error.status_code)


def create_redirect(path: str) -> RedirectResponse:
    return RedirectResponse(path, status_code=303)
