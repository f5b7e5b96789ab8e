"""The routers and jobs of every feature."""

from lamella.accounts.jobs import JOBS as ACCOUNTS_JOBS
from lamella.accounts.router import router as accounts_router
from lamella.blocks.router import router as blocks_router
from lamella.breeders.router import router as breeders_router
from lamella.breeding.router import router as breeding_router
from lamella.catalog.router import router as catalog_router
from lamella.chat.jobs import JOBS as CHAT_JOBS
from lamella.chat.router import router as chat_router
from lamella.cities.router import router as cities_router
from lamella.editor.router import router as editor_router
from lamella.inbreeding.router import router as inbreeding_router
from lamella.labels.router import router as labels_router
from lamella.listings.router import router as listings_router
from lamella.media.jobs import JOBS as MEDIA_JOBS
from lamella.media.router import router as media_router
from lamella.membership.router import router as membership_router
from lamella.moderation.router import router as moderation_router
from lamella.nearby.router import router as nearby_router
from lamella.notifications.jobs import JOBS as NOTIFICATIONS_JOBS
from lamella.notifications.router import router as notifications_router
from lamella.posts.jobs import JOBS as POSTS_JOBS
from lamella.posts.router import router as posts_router
from lamella.reviews.router import router as reviews_router
from lamella.search.jobs import JOBS as SEARCH_JOBS
from lamella.search.router import router as search_router
from lamella.spreadsheets.router import router as spreadsheets_router
from lamella.web.router import router as web_router

# search_router precedes listings_router, so that its fixed paths match before /listings/{id}.
ROUTERS = [
    accounts_router,
    cities_router,
    media_router,
    catalog_router,
    search_router,
    listings_router,
    breeders_router,
    nearby_router,
    reviews_router,
    breeding_router,
    inbreeding_router,
    labels_router,
    spreadsheets_router,
    chat_router,
    blocks_router,
    posts_router,
    moderation_router,
    notifications_router,
    membership_router,
    web_router,
    editor_router,
]

JOBS = [*ACCOUNTS_JOBS, *CHAT_JOBS, *MEDIA_JOBS, *NOTIFICATIONS_JOBS, *POSTS_JOBS, *SEARCH_JOBS]
