"""A local SMTP server that records what it receives."""

import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    with socket.create_server((HOST, 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingHandler(), HOST, port, ready_timeout=30, **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
