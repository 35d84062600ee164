"""Helpers for tests of listing pages."""

from sorella.accounts.models import Block
from tests.support.factories import commit_row


def block_member(context, blocker, blocked):
    block = Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=context.get_time())
    commit_row(context, block)


def list_pages(client, path, **parameters):
    """Follow the cursor to the end and return the titles on each page."""
    pages = []
    while True:
        response = client.get(path, query_string=parameters)
        assert response.status_code == 200, response.json
        pages.append([card["title"] for card in response.json["items"]])
        if response.json["nextCursor"] is None:
            return pages
        parameters["cursor"] = response.json["nextCursor"]


def list_titles(client, path="/listings", **parameters):
    return [title for page in list_pages(client, path, **parameters) for title in page]
