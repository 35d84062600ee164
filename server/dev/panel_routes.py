"""What the preview's control panel shows, and its sign-in without a code."""

from datetime import datetime

from flask import Blueprint, request
from sqlalchemy import select

from dev.fakes.courier import BookingOutcome
from dev.fakes.gateway import GatewayOutcome
from dev.fakes.mail import SentCode, SentMail
from dev.routes import Json, get_fakes
from sorella.accounts.models import Role, User, VerificationStatus
from sorella.accounts.tokens import issue_token
from sorella.context import Context
from sorella.core.errors import NotFoundError
from sorella.core.schemas import ApiModel
from sorella.endpoints import get_context
from sorella.orders.models import Order, OrderState
from sorella.shops.models import Shop

MAX_ROW_COUNT = 100
MAX_MAIL_COUNT = 10

blueprint = Blueprint("panel", __name__, url_prefix="/dev/panel")


class PanelAccount(ApiModel):
    id: str
    name: str | None
    role: Role
    verification: VerificationStatus
    shop_name: str | None


class PanelParcel(ApiModel):
    id: str
    reference_code: str
    title: str
    is_picked_up: bool


class PanelStateResponse(ApiModel):
    time: datetime
    accounts: list[PanelAccount]
    parcels: list[PanelParcel]
    last_code: SentCode | None
    mail: list[SentMail]
    charge_outcome: GatewayOutcome
    refund_outcome: GatewayOutcome
    payout_outcome: GatewayOutcome
    booking_outcome: BookingOutcome


class PanelSessionRequest(ApiModel):
    user_id: str


def list_accounts(context: Context) -> list[PanelAccount]:
    rows = context.session.execute(
        select(User, Shop.name)
        .outerjoin(Shop)
        .where(User.deleted_at.is_(None))
        .order_by(User.created_at, User.id)
        .limit(MAX_ROW_COUNT)
    )
    return [
        PanelAccount(
            id=user.id,
            name=user.display_name or user.auth_subject,
            role=user.role,
            verification=user.verification,
            shop_name=shop_name,
        )
        for user, shop_name in rows
    ]


def list_parcels(context: Context) -> list[PanelParcel]:
    """Return the booked orders that await a courier event, newest first."""
    orders = context.session.scalars(
        select(Order)
        .where(
            Order.state.in_([OrderState.ACCEPTED, OrderState.PICKED_UP, OrderState.DISPUTED]),
            Order.tracking_no.is_not(None),
            Order.delivered_at.is_(None),
        )
        .order_by(Order.created_at.desc())
        .limit(MAX_ROW_COUNT)
    )
    return [
        PanelParcel(
            id=order.id,
            reference_code=order.reference_code,
            title=order.title,
            is_picked_up=order.state is not OrderState.ACCEPTED,
        )
        for order in orders
    ]


@blueprint.get("")
def get_panel_state() -> Json:
    context = get_context()
    fakes = get_fakes()
    return PanelStateResponse(
        time=context.get_time(),
        accounts=list_accounts(context),
        parcels=list_parcels(context),
        last_code=next(reversed(fakes.code_sender.list_codes()), None),
        mail=fakes.mail_sender.list_mail()[::-1][:MAX_MAIL_COUNT],
        charge_outcome=fakes.payment_gateway.get_outcome("charge"),
        refund_outcome=fakes.payment_gateway.get_outcome("refund"),
        payout_outcome=fakes.payment_gateway.get_outcome("payout"),
        booking_outcome=fakes.courier.get_outcome(),
    ).model_dump(mode="json")


@blueprint.post("/sessions")
def create_session() -> Json:
    """Issue a token for the existing account `userId`."""
    context = get_context()
    user = context.session.get(User, PanelSessionRequest.model_validate(request.json).user_id)
    if user is None or user.deleted_at:
        raise NotFoundError
    token = issue_token(context, user)
    context.session.commit()
    return {"token": token, "userId": user.id}
