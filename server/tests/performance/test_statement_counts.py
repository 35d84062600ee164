"""Every paged operation runs a fixed number of SQL statements, whatever its page size."""

import json

from sqlalchemy import select

from dev.bulk.ids import IdKind, build_id
from dev.bulk.members import MAIN_MEMBER_NUMBER, STAFF_NUMBER
from dev.settings import SERVER_DIRECTORY
from sorella.accounts.models import User
from sorella.claims.models import Claim
from sorella.core import limits
from sorella.moderation.models import Report

# Each count includes the statement that authenticates the caller.
EXPECTED_COUNTS = {
    "/blocks": 3,
    "/feed/for-you": 4,
    "/listings": 2,
    "/listings?q=dress": 3,
    "/orders?side=buying": 6,
    "/orders?side=selling": 6,
    "/saved-listings": 2,
    "/shops/{shop_id}/inventory?state=active": 3,
    "/shops/{shop_id}/price-proposals": 3,
    "/threads": 2,
    "/threads/{thread_id}/messages": 3,
    "/staff/claims?status=open": 3,
    "/staff/claims?status=decided": 3,
    "/staff/claims/{claim_id}/messages": 11,
    "/staff/listings": 2,
    "/staff/order-alerts": 5,
    "/staff/reports": 2,
    "/staff/reports/{report_id}/messages": 9,
    "/staff/shops?managedStatus=active": 3,
    "/staff/verification-requests": 2,
}


def test_every_paged_operation_has_an_expected_count():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    paged_paths = {
        path
        for path, path_item in paths.items()
        for parameter in path_item.get("get", {}).get("parameters", [])
        if parameter["name"] == "limit"
    }

    assert {url.partition("?")[0] for url in EXPECTED_COUNTS} == paged_paths


def test_statement_counts_do_not_depend_on_page_size(context, connect, statements, catalogue_items):
    member, staff = (
        connect(context.session.get_one(User, build_id(IdKind.USER, number)))
        for number in (MAIN_MEMBER_NUMBER, STAFF_NUMBER)
    )
    ids = {
        "shop_id": build_id(IdKind.SHOP, MAIN_MEMBER_NUMBER),
        "thread_id": build_id(IdKind.THREAD, 1),
        "claim_id": context.session.scalar(select(Claim.id).filter_by(status="open")),
        "report_id": context.session.scalar(select(Report.id)),
    }

    def count_statements(url, limit):
        client = staff if url.startswith("/staff") else member
        statements.clear()
        response = client.get(f"{url.format(**ids)}{'&' if '?' in url else '?'}limit={limit}")
        assert len(response.json["items"]) >= min(limit, 5), url
        return len(statements)

    for limit in (1, limits.MAX_PAGE_SIZE):
        assert {url: count_statements(url, limit) for url in EXPECTED_COUNTS} == EXPECTED_COUNTS
