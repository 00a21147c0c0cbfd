"""The release entry point: `uvicorn pastwise.main:app`."""

import structlog
from uvicorn.config import STARTUP_FAILURE

from pastwise.accounts.mailer import SmtpMailer
from pastwise.application import create_app
from pastwise.billing.stores import create_store_verifiers
from pastwise.core.logging import configure_logging
from pastwise.core.settings import Settings, load_settings

configure_logging()
try:
    settings = load_settings(Settings)
    store_verifiers = create_store_verifiers()
except SystemExit as error:
    structlog.get_logger().error("startup_failed", reason=error.code)
    # With --workers, uvicorn endlessly restarts a process that exits with any other code.
    raise SystemExit(STARTUP_FAILURE) from None
app = create_app(settings, SmtpMailer(settings), store_verifiers)
