"""The release entry point: `uvicorn pastwise.main:app`."""

from pastwise.accounts.mailer import SmtpMailer
from pastwise.application import create_app
from pastwise.billing.stores import create_store_verifiers
from pastwise.core.logging import configure_logging
from pastwise.core.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, SmtpMailer(settings), create_store_verifiers())
