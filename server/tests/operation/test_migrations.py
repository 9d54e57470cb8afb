from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from pleatwise.tables import metadata


def test_migrations_match_the_models(shared_context):
    with shared_context.database() as session:
        migration_context = MigrationContext.configure(session.connection())

        assert compare_metadata(migration_context, metadata) == []
