from sqlalchemy import select

from lamella.accounts.models import AuthSession, OneTimeCode
from lamella.core.jobs import Job
from lamella.core.runtime import Runtime
from lamella.workflows.session_revocation import revoke_auth_session

BATCH_SIZE = 500


def delete_expired_codes(runtime: Runtime) -> None:
    with runtime.open_transaction() as transaction:
        statement = select(OneTimeCode).where(OneTimeCode.expires_at <= transaction.now).limit(BATCH_SIZE)
        for code in transaction.session.scalars(statement.with_for_update(skip_locked=True)).all():
            transaction.session.delete(code)


def delete_expired_auth_sessions(runtime: Runtime) -> None:
    with runtime.open_transaction() as transaction:
        statement = select(AuthSession).where(AuthSession.expires_at <= transaction.now).limit(BATCH_SIZE)
        for auth_session in transaction.session.scalars(statement.with_for_update(skip_locked=True)).all():
            revoke_auth_session(transaction, auth_session=auth_session)


JOBS = [Job(delete_expired_codes, interval_seconds=60), Job(delete_expired_auth_sessions, interval_seconds=300)]
