"""Rate limits, shared between processes when `REDIS_URL` is set."""

import logging

from limits import RateLimitItem, parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from lamella.core.errors import RateLimitError

REDIS_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, redis_url: str | None) -> None:
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._limiter = (
            FixedWindowRateLimiter(RedisStorage(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS))
            if redis_url
            else self._local_limiter
        )

    def check_rate(self, rate: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject`, and raise RateLimitError if that exceeds `rate`."""
        if not self._record_hit(parse(rate), action, str(subject)):
            raise RateLimitError("rate_limit_exceeded", f"action={action} exceeded rate={rate}")

    def _record_hit(self, limit: RateLimitItem, *identifiers: str) -> bool:
        try:
            return self._limiter.hit(limit, *identifiers)
        except RedisError as error:
            logger.error("REDIS_URL is unreachable, so this process counts rates by itself: %s", error)
            return self._local_limiter.hit(limit, *identifiers)
