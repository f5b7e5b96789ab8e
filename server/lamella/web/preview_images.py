"""Draws the image that messengers and social networks show for a shared link."""

import io
import math
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from PIL import Image, ImageDraw, ImageOps

from lamella.web.display_images import load_photo
from lamella.web.preview_fonts import BRAND_TYPEFACE
from lamella.web.preview_text import DrawableText, fit_title, wrap_text
from lamella.web.static_routes import STATIC_DIRECTORY

PREVIEW_WIDTH = 1200
PREVIEW_HEIGHT = 630
MARGIN = 60
SIDE_PHOTO_WIDTH = 600
BRAND_COLOR = "#24513C"
TRAIL_COLOR = "#33644C"
SCRIM_COLOR = "#080C08"
TEXT_COLOR = "#FBF8EF"
STAR_COLOR = "#F09A55"
# (x, y, counterclockwise degrees) of each footprint.
TRAIL_STEPS = ((640, 470, -5), (900, 400, -50), (800, 150, -5), (1050, 70, -50), (930, -150, -5))


@dataclass(frozen=True)
class PreviewContent:
    overline: DrawableText
    title: DrawableText
    detail: DrawableText
    has_star: bool = False
    # Fills the image, under a scrim.
    cover_key: str | None = None
    # Fills the right half.
    side_photo_key: str | None = None


# In memory, so that no file keeps a name after its owner changes or deletes it.
@lru_cache(maxsize=64)
def render_preview_image(content: PreviewContent, media_directory: Path) -> bytes:
    """Return a JPEG, the one format that every crawler reads."""
    canvas = _draw_background(content, media_directory)
    _draw_wordmark(canvas)
    _draw_text_block(ImageDraw.Draw(canvas), content)
    buffer = io.BytesIO()
    canvas.save(buffer, "JPEG", quality=85, subsampling="4:4:4")
    return buffer.getvalue()


def _draw_background(content: PreviewContent, media_directory: Path) -> Image.Image:
    canvas = Image.new("RGB", (PREVIEW_WIDTH, PREVIEW_HEIGHT), BRAND_COLOR)
    if content.cover_key:
        canvas.paste(ImageOps.fit(load_photo(media_directory, key=content.cover_key), canvas.size))
        scrim_mask = Image.linear_gradient("L").point(lambda level: min(225, max(0, level * 1.5 - 95)))
        canvas.paste(SCRIM_COLOR, mask=scrim_mask.resize(canvas.size))
    elif content.side_photo_key:
        photo = load_photo(media_directory, key=content.side_photo_key)
        canvas.paste(ImageOps.fit(photo, (SIDE_PHOTO_WIDTH, PREVIEW_HEIGHT)), (PREVIEW_WIDTH - SIDE_PHOTO_WIDTH, 0))
    else:
        foot_mask = _load_foot_mask(210)
        for x, y, degrees in TRAIL_STEPS:
            canvas.paste(TRAIL_COLOR, (x, y), foot_mask.rotate(degrees, Image.Resampling.BICUBIC, expand=True))
    return canvas


def _load_foot_mask(size: int) -> Image.Image:
    with Image.open(STATIC_DIRECTORY / "foot-mark.png") as image:
        return image.getchannel("A").resize((size, size))


def _draw_wordmark(canvas: Image.Image) -> None:
    draw = ImageDraw.Draw(canvas)
    draw.rounded_rectangle((MARGIN - 20, 40, MARGIN + 212, 104), radius=32, fill=BRAND_COLOR)
    canvas.paste(TEXT_COLOR, (MARGIN, 52), _load_foot_mask(40))
    draw.text((MARGIN + 50, 72), "Lamella", TEXT_COLOR, BRAND_TYPEFACE.load_font(34), anchor="lm")


def _draw_text_block(draw: ImageDraw.ImageDraw, content: PreviewContent) -> None:
    """Draw the detail, title and overline upward from the bottom margin."""
    overline, title, detail = content.overline, content.title, content.detail
    max_width = PREVIEW_WIDTH - 2 * MARGIN - (SIDE_PHOTO_WIDTH if content.side_photo_key else 0)
    baseline: float = PREVIEW_HEIGHT - MARGIN

    if content.has_star:
        _draw_star(draw, center_x=MARGIN + 18, center_y=baseline - 12, radius=19)
    detail_x = MARGIN + (46 if content.has_star else 0)
    draw.text((detail_x, baseline), detail.text, TEXT_COLOR, detail.typeface.load_font(36), anchor="ls")

    title_font, title_lines = fit_title(title, max_width=max_width)
    # Arabic and Thai can descend far enough to touch the detail.
    _, _, _, title_descent = title_font.getbbox(title.text, anchor="ls")
    baseline -= max(72, title_descent + 48)
    for line in reversed(title_lines):
        draw.text((MARGIN, baseline), line, TEXT_COLOR, title_font, anchor="ls")
        baseline -= title_font.size * title.typeface.line_height

    overline_font = overline.typeface.load_font(26)
    for line in reversed(wrap_text(overline.text, font=overline_font, max_width=max_width, max_lines=2)):
        draw.text((MARGIN, baseline), line, TEXT_COLOR, overline_font, anchor="ls")
        baseline -= overline_font.size * overline.typeface.line_height


def _draw_star(draw: ImageDraw.ImageDraw, *, center_x: float, center_y: float, radius: float) -> None:
    points = [
        (center_x + distance * math.sin(index * math.pi / 5), center_y - distance * math.cos(index * math.pi / 5))
        for index, distance in enumerate([radius, radius * 0.46] * 5)
    ]
    draw.polygon(points, STAR_COLOR)
