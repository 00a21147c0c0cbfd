from collections.abc import Mapping
from typing import Any

StoreVerifiers = Mapping[Any, Any]
