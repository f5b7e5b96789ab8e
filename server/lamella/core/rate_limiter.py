"""Rate limits, shared between processes when `REDIS_URL` is set."""

from limits import parse
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from lamella.core.errors import RateLimitError


class RateLimiter:
    def __init__(self, redis_url: str | None) -> None:
        self._strategy = FixedWindowRateLimiter(storage_from_string(redis_url or "memory://"))

    def check_rate(self, rate: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject`, and raise RateLimitError if that exceeds `rate`."""
        if not self._strategy.hit(parse(rate), action, str(subject)):
            raise RateLimitError("rate_limit_exceeded", f"action={action} exceeded rate={rate}")
