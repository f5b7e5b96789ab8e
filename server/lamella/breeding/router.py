from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from lamella.accounts.dependencies import CurrentBreeder, CurrentUser
from lamella.breeding import animal_service, clutch_service, pairing_service, sync_service
from lamella.breeding.animal_records import load_animal_record
from lamella.breeding.edits import begin_edit
from lamella.breeding.schemas import (
    AnimalCreate,
    AnimalRecord,
    AnimalUpdate,
    ClutchCreate,
    ClutchRecord,
    ClutchUpdate,
    EggRecord,
    EggUpdate,
    PairingCreate,
    PairingRecord,
    PairingUpdate,
    RecordChanges,
)
from lamella.core.dependencies import CurrentTransaction
from lamella.workflows import animal_edits

RecordId = Annotated[UUID, Path(alias="id")]
SinceRevision = Annotated[int, Query(alias="sinceRevision", ge=0)]
SyncToken = Annotated[UUID | None, Query(alias="syncToken")]

router = APIRouter(tags=["breeding"])


@router.get("/records")
def list_record_changes(
    user: CurrentUser, transaction: CurrentTransaction, since_revision: SinceRevision = 0, sync_token: SyncToken = None
) -> RecordChanges:
    return sync_service.list_record_changes(
        transaction, owner=user, since_revision=since_revision, sync_token=sync_token
    )


@router.put("/animals/{id}")
def put_animal(
    animal_id: RecordId, body: AnimalCreate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> AnimalRecord:
    edit = begin_edit(transaction, owner_id=breeder.id, updated_at=body.updated_at)
    animal = animal_service.put_animal(edit, animal_id=animal_id, values=body)
    return load_animal_record(transaction, animal_id=animal.id)


@router.patch("/animals/{id}")
def patch_animal(
    animal_id: RecordId, body: AnimalUpdate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> AnimalRecord:
    animal = animal_edits.patch_animal(transaction, owner_id=breeder.id, animal_id=animal_id, values=body)
    return load_animal_record(transaction, animal_id=animal.id)


@router.delete("/animals/{id}", status_code=204)
def delete_animal(animal_id: RecordId, breeder: CurrentBreeder, transaction: CurrentTransaction) -> None:
    animal_edits.delete_animal(transaction, owner_id=breeder.id, animal_id=animal_id)


@router.put("/pairings/{id}")
def put_pairing(
    pairing_id: RecordId, body: PairingCreate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> PairingRecord:
    edit = begin_edit(transaction, owner_id=breeder.id, updated_at=body.updated_at)
    return PairingRecord.model_validate(pairing_service.put_pairing(edit, pairing_id=pairing_id, values=body))


@router.patch("/pairings/{id}")
def patch_pairing(
    pairing_id: RecordId, body: PairingUpdate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> PairingRecord:
    edit = begin_edit(transaction, owner_id=breeder.id, updated_at=body.updated_at)
    return PairingRecord.model_validate(pairing_service.patch_pairing(edit, pairing_id=pairing_id, values=body))


@router.delete("/pairings/{id}", status_code=204)
def delete_pairing(pairing_id: RecordId, breeder: CurrentBreeder, transaction: CurrentTransaction) -> None:
    pairing_service.delete_pairing(begin_edit(transaction, owner_id=breeder.id), pairing_id=pairing_id)


@router.put("/clutches/{id}")
def put_clutch(
    clutch_id: RecordId, body: ClutchCreate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> ClutchRecord:
    edit = begin_edit(transaction, owner_id=breeder.id, updated_at=body.updated_at)
    return ClutchRecord.model_validate(clutch_service.put_clutch(edit, clutch_id=clutch_id, values=body))


@router.patch("/clutches/{id}")
def patch_clutch(
    clutch_id: RecordId, body: ClutchUpdate, breeder: CurrentBreeder, transaction: CurrentTransaction
) -> ClutchRecord:
    edit = begin_edit(transaction, owner_id=breeder.id, updated_at=body.updated_at)
    return ClutchRecord.model_validate(clutch_service.patch_clutch(edit, clutch_id=clutch_id, values=body))


@router.delete("/clutches/{id}", status_code=204)
def delete_clutch(clutch_id: RecordId, breeder: CurrentBreeder, transaction: CurrentTransaction) -> None:
    clutch_service.delete_clutch(begin_edit(transaction, owner_id=breeder.id), clutch_id=clutch_id)


@router.patch("/eggs/{id}")
def patch_egg(egg_id: RecordId, body: EggUpdate, breeder: CurrentBreeder, transaction: CurrentTransaction) -> EggRecord:
    egg = animal_edits.patch_egg(transaction, owner_id=breeder.id, egg_id=egg_id, values=body)
    return EggRecord.model_validate(egg)
