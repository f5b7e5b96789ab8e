import typer

from lamella.moderation import service
from lamella.production import open_command_transaction

commands = typer.Typer()


@commands.command()
def grant_editor(email: str) -> None:
    """Let the account of EMAIL use the editors' tool. It must have signed in with a one-time code before."""
    with open_command_transaction() as transaction:
        service.grant_editor(transaction.session, email=email)
    typer.echo(f"{email} is an editor")
