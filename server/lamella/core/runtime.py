"""The objects that live as long as the process, and the transaction that each unit of work runs in."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from datetime import datetime

import anyio
from sqlalchemy.orm import Session

from lamella.core.database import REQUEST_CONNECTION_COUNT, create_database_engine
from lamella.core.rate_limiter import RateLimiter
from lamella.core.realtime import Realtime
from lamella.core.services import Services
from lamella.core.settings import Settings


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(settings.database_url)
        self.realtime = Realtime(settings.redis_url)
        self.rate_limiter = RateLimiter(settings.redis_url)
        # Requests wait here, not in the pool: threads blocked on the pool starve those that hold connections.
        self._connection_semaphore = anyio.Semaphore(REQUEST_CONNECTION_COUNT)

    @contextmanager
    def open_transaction(self) -> Iterator["Transaction"]:
        """Open the transaction of a job or a command. It commits unless the block raises."""
        transaction = self._create_transaction(host_header=None)
        with transaction.session:
            yield transaction
            transaction.commit()

    @asynccontextmanager
    async def open_request_transaction(self, *, host_header: str | None) -> AsyncIterator["Transaction"]:
        """Open the transaction of a request or a socket event. Its session is for worker threads only."""
        async with self._connection_semaphore:
            transaction = self._create_transaction(host_header=host_header)
            try:
                yield transaction
                await anyio.to_thread.run_sync(transaction.session.commit)
            except BaseException:
                with anyio.CancelScope(shield=True):
                    await anyio.to_thread.run_sync(transaction.session.close)
                raise
        # Outside the semaphore, so that a slow SMTP server does not delay other requests.
        if transaction.after_commit_callbacks:
            await anyio.to_thread.run_sync(transaction.run_callbacks)

    def _create_transaction(self, *, host_header: str | None) -> "Transaction":
        return Transaction(
            runtime=self,
            session=Session(self.engine, expire_on_commit=False),
            now=self.services.get_now(),
            public_url=self.services.get_public_url(self.settings, host_header),
        )


@dataclass
class Transaction:
    """One request, socket event or job. Services flush `session`; only the opener commits."""

    runtime: Runtime
    session: Session
    now: datetime
    public_url: str
    after_commit_callbacks: list[Callable[[], object]] = field(default_factory=list)

    def call_after_commit(self, callback: Callable[[], object]) -> None:
        """Defer a side effect (socket event, push, mail, file removal). A rollback discards it."""
        self.after_commit_callbacks.append(callback)

    def commit(self) -> None:
        self.session.commit()
        self.run_callbacks()

    def run_callbacks(self) -> None:
        callbacks, self.after_commit_callbacks = self.after_commit_callbacks, []
        for callback in callbacks:
            callback()
