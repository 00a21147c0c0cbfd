from datetime import UTC, datetime

import pytest


@pytest.fixture
def frozen_clock(time_machine):
    """Stop the clock at noon in West Africa Time. Move it with `shift` and `move_to`."""
    time_machine.move_to(datetime(2027, 3, 1, 11, 0, tzinfo=UTC), tick=False)
    return time_machine
