"""Creates the test logins and the students who contribute."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_store import create_fake_store_verifiers
from dev.seed.schemas import UserSeed
from pastwise.accounts.models import User
from pastwise.accounts.service import set_terms_acceptance
from pastwise.billing.models import SUBSCRIPTION_PRODUCT_ID, Store
from pastwise.billing.purchases import record_purchase
from pastwise.catalogue.models import Faculty
from pastwise.core.clock import get_current_time
from pastwise.core.settings import Settings


async def create_user(db_session: AsyncSession, seed: UserSeed, faculty: Faculty) -> User:
    user = User(
        email=seed.email,
        display_name=seed.display_name,
        faculty_id=faculty.id,
        level=seed.level,
        role=seed.role,
    )
    set_terms_acceptance(user, has_accepted_terms=True)
    db_session.add(user)
    await db_session.flush()
    return user


async def create_subscription(db_session: AsyncSession, settings: Settings, user: User) -> None:
    """Buy from the fake store, which renews the subscription for as long as the database exists."""
    verifier = create_fake_store_verifiers(settings)[Store.GOOGLE_PLAY]
    token = f"fake:seed:{SUBSCRIPTION_PRODUCT_ID}:{user.id}"
    await record_purchase(
        db_session,
        await verifier.verify_receipt(SUBSCRIPTION_PRODUCT_ID, token),
        verified_at=get_current_time(),
        claimant=user,
        tester_emails=verifier.tester_emails,
    )
