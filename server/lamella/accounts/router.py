from fastapi import APIRouter

from lamella.accounts import password_service, profile_service
from lamella.accounts.dependencies import CurrentUser
from lamella.accounts.models import User
from lamella.accounts.schemas import Account, AccountUpdate, PasswordCredentials, SignInResult
from lamella.accounts.tokens import issue_token
from lamella.core.dependencies import CurrentTransaction
from lamella.core.runtime import Transaction

router = APIRouter(tags=["accounts"])


@router.post("/auth/sign-up", status_code=201)
def sign_up(body: PasswordCredentials, transaction: CurrentTransaction) -> SignInResult:
    user = password_service.create_user(transaction, email=body.email, password=body.password)
    return _start_auth_session(transaction, user=user)


@router.post("/auth/sign-in")
def sign_in(body: PasswordCredentials, transaction: CurrentTransaction) -> SignInResult:
    user = password_service.authenticate_password(transaction, email=body.email, password=body.password)
    return _start_auth_session(transaction, user=user)


@router.get("/me")
def get_account(user: CurrentUser, transaction: CurrentTransaction) -> Account:
    return profile_service.build_account(transaction, user=user)


@router.patch("/me")
def update_account(body: AccountUpdate, user: CurrentUser, transaction: CurrentTransaction) -> Account:
    profile_service.update_profile(transaction.session, user=user, values=body)
    return profile_service.build_account(transaction, user=user)


def _start_auth_session(transaction: Transaction, *, user: User) -> SignInResult:
    token = issue_token(transaction, user_id=user.id)
    return SignInResult(token=token, user=profile_service.build_account(transaction, user=user))
