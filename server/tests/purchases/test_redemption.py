from pleatwise.purchases.stores import create_stores
from tests.support.account import read_error, read_json
from tests.support.server import run_concurrently


def test_packs_are_listed_by_size(account):
    assert read_json(account.get("/credit-packs")) == [
        {"productId": "credits_10", "units": 10},
        {"productId": "credits_30", "units": 30},
        {"productId": "credits_100", "units": 100},
    ]


def test_purchase_is_credited_and_recorded(account):
    payment = read_json(account.redeem_receipt(account.create_fake_receipt()))

    assert (payment["status"], payment["units"], account.get_balance()) == ("completed", 10, 15)
    assert account.list_items("/payments") == [payment]
    assert account.list_items("/quota-events")[0]["reason"] == "purchase"


def test_50_concurrent_replays_credit_once_and_get_the_same_result(account):
    receipt = account.create_fake_receipt()

    payments = run_concurrently([lambda: read_json(account.redeem_receipt(receipt))] * 50)

    assert payments == account.list_items("/payments") * 50
    assert account.get_balance() == 15


def test_receipt_of_another_account_is_refused(server, account):
    stranger = server.create_account()

    response = stranger.redeem_receipt(account.create_fake_receipt())

    assert read_error(response) == (403, "receipt_account_mismatch")
    assert stranger.get_balance() == 0


def test_pending_purchase_is_credited_once_it_is_paid(account):
    pending_receipt = account.create_fake_receipt(transactionId="1", outcome="pending")
    assert read_json(account.redeem_receipt(pending_receipt))["status"] == "pending"
    assert account.get_balance() == 5

    account.redeem_receipt(account.create_fake_receipt(transactionId="1"))

    assert [payment["status"] for payment in account.list_items("/payments")] == ["completed"]
    assert account.get_balance() == 15


def test_paid_pack_that_is_not_configured_stays_redeemable(server, account):
    receipt = account.create_fake_receipt("credits_50")
    assert read_error(account.redeem_receipt(receipt)) == (503, "store_unavailable")

    server.change_settings(credit_packs={"credits_50": 50})
    account.redeem_receipt(receipt)

    assert account.get_balance() == 55


def test_release_stores_without_settings_credit_nothing(server, account):
    server.app.state.stores = create_stores(server.context.settings)

    response = account.redeem_receipt(account.create_fake_receipt())

    assert read_error(response) == (503, "store_unavailable")
    assert account.get_balance() == 5
