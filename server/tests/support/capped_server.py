"""Runs the API under gunicorn, with its production thread count and a memory cap."""

import os
import resource
import socket
import subprocess
import sys
import threading
from pathlib import Path

import requests

from dev.fakes.services import create_fake_services
from dev.settings import SERVER_DIRECTORY, create_dev_settings
from sorella.app import create_app

MEMORY_CAP_BYTES = 512 * 1024 * 1024
TIMEOUT_SECONDS = 120


def create_capped_app():
    # RLIMIT_DATA also counts the untouched part of each thread's stack, 8 MB by default.
    threading.stack_size(1024 * 1024)
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    state_directory = Path(os.environ["STATE_DIRECTORY"])
    settings = create_dev_settings(
        os.environ["DATABASE_URL"], media_directory=state_directory / "media"
    )
    return create_app(settings, create_fake_services(state_directory, settings.public_url))


class CappedServer:
    """Shares the test's database and the fake providers' records."""

    def __init__(self, database_url, state_directory, **environment):
        # The socket listens before gunicorn starts, so the first request waits for it.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
            self.process = subprocess.Popen(
                [
                    *(sys.executable, "-m", "gunicorn", "--workers=1"),
                    f"--timeout={TIMEOUT_SECONDS}",
                    f"--bind=fd://{listener.fileno()}",
                    f"{__name__}:create_capped_app()",
                ],
                cwd=SERVER_DIRECTORY,
                env={
                    **os.environ,
                    "DATABASE_URL": database_url,
                    "STATE_DIRECTORY": str(state_directory),
                    **environment,
                },
                pass_fds=[listener.fileno()],
            )

    def __enter__(self):
        return self

    def __exit__(self, *_):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def send_request(self, method, path, **options):
        url = f"http://127.0.0.1:{self.port}{path}"
        return requests.request(method, url, timeout=TIMEOUT_SECONDS, **options)
