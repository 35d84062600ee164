import enum
import secrets
from datetime import datetime, timedelta

from dev.fakes.state import FakeState
from sorella.core.clock import Clock
from sorella.shipping.courier import Booking, CourierOrder


class BookingOutcome(enum.StrEnum):
    SUCCEED = "succeed"
    FAIL = "fail"


def calculate_window_start(booked_at: datetime) -> datetime:
    return (booked_at + timedelta(days=1)).replace(hour=10, minute=0, second=0, microsecond=0)


class FakeCourier:
    def __init__(self, state: FakeState, clock: Clock) -> None:
        self.state = state
        self.clock = clock

    def get_outcome(self) -> BookingOutcome:
        return BookingOutcome(self.state.get("courier:outcome", BookingOutcome.SUCCEED))

    def set_outcome(self, outcome: BookingOutcome) -> None:
        self.state["courier:outcome"] = outcome.value

    def get_booking(self, order_id: str) -> Booking | None:
        booking: Booking | None = self.state.get(f"booking:{order_id}")
        return booking

    def book(self, order: CourierOrder) -> Booking:
        if self.get_outcome() is BookingOutcome.FAIL:
            raise ConnectionError(f"Courier booking failed: order_id={order.id}")
        starts_at = calculate_window_start(self.clock.get_time())
        tracking_no = f"SR {secrets.randbelow(10_000):04} {secrets.randbelow(10_000):04}"
        with self.state.transact():
            booking = self.get_booking(order.id) or Booking(
                tracking_no, starts_at, starts_at + timedelta(hours=2)
            )
            self.state[f"booking:{order.id}"] = booking
        return booking

    def cancel_booking(self, order_id: str) -> None:
        self.state.delete(f"booking:{order_id}")
