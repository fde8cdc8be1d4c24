"""JSON logs that hold no request data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack and type. The message is left out, since drivers quote row values in it."""
    exception_type, _, stack = exc_info
    type_name = f"{exception_type.__module__}.{exception_type.__qualname__}"
    return "".join([*traceback.format_tb(stack), type_name])


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        # One write per line, so that the lines of several workers do not interleave.
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.getLogger().handlers = [handler]
    logging.getLogger("uvicorn").handlers = [handler]
    # Uvicorn's access log prints query strings, which carry the tokens of emailed links.
    logging.getLogger("uvicorn.access").disabled = True
    # APScheduler warns of each run that it skips while a long email queue is being delivered.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
