from pleatwise.accounts.models import User
from pleatwise.purchases.models import Payment
from pleatwise.tables import metadata
from tests.support.account import read_error
from tests.support.interception import intercept_method
from tests.support.sign_up import register_account, sign_in


def test_access_ends_before_the_purge(server):
    account = register_account(server)

    assert account.delete("/me").status_code == 204

    assert read_error(account.get("/me")) == (401, "unauthenticated")
    assert read_error(sign_in(server)) == (401, "wrong_credentials")


def test_purge_leaves_only_payments_and_keyed_hashes(server):
    account = register_account(server)
    account.run_preview()
    account.upload_photo()
    account.redeem_receipt(account.create_fake_receipt())

    account.delete("/me")
    server.run_tasks()

    tables_with_rows = {table.name for table in metadata.sorted_tables if server.count_rows(table)}
    assert tables_with_rows == {"fabrics", "payments", "rate_limit_counters", "welcome_grants"}
    assert server.list_user_files() == set()


def test_payments_remain_anonymized(server, account):
    account.redeem_receipt(account.create_fake_receipt())

    account.delete("/me")
    server.run_tasks()

    [payment] = server.fetch_rows(Payment)
    assert (payment.user_id, payment.units, payment.amount_minor) == (None, 10, 499)


def test_purge_spares_other_accounts(server, account):
    generation = account.run_preview()

    server.create_account().delete("/me")
    server.run_tasks()

    assert account.get(f"/media/{generation['outputKeys'][0]}").status_code == 200


def test_scheduled_purge_covers_an_unavailable_broker(server, account):
    server.tasks.is_available = False
    assert account.delete("/me").status_code == 204

    server.jobs.purge_data()

    assert server.count_rows(User) == 0


def test_running_generation_leaves_no_file(server, account):
    generation_id = account.queue_preview()

    def delete_and_purge():
        account.delete("/me")
        server.jobs.purge_data()

    with intercept_method(server.generator, "render_previews", before=delete_and_purge):
        server.jobs.run_generation(generation_id)

    assert server.list_user_files() == set()


def test_running_analysis_leaves_no_file(server, account):
    project = account.create_project()

    def delete_and_purge():
        account.delete("/me")
        server.jobs.purge_data()

    with intercept_method(server.generator, "analyze_scene", before=delete_and_purge):
        server.jobs.analyze_project(project["id"])

    assert server.list_user_files() == set()


def test_new_account_at_the_same_address_starts_empty(server):
    account = register_account(server)
    account.run_preview()
    account.delete("/me")
    server.tasks.queued.clear()

    assert register_account(server).list_items("/generations") == []
