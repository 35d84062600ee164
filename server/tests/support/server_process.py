"""Runs the API in a process of its own, which can pause at a chosen point of a refund."""

import enum
import multiprocessing
from dataclasses import replace

import requests
from sqlalchemy import event
from sqlalchemy.orm import Session
from werkzeug.serving import make_server

from dev.fakes.gateway import FakePaymentGateway
from dev.fakes.services import create_fake_services
from sorella.app import create_app

TIMEOUT_SECONDS = 60


class PausePoint(enum.Enum):
    # The attempt is committed, and the gateway has not received the request.
    BEFORE_CALL = enum.auto()
    # The gateway has moved the money, and has not responded.
    DURING_CALL = enum.auto()
    # The gateway has responded, and the effects are written but not committed.
    BEFORE_COMMIT = enum.auto()


class PausingGateway(FakePaymentGateway):
    def __init__(self, state, public_url, pause_point, connection):
        super().__init__(state, public_url)
        self.pause_point = pause_point
        self.connection = connection
        self.has_responded = False

    def pause_at(self, pause_point):
        if pause_point is self.pause_point:
            self.connection.send(pause_point)
            self.connection.recv()

    def refund(self, *arguments, **options):
        self.pause_at(PausePoint.BEFORE_CALL)
        response = super().refund(*arguments, **options)
        self.pause_at(PausePoint.DURING_CALL)
        self.has_responded = True
        return response

    def handle_commit(self, session):
        if self.has_responded:
            session.flush()
            self.pause_at(PausePoint.BEFORE_COMMIT)


def serve_api(settings, state_directory, pause_point, connection):
    services = create_fake_services(state_directory, settings.public_url)
    gateway = PausingGateway(services.state, settings.public_url, pause_point, connection)
    app = create_app(settings, replace(services, payment_gateway=gateway))
    event.listen(Session, "before_commit", gateway.handle_commit)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    connection.send(server.port)
    server.serve_forever()


class ServerProcess:
    """Shares the test's database and the fake providers' records."""

    def __init__(self, settings, state_directory, pause_point):
        # A pause must not end in the server's own timeout.
        settings = settings.model_copy(update={"provider_timeout_seconds": TIMEOUT_SECONDS})
        self.connection, child_connection = multiprocessing.Pipe()
        self.process = multiprocessing.get_context("spawn").Process(
            target=serve_api,
            args=(settings, state_directory, pause_point, child_connection),
            daemon=True,
        )
        self.process.start()
        child_connection.close()
        self.port = self.receive_message()

    def receive_message(self):
        if not self.connection.poll(TIMEOUT_SECONDS):
            raise TimeoutError(f"Server process sent no message: pid={self.process.pid}")
        return self.connection.recv()

    def wait_until_paused(self):
        self.receive_message()

    def resume_request(self):
        self.connection.send(None)

    def kill_process(self):
        self.process.kill()
        self.process.join()

    def post(self, path, json, headers):
        url = f"http://127.0.0.1:{self.port}{path}"
        return requests.post(url, json=json, headers=headers, timeout=TIMEOUT_SECONDS)
