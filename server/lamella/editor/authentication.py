"""The tool's session and CSRF cookies. The API's bearer header grants nothing here."""

import secrets
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, HTTPException, Request, Response

from lamella.accounts.models import User
from lamella.accounts.tokens import authenticate_token
from lamella.core.dependencies import CurrentTransaction
from lamella.core.errors import ForbiddenError, UnauthorizedError
from lamella.core.settings import Settings

SESSION_COOKIE = "lamella_editor"
CSRF_COOKIE = "lamella_csrf"
COOKIE_PATH = "/editor"
SIGN_IN_PATH = "/editor/sign-in"
SESSION_LIFETIME = timedelta(hours=12)


def set_editor_cookie(response: Response, settings: Settings, *, name: str, value: str) -> None:
    is_https = settings.public_url.startswith("https://")
    response.set_cookie(name, value, path=COOKIE_PATH, secure=is_https, httponly=True, samesite="lax")


def find_editor(request: Request, transaction: CurrentTransaction) -> User | None:
    try:
        user = authenticate_token(transaction, token=request.cookies.get(SESSION_COOKIE, ""))
    except UnauthorizedError:
        return None
    return user if user.is_editor else None


OptionalEditor = Annotated[User | None, Depends(find_editor)]


async def require_signed_in_editor(editor: OptionalEditor) -> User:
    if editor is None:
        raise HTTPException(303, "The session cookie belongs to no editor", headers={"Location": SIGN_IN_PATH})
    return editor


EDITOR_CHECK = Depends(require_signed_in_editor)
SignedInEditor = Annotated[User, EDITOR_CHECK]


async def verify_csrf_token(request: Request) -> bool:
    """Return whether the form repeats the CSRF cookie, which another site cannot read."""
    form_token = str((await request.form()).get("csrf_token", ""))
    cookie_token = request.cookies.get(CSRF_COOKIE, "")
    # A sibling subdomain could set the cookie, but the browser labels its requests "same-site".
    is_same_origin = request.headers.get("Sec-Fetch-Site", "same-origin") == "same-origin"
    return is_same_origin and cookie_token != "" and secrets.compare_digest(form_token.encode(), cookie_token.encode())


HasCsrfToken = Annotated[bool, Depends(verify_csrf_token)]


async def require_csrf_token(has_csrf_token: HasCsrfToken) -> None:
    if not has_csrf_token:
        raise ForbiddenError("invalid_csrf_token", f"csrf_token does not match the cookie {CSRF_COOKIE}")


CSRF_CHECK = Depends(require_csrf_token)
