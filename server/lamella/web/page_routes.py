"""The read-only pages behind shared links. The app has the same routes."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lamella.breeders.dependencies import PathBreeder
from lamella.breeders.schemas import Magazine
from lamella.breeders.service import list_available_listings, load_magazine
from lamella.core.dependencies import CurrentTransaction
from lamella.core.errors import NotFoundError
from lamella.core.pagination import PageParameters, PageQuery
from lamella.core.runtime import Transaction
from lamella.labels.service import find_public_listing
from lamella.listings.details import load_listing_detail
from lamella.listings.schemas import ListingDetail
from lamella.reviews.queries import list_public_reviews
from lamella.reviews.schemas import ReviewListParameters
from lamella.web.link_previews import build_listing_preview, build_magazine_preview
from lamella.web.pages import READ_METHODS, PageRoute, render_page

FRONT_PAGE_LISTING_COUNT = 8
FRONT_PAGE_REVIEW_COUNT = 4
RELATED_LISTING_COUNT = 4

router = APIRouter(route_class=PageRoute)


@router.api_route("/", methods=READ_METHODS)
def show_home_page(transaction: CurrentTransaction) -> HTMLResponse:
    return render_page(transaction, "home", app_path="/")


@router.api_route("/b/{slug}", methods=READ_METHODS)
def show_magazine_page(breeder: PathBreeder, transaction: CurrentTransaction) -> HTMLResponse:
    magazine = load_magazine(transaction, breeder=breeder, viewer=None)
    listing_page = PageParameters(limit=FRONT_PAGE_LISTING_COUNT)
    review_page = ReviewListParameters(limit=FRONT_PAGE_REVIEW_COUNT)
    listings = list_available_listings(transaction, breeder_id=breeder.id, page=listing_page)
    reviews = list_public_reviews(transaction, breeder_id=breeder.id, page=review_page)
    return _render_magazine(transaction, "magazine", magazine=magazine, listings=listings, reviews=reviews)


@router.api_route("/b/{slug}/listings", methods=READ_METHODS)
def show_breeder_listings_page(breeder: PathBreeder, page: PageQuery, transaction: CurrentTransaction) -> HTMLResponse:
    magazine = load_magazine(transaction, breeder=breeder, viewer=None)
    listings = list_available_listings(transaction, breeder_id=breeder.id, page=page)
    return _render_magazine(transaction, "breeder-listings", magazine=magazine, page=listings, cursor=page.cursor)


@router.api_route("/b/{slug}/reviews", methods=READ_METHODS)
def show_breeder_reviews_page(breeder: PathBreeder, page: PageQuery, transaction: CurrentTransaction) -> HTMLResponse:
    magazine = load_magazine(transaction, breeder=breeder, viewer=None)
    reviews = list_public_reviews(transaction, breeder_id=breeder.id, page=ReviewListParameters(**dict(page)))
    return _render_magazine(transaction, "breeder-reviews", magazine=magazine, page=reviews, cursor=page.cursor)


@router.api_route("/b/{slug}/{section}", methods=READ_METHODS)
def reject_unknown_section(section: str) -> HTMLResponse:
    raise NotFoundError("not_found", f"section={section!r} is not part of a magazine")


@router.api_route("/l/{listing_id}", methods=READ_METHODS)
def show_listing_page(listing_id: UUID, transaction: CurrentTransaction) -> HTMLResponse:
    listing = load_listing_detail(transaction, listing_id=listing_id, viewer=None)
    return _render_listing(transaction, listing=listing, app_path=f"/l/{listing_id}")


@router.api_route("/a/{animal_id}", methods=READ_METHODS)
def show_label_page(animal_id: UUID, transaction: CurrentTransaction) -> HTMLResponse:
    listing = find_public_listing(transaction, animal_id=animal_id)
    if listing is None:
        # The same page for a private animal and an unknown id, so that it reveals neither.
        return render_page(transaction, "label", app_path=f"/a/{animal_id}")
    return _render_listing(transaction, listing=listing, app_path=f"/a/{animal_id}")


def _render_magazine(
    transaction: Transaction, page_name: str, *, magazine: Magazine, **context: object
) -> HTMLResponse:
    preview = build_magazine_preview(magazine)
    app_path = f"/b/{magazine.slug}"
    return render_page(transaction, page_name, app_path=app_path, magazine=magazine, preview=preview, **context)


def _render_listing(transaction: Transaction, *, listing: ListingDetail, app_path: str) -> HTMLResponse:
    page = PageParameters(limit=RELATED_LISTING_COUNT + 1)
    newest_listings = list_available_listings(transaction, breeder_id=listing.breeder_id, page=page).items
    return render_page(
        transaction,
        "listing",
        app_path=app_path,
        listing=listing,
        related_listings=[other for other in newest_listings if other.id != listing.id][:RELATED_LISTING_COUNT],
        preview=build_listing_preview(listing, current_date=transaction.now.date()),
    )
