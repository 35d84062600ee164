from email_validator import EmailNotValidError, validate_email


def normalize_email(text: str) -> str:
    """Return the lowercase ASCII form of `text`, or raise ValueError with a member's message."""
    try:
        email = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Check this email address.") from error
    return f"{email.local_part}@{email.ascii_domain}".lower()
