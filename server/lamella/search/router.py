from typing import Annotated

from fastapi import APIRouter, Query

from lamella.accounts.dependencies import CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page
from lamella.listings.cards import ListingSummary
from lamella.search import currencies, morph_counts, saved_search_routes, service, suggestions
from lamella.search.schemas import (
    FilterParameters,
    ListingCount,
    ListingCurrencies,
    MorphCountParameters,
    MorphCounts,
    QueryText,
    SearchParameters,
    SearchSuggestions,
)

router = APIRouter(tags=["search"])
router.include_router(saved_search_routes.router)


@router.get("/listings")
def search_listings(
    parameters: Annotated[SearchParameters, Query()], user: CurrentUser, transaction: CurrentTransaction
) -> Page[ListingSummary]:
    return service.search_listings(transaction, parameters=parameters, viewer=user)


@router.get("/listings/count")
def count_listings(
    parameters: Annotated[FilterParameters, Query()], user: CurrentUser, transaction: CurrentTransaction
) -> ListingCount:
    return service.count_listings(transaction, parameters=parameters, viewer=user)


@router.get("/listings/morph-counts")
def count_morphs(
    parameters: Annotated[MorphCountParameters, Query()], user: CurrentUser, transaction: CurrentTransaction
) -> MorphCounts:
    return morph_counts.count_morphs(transaction, parameters=parameters, viewer=user)


@router.get("/listings/currencies")
def list_listing_currencies(_user: CurrentUser, transaction: CurrentTransaction) -> ListingCurrencies:
    return ListingCurrencies(currencies=currencies.list_currencies(transaction.session))


@router.get("/listings/suggestions")
def list_search_suggestions(query: QueryText, _user: CurrentUser, transaction: CurrentTransaction) -> SearchSuggestions:
    return suggestions.build_suggestions(transaction, query=query)
