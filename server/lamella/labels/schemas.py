from uuid import UUID

from lamella.core.schemas import ApiModel


class PublicLabel(ApiModel):
    """`listingId` is null for a private animal and for an unknown id alike, so that it reveals neither."""

    listing_id: UUID | None
