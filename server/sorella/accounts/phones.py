import phonenumbers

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
