import pytest

from tests.support.account import read_error, read_json

CANCELED, PENDING = 1, 2


def is_consumed(google_play, receipt):
    return google_play.purchases[receipt["token"]]["consumptionState"] == 1


def test_purchase_is_credited_with_its_price(account, google_play):
    payment = read_json(account.redeem_receipt(google_play.sell_pack(account)))

    assert (payment["amountMinor"], payment["currency"], account.get_balance()) == (499, "USD", 15)


def test_quantity_multiplies_the_units(account, google_play):
    account.redeem_receipt(google_play.sell_pack(account, quantity=3))

    assert account.get_balance() == 35


def test_promo_purchase_without_an_order_has_no_price(account, google_play):
    receipt = google_play.sell_pack(account, orderId=None, purchaseType=1)

    payment = read_json(account.redeem_receipt(receipt))

    assert (payment["status"], payment["amountMinor"]) == ("completed", None)


def test_access_token_is_reused(account, google_play):
    for _ in range(2):
        account.redeem_receipt(google_play.sell_pack(account))

    assert google_play.issued_token_count == 1


def test_purchase_is_consumed_after_it_is_credited(server, account, google_play):
    receipt = google_play.sell_pack(account)
    account.redeem_receipt(receipt)

    server.run_tasks()

    assert is_consumed(google_play, receipt)


def test_failed_consume_call_is_retried(server, account, google_play):
    receipt = google_play.sell_pack(account)
    google_play.failing_operations = {"consume"}
    account.redeem_receipt(receipt)
    server.run_tasks()
    assert not is_consumed(google_play, receipt)

    google_play.failing_operations = set()
    server.jobs.complete_google_play_purchases()

    assert (is_consumed(google_play, receipt), account.get_balance()) == (True, 15)


def test_replay_returns_the_original_result_without_google(account, google_play):
    receipt = google_play.sell_pack(account)
    payment = read_json(account.redeem_receipt(receipt))
    google_play.failing_operations = {"get"}

    assert read_json(account.redeem_receipt(receipt)) == payment
    assert account.get_balance() == 15


@pytest.mark.parametrize("operation", ["token", "get", "order"])
def test_outage_asks_for_a_retry_that_then_succeeds(account, google_play, operation):
    receipt = google_play.sell_pack(account)
    google_play.failing_operations = {operation}
    assert read_error(account.redeem_receipt(receipt)) == (503, "store_unavailable")

    google_play.failing_operations = set()
    account.redeem_receipt(receipt)

    assert account.get_balance() == 15


def test_unreadable_purchase_does_not_hold_up_the_others(server, account, google_play):
    unreadable, readable = google_play.sell_pack(account), google_play.sell_pack(account)
    for receipt in (unreadable, readable):
        account.redeem_receipt(receipt)
    google_play.purchases[unreadable["token"]]["purchaseState"] = "unknown"

    server.jobs.complete_google_play_purchases()

    assert is_consumed(google_play, readable)


def test_redeemed_token_is_refused_for_another_account(server, account, google_play):
    receipt = google_play.sell_pack(account)
    account.redeem_receipt(receipt)

    response = server.create_account().redeem_receipt(receipt)

    assert read_error(response) == (403, "receipt_account_mismatch")


@pytest.mark.parametrize("template", ["x/../{}", "{}?", "{}#", "{} ", "unknown"])
def test_altered_token_credits_nothing(account, google_play, template):
    receipt = google_play.sell_pack(account)

    response = account.redeem_receipt(receipt | {"token": template.format(receipt["token"])})

    assert read_error(response) == (422, "invalid_receipt")


def test_token_cannot_be_redeemed_as_a_larger_pack(account, google_play):
    receipt = google_play.sell_pack(account) | {"productId": "credits_100"}

    assert read_error(account.redeem_receipt(receipt)) == (422, "invalid_receipt")


def test_canceled_purchase_is_refused(account, google_play):
    receipt = google_play.sell_pack(account, purchaseState=CANCELED)

    assert read_error(account.redeem_receipt(receipt)) == (422, "invalid_receipt")


def test_fake_receipt_is_refused(account, google_play):
    receipt = account.create_fake_receipt() | {"store": "google_play"}

    assert read_error(account.redeem_receipt(receipt)) == (422, "invalid_receipt")


def test_license_test_purchase_counts_as_sandbox(account, google_play):
    receipt = google_play.sell_pack(account, purchaseType=0)

    assert read_error(account.redeem_receipt(receipt)) == (403, "sandbox_not_allowed")


def test_pending_purchase_is_neither_credited_nor_consumed(server, account, google_play):
    receipt = google_play.sell_pack(account, purchaseState=PENDING)

    assert read_json(account.redeem_receipt(receipt))["status"] == "pending"
    server.jobs.complete_google_play_purchases()

    assert (is_consumed(google_play, receipt), account.get_balance()) == (False, 5)


def test_pending_purchase_is_completed_without_the_app(server, account, google_play):
    receipt = google_play.sell_pack(account, purchaseState=PENDING)
    account.redeem_receipt(receipt)
    google_play.purchases[receipt["token"]]["purchaseState"] = 0

    server.jobs.complete_google_play_purchases()

    assert (is_consumed(google_play, receipt), account.get_balance()) == (True, 15)


def test_pending_purchase_that_is_canceled_disappears(server, account, google_play):
    receipt = google_play.sell_pack(account, purchaseState=PENDING)
    account.redeem_receipt(receipt)
    google_play.purchases[receipt["token"]]["purchaseState"] = CANCELED

    server.jobs.complete_google_play_purchases()

    assert account.list_items("/payments") == []


def test_voided_purchases_on_every_page_are_refunded_once(server, account, google_play):
    for _ in range(2):
        receipt = google_play.sell_pack(account)
        account.redeem_receipt(receipt)
        google_play.void_purchase(receipt)

    for _ in range(2):
        server.jobs.import_google_play_refunds()

    assert [payment["status"] for payment in account.list_items("/payments")] == ["refunded"] * 2
    assert account.get_balance() == 5


def test_partial_refunds_add_up(server, account, google_play):
    receipt = google_play.sell_pack(account, quantity=3)
    account.redeem_receipt(receipt)
    for _ in range(2):
        google_play.void_purchase(receipt, voidedQuantity=1)

    server.jobs.import_google_play_refunds()

    assert account.get_balance() == 15
