"""Amounts in minor currency units."""

from decimal import Decimal

from babel.numbers import format_currency


def calculate_fee_minor(subtotal_minor: int) -> int:
    """Return 10% of `subtotal_minor`, rounded half up. `round()` would round half to even."""
    return (subtotal_minor + 5) // 10


def format_money(amount_minor: int, currency: str) -> str:
    return format_currency(Decimal(amount_minor) / 100, currency, locale="en")
