"""The schema of the files in data/. Each file is a table of entries, keyed by a short name."""

import tomllib
from datetime import date
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict

from sorella.accounts.models import Role

DATA_DIRECTORY = Path(__file__).parent / "data"

OrderStep = Literal[
    "pay",
    "pay_declined",
    "accept",
    "decline",
    "pick_up",
    "deliver",
    "confirm",
    "file_claim",
    "reply",
    "refund",
    "refund_refused",
    "refund_unconfirmed",
    "reject",
]
Crop = tuple[int, int, int]


class Entry(BaseModel):
    model_config = ConfigDict(extra="forbid")


class DemoAddress(Entry):
    label: str
    line1: str
    city: str
    postcode: str


class DemoShop(Entry):
    name: str
    account_number: str | None = None
    managed_status: Literal["none", "requested", "active"] = "none"


class DemoApplication(Entry):
    hours_ago: float
    hair: str
    recolor: dict[str, str] = {}
    reject_reason: str | None = None


class DemoMember(Entry):
    name: str
    phone: str
    birth_date: date
    role: Role = Role.MEMBER
    has_profile: bool = True
    application: DemoApplication | None = None
    addresses: list[DemoAddress] = []
    shop: DemoShop | None = None
    saved_listings: list[str] = []


class DemoListing(Entry):
    seller: str
    hours_ago: float
    title: str
    category: str
    condition: str
    price_minor: int
    quantity: int = 1
    size: str | None = None
    description: str
    picture: str
    low_resolution: bool = False
    prep_in_days: int | None = None
    proposed_price_minor: int | None = None
    state: Literal["active", "paused", "draft", "removed"] = "active"
    takedown_reason: str | None = None


class DemoClaim(Entry):
    reason: str
    text: str
    damage: str | None = None
    reply: str | None = None
    reject_reason: str | None = None


class DemoOrder(Entry):
    buyer: str
    listing: str
    quantity: int = 1
    steps: dict[OrderStep, float]
    claim: DemoClaim | None = None


class DemoOutage(Entry):
    start_hours_ago: float
    end_hours_ago: float


class DemoThread(Entry):
    buyer: str
    listing: str
    messages: list[tuple[float, str, str]]
    read_by: list[str] = []


class DemoReport(Entry):
    reporter: str
    hours_ago: float
    thread: str | None = None
    listing: str | None = None
    reason: str
    details: str
    is_followed_by_block: bool = False


class DemoContent(Entry):
    members: dict[str, DemoMember]
    listings: dict[str, DemoListing]
    crops: dict[str, list[Crop]]
    orders: dict[str, DemoOrder]
    outages: dict[Literal["courier", "payout"], DemoOutage]
    threads: dict[str, DemoThread]
    reports: dict[str, DemoReport]


def load_content() -> DemoContent:
    return DemoContent.model_validate(
        {
            path.stem: tomllib.loads(path.read_text(encoding="utf-8"))
            for path in DATA_DIRECTORY.glob("*.toml")
        }
    )
