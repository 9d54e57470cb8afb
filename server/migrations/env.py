"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from pleatwise.core.settings import DataSettings
from pleatwise.tables import metadata

database_url = context.config.attributes.get("database_url") or DataSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
