from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from lamella.accounts.dependencies import CurrentBreeder, CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.spreadsheets import export_service, import_service, preview_service
from lamella.spreadsheets.schemas import ExportKind, ImportCounts, ImportOptions, ImportPreview

ImportQuery = Annotated[ImportOptions, Query()]

router = APIRouter(tags=["spreadsheets"])


@router.post("/imports/preview")
def preview_import(
    file: UploadFile, options: ImportQuery, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> ImportPreview:
    return preview_service.preview_import(transaction, owner=breeder, content=file.file.read(), options=options)


@router.post("/imports")
def import_animals(
    file: UploadFile, options: ImportQuery, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> ImportCounts:
    return import_service.import_animals(transaction, owner_id=breeder.id, content=file.file.read(), options=options)


@router.get(
    "/exports/{kind}",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_records(kind: ExportKind, user: CurrentUser, transaction: CurrentTransaction) -> Response:
    content = export_service.export_records(transaction, owner_id=user.id, kind=kind)
    headers = {"Content-Disposition": f'attachment; filename="lamella-{kind}.csv"', "Cache-Control": "no-store"}
    return Response(content, media_type="text/csv", headers=headers)
