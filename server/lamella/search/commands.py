import typer
from sqlalchemy import select

from lamella.accounts.models import User
from lamella.production import open_command_transaction
from lamella.search.indexing import index_breeder_listings

commands = typer.Typer()


@commands.command()
def reindex_listings() -> None:
    """Rebuild the search index, which is needed after a change of the catalogue."""
    with open_command_transaction() as transaction:
        for breeder_id in transaction.session.scalars(select(User.id).where(User.is_breeder)).all():
            if breeder := transaction.session.get(User, breeder_id, with_for_update=True):
                index_breeder_listings(transaction, breeder=breeder)
            # A commit for each breeder keeps the locks short, so the server can stay up.
            transaction.commit()
    typer.echo("The search index is up to date")
