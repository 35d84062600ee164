from sorella.listings.models import ListingState
from tests.support.factories import create_listing, create_shop
from tests.support.listings import block_member


def test_shop_page_counts_sales_and_active_listings(context, connect, buyer, seller):
    shop = create_shop(context, seller, sale_count=31, payout_account_ref="acct_1")
    create_listing(context, seller)
    create_listing(context, seller, state=ListingState.PAUSED)

    body = connect(buyer).get(f"/shops/{shop.id}").json

    assert body == {
        "id": shop.id,
        "name": "Second Bloom",
        "saleCount": 31,
        "listingCount": 1,
        "isVerified": True,
        "isOwner": False,
        "createdAt": body["createdAt"],
    }


def test_block_hides_the_shop(context, connect, buyer, seller):
    shop = create_shop(context, seller)
    block_member(context, seller, buyer)

    assert connect(buyer).get(f"/shops/{shop.id}").status_code == 404


def test_shop_of_a_deleted_account_is_not_found(context, connect, buyer, seller):
    shop = create_shop(context, seller)
    seller.deleted_at = context.get_time()

    assert connect(buyer).get(f"/shops/{shop.id}").status_code == 404
