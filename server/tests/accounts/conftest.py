from tests.clock import frozen_clock as frozen_clock
