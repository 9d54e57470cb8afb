import pytest

from pleatwise.purchases.app_store import AppStoreVerifier
from pleatwise.purchases.google_play import GooglePlayClient
from pleatwise.purchases.models import Store
from pleatwise.purchases.stores import Stores
from tests.support.app_store import BUNDLE_ID, MockAppStore
from tests.support.google_play import PACKAGE_NAME, MockGooglePlay


@pytest.fixture
def app_store(server):
    mock = MockAppStore()
    verifier = AppStoreVerifier(BUNDLE_ID, mock.root.certificate)
    server.app.state.stores = Stores({Store.APP_STORE: verifier}, app_store=verifier)
    return mock


@pytest.fixture
def google_play(server):
    with MockGooglePlay() as mock:
        client = GooglePlayClient(PACKAGE_NAME, mock.service_account, mock.url)
        server.app.state.stores = Stores({Store.GOOGLE_PLAY: client}, google_play=client)
        yield mock
        mock.shutdown()
