import typer

from lamella.moderation import service
from lamella.production import open_command_transaction
from lamella.workflows import editor_revocation

commands = typer.Typer()


@commands.command()
def grant_editor(email: str) -> None:
    """Let the account of EMAIL use the editors' tool. It must have signed in with a one-time code before."""
    with open_command_transaction() as transaction:
        service.grant_editor(transaction.session, email=email)
    typer.echo(f"{email} is an editor")


@commands.command()
def revoke_editor(email: str) -> None:
    """Take the editor role from the account of EMAIL, and sign it out everywhere. Its stories stay."""
    with open_command_transaction() as transaction:
        editor_revocation.revoke_editor(transaction, email=email)
    typer.echo(f"{email} is no longer an editor")
