"""Runs every package's jobs."""

from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.blocking import BlockingScheduler

from sorella.accounts import jobs as accounts_jobs
from sorella.claims import jobs as claims_jobs
from sorella.context import Runtime
from sorella.core.database import close_session
from sorella.core.jobs import Job
from sorella.core.rate_limits import delete_expired_counters
from sorella.listings import jobs as listings_jobs
from sorella.mail import jobs as mail_jobs
from sorella.media import jobs as media_jobs
from sorella.orders import jobs as orders_jobs

SWEEP_INTERVAL_SECONDS = 5

# The jobs of one group run in sequence. Groups run concurrently, so that a slow payment
# gateway does not delay mail, nor a slow mail server the order timers.
JOB_GROUPS: dict[str, list[Job]] = {
    "orders": orders_jobs.TIMER_JOBS,
    "payments": [*orders_jobs.PAYMENT_JOBS, *claims_jobs.JOBS],
    "courier": orders_jobs.COURIER_JOBS,
    "maintenance": [
        *listings_jobs.JOBS,
        *media_jobs.JOBS,
        *accounts_jobs.JOBS,
        delete_expired_counters,
    ],
    "mail": mail_jobs.JOBS,
}

logger = structlog.get_logger()


def run_jobs(runtime: Runtime, jobs: list[Job]) -> None:
    for job in jobs:
        context = runtime.create_context()
        try:
            job(context)
        except Exception:
            logger.exception("job_failed", job=job.__name__)
        finally:
            close_session(context.session)


def run_all_jobs(runtime: Runtime) -> None:
    for jobs in JOB_GROUPS.values():
        run_jobs(runtime, jobs)


def run_scheduler(runtime: Runtime) -> None:
    """Sweep until the process ends. Any job can be interrupted, and resumes at the next start."""
    scheduler = BlockingScheduler(timezone=UTC)
    for group_name, jobs in JOB_GROUPS.items():
        scheduler.add_job(
            run_jobs,
            "interval",
            args=[runtime, jobs],
            name=group_name,
            seconds=SWEEP_INTERVAL_SECONDS,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    logger.info("worker_started", job_groups=list(JOB_GROUPS))
    scheduler.start()
