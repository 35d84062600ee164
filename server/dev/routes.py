"""Routes that control the fakes, for the preview's control panel and the end-to-end tests."""

from datetime import timedelta
from typing import Any, cast

from flask import Blueprint, request
from pydantic import Field

from dev.accounts import create_account
from dev.database import delete_all_rows
from dev.fakes.courier import BookingOutcome
from dev.fakes.gateway import GatewayOperation, GatewayOutcome
from dev.fakes.services import FakeServices
from sorella.accounts.models import Role, VerificationStatus
from sorella.accounts.schemas import SessionResponse, UserResponse
from sorella.accounts.tokens import issue_token
from sorella.core.errors import NotFoundError
from sorella.core.schemas import ApiModel
from sorella.endpoints import get_context, get_runtime
from sorella.scheduler import run_all_jobs

Json = dict[str, Any]

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class AccountRequest(ApiModel):
    role: Role = Role.MEMBER
    verification: VerificationStatus = VerificationStatus.APPROVED
    display_name: str | None = None


class GatewayRequest(ApiModel):
    charge_outcome: GatewayOutcome | None = None
    refund_outcome: GatewayOutcome | None = None
    payout_outcome: GatewayOutcome | None = None


class CourierRequest(ApiModel):
    booking_outcome: BookingOutcome


class ClockRequest(ApiModel):
    advance_seconds: float = Field(ge=0)


class GatewayCallResponse(ApiModel):
    operation_type: GatewayOperation
    idempotency_key: str
    amount_minor: int
    is_applied: bool


def get_fakes() -> FakeServices:
    return cast(FakeServices, get_runtime().services)


@blueprint.post("/reset")
def reset_state() -> Json:
    delete_all_rows(get_context().session)
    get_fakes().state.clear()
    return {}


@blueprint.post("/accounts")
def create_dev_account() -> Json:
    body = AccountRequest.model_validate(request.get_json(silent=True) or {})
    context = get_context()
    user = create_account(context, **body.model_dump(by_alias=False, exclude_none=True))
    token = issue_token(context, user)
    context.session.commit()
    return SessionResponse(token=token, user=UserResponse.model_validate(user)).model_dump(
        mode="json"
    )


@blueprint.get("/codes")
def get_code() -> Json:
    """Return the last code sent to `phone` (in E.164), or to anyone."""
    digits = "".join(filter(str.isdigit, request.args.get("phone", "")))
    codes = [sent for sent in get_fakes().code_sender.list_codes() if sent.phone.endswith(digits)]
    if not codes:
        raise NotFoundError
    return {"phone": codes[-1].phone, "code": codes[-1].code}


@blueprint.get("/mail")
def list_mail() -> Json:
    return {"items": get_fakes().mail_sender.list_mail()}


@blueprint.put("/gateway")
def set_gateway_outcomes() -> Json:
    body = GatewayRequest.model_validate(request.json)
    outcomes: dict[GatewayOperation, GatewayOutcome | None] = {
        "charge": body.charge_outcome,
        "refund": body.refund_outcome,
        "payout": body.payout_outcome,
    }
    for operation, outcome in outcomes.items():
        if outcome:
            get_fakes().payment_gateway.set_outcome(operation, outcome)
    return {}


@blueprint.get("/gateway/calls")
def list_gateway_calls() -> Json:
    calls = get_fakes().payment_gateway.list_calls()
    return {"items": [GatewayCallResponse.model_validate(call).model_dump() for call in calls]}


@blueprint.put("/courier")
def set_courier_outcome() -> Json:
    get_fakes().courier.set_outcome(CourierRequest.model_validate(request.json).booking_outcome)
    return {}


@blueprint.post("/clock")
def advance_clock() -> Json:
    clock = get_fakes().clock
    clock.advance(timedelta(seconds=ClockRequest.model_validate(request.json).advance_seconds))
    run_all_jobs(get_runtime())
    return {"time": clock.get_time().isoformat()}
