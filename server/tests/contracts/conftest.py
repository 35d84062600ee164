"""Loads the adapters under test: the fakes, unless an import path names another.

The variables differ from production's, so that a test run never reaches a live account.
"""

import os
from pkgutil import resolve_name

import pytest

from dev.fakes.services import create_fake_services
from tests.contracts.sandbox import FakeGatewaySandbox


@pytest.fixture
def fakes(tmp_path):
    return create_fake_services(tmp_path, "https://gateway.example")


@pytest.fixture
def sandbox(fakes):
    import_path = os.environ.get("CONTRACT_GATEWAY_SANDBOX_FACTORY")
    return resolve_name(import_path)() if import_path else FakeGatewaySandbox(fakes.payment_gateway)


@pytest.fixture
def courier(fakes):
    import_path = os.environ.get("CONTRACT_COURIER_FACTORY")
    return resolve_name(import_path)() if import_path else fakes.courier
