from fastapi import APIRouter

import pastwise.community.models  # noqa: F401

router = APIRouter(tags=["community"])
