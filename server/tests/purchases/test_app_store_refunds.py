import pytest

from dev.mock_app_store import MockAppStore
from pleatwise.purchases.models import Payment
from tests.support.account import read_error, read_json
from tests.support.server import run_concurrently


@pytest.fixture
def buyer(account, app_store):
    """An account with 5 granted and 10 bought units."""
    account.redeem_transaction(app_store.sign_transaction(account.id))
    return account


def sign_refund(app_store, account, **fields):
    transaction = app_store.sign_transaction(account.id, revocationDate=1_610_000_000_000, **fields)
    return app_store.sign_notification("REFUND", transaction)


def sign_reversal(app_store, account):
    transaction = app_store.sign_transaction(account.id)
    return app_store.sign_notification("REFUND_REVERSED", transaction, days_later=2)


def send_notification(server, signed_payload):
    body = {"signedPayload": signed_payload}
    return server.client.post("/purchases/apple-notifications", json=body)


def spend_12_units(account):
    for _ in range(3):
        account.queue_preview(variants=4)


def get_state(account):
    return account.list_items("/payments")[0]["status"], account.get_balance()


def test_refund_adds_a_negative_grant(server, buyer, app_store):
    assert send_notification(server, sign_refund(app_store, buyer)).status_code == 200

    event = buyer.list_items("/quota-events")[0]
    assert (event["reason"], event["delta"]) == ("grant", -10)
    assert get_state(buyer) == ("refunded", 5)


def test_refund_is_capped_at_the_balance(server, buyer, app_store):
    spend_12_units(buyer)

    send_notification(server, sign_refund(app_store, buyer))

    assert get_state(buyer) == ("refunded", 0)


def test_prorated_refund_takes_its_share(server, buyer, app_store):
    send_notification(server, sign_refund(app_store, buyer, revocationPercentage=40_000))

    assert get_state(buyer) == ("refunded", 11)


def test_repeated_notification_is_applied_once(server, buyer, app_store):
    refund = sign_refund(app_store, buyer)

    responses = run_concurrently([lambda: send_notification(server, refund)] * 5)

    assert {response.status_code for response in responses} == {200}
    assert get_state(buyer) == ("refunded", 5)


def test_reversal_restores_only_what_the_refund_took(server, buyer, app_store):
    spend_12_units(buyer)
    send_notification(server, sign_refund(app_store, buyer))

    send_notification(server, sign_reversal(app_store, buyer))

    assert get_state(buyer) == ("completed", 3)


def test_reversal_that_overtakes_its_refund_cancels_it(server, buyer, app_store):
    send_notification(server, sign_reversal(app_store, buyer))

    send_notification(server, sign_refund(app_store, buyer))

    assert get_state(buyer) == ("completed", 15)


def test_receipt_after_its_refund_credits_nothing(server, account, app_store):
    send_notification(server, sign_refund(app_store, account))

    account.redeem_transaction(app_store.sign_transaction(account.id))

    assert get_state(account) == ("refunded", 5)


def test_reversal_credits_a_receipt_that_came_after_its_refund(server, account, app_store):
    send_notification(server, sign_refund(app_store, account))
    account.redeem_transaction(app_store.sign_transaction(account.id))

    send_notification(server, sign_reversal(app_store, account))

    assert get_state(account) == ("completed", 15)


def test_refund_that_races_its_receipt_leaves_no_units(server, account, app_store):
    refund, receipt = sign_refund(app_store, account), app_store.sign_transaction(account.id)

    run_concurrently(
        [lambda: send_notification(server, refund), lambda: account.redeem_transaction(receipt)]
    )

    assert get_state(account) == ("refunded", 5)


def test_refund_marks_the_payment_of_a_purged_account(server, buyer, app_store):
    buyer.delete("/me")
    server.run_tasks()

    send_notification(server, sign_refund(app_store, buyer))

    assert [payment.status for payment in server.fetch_rows(Payment)] == ["refunded"]


def test_other_notification_types_are_acknowledged(server, buyer, app_store):
    notification = app_store.sign_payload({"notificationType": "TEST", "notificationUUID": "1"})

    read_json(send_notification(server, notification))

    assert get_state(buyer) == ("completed", 15)


def test_forged_notification_is_refused(server, buyer, app_store):
    notification = MockAppStore().sign_notification("REFUND", app_store.sign_transaction(buyer.id))

    assert read_error(send_notification(server, notification)) == (422, "invalid_receipt")


def test_forged_nested_transaction_is_refused(server, buyer, app_store):
    notification = app_store.sign_notification("REFUND", MockAppStore().sign_transaction(buyer.id))

    assert read_error(send_notification(server, notification)) == (422, "invalid_receipt")
