from collections import Counter

from sqlalchemy import select

from dev.demo.seed import seed_marketplace
from sorella.accounts.models import User, VerificationStatus
from sorella.claims.models import Claim, ClaimStatus
from sorella.listings.models import Category, Listing, ListingState
from sorella.orders.alerts import count_open_alerts
from sorella.orders.models import Order, OrderState
from sorella.payments.models import AttemptStatus, OperationType, PaymentAttempt


def test_seed_reaches_every_state(app, context):
    seed_marketplace(app, photo_width=100)

    def list_values(column, *conditions):
        return context.session.scalars(select(column).where(*conditions)).all()

    assert set(list_values(Order.state)) == set(OrderState)
    assert set(list_values(Claim.status)) == set(ClaimStatus)
    assert set(list_values(User.verification)) == set(VerificationStatus)
    assert set(list_values(Listing.state)) == set(ListingState)
    assert set(
        list_values(
            PaymentAttempt.status, PaymentAttempt.operation_type == OperationType.CLAIM_REFUND
        )
    ) == {AttemptStatus.SUCCEEDED, AttemptStatus.FAILED, AttemptStatus.UNKNOWN}
    assert Counter(
        list_values(Listing.category, Listing.state == ListingState.ACTIVE)
    ) == dict.fromkeys(Category, 3)
    assert count_open_alerts(context) == 3
    assert context.services.state["clock:offset_seconds"] == 0
