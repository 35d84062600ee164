"""The staff lists of open and decided claims."""

import unicodedata
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from sorella.accounts.models import User
from sorella.claims.guards import summarize_attempts
from sorella.claims.models import Claim, ClaimStatus
from sorella.claims.schemas import ClaimPage, ClaimQueueQuery, ClaimSummary
from sorella.context import Context
from sorella.core.pagination import fetch_page
from sorella.listings.serialization import build_cover_url
from sorella.orders.access import has_conflict_of_interest
from sorella.orders.models import Order
from sorella.payments.models import PaymentAttempt

NEXT_CLAIM_CANDIDATE_COUNT = 20
CLAIMS_WITH_ORDERS = select(Claim).join(Claim.order).options(contains_eager(Claim.order))


def count_open_claims(session: Session) -> int:
    return session.execute(
        select(func.count()).where(Claim.status == ClaimStatus.OPEN)
    ).scalar_one()


def parse_reference_prefix(text: str) -> str:
    """Return the start of a reference code such as "4F7K-2M" from text such as "order #4f7k 2"."""
    normalized_text = unicodedata.normalize("NFKC", text).upper()
    characters = "".join(filter(str.isalnum, normalized_text)).removeprefix("ORDER")
    return f"{characters[:4]}-{characters[4:]}".rstrip("-")


def list_claims(context: Context, staff: User, query: ClaimQueueQuery) -> ClaimPage:
    """List open claims, oldest first, or decided claims, most recently decided first."""
    is_open = query.status == "open"
    statement = CLAIMS_WITH_ORDERS.where(
        Claim.status == ClaimStatus.OPEN if is_open else Claim.decided_at.is_not(None)
    )
    if prefix := parse_reference_prefix(query.q):
        statement = statement.where(Order.reference_code.like(f"{prefix}%"))
    sort_columns = [Claim.created_at if is_open else Claim.decided_at, Claim.id]
    page = fetch_page(context.session, statement, query, sort_columns, is_descending=not is_open)

    # Staff who are the buyer or the seller learn of a refund only once it is confirmed.
    disclosed_ids = [
        claim.id
        for claim in page.rows
        if claim.status is ClaimStatus.REFUNDED or not claim.is_party(staff)
    ]
    attempts_by_claim_id = group_attempts(context, disclosed_ids)
    items = [build_summary(context, claim, attempts_by_claim_id[claim.id]) for claim in page.rows]
    return ClaimPage(items=items, next_cursor=page.next_cursor)


def group_attempts(
    context: Context, claim_ids: list[str]
) -> defaultdict[str, list[PaymentAttempt]]:
    attempts_by_claim_id: defaultdict[str, list[PaymentAttempt]] = defaultdict(list)
    for attempt in context.session.scalars(
        select(PaymentAttempt)
        .where(PaymentAttempt.idempotency_key.in_(claim_ids))
        .order_by(PaymentAttempt.id)
    ):
        attempts_by_claim_id[attempt.idempotency_key].append(attempt)
    return attempts_by_claim_id


def build_summary(
    context: Context, claim: Claim, attempts: Sequence[PaymentAttempt]
) -> ClaimSummary:
    order = claim.order
    return ClaimSummary(
        id=claim.id,
        order_id=order.id,
        reference_code=order.reference_code,
        title=order.title,
        thumbnail_url=build_cover_url(context.settings, order.photo_ids),
        total_minor=order.total_minor,
        reason=claim.reason,
        status=claim.status,
        has_reply=order.has_seller_replied,
        refund_status=summarize_attempts(attempts, context.get_time()),
        created_at=claim.created_at,
        decided_at=claim.decided_at,
    )


def find_next_claim_id(context: Context, staff: User) -> str | None:
    """Return the oldest open claim in which `staff` has no conflict of interest."""
    candidates = context.session.scalars(
        CLAIMS_WITH_ORDERS.where(Claim.status == ClaimStatus.OPEN)
        .order_by(Claim.created_at, Claim.id)
        .limit(NEXT_CLAIM_CANDIDATE_COUNT)
    ).all()
    for claim in candidates:
        if not has_conflict_of_interest(context, staff, claim.order):
            return claim.id
    return None
