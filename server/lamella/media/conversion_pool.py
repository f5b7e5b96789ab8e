"""Limits how many images are decoded at once, because one can take 300 MB."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from lamella.media.images import ConvertedImage, convert_image

MAX_CONCURRENT_CONVERSIONS = 2

_executor = ThreadPoolExecutor(MAX_CONCURRENT_CONVERSIONS, thread_name_prefix="image-conversion")


async def convert_image_in_pool(file: BinaryIO) -> ConvertedImage:
    return await asyncio.wrap_future(_executor.submit(convert_image, file))
