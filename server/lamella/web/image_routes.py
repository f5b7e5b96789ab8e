"""The images that only the public pages use."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from fastapi.responses import FileResponse

from lamella.breeders.dependencies import PathBreeder
from lamella.breeders.service import load_magazine
from lamella.core.dependencies import CurrentRuntime, CurrentTransaction
from lamella.core.runtime import Transaction
from lamella.listings.details import load_listing_detail
from lamella.web.display_images import ensure_display_image
from lamella.web.link_previews import LinkPreview, build_listing_preview, build_magazine_preview
from lamella.web.pages import READ_METHODS
from lamella.web.preview_images import render_preview_image

router = APIRouter()


@router.get("/images/{key}.webp")
def get_display_image(key: Annotated[str, Path(pattern=r"^[0-9a-f]{32}$")], runtime: CurrentRuntime) -> FileResponse:
    path = ensure_display_image(runtime.settings.media_directory, key=key)
    return FileResponse(path, media_type="image/webp", headers={"Cache-Control": "public, max-age=31536000, immutable"})


@router.api_route("/previews/b/{slug}.jpg", methods=READ_METHODS)
def get_magazine_preview_image(breeder: PathBreeder, transaction: CurrentTransaction) -> Response:
    magazine = load_magazine(transaction, breeder=breeder, viewer=None)
    return _create_image_response(transaction, build_magazine_preview(magazine))


@router.api_route("/previews/l/{listing_id}.jpg", methods=READ_METHODS)
def get_listing_preview_image(listing_id: UUID, transaction: CurrentTransaction) -> Response:
    listing = load_listing_detail(transaction, listing_id=listing_id, viewer=None)
    return _create_image_response(transaction, build_listing_preview(listing, current_date=transaction.now.date()))


def _create_image_response(transaction: Transaction, preview: LinkPreview) -> Response:
    content = render_preview_image(preview.image_content, transaction.runtime.settings.media_directory)
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "public, max-age=3600"})
