"""Gateway faults that need no real waiting."""

from unittest.mock import Mock

from dev.fakes.gateway import GatewayOutcome
from sorella.payments.gateway import UnconfirmedTransfer


class GatewayFaults:
    """Patches the fake gateway until `restore` is called or the test ends."""

    def __init__(self, gateway, monkeypatch):
        self.gateway = gateway
        self.monkeypatch = monkeypatch
        self.move_money = gateway.move_money
        self.get_transfer = gateway.get_transfer

    def restore(self):
        self.monkeypatch.setattr(self.gateway, "move_money", self.move_money)
        self.monkeypatch.setattr(self.gateway, "get_transfer", self.get_transfer)
        for operation in ("charge", "refund", "payout"):
            self.gateway.set_outcome(operation, GatewayOutcome.SUCCEED)

    def decline(self, operation):
        self.restore()
        self.gateway.set_outcome(operation, GatewayOutcome.DECLINE)

    def lose_responses(self):
        """Apply each request, then raise."""

        def apply_and_raise(*arguments):
            self.move_money(*arguments)
            raise ConnectionError

        self.monkeypatch.setattr(self.gateway, "move_money", apply_and_raise)

    def delay_requests(self):
        """Time out without applying the request."""
        self.monkeypatch.setattr(self.gateway, "move_money", Mock(side_effect=TimeoutError))

    def report_processing(self):
        self.monkeypatch.setattr(
            self.gateway, "get_transfer", lambda _key: UnconfirmedTransfer.PROCESSING
        )

    def run_during_call(self, action):
        """Run `action` after the next request is applied and before its response returns."""

        def apply_and_run(*arguments):
            self.restore()
            response = self.move_money(*arguments)
            action()
            return response

        self.monkeypatch.setattr(self.gateway, "move_money", apply_and_run)
