import asyncio
import os
import signal
import sys

import pytest

from pastwise.storage.child_process import (
    MAX_CHILD_COUNT,
    MAX_MEMORY_BYTES,
    ChildProcessCrashError,
    run_in_child_process,
)


async def test_calls_share_a_bounded_set_of_child_processes():
    process_ids = set(await asyncio.gather(*[run_in_child_process(os.getpid) for _ in range(30)]))

    assert os.getpid() not in process_ids
    assert len(process_ids) <= MAX_CHILD_COUNT


async def test_child_runs_at_low_priority():
    assert await run_in_child_process(os.nice, 0) >= 10


async def test_exception_propagates_to_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        await run_in_child_process(int, "text")


async def test_crash_fails_only_its_own_call():
    calls = [run_in_child_process(os.abort), *[run_in_child_process(abs, -1) for _ in range(10)]]

    crash_result, *other_results = await asyncio.gather(*calls, return_exceptions=True)

    assert isinstance(crash_result, ChildProcessCrashError)
    assert other_results == [1] * 10


async def test_call_that_never_returns_is_terminated():
    with pytest.raises(ChildProcessCrashError, match="exceeded the timeout"):
        await run_in_child_process(signal.pause, timeout_seconds=0.05)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_AS")
async def test_allocation_over_the_memory_limit_fails():
    with pytest.raises(ChildProcessCrashError, match="exceeded the memory limit"):
        await run_in_child_process(bytearray, MAX_MEMORY_BYTES)
