"""Support for the worker's sweeps."""

from collections.abc import Callable
from typing import TypeVar

import structlog
from sqlalchemy import Select

from sorella.context import Context

Job = Callable[[Context], None]
IdT = TypeVar("IdT")

logger = structlog.get_logger()


def process_due_rows(
    context: Context, due_ids: Select[IdT], process_row: Callable[[Context, IdT], None]
) -> None:
    """Call `process_row` for each id in `due_ids`, one transaction per row.

    The ids are selected without a lock, so `process_row` must lock its row with
    `skip_locked=True` and check again that it is due. A failing row does not block the rest.
    """
    for row_id in context.session.scalars(due_ids).all():
        try:
            process_row(context, row_id)
            context.session.commit()
        except Exception:
            context.session.rollback()
            logger.exception("job_row_failed", job=process_row.__name__, row_id=row_id)
