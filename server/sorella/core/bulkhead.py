"""Bounds the time and the threads that an adapter, which may block indefinitely, can take."""

import threading
import time
from collections.abc import Callable, Iterator
from concurrent.futures import Future
from contextlib import contextmanager
from typing import TypeVar

# Request threads that may wait for one provider. gunicorn.conf.py keeps others free.
MAX_CALLER_COUNT = 8
# Threads inside one adapter, including those whose caller has timed out.
MAX_RUNNING_CALL_COUNT = 64
# With the provider timeout, this stays under the 15 seconds that the app waits.
QUEUE_SECONDS = 2

ResultT = TypeVar("ResultT")


class BulkheadFullError(ConnectionError):
    """The provider was not called."""


class Bulkhead:
    """The calls of one process to one provider."""

    def __init__(self) -> None:
        self.lock = threading.Condition()
        self.caller_count = 0
        self.running_call_count = 0
        self.last_admitted_at = time.monotonic()

    def is_full(self) -> bool:
        return (
            self.caller_count >= MAX_CALLER_COUNT
            or self.running_call_count >= MAX_RUNNING_CALL_COUNT
        )

    @contextmanager
    def admit_caller(self) -> Iterator[None]:
        """Count the caller as waiting for the provider, or raise BulkheadFullError.

        A caller queues until QUEUE_SECONDS after the last admission, so a burst waits for a
        provider that is answering, and one that hangs is refused at once.
        """
        with self.lock:
            timeout_seconds = self.last_admitted_at + QUEUE_SECONDS - time.monotonic()
            if not self.lock.wait_for(lambda: not self.is_full(), timeout_seconds):
                raise BulkheadFullError(
                    f"Provider is at its limit: caller_count={self.caller_count}, "
                    f"running_call_count={self.running_call_count}"
                )
            self.caller_count += 1
            self.last_admitted_at = time.monotonic()
        try:
            yield
        finally:
            with self.lock:
                self.caller_count -= 1
                self.lock.notify()

    def call_with_timeout(self, function: Callable[[], ResultT], timeout_seconds: float) -> ResultT:
        """Return `function()`, or raise TimeoutError. Use it inside `admit_caller`.

        A call that times out keeps running on its daemon thread and may still take effect.
        """
        future: Future[ResultT] = Future()

        def resolve_future() -> None:
            with self.lock:
                self.running_call_count += 1
            try:
                future.set_result(function())
            except Exception as error:
                future.set_exception(error)
            finally:
                with self.lock:
                    self.running_call_count -= 1

        threading.Thread(target=resolve_future, name="provider-call", daemon=True).start()
        return future.result(timeout_seconds)

    def call_provider(self, function: Callable[[], ResultT], timeout_seconds: float) -> ResultT:
        """Admit the caller and return `function()`, or raise an error that is safe to log."""
        with self.admit_caller():
            try:
                return self.call_with_timeout(function, timeout_seconds)
            except Exception as error:
                # An adapter's error text can contain a member's address or bank details.
                message = f"Provider call failed: error_type={type(error).__name__}"
                raise ConnectionError(message) from None
