"""What a shared link says about its page: the Open Graph tags and the content of the image."""

import hashlib
import textwrap
from dataclasses import dataclass
from datetime import date

from lamella.breeders.schemas import Magazine
from lamella.catalog.service import get_species_name
from lamella.listings.models import ListingStatus
from lamella.listings.schemas import ListingDetail
from lamella.web.display_images import get_photo_key
from lamella.web.formatting import (
    format_animal_facts,
    format_count,
    format_morph_title,
    format_price,
    join_with_dots,
)
from lamella.web.preview_fonts import TITLE_TYPEFACES
from lamella.web.preview_images import PreviewContent
from lamella.web.preview_text import DrawableText, select_drawable_text

MAX_SUMMARY_LENGTH = 180


@dataclass(frozen=True)
class LinkPreview:
    title: str
    description: str
    image_path: str
    image_content: PreviewContent

    @property
    def image_version(self) -> str:
        """A digest for the image's URL, because crawlers cache an image by its URL."""
        return hashlib.sha256(repr(self.image_content).encode()).hexdigest()[:10]


def build_magazine_preview(magazine: Magazine) -> LinkPreview:
    rating = f"{magazine.rating} · {format_count(magazine.review_count, 'review')}" if magazine.rating else None
    availability = f"{format_count(magazine.available_count, 'gecko')} available" if magazine.available_count else None
    story_lines = textwrap.wrap(magazine.story or "", MAX_SUMMARY_LENGTH, max_lines=1, placeholder="…")
    return LinkPreview(
        title=magazine.name,
        description=story_lines[0] if story_lines else join_with_dots("Gecko breeder", magazine.city, availability),
        image_path=f"/previews/b/{magazine.slug}.jpg",
        image_content=PreviewContent(
            overline=_select_overline(join_with_dots("Gecko breeder", magazine.city), fallback="Gecko breeder"),
            title=select_drawable_text(magazine.name, fallback="Meet our geckos", typefaces=TITLE_TYPEFACES),
            detail=select_drawable_text(
                join_with_dots(rating, availability), fallback=f"On Lamella since {magazine.joined_year}"
            ),
            has_star=rating is not None,
            cover_key=get_photo_key(magazine.cover) if magazine.cover else None,
        ),
    )


def build_listing_preview(listing: ListingDetail, *, current_date: date) -> LinkPreview:
    morph_title = format_morph_title(listing.morphs)
    species = get_species_name(listing.species)
    price = format_price(listing.price, listing.currency)
    status = None if listing.status == ListingStatus.AVAILABLE else listing.status.capitalize()
    facts = format_animal_facts(listing, current_date)
    return LinkPreview(
        title=join_with_dots(morph_title, species, status or price),
        description=join_with_dots(facts, listing.breeder.name, listing.breeder.city),
        image_path=f"/previews/l/{listing.id}.jpg",
        image_content=PreviewContent(
            overline=_select_overline(
                join_with_dots(species, listing.sex), fallback=join_with_dots("Gecko", listing.sex)
            ),
            title=select_drawable_text(morph_title, fallback="Meet this gecko", typefaces=TITLE_TYPEFACES),
            detail=select_drawable_text(
                join_with_dots(price, status), fallback=join_with_dots(f"{listing.currency} {listing.price:,}", status)
            ),
            side_photo_key=get_photo_key(listing.photo) if listing.photo else None,
        ),
    )


def _select_overline(text: str, *, fallback: str) -> DrawableText:
    return select_drawable_text(text.upper(), fallback=fallback.upper())
