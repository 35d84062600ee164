"""`read_events` parses every line of both output streams, so one plain line fails a test."""

import socket
from urllib.parse import urlsplit

import pytest
import requests
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, PendingRollbackError

from sorella.accounts.models import User
from sorella.core.logs import format_exception
from tests.support.production_process import GUNICORN_ARGUMENTS, WORKER_ARGUMENTS
from tests.support.server_process import TIMEOUT_SECONDS

LIBRARY_LOGGING_SCRIPT = """
import logging, warnings
from sorella.core.logs import configure_logging
configure_logging()
for name in ("apscheduler.scheduler", "sqlalchemy.pool"):
    logging.getLogger(name).info("Routine")
    logging.getLogger(name).warning("Problem %s", 1, exc_info=ValueError("Cause"))
warnings.warn("Deprecated")
"""


def format_error(error):
    return format_exception((type(error), error, error.__traceback__))


@pytest.fixture
def duplicate_error(context, buyer):
    context.session.add(User(auth_subject=buyer.auth_subject, created_at=context.get_time()))
    with pytest.raises(IntegrityError) as raised:
        context.session.flush()
    return raised.value


def test_gunicorn_logs_json_with_the_request_id(start_production):
    api = start_production(GUNICORN_ARGUMENTS)

    response = requests.get(f"{api.wait_for_url()}/listings?q=lingerie", timeout=TIMEOUT_SECONDS)

    event = api.wait_for_event("request_finished")
    assert event["request_id"] == response.headers["X-Request-Id"]
    assert (event["route"], event["status"], event["level"]) == ("/listings", 401, "info")
    assert api.read_events()[0]["logger"] == "gunicorn.error"
    assert "lingerie" not in api.read_output()


def test_malformed_http_is_logged_as_json(start_production):
    api = start_production(GUNICORN_ARGUMENTS)
    url = urlsplit(api.wait_for_url())

    with socket.create_connection((url.hostname, url.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(b"GET /listings?q=lingerie\r\n\r\n")
        connection.recv(1024)

    assert "lingerie" not in api.wait_for_event("Invalid request")["event"]


def test_request_error_is_logged_with_the_request_id(context, start_production):
    database_url = f"{context.settings.database_url.get_secret_value()}_missing"
    api = start_production(GUNICORN_ARGUMENTS, DATABASE_URL=database_url)

    response = requests.get(f"{api.wait_for_url()}/health", timeout=TIMEOUT_SECONDS)

    event = api.wait_for_event("dependency_unavailable")
    assert event["request_id"] == response.headers["X-Request-Id"]
    assert "OperationalError: error_code=" in event["exception"]


def test_worker_logs_a_failing_job_as_json(context, start_production):
    database_url = f"{context.settings.database_url.get_secret_value()}_missing"

    worker = start_production(WORKER_ARGUMENTS, DATABASE_URL=database_url)

    assert {"job", "exception", "timestamp"} <= worker.wait_for_event("job_failed").keys()


def test_library_records_and_warnings_are_json(start_production):
    process = start_production(["-c", LIBRARY_LOGGING_SCRIPT])
    process.wait_for_exit()

    scheduler_event, pool_event, warning_event = process.read_events()

    assert scheduler_event["logger"] == "apscheduler.scheduler"
    assert (pool_event["event"], pool_event["exception"]) == (
        "Problem 1",
        "builtins.ValueError: Cause",
    )
    assert warning_event["logger"] == "py.warnings"


def test_database_error_is_logged_by_code_without_its_values(duplicate_error):
    phone = str(duplicate_error.orig).split("'")[1]

    assert phone.startswith("+1")
    assert phone not in format_error(duplicate_error)
    assert "IntegrityError: error_code=1062" in format_error(duplicate_error)


def test_error_that_quotes_an_earlier_database_error_is_logged_without_it(context, duplicate_error):
    with pytest.raises(PendingRollbackError, match="Duplicate entry") as raised:
        context.session.execute(text("SELECT 1"))

    assert "Duplicate entry '" not in format_error(raised.value)
