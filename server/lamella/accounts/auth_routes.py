from fastapi import APIRouter

from lamella.accounts import code_service, password_service
from lamella.accounts.dependencies import CurrentAuthSession
from lamella.accounts.models import User
from lamella.accounts.profile_service import build_account
from lamella.accounts.rate_limits import CurrentRateLimiter
from lamella.accounts.schemas import (
    CodeCredentials,
    CodeRequest,
    CodeSignInResult,
    PasswordCredentials,
    SignInResult,
    SignUpCredentials,
)
from lamella.accounts.tokens import issue_token
from lamella.core.dependencies import CurrentTransaction
from lamella.core.errors import InvalidInputError
from lamella.core.runtime import Transaction
from lamella.workflows.credential_changes import mark_email_verified
from lamella.workflows.session_revocation import revoke_auth_session

router = APIRouter(prefix="/auth")


@router.post("/sign-up", status_code=201)
def sign_up(body: SignUpCredentials, rate_limiter: CurrentRateLimiter, transaction: CurrentTransaction) -> SignInResult:
    rate_limiter.check_attempt_rate(action="sign_up", email=body.email)
    user = password_service.create_user(transaction, email=body.email, password=body.password)
    return _start_auth_session(transaction, user=user)


@router.post("/sign-in")
def sign_in(
    body: PasswordCredentials, rate_limiter: CurrentRateLimiter, transaction: CurrentTransaction
) -> SignInResult:
    rate_limiter.check_attempt_rate(action="sign_in", email=body.email)
    user = password_service.authenticate_password(transaction, email=body.email, password=body.password)
    return _start_auth_session(transaction, user=user)


@router.post("/codes", status_code=204)
def request_code(body: CodeRequest, rate_limiter: CurrentRateLimiter, transaction: CurrentTransaction) -> None:
    rate_limiter.check_code_request_rate(email=body.email)
    code_service.send_code(transaction, email=body.email)


@router.post("/code-sign-in")
def sign_in_with_code(
    body: CodeCredentials, rate_limiter: CurrentRateLimiter, transaction: CurrentTransaction
) -> CodeSignInResult:
    rate_limiter.check_attempt_rate(action="sign_in_with_code", email=body.email)
    if rejection := code_service.consume_code(transaction, email=body.email, code=body.code):
        # The error would roll back the count of wrong attempts.
        transaction.commit()
        raise InvalidInputError(rejection, "code does not match a valid code of email", fields={"code": rejection})
    user, is_password_revoked = mark_email_verified(transaction, email=body.email)
    return CodeSignInResult(
        token=issue_token(transaction, user_id=user.id, allows_password_reset=True),
        user=build_account(transaction, user=user),
        is_password_revoked=is_password_revoked,
    )


@router.post("/sign-out", status_code=204)
def sign_out(auth_session: CurrentAuthSession, transaction: CurrentTransaction) -> None:
    revoke_auth_session(transaction, auth_session=auth_session)


def _start_auth_session(transaction: Transaction, *, user: User) -> SignInResult:
    return SignInResult(token=issue_token(transaction, user_id=user.id), user=build_account(transaction, user=user))
