from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from dev.environment import create_temporary_environment, migrate_database
from pleatwise.core.database import Database
from pleatwise.tables import metadata
from tests.support.account import read_json
from tests.support.sign_up import sign_in


@pytest.fixture(scope="module")
def migrated_database():
    """A database that held the rows of revision_0001.sql when the later migrations ran."""
    with create_temporary_environment(revision="0001") as settings:
        database = Database(settings.database_url)
        with database.begin() as session:
            rows = Path(__file__).with_name("revision_0001.sql").read_text()
            session.connection().exec_driver_sql(rows)
        migrate_database(settings.database_url, "head")
        yield database


@pytest.fixture
def old_account(server, migrated_database):
    server.replace_adapters(database=migrated_database)
    return server.open_session(read_json(sign_in(server))["token"])


def test_migrations_match_the_models(migrated_database):
    with migrated_database() as session:
        migration_context = MigrationContext.configure(session.connection())

        assert compare_metadata(migration_context, metadata) == []


def test_old_preview_and_its_project_open(old_account):
    [generation] = old_account.list_items("/generations", search="den")

    project = read_json(old_account.get(f"/projects/{generation['projectId']}"))

    assert generation["outputKeys"] == ["preview.jpg"]
    assert project["windows"][0]["corners"][0] == [0.2, 0.2]


def test_old_balance_and_activity_open(old_account):
    paths = ("/quota-events", "/ledger-entries", "/payments")

    assert old_account.get_balance() == 9
    assert [len(old_account.list_items(path)) for path in paths] == [2, 2, 1]
