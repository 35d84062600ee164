"""Builds a listing, and the order, claim, conversation and report that it can have."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise

from dev.bulk.catalogue import CatalogueItem
from dev.bulk.ids import IdKind, build_id
from dev.bulk.members import build_address
from sorella.claims.models import Claim, ClaimReason, ClaimStatus
from sorella.context import Context
from sorella.core.database import Base
from sorella.core.money import calculate_fee_minor
from sorella.listings.models import Listing, ListingState, SavedListing
from sorella.listings.search_index import compute_index_digest
from sorella.media.models import Photo, PhotoPurpose, PhotoReference
from sorella.messaging.models import InboxEntry, Message, Thread
from sorella.moderation.models import Report, ReportReason
from sorella.orders.checkout import REFERENCE_ALPHABET, copy_address
from sorella.orders.models import (
    CancellationReason,
    Order,
    OrderAlertType,
    OrderState,
    Payout,
    PayoutStatus,
)
from sorella.orders.transitions import enter_state
from sorella.payments.models import AttemptStatus, OperationType, PaymentAttempt

LISTING_QUANTITY = 5
MESSAGES_PER_THREAD = 6
PREVIOUS_STATES = {
    state: previous_state
    for previous_state, state in pairwise(
        [
            OrderState.PENDING_PAYMENT,
            OrderState.PAID,
            OrderState.ACCEPTED,
            OrderState.PICKED_UP,
            OrderState.DELIVERED,
            OrderState.DISPUTED,
            OrderState.REFUNDED,
        ]
    )
} | {OrderState.COMPLETED: OrderState.DELIVERED, OrderState.CANCELLED: OrderState.PAID}


def list_states_up_to(state: OrderState) -> list[OrderState]:
    previous_state = PREVIOUS_STATES.get(state)
    return [*list_states_up_to(previous_state), state] if previous_state else [state]


def build_reference_code(number: int) -> str:
    base = len(REFERENCE_ALPHABET)
    characters = "".join(REFERENCE_ALPHABET[number // base**power % base] for power in range(6))
    return f"{characters[:4]}-{characters[4:]}"


@dataclass
class ActivityBuilder:
    """Builds the rows of listing `number`, outside any session."""

    context: Context
    item: CatalogueItem
    number: int
    seller_number: int
    buyer_number: int
    created_at: datetime

    def __post_init__(self) -> None:
        self.seller_id = build_id(IdKind.USER, self.seller_number)
        self.buyer_id = build_id(IdKind.USER, self.buyer_number)
        self.photo_id = build_id(IdKind.PHOTO, self.number)
        self.listing = Listing(
            **dict(self.item),
            id=build_id(IdKind.LISTING, self.number),
            shop_id=build_id(IdKind.SHOP, self.seller_number),
            sort_key=self.number,
            currency=self.context.settings.currency,
            quantity=LISTING_QUANTITY,
            photo_ids=[self.photo_id],
            pickup_address_id=build_id(IdKind.ADDRESS, self.seller_number),
            state=ListingState.ACTIVE,
            created_at=self.created_at,
            updated_at=self.created_at,
        )
        self.listing.index_digest = compute_index_digest(self.listing)

    def build_listing(self) -> Iterator[Base]:
        """Yield the listing with its photo's rows. The photo has no file."""
        yield self.listing
        yield Photo(id=self.photo_id, uploader_id=self.seller_id, purpose=PhotoPurpose.LISTING)
        yield PhotoReference(referrer_id=self.listing.id, photo_id=self.photo_id)

    def build_saved_listing(self) -> SavedListing:
        return SavedListing(
            user_id=self.buyer_id, listing_id=self.listing.id, created_at=self.created_at
        )

    def build_order(self, state: OrderState) -> Iterator[Base]:
        """Yield an order that has just entered `state`, with the rows that belong to it."""
        listing, shipping_minor = self.listing, self.context.settings.shipping_minor
        address = build_address(self.buyer_number, self.created_at)
        order = Order(
            id=build_id(IdKind.ORDER, self.number),
            reference_code=build_reference_code(self.number),
            listing_id=listing.id,
            shop_id=listing.shop_id,
            buyer_id=self.buyer_id,
            seller_id=self.seller_id,
            title=listing.title,
            description=listing.description,
            category=listing.category,
            condition=listing.condition,
            photo_ids=listing.photo_ids,
            delivery_address_id=address.id,
            delivery_address=copy_address(address),
            pickup_address=copy_address(address),
            quantity=1,
            currency=listing.currency,
            item_minor=listing.price_minor,
            shipping_minor=shipping_minor,
            fee_minor=calculate_fee_minor(listing.price_minor),
            total_minor=listing.price_minor + shipping_minor,
            payment_ref=f"charge_{self.number}",
            created_at=self.created_at,
            paid_at=self.created_at,
        )
        yield self.build_attempt(order, OperationType.CHARGE, order.id)
        for next_state in list_states_up_to(state):
            enter_state(self.context, order, next_state)
            yield from self.apply_state_effects(order)
        order.updated_at = self.created_at
        yield order
        yield PhotoReference(referrer_id=order.id, photo_id=self.photo_id)
        for entry in order.timeline:
            entry.order_id = order.id
            yield entry
        if order.claim_id:
            yield self.build_claim(order)

    def apply_state_effects(self, order: Order) -> Iterator[Base]:
        match order.state:
            case OrderState.ACCEPTED:
                order.tracking_no = f"SR {self.number}"
                order.pickup_starts_at = self.created_at
                order.pickup_ends_at = self.created_at + timedelta(hours=2)
                order.set_alert(OrderAlertType.NOT_COLLECTED, order.pickup_ends_at)
            case OrderState.DELIVERED:
                order.delivered_at = self.created_at
            case OrderState.DISPUTED:
                order.claim_id = build_id(IdKind.CLAIM, self.number)
            case OrderState.REFUNDED:
                order.refunded_at = self.created_at
                yield self.build_attempt(order, OperationType.CLAIM_REFUND, str(order.claim_id))
            case OrderState.CANCELLED:
                order.cancellation_reason = CancellationReason.DECLINED
                order.refunded_at = self.created_at
            case OrderState.COMPLETED:
                yield Payout(
                    order_id=order.id,
                    seller_id=self.seller_id,
                    amount_minor=order.net_minor,
                    status=PayoutStatus.SENT,
                    due_at=self.created_at,
                    sent_at=self.created_at,
                )

    def build_attempt(
        self, order: Order, operation_type: OperationType, idempotency_key: str
    ) -> PaymentAttempt:
        return PaymentAttempt(
            operation_type=operation_type,
            idempotency_key=idempotency_key,
            subject_id=order.id,
            amount_minor=order.total_minor,
            status=AttemptStatus.SUCCEEDED,
            created_at=self.created_at,
            settled_at=self.created_at,
        )

    def build_claim(self, order: Order) -> Claim:
        return Claim(
            id=order.claim_id,
            order_id=order.id,
            buyer_id=self.buyer_id,
            seller_id=self.seller_id,
            reason=ClaimReason.DAMAGED,
            text="The side seam is torn open for about 10 cm.",
            photo_ids=[self.photo_id],
            status=ClaimStatus.REFUNDED if order.refunded_at else ClaimStatus.OPEN,
            decided_at=order.refunded_at,
            created_at=self.created_at,
        )

    def build_thread(self) -> Iterator[Base]:
        thread_id = build_id(IdKind.THREAD, self.number)
        participant_ids = (self.seller_id, self.buyer_id)
        yield Thread(
            id=thread_id,
            listing_id=self.listing.id,
            buyer_id=self.buyer_id,
            seller_id=self.seller_id,
            last_sequence=MESSAGES_PER_THREAD,
            created_at=self.created_at,
        )
        for sequence in range(1, MESSAGES_PER_THREAD + 1):
            yield Message(
                thread_id=thread_id,
                sender_id=participant_ids[sequence % 2],
                sequence=sequence,
                body="Is this still available?",
                sent_at=self.created_at,
            )
        for user_id in participant_ids:
            yield InboxEntry(
                thread_id=thread_id,
                user_id=user_id,
                unread_count=int(user_id == self.buyer_id),
                last_message_at=self.created_at,
            )

    def build_report(self) -> Report:
        """Return a report of the conversation from `build_thread`."""
        return Report(
            reporter_id=self.buyer_id,
            reported_user_id=self.seller_id,
            listing_id=self.listing.id,
            thread_id=build_id(IdKind.THREAD, self.number),
            reason=ReportReason.SCAM,
            details="",
            created_at=self.created_at,
        )
