"""Assembles the HTTP API from the features' routers."""

from fastapi import Depends, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from pleatwise.accounts import router as accounts
from pleatwise.accounts.dependencies import get_login
from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.catalog import router as catalog
from pleatwise.core.context import Context
from pleatwise.core.error_responses import add_error_handlers, describe_errors
from pleatwise.core.errors import ServiceUnavailableError, ValidationFailedError
from pleatwise.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from pleatwise.generations import router as generations
from pleatwise.health import router as health
from pleatwise.legal import router as legal
from pleatwise.live_updates import router as live_updates
from pleatwise.media import router as media
from pleatwise.projects import router as projects
from pleatwise.purchases import router as purchases
from pleatwise.purchases.stores import Stores
from pleatwise.quota import router as quota
from pleatwise.recommendations import router as recommendations

MAX_BODY_SIZE = 256 * 1024


def create_api(context: Context, stores: Stores) -> FastAPI:
    app = define_api()
    app.state.context = context
    app.state.stores = stores
    return app


def define_api() -> FastAPI:
    """Return the API without its adapters, which is enough to describe it."""
    app = FastAPI(
        title="Pleatwise",
        version="1.0.0",
        docs=None,
        generate_unique_id_function=_get_operation_id,
        responses=describe_errors(ValidationFailedError, ServiceUnavailableError),
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_SIZE)
    app.add_middleware(RequestLogMiddleware)
    for feature in (
        accounts,
        catalog,
        generations,
        media,
        projects,
        purchases,
        quota,
        recommendations,
    ):
        app.include_router(
            feature.router,
            dependencies=[Depends(get_login)],
            responses=describe_errors(UnauthenticatedError),
        )
    for feature in (accounts, catalog, health, legal, live_updates, purchases):
        app.include_router(feature.public_router)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
