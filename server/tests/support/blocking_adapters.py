"""Adapters that a production process loads by import path. They share the test's fake records."""

import os
import time
from pathlib import Path

from dev.fakes.clock import FakeClock
from dev.fakes.courier import FakeCourier
from dev.fakes.gateway import FakePaymentGateway
from dev.fakes.state import FakeState
from sorella.app import create_app
from sorella.production import create_services, load_settings

# While this key of the fake state is set, each call takes effect and then blocks.
IS_BLOCKING_KEY = "adapters:is_blocking"


def open_state():
    return FakeState(Path(os.environ["TEST_STATE_DIRECTORY"]) / "fakes")


def wait_while_blocking(state):
    while state.get(IS_BLOCKING_KEY):
        time.sleep(0.1)


class BlockingGateway(FakePaymentGateway):
    def move_money(self, *arguments):
        response = super().move_money(*arguments)
        wait_while_blocking(self.state)
        return response


class BlockingCourier(FakeCourier):
    def book(self, order):
        booking = super().book(order)
        wait_while_blocking(self.state)
        return booking


def create_gateway():
    return BlockingGateway(open_state(), os.environ["PUBLIC_URL"])


def create_courier():
    state = open_state()
    return BlockingCourier(state, FakeClock(state))


def create_app_without_provider_timeout():
    """Return the production application, in which a blocked caller waits until it is released."""
    settings = load_settings().model_copy(update={"provider_timeout_seconds": 3600})
    return create_app(settings, create_services())
