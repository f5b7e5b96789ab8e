from dataclasses import replace

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.application import create_dev_services
from dev.databases import delete_user_data
from dev.demo.breeding_records import seed_breeding_records
from dev.demo.chats import seed_chats
from dev.demo.context import DemoContext
from dev.demo.listings import seed_listings
from dev.demo.posts import seed_posts
from dev.demo.reviews import seed_reviews
from dev.demo.shops import seed_shops
from dev.demo.users import seed_users
from dev.fakes import FakeClock
from lamella.accounts.models import User
from lamella.application import create_app
from lamella.core.services import get_utc_now
from lamella.core.settings import Settings

SEED_FUNCTIONS = (seed_users, seed_shops, seed_breeding_records, seed_listings, seed_reviews, seed_chats, seed_posts)


def seed_demo_data(settings: Settings) -> None:
    """Fill the database, unless it has users."""
    clock = FakeClock(get_utc_now())
    services = replace(create_dev_services(), get_now=clock.get_now)
    app = create_app(settings.model_copy(update={"run_scheduler": False}), services)
    with TestClient(app) as client:
        context = DemoContext(client=client, runtime=app.state.runtime, clock=clock)
        with context.runtime.open_transaction() as transaction:
            if transaction.session.scalar(select(User.id).limit(1)):
                return
        print("Creating demo data...", flush=True)
        try:
            for seed_function in SEED_FUNCTIONS:
                seed_function(context)
        except BaseException:
            # The next start would take partial data for complete data.
            delete_user_data(context.runtime.engine)
            raise
