"""Operator commands that grant credits and audit balances."""

from argparse import Namespace
from dataclasses import asdict

from pleatwise.accounts.authentication import find_user
from pleatwise.accounts.schemas import EmailRequest
from pleatwise.commands.connection import begin_transaction
from pleatwise.commands.output import print_json_line
from pleatwise.quota.audit import find_discrepancies
from pleatwise.quota.service import grant_units

MAX_GRANT_UNITS = 100_000


def grant_credits(arguments: Namespace) -> int:
    if not 1 <= arguments.units <= MAX_GRANT_UNITS:
        raise ValueError(f"UNITS must be from 1 to {MAX_GRANT_UNITS}, got {arguments.units}")
    email = EmailRequest(email=arguments.email).email
    with begin_transaction() as session:
        user = find_user(session, email, for_update=True)
        if user is None:
            raise ValueError(f"No account has email={email}")
        grant_units(session, user, arguments.units, arguments.description)
    print_json_line({"user_id": user.id, "balance": user.quota_balance})
    return 0


def audit_ledger(_: Namespace) -> int:
    """Print one line per inconsistent account; the exit status is 1 if there is any."""
    with begin_transaction() as session:
        discrepancies = find_discrepancies(session)
    for discrepancy in discrepancies:
        print_json_line(asdict(discrepancy))
    return 1 if discrepancies else 0
