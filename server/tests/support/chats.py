from uuid import UUID

from lamella.accounts.models import User
from lamella.chat.schemas import MessageCreate
from lamella.chat.service import send_message
from tests.support.responses import collect_pages
from tests.support.sockets import build_message


def create_message(sender, recipient, text="Hello", **fields):
    """Send a message without a socket, and return it."""
    values = MessageCreate(**build_message(recipient, text, **fields))
    with sender.app.state.runtime.open_transaction() as transaction:
        user = transaction.session.get_one(User, UUID(sender.user_id))
        return send_message(transaction, user, values).model_dump(mode="json")


def list_messages(user, peer, **parameters):
    """Return the whole thread, newest first."""
    return collect_pages(user, f"/chats/{peer.user_id}/messages", **parameters)


def list_message_texts(user, peer, **parameters):
    return [message["text"] for message in list_messages(user, peer, **parameters)]
