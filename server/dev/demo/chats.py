"""The demo conversations, as described in chats.toml."""

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy import select

from dev.demo.context import DemoContext
from lamella.accounts.models import User
from lamella.breeding.models import Animal
from lamella.chat.schemas import MessageCreate, ReadMarkerUpdate
from lamella.chat.service import move_read_marker, send_message
from lamella.core.runtime import Transaction
from lamella.listings.models import Listing


class DemoMessage(BaseModel):
    sender: str
    minutes_ago: int
    text: str | None = None
    image: str | None = None
    # The name of a listed animal.
    listing: str | None = None
    is_read: bool = True


class DemoChat(BaseModel):
    members: set[str]
    messages: list[DemoMessage]


def seed_chats(context: DemoContext) -> None:
    text = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    chats = [DemoChat.model_validate(chat) for chat in tomllib.loads(text)["chats"]]
    deliveries = [(message, (chat.members - {message.sender}).pop()) for chat in chats for message in chat.messages]
    for message, recipient_key in sorted(deliveries, key=lambda delivery: -delivery[0].minutes_ago):
        with context.rewind_clock(timedelta(minutes=message.minutes_ago)):
            _send_demo_message(context, message, recipient_key=recipient_key)


def _send_demo_message(context: DemoContext, message: DemoMessage, *, recipient_key: str) -> None:
    photo_url = message.image and context.users[message.sender].upload_image(message.image)
    with context.runtime.open_transaction() as transaction:
        recipient = _load_user(transaction, recipient_key)
        listing_id = transaction.session.scalar(select(Listing.id).join(Animal).where(Animal.name == message.listing))
        values = MessageCreate(
            id=uuid4(), recipient_id=recipient.id, text=message.text, photo_url=photo_url, listing_id=listing_id
        )
        send_message(transaction, _load_user(transaction, message.sender), values)
        if message.is_read:
            move_read_marker(transaction, recipient, ReadMarkerUpdate(message_id=values.id))


def _load_user(transaction: Transaction, key: str) -> User:
    return transaction.session.scalars(select(User).where(User.email == f"{key}@example.com")).one()
