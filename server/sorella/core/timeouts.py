"""A deadline for calls into adapters, which may block indefinitely."""

import threading
from collections.abc import Callable
from concurrent.futures import Future
from typing import TypeVar

ResultT = TypeVar("ResultT")


def call_with_timeout(function: Callable[[], ResultT], timeout_seconds: float) -> ResultT:
    """Return `function()`, or raise TimeoutError after `timeout_seconds`.

    A call that times out keeps running on its daemon thread and may still take effect.
    """
    future: Future[ResultT] = Future()

    def resolve_future() -> None:
        try:
            future.set_result(function())
        except Exception as error:
            future.set_exception(error)

    threading.Thread(target=resolve_future, daemon=True).start()
    return future.result(timeout_seconds)
