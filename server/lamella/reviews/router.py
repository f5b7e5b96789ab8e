from typing import Annotated

from fastapi import APIRouter, Query

from lamella.accounts.dependencies import CurrentUser
from lamella.breeders.dependencies import PathBreeder
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page
from lamella.reviews import service
from lamella.reviews.queries import list_public_reviews
from lamella.reviews.schemas import OwnReview, ReviewEntry, ReviewListParameters, ReviewWrite

router = APIRouter(tags=["reviews"])


@router.get("/breeders/{slug}/reviews")
def list_reviews(
    breeder: PathBreeder, page: Annotated[ReviewListParameters, Query()], transaction: CurrentTransaction
) -> Page[ReviewEntry]:
    return list_public_reviews(transaction, breeder_id=breeder.id, page=page)


@router.put("/breeders/{slug}/review")
def save_review(
    body: ReviewWrite, user: CurrentUser, breeder: PathBreeder, transaction: CurrentTransaction
) -> OwnReview:
    return OwnReview.model_validate(service.save_review(transaction, breeder=breeder, author=user, values=body))


@router.delete("/breeders/{slug}/review", status_code=204)
def delete_review(user: CurrentUser, breeder: PathBreeder, transaction: CurrentTransaction) -> None:
    service.delete_review(transaction, breeder=breeder, author=user)
