from contextlib import suppress

from sqlalchemy import update

from pleatwise.accounts.models import User


def test_failed_transaction_is_rolled_back_on_a_connection_that_has_served_a_read(server, account):
    account.get_balance()

    with suppress(RuntimeError), server.context.database.begin() as session:
        session.execute(update(User).values(quota_balance=0))
        raise RuntimeError

    assert account.get_balance() == 5
