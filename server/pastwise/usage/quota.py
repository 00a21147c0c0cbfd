"""The daily limits of free use."""

import uuid
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.dependencies import InstallationId, OptionalUser
from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.billing.access import has_active_subscription
from pastwise.catalogue.models import Material, ModerationStatus
from pastwise.catalogue.service import get_visible_material
from pastwise.core.advisory_locks import acquire_lock
from pastwise.core.clock import WEST_AFRICA_TIME, get_current_date, get_current_time
from pastwise.core.database import DbSession
from pastwise.core.errors import InvalidInputError, LimitExceededError
from pastwise.core.settings import AppSettings, Settings
from pastwise.usage.models import UsageAction, UsageGrant
from pastwise.usage.schemas import UsageResponse
from pastwise.usage.service import hash_deleted_email, is_granted_to
from pastwise.usage.trending import adjust_reader_count

DAILY_LIMITS = {UsageAction.OPEN: 15, UsageAction.DOWNLOAD: 5}
LIMIT_ERROR_CODES = {
    UsageAction.OPEN: "open_limit_reached",
    UsageAction.DOWNLOAD: "download_limit_reached",
}

GrantedMaterialIds = dict[UsageAction, set[uuid.UUID]]


@dataclass(frozen=True)
class DailyQuota:
    """One caller's quota. It counts the materials granted to the installation or the account."""

    db_session: AsyncSession
    settings: Settings
    user: User | None
    installation_id: uuid.UUID | None
    is_unlimited: bool
    usage_date: date

    async def get_usage(self) -> UsageResponse:
        return self.build_response(await self.fetch_granted_ids())

    async def grant_material(self, action: UsageAction, material_id: uuid.UUID) -> UsageResponse:
        await self.lock_caller()
        material = await get_visible_material(self.db_session, material_id, self.user)
        if material.status != ModerationStatus.APPROVED:
            # Only its author and moderators see it, and they read its file without a grant.
            return await self.get_usage()

        granted_ids = await self.fetch_granted_ids()
        is_repeated = material.id in granted_ids[action]
        if not is_repeated and self.count_remaining(granted_ids, action) == 0:
            raise LimitExceededError(
                LIMIT_ERROR_CODES[action],
                f"the {action} limit of {DAILY_LIMITS[action]} materials is reached "
                f"for {self.usage_date}",
            )
        await self.record_grant(action, material)
        granted_ids[action].add(material.id)
        return self.build_response(granted_ids)

    async def lock_caller(self) -> None:
        """Serialise the grants of the installation, then of the account, across processes."""
        if self.installation_id:
            await acquire_lock(self.db_session, f"installation:{self.installation_id}")
        if self.user:
            await lock_user(self.db_session, self.user)

    async def fetch_granted_ids(self) -> GrantedMaterialIds:
        is_counted = is_granted_to(self.user, self.installation_id)
        if self.user:
            email_hash = hash_deleted_email(self.settings, self.user.email)
            is_counted |= UsageGrant.deleted_email_hash == email_hash
        grants = await self.db_session.execute(
            select(UsageGrant.action, UsageGrant.material_id).where(
                UsageGrant.usage_date == self.usage_date, is_counted
            )
        )
        granted_ids: GrantedMaterialIds = {action: set() for action in UsageAction}
        for action, material_id in grants:
            granted_ids[action].add(material_id)
        return granted_ids

    async def record_grant(self, action: UsageAction, material: Material) -> None:
        """Store the grant, and make it the only one that counts this caller as a reader."""
        superseded_ids = await self.db_session.scalars(
            update(UsageGrant)
            .where(is_granted_to(self.user, self.installation_id), UsageGrant.is_counted_as_reader)
            .filter_by(material_id=material.id)
            .values(is_counted_as_reader=False)
            .returning(UsageGrant.id)
        )
        reader_count_delta = 1 - len(superseded_ids.all())
        grant_key = {
            "installation_id": self.installation_id,
            "user_id": self.user.id if self.user else None,
            "deleted_email_hash": None,
            "material_id": material.id,
            "action": action,
            "usage_date": self.usage_date,
        }
        await self.db_session.execute(delete(UsageGrant).filter_by(**grant_key))
        self.db_session.add(
            UsageGrant(**grant_key, granted_at=get_current_time(), is_counted_as_reader=True)
        )
        if reader_count_delta:
            await adjust_reader_count(self.db_session, material, reader_count_delta)

    def count_remaining(self, granted_ids: GrantedMaterialIds, action: UsageAction) -> int | None:
        if self.is_unlimited:
            return None
        return max(0, DAILY_LIMITS[action] - len(granted_ids[action]))

    def build_response(self, granted_ids: GrantedMaterialIds) -> UsageResponse:
        next_date = self.usage_date + timedelta(days=1)
        return UsageResponse(
            remaining_opens=self.count_remaining(granted_ids, UsageAction.OPEN),
            remaining_downloads=self.count_remaining(granted_ids, UsageAction.DOWNLOAD),
            resets_at=datetime.combine(next_date, time.min, WEST_AFRICA_TIME).astimezone(UTC),
            open_limit=DAILY_LIMITS[UsageAction.OPEN],
            download_limit=DAILY_LIMITS[UsageAction.DOWNLOAD],
        )


async def get_caller_quota(
    db_session: DbSession,
    settings: AppSettings,
    user: OptionalUser,
    installation_id: InstallationId,
) -> DailyQuota:
    if user is None and installation_id is None:
        raise InvalidInputError(
            "installation_id_required", "X-Installation-Id header is required without a token"
        )
    is_unlimited = await has_active_subscription(db_session, user)
    return DailyQuota(db_session, settings, user, installation_id, is_unlimited, get_current_date())


CallerQuota = Annotated[DailyQuota, Depends(get_caller_quota)]
