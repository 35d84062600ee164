import unicodedata
from functools import cache

import phonenumbers
from babel import Locale

from sorella.accounts.schemas import PhoneRegion
from sorella.core.errors import InvalidFieldsError


def normalize_phone(text: str, default_region: str) -> str:
    """Return `text` in E.164, or raise InvalidFieldsError for the field `phone`."""
    try:
        number = phonenumbers.parse(text, default_region)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise InvalidFieldsError({"phone": "Check this phone number and its country code."})
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


@cache
def build_phone_regions() -> list[PhoneRegion]:
    """Return every region that has a calling code, sorted by its English name."""
    names = Locale("en").territories
    regions = (
        PhoneRegion(
            region=region,
            name=names[region],
            calling_code=str(phonenumbers.country_code_for_region(region)),
        )
        for region in phonenumbers.SUPPORTED_REGIONS
    )
    return sorted(regions, key=lambda region: unicodedata.normalize("NFD", region.name))
