from pydantic import Field

from sorella.badges.models import BadgeTab
from sorella.core.schemas import ApiModel


class TabVisitRequest(ApiModel):
    tab: BadgeTab


class BadgeCounts(ApiModel):
    orders: int = Field(description="Orders that need the caller, or changed since her last visit.")
    messages: int = Field(description="Unread messages.")
    profile: int = Field(description="Prices to confirm, a new verification result, staff work.")
