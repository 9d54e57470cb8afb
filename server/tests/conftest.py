"""Fixtures on real PostgreSQL and Redis. A test that requests none of them needs neither."""

import pytest

from dev.environment import ServiceMissingError, create_seeded_context, create_temporary_environment
from dev.inbox import Inbox
from pleatwise.api import define_api

pytest.register_assert_rewrite("tests.support")

from tests.support.server import ServerUnderTest  # noqa: E402


@pytest.fixture(scope="session")
def inbox():
    inbox = Inbox()
    with inbox.serve_smtp():
        yield inbox


@pytest.fixture(scope="session")
def shared_context(inbox):
    try:
        with create_temporary_environment(smtp_port=inbox.port) as settings:
            yield create_seeded_context(settings)
    except ServiceMissingError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def app():
    return define_api()


@pytest.fixture
def server(app, shared_context, inbox):
    return ServerUnderTest(app, shared_context, inbox)


@pytest.fixture
def account(server):
    return server.create_account(balance=5)
