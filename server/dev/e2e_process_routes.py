"""Lets Playwright start and kill a process of the production entry on the e2e server's database."""

from contextlib import ExitStack

from fastapi import APIRouter

from dev.server_process import find_free_port, run_server_process
from lamella.core.dependencies import CurrentRuntime


def create_process_router(process_stack: ExitStack) -> APIRouter:
    """Closing `process_stack` kills the process. A restart uses the same port."""
    router = APIRouter(prefix="/testing/production-server")
    port = find_free_port()

    @router.post("/start")
    def start_production_server(runtime: CurrentRuntime) -> str:
        server = process_stack.enter_context(run_server_process(runtime.settings, port=port))
        process_stack.callback(server.process.kill)
        return server.url

    @router.post("/kill")
    def kill_production_server() -> None:
        process_stack.close()

    return router
