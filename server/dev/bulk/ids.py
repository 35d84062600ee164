"""Ids that follow from a row's number, so that processes agree on them without a query."""

import enum


class IdKind(enum.IntEnum):
    USER = 1
    ADDRESS = 2
    SHOP = 3
    LISTING = 4
    PHOTO = 5
    ORDER = 6
    CLAIM = 7
    THREAD = 8


def build_id(kind: IdKind, number: int) -> str:
    """Return a UUID. Orders, claims and threads have the number of their listing."""
    return f"{kind:08x}-0000-4000-8000-{number:012x}"
