"""Turns Pydantic errors into messages that a member can act on."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from sorella.core.errors import InvalidFieldsError

MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
}


def format_validation_message(error: ErrorDetails) -> str:
    """Return the member's message. A validator supplies its own as `ValueError(message)`."""
    details = error.get("ctx", {})
    if error["type"] == "value_error" and "error" in details:
        return str(details["error"])
    if error["type"] == "string_too_short" and details["min_length"] == 1:
        return MESSAGE_TEMPLATES["missing"]
    return MESSAGE_TEMPLATES.get(error["type"], "This isn’t a valid value.").format(**details)


def convert_validation_error(validation_error: ValidationError) -> InvalidFieldsError:
    fields: dict[str, str] = {}
    for error in validation_error.errors():
        field_name = str(error["loc"][0]) if error["loc"] else "body"
        fields.setdefault(field_name, format_validation_message(error))
    return InvalidFieldsError(fields)
