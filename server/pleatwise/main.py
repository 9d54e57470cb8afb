"""The API's release entry point: `uvicorn pleatwise.main:app`."""

from pleatwise.api import create_api
from pleatwise.bootstrap import create_context
from pleatwise.core.broker import create_celery
from pleatwise.core.logs import configure_logging
from pleatwise.core.settings import Settings
from pleatwise.purchases.stores import create_stores

configure_logging()
settings = Settings()
app = create_api(create_context(settings, create_celery(settings)), create_stores(settings))
