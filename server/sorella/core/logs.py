"""Structured logging: one JSON object per line of standard output."""

import logging
import re
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

QUERY_STRING = re.compile(r"\?\S+")
# Matched by name, because importing them would add 25 MB to gunicorn's master process.
DATABASE_PACKAGES = ("pymysql.", "sqlalchemy.")


def describe_error(error: BaseException) -> str:
    """Return the type and text of `error`. A database error's text can quote a row's values."""
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    if not error_type.startswith(DATABASE_PACKAGES):
        return f"{error_type}: {error}"
    if error.args and isinstance(error.args[0], int):
        return f"{error_type}: error_code={error.args[0]}"
    return error_type


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack and description of an exception and of each of its causes."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return "\nCaused by:\n".join(
        "".join(traceback.format_tb(error.__traceback__)) + describe_error(error)
        for error in errors
    )


def remove_query_strings(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Gunicorn's errors quote the URL, whose query can hold search text or a signature."""
    event["event"] = QUERY_STRING.sub("", event["event"])
    return event


def configure_logging() -> None:
    """Send structlog's events and the standard library's records to standard output."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        structlog.processors.JSONRenderer(),
        foreign_pre_chain=[
            structlog.stdlib.add_logger_name,
            remove_query_strings,
            *shared_processors,
        ],
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(formatter)
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(True)
