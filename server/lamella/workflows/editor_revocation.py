from lamella.accounts.locking import lock_user_by_email
from lamella.core.errors import ConflictError
from lamella.core.runtime import Transaction
from lamella.workflows.session_revocation import revoke_user_auth_sessions


def revoke_editor(transaction: Transaction, *, email: str) -> None:
    """Remove the editor role of `email` and sign it out everywhere, so that a later grant revives no session."""
    user = lock_user_by_email(transaction.session, email=email)
    if not user.is_editor:
        raise ConflictError("not_an_editor", f"email={email} is not an editor")
    user.is_editor = False
    user.editor_revoked_at = transaction.now
    revoke_user_auth_sessions(transaction, user_id=user.id)
