"""Alembic's environment. The address comes from `upgrade_database`, or from DATABASE_URL on the command line."""

import importlib
import os

from alembic import context

from lamella.core.database import Base, create_database_engine

# Importing the features registers their tables in Base.metadata.
importlib.import_module("lamella.features")

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, user_module_prefix="database.")
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
