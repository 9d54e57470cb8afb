from base64 import urlsafe_b64encode
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.query_log import record_queries
from pleatwise.generations.models import Generation
from pleatwise.purchases.models import Payment
from pleatwise.quota.models import LedgerEntry, QuotaEvent
from tests.support.account import read_error, read_json

SHARED_TIME = datetime(2030, 1, 1, microsecond=123456, tzinfo=UTC)


def buy_packs(account, count):
    for _ in range(count):
        account.redeem_receipt(account.create_fake_receipt())


def encode_cursor(text):
    return urlsafe_b64encode(text.encode()).decode()


def assert_pages_of_20_20_and_5(pages):
    assert [len(page) for page in pages] == [20, 20, 5]
    assert len({item["id"] for page in pages for item in page}) == 45


def test_45_generations_with_one_timestamp_give_unique_pages(server):
    account = server.create_account(balance=45)
    for _ in range(45):
        account.queue_preview()
    server.execute(update(Generation).values(created_at=SHARED_TIME))

    assert_pages_of_20_20_and_5(account.list_pages("/generations"))


@pytest.mark.parametrize(
    ("path", "model"),
    [("/quota-events", QuotaEvent), ("/ledger-entries", LedgerEntry), ("/payments", Payment)],
)
def test_45_activity_rows_with_one_timestamp_give_unique_pages(server, path, model):
    account = server.create_account()
    buy_packs(account, 45)
    server.execute(update(model).values(at=SHARED_TIME))

    assert_pages_of_20_20_and_5(account.list_pages(path))


@pytest.mark.parametrize(
    "path", ["/generations", "/quota-events", "/ledger-entries", "/payments", "/fabrics"]
)
def test_query_count_does_not_grow_with_the_page(server, account, path):
    buy_packs(account, 3)
    for fabric_id in ("oat-linen", "chalk-voile", "sage-stripe"):
        account.queue_preview(projectId=account.create_project()["id"], fabricIds=[fabric_id])

    def count_queries(limit):
        with record_queries(server.context.database) as statements:
            assert len(read_json(account.get(path, params={"limit": limit}))["items"]) == limit
        return len(statements)

    assert count_queries(limit=1) == count_queries(limit=3)


def test_full_last_page_has_no_cursor(account):
    buy_packs(account, 4)

    assert [len(page) for page in account.list_pages("/payments", limit=2)] == [2, 2]


def test_new_row_causes_no_duplicate_on_the_next_page(account):
    buy_packs(account, 3)
    oldest_payment = account.list_items("/payments")[-1]
    cursor = read_json(account.get("/payments?limit=2"))["nextCursor"]
    buy_packs(account, 1)

    page = read_json(account.get("/payments", params={"cursor": cursor}))

    assert page["items"] == [oldest_payment]


@pytest.mark.parametrize("path", ["/generations", "/fabrics"])
@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "é",
        encode_cursor("[]"),
        encode_cursor('[99999999999999999999, "a"]'),
        encode_cursor('[1, "\\u0000"]'),
        encode_cursor(f'["2030-01-01T00:00:00", "{uuid4()}"]'),
    ],
)
def test_forged_cursor_is_refused(account, path, cursor):
    assert read_error(account.get(path, params={"cursor": cursor})) == (422, "validation_failed")


def test_cursor_with_an_extreme_time_zone_is_a_valid_position(account):
    cursor = encode_cursor(f'["9999-12-31T23:59:59-23:59", "{uuid4()}"]')

    assert account.get("/quota-events", params={"cursor": cursor}).status_code == 200


@pytest.mark.parametrize("limit", [0, 101])
def test_limit_is_bounded(account, limit):
    assert read_error(account.get(f"/payments?limit={limit}")) == (422, "validation_failed")
