"""The production entry point of the worker: `python -m sorella.worker`."""

import sys

import structlog

from sorella.app import create_runtime
from sorella.core.logs import configure_logging
from sorella.production import create_services, load_settings
from sorella.scheduler import run_scheduler

logger = structlog.get_logger()

if __name__ == "__main__":
    configure_logging()
    try:
        run_scheduler(create_runtime(load_settings(), create_services()))
    except Exception:
        logger.exception("worker_failed")
        sys.exit(1)
