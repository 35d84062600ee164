"""Runs the production entry points with the commands of docs/operations.md."""

import json
import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

from dev.settings import SERVER_DIRECTORY
from tests.support.server_process import TIMEOUT_SECONDS

GUNICORN_ARGUMENTS = ["-m", "gunicorn", "--bind", "127.0.0.1:0"]
WORKER_ARGUMENTS = ["-m", "sorella.worker"]


def build_required_environment(settings):
    """Return the variables that production requires, and no others."""
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "PUBLIC_URL": "https://api.sorella.example",
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SECRET_KEY": "test-secret-key-0123456789abcdef0123456789",
        "COURIER_WEBHOOK_SECRET": "test-webhook-secret-0123456789abcdef01234",
        "SUPPORT_EMAIL": "help@sorella.example",
        "CURRENCY": "USD",
        "SHIPPING_MINOR": "500",
        "PHONE_REGION": "US",
        "TIME_ZONE": "UTC",
        "PAYMENT_GATEWAY_FACTORY": "tests.support.blocking_adapters:create_gateway",
        "COURIER_FACTORY": "tests.support.blocking_adapters:create_courier",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_FROM_ADDRESS": "hello@sorella.example",
    }


def wait_until(get_result):
    """Return the first true result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition is still false: timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(0.05)
    return result


class ProductionProcess:
    def __init__(self, arguments, environment, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, *arguments],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def read_output(self):
        return self.log_path.read_text()

    def read_events(self):
        """Parse each complete line of both output streams as JSON."""
        return [json.loads(line) for line in self.read_output().split("\n")[:-1]]

    def wait_for_event(self, prefix):
        return wait_until(
            lambda: [event for event in self.read_events() if event["event"].startswith(prefix)]
        )[0]

    def wait_for_url(self):
        return self.wait_for_event("Listening at: ")["event"].split()[2]

    def wait_for_exit(self):
        return self.process.wait(TIMEOUT_SECONDS)

    def kill_process_group(self):
        if self.process.poll() is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@contextmanager
def run_production_process(arguments, environment, output_directory):
    process = ProductionProcess(arguments, environment, output_directory / "output.log")
    try:
        yield process
    finally:
        process.kill_process_group()
