from dev.environment import delete_redis_keys
from tests.support.account import read_json


def test_all_components_are_up_after_a_sweep(server):
    server.jobs.settle_overdue_work()

    health = read_json(server.client.get("/health"))

    assert health == {"database": True, "broker": True, "scheduler": True}


def test_missing_sweep_is_reported(server):
    delete_redis_keys(server.context.settings)

    health = read_json(server.client.get("/health"), 503)

    assert health == {"database": True, "broker": True, "scheduler": False}


def test_unreachable_broker_is_reported(server):
    server.stop_reaching_redis()

    assert read_json(server.client.get("/health"), 503)["broker"] is False


def test_unreachable_database_is_reported(server):
    server.stop_reaching_database()

    assert read_json(server.client.get("/health"), 503)["database"] is False
