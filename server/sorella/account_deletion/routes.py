from flask import Blueprint

from sorella.account_deletion.deletion import delete_account
from sorella.account_deletion.schemas import DeletionBlocker, DeletionBlockerPage
from sorella.core import limits
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings.serialization import build_cover_url
from sorella.orders.erasure import OrderBlocker, OrderBlockerType, list_deletion_blockers

blueprint = Blueprint("account_deletion", __name__)


def serialize_blocker(blocker: OrderBlocker) -> DeletionBlocker:
    is_order_hidden = blocker.type is OrderBlockerType.CHECKOUT_IN_PROGRESS
    return DeletionBlocker(
        type=blocker.type,
        order_id=None if is_order_hidden else blocker.order.id,
        title=blocker.order.title,
        thumbnail_url=build_cover_url(get_context().settings, blocker.order.photo_ids),
    )


@blueprint.get("/me/deletion-blockers")
@define_endpoint(Access.SIGNED_IN)
def list_account_deletion_blockers() -> DeletionBlockerPage:
    """List the oldest orders that block deleting the caller's account, in one page."""
    blockers = list_deletion_blockers(get_context(), get_user().id)[: limits.MAX_PAGE_SIZE]
    return DeletionBlockerPage(items=list(map(serialize_blocker, blockers)), next_cursor=None)


@blueprint.delete("/me")
@define_endpoint(Access.SIGNED_IN)
def delete_me() -> None:
    """Erase the caller's account, or answer 409 `deletion_blocked`."""
    delete_account(get_context(), get_user())
