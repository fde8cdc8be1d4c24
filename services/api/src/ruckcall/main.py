"""The production entry: `uvicorn ruckcall.main:app`."""

import structlog
from pydantic import ValidationError

from ruckcall.app import create_app
from ruckcall.emails.mailer import SmtpMailer
from ruckcall.files.storage import DirectoryFileStorage
from ruckcall.logs import configure_logging
from ruckcall.notifications.email_notifier import EmailNotifier
from ruckcall.settings import ProductionSettings, format_settings_error

# Uvicorn restarts a worker that exits with any other code, without a limit.
STARTUP_FAILURE_EXIT_CODE = 3


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        structlog.get_logger().error("invalid_settings", detail=format_settings_error(error))
        raise SystemExit(STARTUP_FAILURE_EXIT_CODE) from None


configure_logging()
settings = load_settings()
app = create_app(
    settings, SmtpMailer(settings), EmailNotifier(), DirectoryFileStorage(settings.upload_directory)
)
