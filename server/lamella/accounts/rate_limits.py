"""Rate limits of the routes that take credentials. Each action has its own counters."""

from typing import Annotated

from fastapi import Depends, Request

from lamella.core.dependencies import CurrentRuntime


class CredentialRateLimiter:
    def __init__(self, request: Request, runtime: CurrentRuntime) -> None:
        self._client_host = request.client.host if request.client else None
        self._rate_limiter = runtime.rate_limiter
        self._rates = runtime.settings.rate_limits

    def check_attempt_rate(self, *, action: str, email: str) -> None:
        self._rate_limiter.check_rate(self._rates.sign_in_by_client, action=action, subject=self._client_host)
        self._rate_limiter.check_rate(self._rates.sign_in_by_email, action=action, subject=email)

    def check_code_request_rate(self, *, email: str) -> None:
        self._rate_limiter.check_rate(self._rates.code_by_client, action="request_code", subject=self._client_host)
        self._rate_limiter.check_rate(self._rates.code_by_email, action="request_code", subject=email)


CurrentRateLimiter = Annotated[CredentialRateLimiter, Depends()]
