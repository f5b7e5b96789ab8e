"""The development entry point: `python -m dev.main`."""

from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import make_url

from dev.application import create_dev_app, create_dev_services, create_dev_settings
from dev.databases import create_database, get_database_url, replace_database_name
from dev.demo.seed import seed_demo_data
from dev.demo.users import format_test_logins
from lamella.workflows.database_setup import prepare_database

MEDIA_DIRECTORY = Path(__file__).parents[1] / ".media"


def main(
    empty: Annotated[bool, typer.Option(help="Use a second database, without demo data.")] = False,
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
) -> None:
    database_url = get_database_url()
    if empty:
        database_url = replace_database_name(database_url, name=f"{make_url(database_url).database}_empty")
    create_database(database_url)
    prepare_database(database_url)
    settings = create_dev_settings(database_url=database_url, media_directory=MEDIA_DIRECTORY, port=port)
    if not empty:
        seed_demo_data(settings)
        typer.echo(format_test_logins())
    uvicorn.run(create_dev_app(settings, create_dev_services()), host=host, port=port, access_log=False)


if __name__ == "__main__":
    typer.run(main)
