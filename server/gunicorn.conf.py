"""Gunicorn's settings for the API. WEB_CONCURRENCY sets the number of processes."""

from gunicorn.glogging import Logger

from sorella.core.bulkhead import MAX_CALLER_COUNT
from sorella.core.logs import configure_logging

# The threads that keep serving while both the payment gateway and the courier hang.
RESERVED_THREAD_COUNT = 8


class JsonLogger(Logger):
    """Sends gunicorn's records to the application's handler.

    `logconfig_dict` would also turn on gunicorn's access log, which holds whole URLs.
    """

    def setup(self, cfg):
        super().setup(cfg)
        configure_logging()
        self.error_log.handlers.clear()
        self.error_log.propagate = True


wsgi_app = "sorella.wsgi:app"
logger_class = JsonLogger
worker_class = "gthread"
threads = 2 * MAX_CALLER_COUNT + RESERVED_THREAD_COUNT
graceful_timeout = 20
# The socket has one path per user, which a second instance on the host would take over.
control_socket_disable = True
