"""Who may see a claim, and the lock that guards it."""

from sorella.accounts.models import User
from sorella.claims.models import Claim
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import NotFoundError
from sorella.orders.access import lock_order


class ClaimNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("We couldn’t find that claim.")


def get_claim_for_staff(context: Context, claim_id: str) -> Claim:
    claim = context.session.get(Claim, claim_id)
    if claim is None:
        raise ClaimNotFoundError
    return claim


def get_visible_claim(context: Context, user: User, claim_id: str) -> Claim:
    """Return the claim if `user` is its buyer, its seller or staff."""
    claim = context.session.get(Claim, claim_id)
    if claim is None or not (user.is_staff or claim.is_party(user)):
        raise ClaimNotFoundError
    return claim


def lock_claim(context: Context, claim: Claim, *, skip_locked: bool = False) -> bool:
    """Lock and refresh the order, then `claim`. Return False if the order was skipped."""
    if not lock_order(context, claim.order, skip_locked=skip_locked):
        return False
    lock_entity(context.session, claim)
    return True
