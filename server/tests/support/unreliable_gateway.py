"""A gateway that fails in every way that the adapter contract permits."""

import enum
from datetime import timedelta

from dev.fakes.gateway import FakePaymentGateway, GatewayOutcome
from sorella.payments.gateway import Transfer, UnconfirmedTransfer

# Just within the hour in which an adapter may still apply a request that is not found.
MAX_TRANSIT_TIME = timedelta(minutes=59)


class Fault(enum.Enum):
    NONE = enum.auto()
    REFUSED = enum.auto()
    RESPONSE_LOST = enum.auto()
    # Not found by a lookup, but it can still be applied within MAX_TRANSIT_TIME.
    IN_TRANSIT = enum.auto()
    # Reported as processing, and it can be applied at any later time.
    PROCESSING = enum.auto()
    # Requests and lookups raise.
    UNREACHABLE = enum.auto()
    # Applied, and `on_slow_response` runs before the response returns.
    SLOW = enum.auto()


class UnreliableGateway(FakePaymentGateway):
    def __init__(self, services, public_url):
        super().__init__(services.state, public_url)
        self.clock = services.clock
        self.on_slow_response = None
        self.reset_faults()

    def reset_faults(self):
        self.fault = Fault.NONE
        self.requests_in_transit = []
        self.processing_requests = {}

    def get_outcome(self, operation):
        return GatewayOutcome.DECLINE if self.fault is Fault.REFUSED else GatewayOutcome.SUCCEED

    def move_money(self, operation, idempotency_key, *details):
        request = (operation, idempotency_key, *details)
        if self.fault is Fault.IN_TRANSIT:
            self.requests_in_transit.append((self.clock.get_time(), request))
        elif self.fault is Fault.PROCESSING:
            self.processing_requests[idempotency_key] = request
        elif self.fault is not Fault.UNREACHABLE:
            response = super().move_money(*request)
            if self.fault is Fault.SLOW:
                self.fault = Fault.NONE
                self.on_slow_response()
            if self.fault is not Fault.RESPONSE_LOST:
                return response
        raise TimeoutError(f"Simulated fault: fault={self.fault.name}")

    def get_transfer(self, idempotency_key):
        if self.fault is Fault.UNREACHABLE:
            raise TimeoutError(f"Simulated fault: fault={self.fault.name}")
        transfer = super().get_transfer(idempotency_key)
        if not isinstance(transfer, Transfer) and idempotency_key in self.processing_requests:
            return UnconfirmedTransfer.PROCESSING
        return transfer

    def list_live_requests(self):
        """Return the requests that are in transit or processing, and can still be applied."""
        oldest_time = self.clock.get_time() - MAX_TRANSIT_TIME
        return [
            *(request for sent_at, request in self.requests_in_transit if sent_at > oldest_time),
            *self.processing_requests.values(),
        ]

    def finish_requests(self, should_apply):
        """Apply or drop every live request."""
        requests = self.list_live_requests() if should_apply else []
        self.reset_faults()
        for request in requests:
            self.move_money(*request)
