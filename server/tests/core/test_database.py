from contextlib import suppress
from unittest.mock import patch

from sqlalchemy import func, select, update

from pleatwise.accounts.models import User
from pleatwise.core import database


def test_failed_transaction_is_rolled_back_on_a_connection_that_has_served_a_read(server, account):
    account.get_balance()

    with suppress(RuntimeError), server.context.database.begin() as session:
        session.execute(update(User).values(quota_balance=0))
        raise RuntimeError

    assert account.get_balance() == 5


def test_connection_that_was_closed_while_idle_is_replaced(server):
    own_database = database.Database(server.context.settings.database_url)
    with own_database() as session:
        first_pid = session.scalar(select(func.pg_backend_pid()))
    timeout_ms = 10_000
    server.execute(select(func.pg_terminate_backend(first_pid, timeout_ms)))

    with patch.object(database, "PING_INTERVAL_SECONDS", 0), own_database() as session:
        assert session.scalar(select(func.pg_backend_pid())) != first_pid
