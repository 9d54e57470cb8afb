from datetime import UTC, datetime
from itertools import accumulate
from uuid import uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.fake_generator import FakeMode
from pleatwise.generations.models import Generation
from pleatwise.purchases.models import RefundEvent, Store
from pleatwise.purchases.refunds import record_refund_event
from pleatwise.quota.models import QuotaEvent
from tests.support.account import read_json

TRANSACTION_IDS = st.sampled_from(["first", "second"])


def assert_records_agree(account):
    events = account.list_items("/quota-events", limit=100)[::-1]
    entries = account.list_items("/ledger-entries", limit=100)
    running_sums = list(accumulate(event["delta"] for event in events))
    credit_sum = sum(entry["units"] for entry in entries if entry["type"] == "credit")
    debit_sum = sum(entry["units"] for entry in entries if entry["type"] == "debit")

    assert [event["balanceAfter"] for event in events] == running_sums
    assert account.get_balance() == running_sums[-1] == credit_sum - debit_sum
    assert min(running_sums) >= 0


class AccountMachine(RuleBasedStateMachine):
    generations = Bundle("generations")

    def __init__(self, server):
        super().__init__()
        self.server = server
        self.account = server.create_account(balance=5)

    @rule(target=generations, variant_count=st.integers(1, 4))
    def generate(self, variant_count):
        is_affordable = self.account.get_balance() >= variant_count
        project_id = self.account.create_project()["id"]
        response = self.account.request_preview(projectId=project_id, variants=variant_count)
        assert response.status_code == (201 if is_affordable else 402)
        return response.json()["id"] if is_affordable else multiple()

    @rule(
        generation_id=generations,
        mode=st.sampled_from([FakeMode.SUCCESS, FakeMode.ERROR, FakeMode.NO_WINDOW]),
    )
    def run_generation(self, generation_id, mode):
        self.server.generator.mode = mode
        self.server.jobs.run_generation(generation_id)

    @rule()
    def time_out(self):
        self.server.age_rows(Generation.created_at, seconds=120)
        self.server.jobs.settle_overdue_work()

    @rule(generation_id=consumes(generations))
    def delete_generation(self, generation_id):
        assert self.account.delete(f"/generations/{generation_id}").status_code == 204

    @rule(transaction_id=TRANSACTION_IDS)
    def purchase(self, transaction_id):
        receipt = self.account.create_fake_receipt(transactionId=self.account.id + transaction_id)
        read_json(self.account.redeem_receipt(receipt))

    @rule(
        transaction_id=TRANSACTION_IDS,
        is_reversal=st.booleans(),
        percentage_milli=st.sampled_from([None, 35_000]),
    )
    def refund_purchase(self, transaction_id, is_reversal, percentage_milli):
        event = RefundEvent(
            store=Store.APP_STORE,
            store_transaction_id=self.account.id + transaction_id,
            event_id=uuid4().hex,
            occurred_at=datetime.now(UTC),
            is_reversal=is_reversal,
            percentage_milli=percentage_milli,
        )
        record_refund_event(self.server.context, event)

    @invariant()
    def check_records(self):
        assert_records_agree(self.account)


def test_balance_matches_its_records_after_any_sequence(server):
    run_state_machine_as_test(
        lambda: AccountMachine(server),
        settings=settings(
            derandomize=True, database=None, deadline=None, max_examples=8, stateful_step_count=20
        ),
    )


def test_chain_stays_in_order_when_the_clock_steps_back(server, account):
    server.age_rows(QuotaEvent.at, hours=-1)

    account.queue_preview()

    assert_records_agree(account)
