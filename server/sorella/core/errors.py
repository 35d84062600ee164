"""Refusals. `code` is for programs and `message` is shown to the member."""


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(f"Request refused: status={status}, code={code!r}")
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "Sign in to continue.")


class VerificationRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "verification_required", "Finish verification to continue.")


class NotFoundError(ApiError):
    """A missing resource, or one that the caller may not know about."""

    def __init__(self, message: str = "We couldn’t find that.") -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class ConflictOfInterestError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "conflict_of_interest", "You’re involved in this, so a colleague has to decide it."
        )


class InvalidFieldsError(ApiError):
    """`fields` maps each camelCase field name to its message."""

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(422, "invalid_input", next(iter(fields.values())), fields)


class RateLimitError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(429, "rate_limited", message)
