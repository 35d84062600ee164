"""Gunicorn's defaults for the API. WEB_CONCURRENCY sets the number of processes."""

wsgi_app = "sorella.wsgi:app"
# A payment call can hold a thread for 10 seconds, so each process needs many.
worker_class = "gthread"
threads = 16
graceful_timeout = 20
