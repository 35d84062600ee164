"""Request ids, the access log and default response headers."""

import secrets
import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def start_request() -> None:
    g.started_at = time.perf_counter()
    g.request_id = secrets.token_hex(8)
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    # The route pattern is logged, not the URL, which can hold search text or a signature.
    logger.info(
        "request_finished",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.started_at) * 1000, 1),
    )
    return response


def register_request_hooks(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)
