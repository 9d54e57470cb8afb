"""The store adapters that the settings enable."""

from collections.abc import Mapping
from dataclasses import dataclass

from pleatwise.core.settings import Settings
from pleatwise.purchases.app_store import AppStoreVerifier
from pleatwise.purchases.app_store_signatures import load_apple_root_certificate
from pleatwise.purchases.google_auth import ServiceAccount
from pleatwise.purchases.google_play import GooglePlayClient
from pleatwise.purchases.models import Store
from pleatwise.purchases.verification import ReceiptVerifier


@dataclass(frozen=True)
class Stores:
    """`app_store` verifies notifications; `google_play` consumes purchases and lists refunds."""

    verifiers: Mapping[Store, ReceiptVerifier]
    app_store: AppStoreVerifier | None = None
    google_play: GooglePlayClient | None = None


def create_stores(settings: Settings) -> Stores:
    verifiers: dict[Store, ReceiptVerifier] = {}
    app_store = google_play = None
    if settings.app_store_bundle_id and settings.app_store_root_certificate_path:
        root = load_apple_root_certificate(settings.app_store_root_certificate_path)
        verifiers[Store.APP_STORE] = app_store = AppStoreVerifier(
            settings.app_store_bundle_id, root
        )
    if settings.google_play_package_name and settings.google_play_service_account_path:
        key_file = settings.google_play_service_account_path.read_bytes()
        verifiers[Store.GOOGLE_PLAY] = google_play = GooglePlayClient(
            settings.google_play_package_name, ServiceAccount.model_validate_json(key_file)
        )
    return Stores(verifiers, app_store, google_play)
