from fastapi import APIRouter

from lamella.accounts import auth_routes
from lamella.accounts.dependencies import CurrentAuthSession, CurrentUser
from lamella.accounts.profile_service import build_account
from lamella.accounts.rate_limits import CurrentRateLimiter
from lamella.accounts.schemas import Account, AccountUpdate, PasswordChange
from lamella.core.dependencies import CurrentTransaction
from lamella.workflows import account_deletion, credential_changes
from lamella.workflows.profile_update import apply_profile_update

router = APIRouter(tags=["accounts"])
router.include_router(auth_routes.router)


@router.get("/me")
def get_account(user: CurrentUser, transaction: CurrentTransaction) -> Account:
    return build_account(transaction, user=user)


@router.patch("/me")
def update_account(body: AccountUpdate, user: CurrentUser, transaction: CurrentTransaction) -> Account:
    apply_profile_update(transaction, user=user, values=body)
    return build_account(transaction, user=user)


@router.delete("/me", status_code=204)
def delete_account(user: CurrentUser, transaction: CurrentTransaction) -> None:
    account_deletion.delete_account(transaction, user=user)


@router.put("/me/password")
def change_password(
    body: PasswordChange,
    user: CurrentUser,
    auth_session: CurrentAuthSession,
    rate_limiter: CurrentRateLimiter,
    transaction: CurrentTransaction,
) -> Account:
    rate_limiter.check_attempt_rate(action="change_password", email=user.email)
    credential_changes.change_password(transaction, auth_session=auth_session, values=body)
    return build_account(transaction, user=user)
