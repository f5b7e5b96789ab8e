from lamella.breeders.summaries import BreederSummary
from lamella.reviews.schemas import OwnReview


class Magazine(BreederSummary):
    story: str | None
    offers_pickup: bool
    offers_shipping: bool
    policy: str | None
    links: list[str]
    joined_year: int
    share_url: str
    # The viewer's review of this breeder.
    own_review: OwnReview | None
