"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from lamella.core.runtime import Runtime, Transaction


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def get_host_header(request: Request) -> str | None:
    return request.headers.get("host")


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    runtime = await get_runtime(request)
    async with runtime.open_request_transaction(host_header=await get_host_header(request)) as transaction:
        yield transaction


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
HostHeader = Annotated[str | None, Depends(get_host_header)]
# scope="function" commits before the response is sent.
CurrentTransaction = Annotated[Transaction, Depends(provide_transaction, scope="function")]
