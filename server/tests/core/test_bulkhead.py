import threading
from contextlib import ExitStack

import pytest

from sorella.core.bulkhead import MAX_CALLER_COUNT, QUEUE_SECONDS, Bulkhead, BulkheadFullError


@pytest.fixture
def bulkhead():
    return Bulkhead()


@pytest.fixture
def callers(bulkhead):
    """The admissions that fill `bulkhead`. Closing the stack ends them."""
    with ExitStack() as stack:
        for _ in range(MAX_CALLER_COUNT):
            stack.enter_context(bulkhead.admit_caller())
        yield stack


def test_caller_in_a_burst_is_admitted_when_others_finish(bulkhead, callers):
    timer = threading.Timer(0.05, callers.pop_all().close)
    timer.start()

    result = bulkhead.call_provider(lambda: "called", timeout_seconds=10)

    timer.join()
    assert result == "called"


def test_caller_is_refused_when_no_admission_is_recent(bulkhead, callers):
    bulkhead.last_admitted_at -= QUEUE_SECONDS

    with pytest.raises(BulkheadFullError):
        bulkhead.call_provider(lambda: "called", timeout_seconds=10)
