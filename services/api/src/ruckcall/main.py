"""The production entry: `uvicorn ruckcall.main:app`."""

from ruckcall.app import create_app
from ruckcall.emails.mailer import SmtpMailer
from ruckcall.files.storage import DirectoryFileStorage
from ruckcall.logs import configure_logging
from ruckcall.notifications.email_notifier import EmailNotifier
from ruckcall.settings import ProductionSettings

configure_logging()
settings = ProductionSettings()
app = create_app(
    settings, SmtpMailer(settings), EmailNotifier(), DirectoryFileStorage(settings.upload_directory)
)
