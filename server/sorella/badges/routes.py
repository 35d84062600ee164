from flask import Blueprint

from sorella.badges.counts import count_badges, record_tab_visit
from sorella.badges.schemas import BadgeCounts, TabVisitRequest
from sorella.endpoints import Access, define_endpoint, get_context, get_user

blueprint = Blueprint("badges", __name__)


@blueprint.get("/badges")
@define_endpoint(Access.SIGNED_IN)
def get_badges() -> BadgeCounts:
    """Get the count on each tab."""
    return count_badges(get_context(), get_user())


@blueprint.post("/badges/visits")
@define_endpoint(Access.SIGNED_IN)
def create_tab_visit(json: TabVisitRequest) -> None:
    """Record that the caller opened a tab, which clears the changes counted on it."""
    record_tab_visit(get_context(), get_user(), json.tab)
