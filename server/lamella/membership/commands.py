from datetime import timedelta
from typing import Annotated

import typer

from lamella.membership import service
from lamella.membership.tiers import Tier
from lamella.production import open_command_transaction

commands = typer.Typer()


@commands.command()
def set_tier(email: str, tier: Tier, days: Annotated[int, typer.Option(min=1, max=36_500)] = 31) -> None:
    """Give the account of EMAIL the membership TIER, which expires after --days."""
    with open_command_transaction() as transaction:
        expires_at = transaction.now + timedelta(days=days)
        service.set_tier_by_email(transaction.session, email=email, tier=tier, expires_at=expires_at)
    typer.echo(f"{email} is on tier {tier}")
