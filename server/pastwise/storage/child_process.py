"""Runs PDF and image code in child processes with time and memory limits, at low priority.

Each executor thread owns one child and reuses it, so a call has no start-up cost, and a crash or
timeout fails only that call. `ProcessPoolExecutor` would fail every running call.
"""

import asyncio
import os
import resource
import signal
import subprocess
import sys
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from multiprocessing.connection import Connection, Pipe
from typing import Any, TypeVar, TypeVarTuple

DEFAULT_TIMEOUT_SECONDS = 60.0
MAX_MEMORY_BYTES = 2 * 1024**3
MAX_CHILD_COUNT = min(max((os.cpu_count() or 1) - 1, 2), 8)
# Gets about 10% of a contended core. At the maximum of 19, valid files would time out under load.
NICENESS = 10

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class ChildProcessCrashError(Exception):
    """The child process crashed or exceeded its time or memory limit."""


class ChildProcess(threading.local):
    """The child process of the current thread, started on demand."""

    process: subprocess.Popen[bytes] | None = None

    def start_process(self) -> subprocess.Popen[bytes]:
        self.connection, child_connection = Pipe()
        with child_connection:
            return subprocess.Popen(
                [sys.executable, "-P", "-m", __name__, str(child_connection.fileno())],
                pass_fds=[child_connection.fileno()],
                # The child imports from the parent's path, never from the working directory.
                env=os.environ | {"PYTHONPATH": os.pathsep.join(sys.path)},
                stdin=subprocess.DEVNULL,
                # Parser warnings quote file content and would corrupt the JSON log.
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
            )

    def call_function(
        self, function: Callable[..., Result], arguments: tuple[Any, ...], timeout_seconds: float
    ) -> Result:
        if self.process is None or self.process.poll() is not None:
            self.process = self.start_process()
        try:
            self.connection.send((function, arguments, timeout_seconds))
            outcome: Result | Exception = self.connection.recv()
        except (EOFError, OSError):
            exit_code = self.process.wait()
            cause = f"exited with code {exit_code}"
            if exit_code == -signal.SIGALRM:
                cause = f"exceeded the timeout of {timeout_seconds:g} seconds"
            raise ChildProcessCrashError(f"{function.__name__} {cause}") from None
        if isinstance(outcome, MemoryError):
            raise ChildProcessCrashError(
                f"{function.__name__} exceeded the memory limit of {MAX_MEMORY_BYTES} bytes"
            )
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


executor = ThreadPoolExecutor(MAX_CHILD_COUNT, thread_name_prefix="child_process")
child_process = ChildProcess()


async def run_in_child_process(
    function: Callable[[*Arguments], Result],
    *arguments: *Arguments,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> Result:
    """Return `function(*arguments)`, or raise its exception or `ChildProcessCrashError`."""
    return await asyncio.wrap_future(
        executor.submit(child_process.call_function, function, arguments, timeout_seconds)
    )


def serve_calls(connection: Connection) -> None:
    """Run calls in the child until the parent closes `connection` or exits."""
    os.nice(NICENESS)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    with suppress(EOFError, ConnectionError):
        while True:
            function, arguments, timeout_seconds = connection.recv()
            # The default action of SIGALRM terminates the process, also inside native code.
            signal.setitimer(signal.ITIMER_REAL, timeout_seconds)
            try:
                connection.send(function(*arguments))
            except Exception as error:
                connection.send(error)
            signal.setitimer(signal.ITIMER_REAL, 0)


if __name__ == "__main__":
    serve_calls(Connection(int(sys.argv[1])))
