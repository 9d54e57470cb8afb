from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from jose import jws

from dev.mock_app_store import (
    LEAF_OID,
    VALIDITY_END,
    MockAppStore,
    convert_to_milliseconds,
    issue_certificate,
)
from pleatwise.purchases.app_store_signatures import load_apple_root_certificate
from pleatwise.purchases.models import Payment
from tests.support.account import read_error, read_json


def assert_refused(account, token):
    assert read_error(account.redeem_transaction(token)) == (422, "invalid_receipt")
    assert account.get_balance() == 5


def test_transaction_is_credited_although_its_certificate_has_since_expired(account, app_store):
    payment = read_json(account.redeem_transaction(app_store.sign_transaction(account.id)))

    assert (payment["storeTransactionId"], account.get_balance()) == ("2000000000000001", 15)


def test_units_follow_the_signed_product_and_quantity(account, app_store):
    token = app_store.sign_transaction(account.id, quantity=3)

    assert read_json(account.redeem_transaction(token, "credits_100"))["units"] == 30


@pytest.mark.parametrize(
    ("price", "currency", "expected_minor"),
    [(1990, "USD", 199), (300000, "JPY", 300), (1250, "KWD", 1250)],
)
def test_price_is_converted_to_minor_units(account, app_store, price, currency, expected_minor):
    token = app_store.sign_transaction(account.id, price=price, currency=currency)

    payment = read_json(account.redeem_transaction(token))

    assert (payment["amountMinor"], payment["currency"]) == (expected_minor, currency)


def test_transaction_signed_again_credits_nothing(account, app_store):
    first, second = (
        read_json(account.redeem_transaction(app_store.sign_transaction(account.id)))
        for _ in range(2)
    )

    assert (second, account.get_balance()) == (first, 15)


def test_account_token_matches_in_upper_case(account, app_store):
    token = app_store.sign_transaction(account.id, appAccountToken=account.id.upper())

    assert account.redeem_transaction(token).status_code == 200


def test_transaction_without_an_account_token_is_refused(account, app_store):
    response = account.redeem_transaction(
        app_store.sign_transaction(account.id, appAccountToken=None)
    )

    assert read_error(response) == (403, "receipt_account_mismatch")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"type": "Auto-Renewable Subscription"},
        {"environment": "Xcode"},
        {"revocationDate": 1_610_000_000_000},
        {"signedDate": convert_to_milliseconds(VALIDITY_END + timedelta(days=1))},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_unacceptable_transaction_is_refused(account, app_store, fields):
    assert_refused(account, app_store.sign_transaction(account.id, **fields))


def test_chain_under_another_root_is_refused(account, app_store):
    assert_refused(account, MockAppStore().sign_transaction(account.id))


@pytest.mark.parametrize("oids", [{"leaf_oid": None}, {"intermediate_oid": None}])
def test_certificate_without_its_marker_is_refused(account, app_store, oids):
    assert_refused(account, MockAppStore(app_store.root, **oids).sign_transaction(account.id))


def test_leaf_that_bypasses_the_intermediate_is_refused(account, app_store):
    app_store.leaf = issue_certificate("Leaf", app_store.root, False, LEAF_OID)

    assert_refused(account, app_store.sign_transaction(account.id))


def test_signature_of_another_key_is_refused(account, app_store):
    assert_refused(account, MockAppStore().sign_transaction(account.id, app_store.encode_chain()))


def test_chain_of_two_certificates_is_refused(account, app_store):
    assert_refused(account, app_store.sign_transaction(account.id, app_store.encode_chain()[:2]))


def test_another_algorithm_is_refused(account, app_store):
    payload = jws.get_unverified_claims(app_store.sign_transaction(account.id))

    assert_refused(account, jws.sign(payload, "key", {"x5c": app_store.encode_chain()}, "HS256"))


def test_fake_receipt_is_refused(account, app_store):
    assert_refused(account, account.create_fake_receipt()["token"])


def test_sandbox_receipt_is_refused_by_default(account, app_store):
    response = account.redeem_transaction(
        app_store.sign_transaction(account.id, environment="Sandbox")
    )

    assert read_error(response) == (403, "sandbox_not_allowed")


def test_sandbox_receipt_of_a_listed_account_is_credited_and_marked(server, account, app_store):
    server.change_settings(sandbox_account_emails=[account.email.upper()])

    account.redeem_transaction(app_store.sign_transaction(account.id, environment="Sandbox"))

    assert account.get_balance() == 15
    assert [payment.environment for payment in server.fetch_rows(Payment)] == ["sandbox"]


def test_settings_cannot_install_another_root(tmp_path):
    path = tmp_path / "root.cer"
    path.write_bytes(MockAppStore().root.certificate.public_bytes(Encoding.DER))

    with pytest.raises(ValueError, match="is not the certificate Apple Root CA - G3"):
        load_apple_root_certificate(path)
