"""The buyer's claim and the seller's reply."""

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.claims.access import ClaimNotFoundError, get_visible_claim, lock_claim
from sorella.claims.models import Claim, ClaimReply, ClaimStatus
from sorella.claims.notifications import notify_claim_filed
from sorella.claims.schemas import ClaimReplyRequest, ClaimRequest
from sorella.context import Context
from sorella.core.database import generate_id
from sorella.core.errors import ConflictError
from sorella.media.models import PhotoPurpose
from sorella.media.photos import set_photo_references, validate_photo_urls
from sorella.media.urls import parse_photo_id
from sorella.orders.access import OrderRole, load_order_as, lock_order
from sorella.orders.disputes import dispute_order, record_seller_reply
from sorella.orders.models import Order, OrderState
from sorella.orders.transitions import OrderEvent, can_apply_event


def attach_photos(context: Context, author: User, statement_id: str, urls: list[str]) -> list[str]:
    photo_ids = validate_photo_urls(
        context, urls, uploader_id=author.id, purpose=PhotoPurpose.CLAIM, referrer_id=statement_id
    )
    set_photo_references(context, statement_id, photo_ids)
    return photo_ids


def check_order_is_claimable(order: Order) -> None:
    if can_apply_event(order, OrderEvent.OPEN_CLAIM):
        return
    if order.state is OrderState.COMPLETED:
        raise ConflictError(
            "order_completed", "This order is complete, so it can no longer be reported."
        )
    if order.state is OrderState.CANCELLED:
        raise ConflictError("order_closed", "This order was cancelled, so it can’t be reported.")
    raise ConflictError(
        "order_not_collected",
        "This item hasn’t been collected yet. You can report a problem once it’s on its way.",
    )


def create_claim(
    context: Context, buyer: User, request: ClaimRequest, idempotency_key: str | None = None
) -> Claim:
    """File the order's only claim. Automatic completion takes the same lock, so one wins."""
    order = load_order_as(context, request.order_id, buyer, OrderRole.BUYER)
    lock_order(context, order)
    if order.claim_id:
        claim = context.session.get_one(Claim, order.claim_id)
        if idempotency_key and claim.idempotency_key == idempotency_key:
            return claim
        raise ConflictError("claim_exists", "You’ve already reported this order.")
    check_order_is_claimable(order)

    claim_id = generate_id()
    claim = Claim(
        id=claim_id,
        order=order,
        buyer_id=order.buyer_id,
        seller_id=order.seller_id,
        idempotency_key=idempotency_key,
        reason=request.reason,
        text=request.text,
        photo_ids=attach_photos(context, buyer, claim_id, request.photo_urls),
        status=ClaimStatus.OPEN,
        created_at=context.get_time(),
    )
    context.session.add(claim)
    dispute_order(context, order, claim_id)
    record_audit_entry(context, buyer.id, "claim.file", claim_id)
    notify_claim_filed(context, order)
    context.session.flush()
    return claim


def is_repeated_reply(reply: ClaimReply, request: ClaimReplyRequest) -> bool:
    requested_photo_ids = {parse_photo_id(url) for url in request.photo_urls}
    return reply.text == request.text and requested_photo_ids == set(reply.photo_ids)


def reply_to_claim(
    context: Context, seller: User, claim_id: str, request: ClaimReplyRequest
) -> Claim:
    """Store the seller's only reply. Repeating the same request changes nothing."""
    claim = get_visible_claim(context, seller, claim_id)
    if seller.id != claim.seller_id:
        raise ClaimNotFoundError
    lock_claim(context, claim)
    if claim.reply:
        if is_repeated_reply(claim.reply, request):
            return claim
        raise ConflictError("already_replied", "You’ve already replied to this claim.")
    if not claim.is_open:
        raise ConflictError(
            "claim_already_decided", "This claim has been decided, so it no longer takes a reply."
        )

    reply_id = generate_id()
    claim.reply = ClaimReply(
        id=reply_id,
        text=request.text,
        photo_ids=attach_photos(context, seller, reply_id, request.photo_urls),
        created_at=context.get_time(),
    )
    record_seller_reply(claim.order)
    record_audit_entry(context, seller.id, "claim.reply", claim.id)
    return claim
