"""Builds a claim's response for one viewer."""

from sorella.accounts.models import User
from sorella.claims.guards import get_staff_options
from sorella.claims.models import Claim, Statement
from sorella.claims.schemas import ClaimAction, ClaimOrder, ClaimResponse, ClaimRole, ClaimStatement
from sorella.context import Context
from sorella.listings.serialization import build_cover_url
from sorella.media.urls import build_signed_photo_url
from sorella.orders.models import Order


def get_claim_role(claim: Claim, viewer: User) -> ClaimRole:
    if viewer.id == claim.buyer_id:
        return ClaimRole.BUYER
    return ClaimRole.SELLER if viewer.id == claim.seller_id else ClaimRole.STAFF


def list_allowed_actions(context: Context, claim: Claim, viewer: User) -> list[ClaimAction]:
    role = get_claim_role(claim, viewer)
    if role is ClaimRole.STAFF:
        return get_staff_options(context, viewer, claim).allowed_actions
    can_reply = role is ClaimRole.SELLER and claim.is_open and claim.reply is None
    return [ClaimAction.REPLY] if can_reply else []


def build_statement(context: Context, statement: Statement) -> ClaimStatement:
    return ClaimStatement(
        text=statement.text,
        photo_urls=[build_signed_photo_url(context, photo_id) for photo_id in statement.photo_ids],
        created_at=statement.created_at,
    )


def build_claim_order(context: Context, order: Order, role: ClaimRole) -> ClaimOrder:
    return ClaimOrder(
        reference_code=order.reference_code,
        title=order.title,
        thumbnail_url=build_cover_url(context.settings, order.photo_ids),
        quantity=order.quantity,
        item_minor=order.item_minor,
        shipping_minor=order.shipping_minor,
        total_minor=order.total_minor,
        fee_minor=order.fee_minor,
        net_minor=order.net_minor,
        payment_method_label=order.payment_method_label if role is ClaimRole.BUYER else None,
    )


def build_claim_response(
    context: Context, claim: Claim, viewer: User, allowed_actions: list[ClaimAction]
) -> ClaimResponse:
    role = get_claim_role(claim, viewer)
    return ClaimResponse(
        **dict(build_statement(context, claim)),
        id=claim.id,
        order_id=claim.order_id,
        reason=claim.reason,
        status=claim.status,
        reject_reason=claim.reject_reason,
        decided_at=claim.decided_at,
        reply=build_statement(context, claim.reply) if claim.reply else None,
        order=build_claim_order(context, claim.order, role),
        role=role,
        allowed_actions=allowed_actions,
    )


def serialize_claim(context: Context, claim: Claim, viewer: User) -> ClaimResponse:
    allowed_actions = list_allowed_actions(context, claim, viewer)
    return build_claim_response(context, claim, viewer, allowed_actions)
