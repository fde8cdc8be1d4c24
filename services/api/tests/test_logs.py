import json
import subprocess
import sys

import pytest

# Logging is configured per process, so each case runs in its own.
SCRIPT = """
import logging, sys, structlog
from ruckcall.logs import configure_logging

configure_logging()
try:
    raise ValueError(sys.argv[1])
except ValueError:
    {logger}.exception("job_failed")
"""


@pytest.mark.parametrize(
    "logger",
    [
        "structlog.get_logger()",
        "logging.getLogger('apscheduler.executors.default')",
        "logging.getLogger('sqlalchemy.pool')",
    ],
)
def test_exception_is_logged_as_json_without_its_message(logger):
    command = [sys.executable, "-c", SCRIPT.format(logger=logger), "Peanut allergy"]

    output = subprocess.check_output(command, stderr=subprocess.STDOUT, text=True)

    record = json.loads(output)
    assert (record["event"], record["level"]) == ("job_failed", "error")
    assert record["exception"].endswith("builtins.ValueError")
    assert "Peanut allergy" not in output
