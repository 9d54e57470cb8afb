from contextlib import ExitStack, contextmanager

import pytest
from fastapi import WebSocketDisconnect

from pleatwise.live_updates.limits import MAX_STREAMS_PER_ACCOUNT


@contextmanager
def open_event_stream(server, account):
    with server.client.websocket_connect("/events") as socket:
        socket.send_json({"token": account.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_generation_reports_rendering_saving_and_success(server, account):
    generation_id = account.queue_preview()
    with open_event_stream(server, account) as socket:
        server.run_tasks()

        events = [socket.receive_json() for _ in range(3)]

    assert events == [{"type": "generation", "id": generation_id}] * 3


def test_another_users_events_are_not_delivered(server, account):
    with open_event_stream(server, account) as socket:
        server.create_account(balance=1).run_preview()
        project_id = account.project["id"]

        assert socket.receive_json() == {"type": "project", "id": project_id}


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON"])
def test_bad_first_message_closes_the_socket(server, message):
    with server.client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_ended_session_receives_no_event(server, account):
    account.create_project()
    with open_event_stream(server, account) as socket:
        account.post("/auth/sign-out")
        server.run_tasks()

        assert receive_close_code(socket) == 1008


def test_streams_per_account_are_limited(server, account):
    with ExitStack() as stack:
        for _ in range(MAX_STREAMS_PER_ACCOUNT):
            stack.enter_context(open_event_stream(server, account))
        socket = stack.enter_context(server.client.websocket_connect("/events"))
        socket.send_json({"token": account.token})

        assert receive_close_code(socket) == 1013


def test_closed_stream_does_not_count_toward_the_limit(server, account):
    for _ in range(MAX_STREAMS_PER_ACCOUNT):
        with open_event_stream(server, account):
            pass

    with open_event_stream(server, account) as socket:
        project_id = account.project["id"]

        assert socket.receive_json() == {"type": "project", "id": project_id}


@pytest.mark.parametrize("service", ["redis", "database"])
def test_socket_asks_for_a_retry_while_a_service_is_down(server, account, service):
    getattr(server, f"stop_reaching_{service}")()
    with server.client.websocket_connect("/events") as socket:
        socket.send_json({"token": account.token})

        assert receive_close_code(socket) == 1013
