import pytest

from sorella.accounts.models import VerificationStatus
from sorella.audit.entries import has_acted_for_shop
from sorella.listings.models import Listing, ListingState
from sorella.shops.counts import count_price_proposals
from tests.support.factories import create_listing
from tests.support.selling import build_listing_body, create_managed_shop, list_queued_subjects


@pytest.fixture
def shop(context, seller):
    return create_managed_shop(context, seller)


@pytest.fixture
def listing(context, seller, shop):
    return create_listing(context, seller)


@pytest.fixture
def proposed_listing(connect, staff, listing):
    """A listing at 50.00 for which staff have proposed 42.00."""
    connect(staff).patch(f"/listings/{listing.id}", {"priceMinor": 4200})
    return listing


@pytest.fixture
def staff_draft(context, connect, seller, staff, shop):
    body = build_listing_body(context, seller, uploader=staff, shopId=shop.id)
    return context.session.get(Listing, connect(staff).post("/listings", body).json["id"])


def test_staff_listing_is_a_draft_with_a_proposed_price(staff_draft):
    assert (staff_draft.state, staff_draft.proposed_price_minor) == (ListingState.DRAFT, 5000)


def test_staff_cannot_list_for_an_unmanaged_shop(context, connect, seller, staff):
    shop_id = create_listing(context, seller).shop_id
    body = build_listing_body(context, seller, uploader=staff, shopId=shop_id)

    assert connect(staff).post("/listings", body).status_code == 404


def test_staff_cannot_list_for_a_revoked_seller(context, connect, seller, staff, shop):
    body = build_listing_body(context, seller, uploader=staff, shopId=shop.id)
    seller.verification = VerificationStatus.REJECTED

    assert connect(staff).post("/listings", body).json["code"] == "owner_not_verified"


def test_confirmation_publishes_a_draft_as_the_newest_listing(
    context, connect, seller, buyer, staff_draft
):
    later_listing = create_listing(context, buyer)

    connect(seller).post(f"/listings/{staff_draft.id}/confirm-price", {"priceMinor": 5000})

    assert staff_draft.state is ListingState.ACTIVE
    assert staff_draft.sort_key > later_listing.sort_key


def test_declined_draft_stays_a_draft(connect, seller, staff_draft):
    connect(seller).post(f"/listings/{staff_draft.id}/decline-price", {"priceMinor": 5000})

    assert (staff_draft.state, staff_draft.proposed_price_minor) == (ListingState.DRAFT, None)


def test_seller_publishes_a_draft_at_her_own_price(connect, seller, staff_draft):
    client = connect(seller)
    client.patch(f"/listings/{staff_draft.id}", {"priceMinor": 6000})

    client.post(f"/listings/{staff_draft.id}/confirm-price", {"priceMinor": 6000})

    assert (staff_draft.state, staff_draft.price_minor) == (ListingState.ACTIVE, 6000)


def test_staff_price_is_only_a_proposal(proposed_listing):
    assert (proposed_listing.price_minor, proposed_listing.proposed_price_minor) == (5000, 4200)


def test_other_staff_edits_apply_at_once(connect, staff, listing):
    connect(staff).patch(f"/listings/{listing.id}", {"title": "Linen shirt", "priceMinor": 4200})

    assert listing.title == "Linen shirt"


@pytest.mark.parametrize(("decision", "expected_minor"), [("confirm", 4200), ("decline", 5000)])
def test_decision_ends_the_proposal(connect, seller, proposed_listing, decision, expected_minor):
    connect(seller).post(f"/listings/{proposed_listing.id}/{decision}-price", {"priceMinor": 4200})

    assert proposed_listing.price_minor == expected_minor
    assert proposed_listing.proposed_price_minor is None


@pytest.mark.parametrize("decision", ["confirm", "decline"])
def test_decision_on_a_replaced_proposal_is_refused(
    connect, seller, staff, proposed_listing, decision
):
    path = f"/listings/{proposed_listing.id}"
    connect(staff).patch(path, {"priceMinor": 500})

    response = connect(seller).post(f"{path}/{decision}-price", {"priceMinor": 4200})

    assert (response.status_code, response.json["code"]) == (409, "price_changed")


def test_confirmation_leaves_a_paused_listing_paused(connect, seller, proposed_listing):
    proposed_listing.state = ListingState.PAUSED

    connect(seller).post(f"/listings/{proposed_listing.id}/confirm-price", {"priceMinor": 4200})

    assert (proposed_listing.state, proposed_listing.price_minor) == (ListingState.PAUSED, 4200)


def test_sellers_own_price_ends_the_proposal(connect, seller, proposed_listing):
    connect(seller).patch(f"/listings/{proposed_listing.id}", {"priceMinor": 4500})

    assert (proposed_listing.price_minor, proposed_listing.proposed_price_minor) == (4500, None)


def test_staff_withdraw_a_proposal_with_the_current_price(connect, staff, proposed_listing):
    connect(staff).patch(f"/listings/{proposed_listing.id}", {"priceMinor": 5000})

    assert proposed_listing.proposed_price_minor is None


@pytest.mark.parametrize("action", ["confirm-price", "decline-price", "resume", "restock"])
def test_owner_only_action_is_hidden_from_managing_staff(connect, staff, proposed_listing, action):
    body = {"priceMinor": 4200, "quantity": 2, "expectedQuantity": 1}

    assert connect(staff).post(f"/listings/{proposed_listing.id}/{action}", body).status_code == 404


def test_staff_pause_is_audited_as_work_for_the_shop(context, connect, staff, listing):
    connect(staff).post(f"/listings/{listing.id}/pause")

    assert listing.state is ListingState.PAUSED
    assert has_acted_for_shop(context, staff.id, [listing.id])


def test_proposals_are_listed_for_the_seller(connect, seller, shop, proposed_listing, staff_draft):
    items = connect(seller).get(f"/shops/{shop.id}/price-proposals").json["items"]

    assert [item["id"] for item in items] == [staff_draft.id, proposed_listing.id]


def test_removed_listing_has_no_pending_proposal(context, seller, proposed_listing):
    proposed_listing.state = ListingState.REMOVED

    assert count_price_proposals(context.session, seller.id) == 0


def test_several_proposals_send_one_email(context, seller, proposed_listing, staff_draft):
    assert list_queued_subjects(context, seller) == ["A price is waiting for you"]
