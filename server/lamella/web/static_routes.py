"""Serves the style sheets, fonts and icons in `static/`."""

import hashlib
from functools import cache
from pathlib import Path

from fastapi import APIRouter, Request, Response

from lamella.media.static_files import ImmutableStaticFiles

STATIC_DIRECTORY = Path(__file__).with_name("static")

router = APIRouter()
_static_files = ImmutableStaticFiles(directory=STATIC_DIRECTORY)


@cache
def get_static_url(file_name: str) -> str:
    """Return a URL that changes with the content of `file_name`, because browsers cache it for a year."""
    digest = hashlib.sha256((STATIC_DIRECTORY / file_name).read_bytes()).hexdigest()
    return f"/static/{file_name}?v={digest[:10]}"


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    return await _static_files.get_response(file_name, request.scope)
