"""The development API: `uvicorn dev.main:app`. It prints emails and accepts fake receipts."""

from starlette.middleware.cors import CORSMiddleware
from structlog.dev import ConsoleRenderer, plain_traceback

from dev.accounts import router as accounts_router
from dev.fake_store import create_fake_store_verifiers
from dev.fake_store import router as fake_store_router
from dev.mailer import ConsoleMailer
from dev.mailer import router as mailer_router
from dev.settings import load_dev_settings
from pastwise.application import create_app
from pastwise.core.logging import configure_logging

# Other origins are refused, because GET /dev/emails reveals sign-in codes.
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"
PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60

configure_logging(ConsoleRenderer(exception_formatter=plain_traceback))
settings = load_dev_settings()
app = create_app(settings, ConsoleMailer(), create_fake_store_verifiers(settings))
app.include_router(accounts_router)
app.include_router(mailer_router)
app.include_router(fake_store_router)
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["ETag", "Content-Range", "Retry-After"],
    max_age=PREFLIGHT_MAX_AGE_SECONDS,
)
