"""The interface that a delivery partner's adapter implements."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True, repr=False)
class ShippingAddress:
    name: str
    line1: str
    city: str
    postcode: str
    phone: str


@dataclass(frozen=True)
class CourierOrder:
    id: str
    reference_code: str
    is_perishable: bool
    pickup_address: ShippingAddress
    delivery_address: ShippingAddress


@dataclass(frozen=True)
class Booking:
    tracking_no: str
    pickup_starts_at: datetime
    pickup_ends_at: datetime


class Courier(Protocol):
    def book(self, order: CourierOrder) -> Booking:
        """Book a pickup, or raise. Repeating `order.id` returns the booking that it holds."""

    def cancel_booking(self, order_id: str) -> None:
        """Withdraw the booking of `order_id`, if it has one, or raise."""
