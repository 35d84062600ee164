"""Creates claims through the real use cases, and controls the fake gateway's refunds."""

from sqlalchemy import select

from sorella.audit.models import AuditEntry
from sorella.claims import filing
from sorella.claims.schemas import ClaimRequest
from sorella.mail.models import QueuedMail
from sorella.orders.models import OrderState
from tests.support.factories import create_photo_url
from tests.support.orders import create_order

CLAIM_TEXT = "The side seam is torn open for about 10 cm."
REJECT_REASON = "The listing showed this tear."


def build_claim_body(context, order, **overrides):
    photo_urls = [create_photo_url(context, order.buyer) for _ in range(2)]
    body = {"orderId": order.id, "reason": "damaged", "text": CLAIM_TEXT, "photoUrls": photo_urls}
    return {**body, **overrides}


def file_claim(context, order):
    request = ClaimRequest.model_validate(build_claim_body(context, order))
    claim = filing.create_claim(context, order.buyer, request)
    context.session.commit()
    return claim


def create_claim(context, buyer, seller, order_state=OrderState.DELIVERED, **listing_overrides):
    """File a claim on a new order, whose total is 55.00 by default."""
    order = create_order(context, buyer, seller, order_state, **listing_overrides)
    return file_claim(context, order)


def request_refund(client, claim, outcome=None):
    """Send the refund decision. `outcome` first sets how the fake gateway answers refunds."""
    if outcome:
        client.context.services.payment_gateway.set_outcome("refund", outcome)
    return client.post(f"/claims/{claim.id}/decide", {"decision": "refund"})


def request_rejection(client, claim, reason=REJECT_REASON):
    return client.post(f"/claims/{claim.id}/decide", {"decision": "reject", "reason": reason})


def get_refusal(response):
    return response.status_code, response.json.get("code")


def list_audit_entries(context, claim):
    entries = context.session.scalars(
        select(AuditEntry).filter_by(subject_id=claim.id).order_by(AuditEntry.created_at)
    )
    return [(entry.action, entry.actor_id) for entry in entries]


def list_mail_bodies(context, user, subject_prefix):
    """Return the bodies of the member's queued and sent mail whose subject has this prefix."""
    queued_mail = context.session.scalars(select(QueuedMail).filter_by(user_id=user.id)).all()
    all_sent_mail = context.services.mail_sender.list_mail()
    sent_mail = [mail for mail in all_sent_mail if mail.recipient == user.email]
    return [
        mail.body for mail in [*sent_mail, *queued_mail] if mail.subject.startswith(subject_prefix)
    ]
