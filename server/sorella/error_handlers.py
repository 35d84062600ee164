"""Renders every failure as `{code, message}`."""

import structlog
from flask import Flask, Response, jsonify
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from sorella.core.errors import ApiError, NotFoundError
from sorella.core.schemas import ErrorResponse

logger = structlog.get_logger()

HTTP_ERRORS = {
    404: NotFoundError(),
    405: ApiError(405, "method_not_allowed", "That action isn’t available here."),
    413: ApiError(413, "too_large", "That’s too large to send. Photos can be up to 1 MB."),
    415: ApiError(415, "unsupported_media_type", "We couldn’t read that request."),
}
MALFORMED_REQUEST = ApiError(422, "invalid_input", "We couldn’t read that request.", {})


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status
    return response


def render_http_error(error: HTTPException) -> Response:
    return render_api_error(HTTP_ERRORS.get(error.code or 400, MALFORMED_REQUEST))


def render_unavailable_error(error: Exception) -> Response:
    logger.error("dependency_unavailable", exc_info=error)
    return render_api_error(
        ApiError(503, "temporarily_unavailable", "We’re having trouble right now. Try again.")
    )


def render_unexpected_error(error: Exception) -> Response:
    logger.error("request_failed", exc_info=error)
    return render_api_error(ApiError(500, "internal_error", "Something went wrong. Try again."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    # OSError covers a full media volume and an adapter's TimeoutError or ConnectionError.
    for error_class in (OperationalError, InterfaceError, PoolTimeoutError, OSError):
        app.register_error_handler(error_class, render_unavailable_error)
    app.register_error_handler(Exception, render_unexpected_error)
