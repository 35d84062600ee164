"""Creates accounts without a sign-in code."""

import secrets
from datetime import date
from typing import Any

from sqlalchemy import select

from sorella.accounts.models import User, VerificationStatus
from sorella.context import Context

AREA_CODES = (201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219)


def generate_unused_phone(context: Context) -> str:
    """Return a number from 555-0100 to 555-0199, the range reserved for fiction."""
    used_phones = set(context.session.scalars(select(User.auth_subject)))
    phones = (f"+1{area}5550{line}" for area in AREA_CODES for line in range(100, 200))
    return secrets.choice([phone for phone in phones if phone not in used_phones])


def create_account(context: Context, **overrides: Any) -> User:
    """Create an approved member. `overrides` replaces any column of `User`."""
    phone = overrides.get("auth_subject") or generate_unused_phone(context)
    verification = overrides.get("verification", VerificationStatus.APPROVED)
    profile = {"display_name": "Test Member", "phone": phone, "birth_date": date(1995, 3, 14)}
    values = {
        "auth_subject": phone,
        "email": f"member-{secrets.token_hex(4)}@example.com",
        "verification": verification,
        "created_at": context.get_time(),
        **({} if verification == VerificationStatus.NONE else profile),
        **overrides,
    }
    user = User(**values)
    context.session.add(user)
    context.session.flush()
    return user
