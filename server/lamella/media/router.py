from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool

from lamella.accounts.dependencies import AuthenticatedUserId
from lamella.core.dependencies import CurrentRuntime, HostHeader
from lamella.media import service
from lamella.media.conversion_pool import convert_image_in_pool
from lamella.media.schemas import Photo, build_photo

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_photo(
    file: UploadFile, user_id: AuthenticatedUserId, runtime: CurrentRuntime, host_header: HostHeader
) -> Photo:
    await run_in_threadpool(service.check_upload_limits, runtime, owner_id=user_id, byte_count=file.size or 0)
    # The conversion precedes the transaction, so that a burst of uploads holds no database connection.
    image = await convert_image_in_pool(file.file)
    async with runtime.open_request_transaction(host_header=host_header) as transaction:
        stored_photo = await run_in_threadpool(service.store_upload, transaction, owner_id=user_id, image=image)
        return build_photo(stored_photo, public_url=transaction.public_url)
