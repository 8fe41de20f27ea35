"""The FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import to_thread
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from coincide.account.router import router as account_router
from coincide.adapters import Adapters
from coincide.auth.router import router as auth_router
from coincide.body_limit import BodyLimitMiddleware
from coincide.cache_control import NoStoreMiddleware
from coincide.calendar_feed.router import router as calendar_feed_router
from coincide.circles.router import router as circles_router
from coincide.cities.router import router as cities_router
from coincide.config import Settings
from coincide.contacts.router import router as contacts_router
from coincide.context import AppContext
from coincide.database import POOL_SIZE
from coincide.discovery.router import router as discovery_router
from coincide.documents.router import router as documents_router
from coincide.error_handlers import ErrorResponse, register_error_handlers
from coincide.friends.router import router as friends_router
from coincide.health.router import router as health_router
from coincide.invites.router import router as invites_router
from coincide.notifications.router import router as notifications_router
from coincide.overlaps.router import router as overlaps_router
from coincide.realtime.router import router as realtime_router
from coincide.request_logging import RequestLoggingMiddleware
from coincide.trips.router import router as trips_router
from coincide.users.router import router as users_router
from coincide.weather.router import router as weather_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    trips_router,
    account_router,
    auth_router,
    calendar_feed_router,
    circles_router,
    cities_router,
    contacts_router,
    discovery_router,
    documents_router,
    friends_router,
    health_router,
    invites_router,
    notifications_router,
    overlaps_router,
    realtime_router,
    users_router,
    weather_router,
)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_routed_app()
    app.state.context = AppContext(settings, adapters)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def create_routed_app() -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Coincide API",
        version=version("coincide"),
        lifespan=manage_context,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # Spans and log records would hold paths, which contain invite codes and calendar tokens.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        # Both documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def manage_context(app: FastAPI) -> AsyncIterator[None]:
    # One thread per connection of both pools. Further threads would only wait, each with its own heap.
    to_thread.current_default_thread_limiter().total_tokens = 2 * POOL_SIZE
    yield
    app.state.context.close()
