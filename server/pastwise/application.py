"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from pastwise.accounts.mailer import Mailer
from pastwise.accounts.router import router as accounts_router
from pastwise.billing.router import router as billing_router
from pastwise.billing.verifier import StoreVerifiers
from pastwise.catalogue.router import router as catalogue_router
from pastwise.community.router import router as community_router
from pastwise.core.body_limits import BodyLimitMiddleware
from pastwise.core.caching import DefaultCachingMiddleware
from pastwise.core.database import open_database
from pastwise.core.error_handlers import register_error_handlers
from pastwise.core.logging import RequestLogMiddleware
from pastwise.core.router import router as health_router
from pastwise.core.schemas import ErrorResponse
from pastwise.core.settings import Settings
from pastwise.files.router import router as files_router
from pastwise.moderation.router import router as moderation_router
from pastwise.privacy.router import router as privacy_router
from pastwise.uploads.router import router as uploads_router
from pastwise.usage.router import router as usage_router

ROUTERS = (
    health_router,
    accounts_router,
    catalogue_router,
    billing_router,
    usage_router,
    community_router,
    uploads_router,
    moderation_router,
    files_router,
    privacy_router,
)
# Only these accept a large body, because they authenticate the caller before reading it.
UPLOAD_PATHS = ("/uploads", "/solutions", "/answer-keys")


def create_app(settings: Settings, mailer: Mailer, store_verifiers: StoreVerifiers) -> FastAPI:
    @asynccontextmanager
    async def manage_database(app: FastAPI) -> AsyncIterator[None]:
        async with open_database(settings.database_url) as session_factory:
            app.state.session_factory = session_factory
            yield

    app = FastAPI(
        title="Pastwise",
        version=version("pastwise"),
        lifespan=manage_database,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.store_verifiers = store_verifiers

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, upload_paths=UPLOAD_PATHS)
    app.add_middleware(
        GZipMiddleware, exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")
    )
    app.add_middleware(DefaultCachingMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
