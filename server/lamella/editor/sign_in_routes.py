from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request, Response
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from lamella.accounts.code_service import consume_code, send_code
from lamella.accounts.models import AuthSession, User
from lamella.accounts.password_service import authenticate_password
from lamella.accounts.rate_limits import CurrentRateLimiter
from lamella.accounts.schemas import Email
from lamella.accounts.tokens import decode_auth_session_id, issue_token
from lamella.core.dependencies import CurrentTransaction
from lamella.core.errors import ApiError, ForbiddenError, InvalidInputError
from lamella.core.runtime import Transaction
from lamella.editor.authentication import (
    COOKIE_PATH,
    CSRF_CHECK,
    EDITOR_CHECK,
    SESSION_COOKIE,
    SESSION_LIFETIME,
    SIGN_IN_PATH,
    set_editor_cookie,
)
from lamella.editor.rendering import EditorRoute, Renderer, create_redirect
from lamella.workflows.session_revocation import revoke_auth_session

EMAIL_ADAPTER = TypeAdapter[str](Email)
FormField = Annotated[str, Form()]

router = APIRouter(prefix="/editor", route_class=EditorRoute)


@router.get("/sign-in")
def show_sign_in(renderer: Renderer, step: Literal["password", "email"] = "password") -> Response:
    return _render_step(renderer, step=step, email="")


@router.post("/sign-in/password", dependencies=[CSRF_CHECK])
def submit_password(
    email: FormField,
    password: FormField,
    renderer: Renderer,
    limiter: CurrentRateLimiter,
    transaction: CurrentTransaction,
) -> Response:
    try:
        email = _parse_email(email)
        limiter.check_attempt_rate(action="sign_in", email=email)
        return _start_session(transaction, user=authenticate_password(transaction, email=email, password=password))
    except ApiError as error:
        return _render_step(renderer, step="password", email=email, error=error)


@router.post("/sign-in/email", dependencies=[CSRF_CHECK])
def submit_email(
    email: FormField, renderer: Renderer, limiter: CurrentRateLimiter, transaction: CurrentTransaction
) -> Response:
    try:
        email = _parse_email(email)
        limiter.check_code_request_rate(email=email)
        send_code(transaction, email=email)
        # Sends the mail now, so that the page can report a failure.
        transaction.commit()
    except ApiError as error:
        return _render_step(renderer, step="email", email=email, error=error)
    return _render_step(renderer, step="code", email=email)


@router.post("/sign-in/code", dependencies=[CSRF_CHECK])
def submit_code(
    email: FormField, code: FormField, renderer: Renderer, limiter: CurrentRateLimiter, transaction: CurrentTransaction
) -> Response:
    try:
        email = _parse_email(email)
        limiter.check_attempt_rate(action="sign_in_with_code", email=email)
        if rejection := consume_code(transaction, email=email, code=code.strip()):
            raise InvalidInputError(rejection, "code does not match a valid code of email")
        return _start_session(transaction, user=transaction.session.scalar(select(User).filter_by(email=email)))
    except ApiError as error:
        return _render_step(renderer, step="code", email=email, error=error)


@router.post("/sign-out", dependencies=[EDITOR_CHECK, CSRF_CHECK])
def end_session(request: Request, transaction: CurrentTransaction) -> Response:
    auth_session_id = decode_auth_session_id(transaction.runtime.settings, token=request.cookies[SESSION_COOKIE])
    revoke_auth_session(transaction, auth_session=transaction.session.get_one(AuthSession, auth_session_id))
    response = create_redirect(SIGN_IN_PATH)
    response.delete_cookie(SESSION_COOKIE, path=COOKIE_PATH)
    return response


def _parse_email(text: str) -> str:
    try:
        return EMAIL_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise InvalidInputError("invalid_email", "email is not an e-mail address") from error


def _start_session(transaction: Transaction, *, user: User | None) -> Response:
    if user is None or not user.is_editor:
        raise ForbiddenError("editor_required", "email belongs to no editor")
    token = issue_token(transaction, user_id=user.id, lifetime=SESSION_LIFETIME)
    response = create_redirect("/editor")
    set_editor_cookie(response, transaction.runtime.settings, name=SESSION_COOKIE, value=token)
    return response


def _render_step(renderer: Renderer, *, step: str, email: str, error: ApiError | None = None) -> Response:
    status_code, error_code = (error.status_code, error.body.code) if error else (200, None)
    return renderer.render_page("sign_in", status_code=status_code, step=step, email=email, error_code=error_code)
