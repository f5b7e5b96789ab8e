"""The Socket.IO counterpart of a router: it authenticates, validates, opens the transaction and acknowledges."""

import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Any, TypeVar

import socketio
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from lamella.accounts.models import User
from lamella.accounts.tokens import authenticate_token
from lamella.chat import connection_service, service
from lamella.chat.schemas import MessageCreate, ReadMarkerUpdate, SocketCredentials, SocketRefusal
from lamella.core.errors import ApiError, DatabaseUnavailableError, InvalidInputError, UnauthorizedError
from lamella.core.realtime import get_user_room
from lamella.core.runtime import Runtime, Transaction
from lamella.core.schemas import ApiModel

logger = logging.getLogger(__name__)

PayloadT = TypeVar("PayloadT", bound=ApiModel)
ResultT = TypeVar("ResultT")


def register_socket_handlers(runtime: Runtime) -> None:
    server = runtime.realtime.server

    async def handle_connect(socket_id: str, environment: dict[str, Any], auth: object) -> None:
        try:
            token = _parse_token(auth)
            user_id = await _run_transaction(
                runtime,
                lambda transaction: connection_service.register_socket(transaction, socket_id=socket_id, token=token),
            )
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code, _dump_refusal(error)) from error
        await server.save_session(socket_id, {"token": token, "host_header": environment.get("HTTP_HOST")})
        await server.enter_room(socket_id, get_user_room(user_id))

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        # An error would skip Socket.IO's own cleanup. A row that stays is removed when its session ends.
        with suppress(DatabaseUnavailableError):
            await _run_transaction(
                runtime,
                lambda transaction: connection_service.unregister_socket(transaction.session, socket_id=socket_id),
            )

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    _register_event(runtime, "message:send", MessageCreate, service.send_message)
    _register_event(runtime, "message:read", ReadMarkerUpdate, service.move_read_marker)


def _register_event(
    runtime: Runtime,
    event: str,
    payload_type: type[PayloadT],
    apply_event: Callable[[Transaction, User, PayloadT], ApiModel],
) -> None:
    """Acknowledge `event` with the result of `apply_event`, or with a SocketRefusal."""

    async def handle_event(socket_id: str, data: object = None, *_ignored_arguments: object) -> dict[str, Any]:
        socket_session = await runtime.realtime.server.get_session(socket_id)

        def authenticate_and_apply(transaction: Transaction) -> ApiModel:
            user = authenticate_token(transaction, token=socket_session["token"])
            return apply_event(transaction, user, _parse_payload(payload_type, data))

        try:
            result = await _run_transaction(runtime, authenticate_and_apply, host_header=socket_session["host_header"])
        except ApiError as error:
            return _dump_refusal(error)
        return result.model_dump(mode="json")

    runtime.realtime.server.on(event, handle_event)


async def _run_transaction(
    runtime: Runtime, function: Callable[[Transaction], ResultT], *, host_header: str | None = None
) -> ResultT:
    try:
        async with runtime.open_request_transaction(host_header=host_header) as transaction:
            return await run_in_threadpool(function, transaction)
    except DBAPIError as error:
        logger.error("Database error in a socket event: %s", error)
        raise DatabaseUnavailableError from error


def _parse_token(auth: object) -> str:
    try:
        return SocketCredentials.model_validate(auth).token
    except ValidationError as error:
        raise UnauthorizedError("invalid_token", "auth of the handshake has no token") from error


def _parse_payload(payload_type: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_type.model_validate(data)
    except ValidationError as error:
        fields = {".".join(map(str, detail["loc"])) or "payload": detail["type"] for detail in error.errors()}
        message = f"payload is not a valid {payload_type.__name__}"
        raise InvalidInputError("invalid_input", message, fields=fields) from error


def _dump_refusal(error: ApiError) -> dict[str, Any]:
    return SocketRefusal(status=error.status_code, error=error.body).model_dump(mode="json")
