"""Orders, their claims, and the provider outages that raise order alerts."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from functools import partial
from typing import Any, assert_never

from dev.demo.content import DemoClaim, OrderStep
from dev.demo.marketplace import REVIEWING_STAFF, Event, Marketplace, SeedError, check_response
from dev.fakes.courier import BookingOutcome, calculate_window_start
from dev.fakes.gateway import GatewayOperation, GatewayOutcome
from dev.provider_routes import post_courier_event

PICKUP_DELAY = timedelta(minutes=40)


def schedule_steps(steps: dict[OrderStep, float], now: datetime) -> dict[OrderStep, float]:
    """Return the hours ago of `steps`, with the pickup in its window if that precedes the rest."""
    if "pick_up" not in steps:
        return steps
    window_start = calculate_window_start(now - timedelta(hours=steps["accept"]))
    pickup_hours_ago = (now - window_start - PICKUP_DELAY) / timedelta(hours=1)
    if pickup_hours_ago <= steps.get("deliver", 0):
        return steps
    return {**steps, "pick_up": pickup_hours_ago}


def list_order_events(marketplace: Marketplace) -> Iterator[Event]:
    for key, order in marketplace.content.orders.items():
        script = OrderScript(marketplace, key)
        yield Event(max(order.steps.values()), script.create_order)
        for step, hours_ago in schedule_steps(
            order.steps, marketplace.fakes.clock.get_time()
        ).items():
            yield Event(hours_ago, partial(script.run_step, step))


def list_outage_events(marketplace: Marketplace) -> Iterator[Event]:
    set_booking_outcome = marketplace.fakes.courier.set_outcome
    outage = marketplace.content.outages["courier"]
    yield Event(outage.start_hours_ago, partial(set_booking_outcome, BookingOutcome.FAIL))
    yield Event(outage.end_hours_ago, partial(set_booking_outcome, BookingOutcome.SUCCEED))

    set_payout_outcome = partial(marketplace.fakes.payment_gateway.set_outcome, "payout")
    outage = marketplace.content.outages["payout"]
    yield Event(outage.start_hours_ago, partial(set_payout_outcome, GatewayOutcome.DECLINE))
    yield Event(outage.end_hours_ago, partial(set_payout_outcome, GatewayOutcome.SUCCEED))


class OrderScript:
    """Takes one order through its steps."""

    order_id: str
    claim_id: str

    def __init__(self, marketplace: Marketplace, key: str) -> None:
        self.marketplace = marketplace
        self.key = key
        self.order = marketplace.content.orders[key]
        self.buyer = self.order.buyer
        self.seller = marketplace.content.listings[self.order.listing].seller

    @property
    def claim(self) -> DemoClaim:
        if self.order.claim is None:
            raise SeedError(f"Order has a claim step but no claim: key={self.key}")
        return self.order.claim

    def create_order(self) -> None:
        body = {
            "listingId": self.marketplace.listing_ids[self.order.listing],
            "quantity": self.order.quantity,
            "deliveryAddressId": self.marketplace.address_ids[self.buyer],
        }
        self.order_id = self.marketplace.call_api(self.buyer, "POST", "/orders", body)["id"]

    def run_step(self, step: OrderStep) -> None:
        match step:
            case "pay" | "confirm":
                self.post_action(self.buyer, step)
            case "accept" | "decline":
                self.post_action(self.seller, step)
            case "pay_declined":
                with self.override_gateway("charge", GatewayOutcome.DECLINE):
                    self.post_action(self.buyer, "pay", expected_error="payment_declined")
            case "pick_up":
                self.send_courier_event("picked_up")
            case "deliver":
                self.send_courier_event("delivered")
            case "file_claim":
                self.file_claim()
            case "reply":
                self.reply_to_claim()
            case "refund":
                self.decide_claim({"decision": "refund"})
            case "refund_refused":
                with self.override_gateway("refund", GatewayOutcome.DECLINE):
                    self.decide_claim({"decision": "refund"}, expected_error=step)
            case "refund_unconfirmed":
                with self.override_gateway("refund", GatewayOutcome.HANG):
                    self.decide_claim({"decision": "refund"}, expected_error=step)
            case "reject":
                self.decide_claim({"decision": "reject", "reason": self.claim.reject_reason})
            case _:
                assert_never(step)

    @contextmanager
    def override_gateway(
        self, operation: GatewayOperation, outcome: GatewayOutcome
    ) -> Iterator[None]:
        gateway = self.marketplace.fakes.payment_gateway
        gateway.set_outcome(operation, outcome)
        yield
        gateway.set_outcome(operation, GatewayOutcome.SUCCEED)

    def post_action(self, member_key: str, action: str, expected_error: str | None = None) -> None:
        path = f"/orders/{self.order_id}/{action}"
        self.marketplace.call_api(member_key, "POST", path, expected_error=expected_error)

    def send_courier_event(self, event: str) -> None:
        check_response(post_courier_event(self.marketplace.app, self.order_id, event))

    def get_listing_details(self) -> list[bytes]:
        return self.marketplace.photos["listing", self.order.listing][1:]

    def file_claim(self) -> None:
        photos = (
            self.marketplace.photos["damage", self.key]
            if self.claim.damage
            else self.get_listing_details()
        )
        body = {
            "orderId": self.order_id,
            "reason": self.claim.reason,
            "text": self.claim.text,
            "photoUrls": self.marketplace.upload_photos(self.buyer, photos),
        }
        self.claim_id = self.marketplace.call_api(self.buyer, "POST", "/claims", body)["id"]

    def reply_to_claim(self) -> None:
        photo_urls = self.marketplace.upload_photos(self.seller, self.get_listing_details()[:1])
        body = {"text": self.claim.reply, "photoUrls": photo_urls}
        self.marketplace.call_api(self.seller, "POST", f"/claims/{self.claim_id}/reply", body)

    def decide_claim(self, body: dict[str, Any], expected_error: str | None = None) -> None:
        path = f"/claims/{self.claim_id}/decide"
        self.marketplace.call_api(
            REVIEWING_STAFF, "POST", path, body, expected_error=expected_error
        )
