"""The fake gateway's sandbox, and the model for that of a real adapter (docs/adapters.md)."""

from contextlib import contextmanager

from dev.fakes.gateway import GatewayOutcome
from sorella.core.database import generate_id
from sorella.payments.gateway import BankAccount


class FakeGatewaySandbox:
    currency = "USD"
    valid_bank_account = BankAccount("Test Seller", "123456789", None)
    invalid_bank_account = BankAccount("Test Seller", "123450000", None)

    def __init__(self, gateway):
        self.gateway = gateway

    def create_payer(self):
        """Return the id of a payer who has a working payment method."""
        return generate_id()

    @contextmanager
    def refuse(self, operation):
        """Make the provider refuse `operation`: "charge", "refund" or "payout"."""
        self.gateway.set_outcome(operation, GatewayOutcome.DECLINE)
        yield
        self.gateway.set_outcome(operation, GatewayOutcome.SUCCEED)
