from tests.support.marketplace import marketplace  # noqa: F401
