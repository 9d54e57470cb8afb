import pytest

from dev.mock_app_store import MockAppStore
from pleatwise.purchases.google_play import GooglePlayClient
from pleatwise.purchases.models import Store
from pleatwise.purchases.stores import Stores
from tests.support.google_play import PACKAGE_NAME, MockGooglePlay


@pytest.fixture
def app_store(server):
    mock = MockAppStore()
    server.app.state.stores = mock.create_stores()
    return mock


@pytest.fixture
def google_play(server):
    with MockGooglePlay() as mock:
        client = GooglePlayClient(PACKAGE_NAME, mock.service_account, mock.url)
        server.app.state.stores = Stores({Store.GOOGLE_PLAY: client}, google_play=client)
        yield mock
        mock.shutdown()
