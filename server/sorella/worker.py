"""The production entry point of the worker: `python -m sorella.worker`."""

from sorella.app import create_runtime
from sorella.core.logs import configure_logging
from sorella.production import create_services, load_settings
from sorella.scheduler import run_scheduler

if __name__ == "__main__":
    configure_logging()
    run_scheduler(create_runtime(load_settings(), create_services()))
