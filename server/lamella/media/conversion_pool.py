"""Converts one image at a time, because decoding the largest takes 500 MB."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from lamella.media.images import ConvertedImage, convert_image

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-conversion")


async def convert_image_in_pool(file: BinaryIO) -> ConvertedImage:
    return await asyncio.wrap_future(_executor.submit(convert_image, file))
