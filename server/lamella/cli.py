"""The `lamella` command for operators."""

import typer

from lamella.membership.commands import commands as membership_commands
from lamella.moderation.commands import commands as moderation_commands
from lamella.production import load_settings
from lamella.search.commands import commands as search_commands
from lamella.workflows.database_setup import prepare_database

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(membership_commands)
cli.add_typer(moderation_commands)
cli.add_typer(search_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to this release."""
    prepare_database(load_settings().database_url)
    typer.echo("The database is up to date")
