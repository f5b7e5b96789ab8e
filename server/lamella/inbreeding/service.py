from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.breeding.models import Animal
from lamella.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.inbreeding.paths import (
    MAX_GENERATION_COUNT,
    AncestorShare,
    Pedigree,
    calculate_shares,
    collect_paths,
    count_generations,
)
from lamella.inbreeding.schemas import CommonAncestor, InbreedingResult
from lamella.media.schemas import build_first_photo
from lamella.membership.tiers import TIER_LIMITS


def calculate_inbreeding(
    transaction: Transaction, *, owner: User, first_animal_id: UUID, second_animal_id: UUID
) -> InbreedingResult:
    tier = owner.get_tier(transaction.now)
    if not TIER_LIMITS[tier].has_inbreeding_check:
        raise ForbiddenError("tier_required", f"tier={tier} has has_inbreeding_check=false")
    if first_animal_id == second_animal_id:
        message = f"first_animal_id and second_animal_id are both {first_animal_id}"
        raise InvalidInputError("identical_animals", message, fields={"secondAnimalId": "identical_animals"})

    pedigree = _load_pedigree(transaction.session, owner_id=owner.id, animal_ids={first_animal_id, second_animal_id})
    first_paths = collect_paths(pedigree, first_animal_id)
    second_paths = collect_paths(pedigree, second_animal_id)
    ancestors = _load_ancestors(transaction, shares=calculate_shares(first_paths, second_paths))
    return InbreedingResult(
        coefficient=sum(ancestor.share for ancestor in ancestors),
        ancestors=sorted(ancestors, key=lambda ancestor: (-ancestor.share, ancestor.name, ancestor.id)),
        first_generation_count=count_generations(first_paths),
        second_generation_count=count_generations(second_paths),
        max_generation_count=MAX_GENERATION_COUNT,
    )


def _load_pedigree(session: Session, *, owner_id: UUID, animal_ids: set[UUID]) -> Pedigree:
    """Load `animal_ids` and their ancestors, one query for each generation. Only an ancestor may be deleted."""
    pedigree = _load_parent_ids(session, Animal.id.in_(animal_ids), Animal.owner_id == owner_id, ~Animal.is_deleted)
    if missing_ids := animal_ids - pedigree.keys():
        raise NotFoundError("record_not_found", f"animal_id={min(missing_ids)} does not exist")

    for _ in range(MAX_GENERATION_COUNT):
        unloaded_ids = {parent_id for parent_ids in pedigree.values() for parent_id in parent_ids} - pedigree.keys()
        if not unloaded_ids:
            break
        pedigree |= _load_parent_ids(session, Animal.id.in_(unloaded_ids), Animal.owner_id == owner_id)
    return pedigree


def _load_parent_ids(session: Session, *conditions: ColumnElement[bool]) -> dict[UUID, list[UUID]]:
    rows = session.execute(select(Animal.id, Animal.sire_id, Animal.dam_id).where(*conditions))
    return {row.id: [parent_id for parent_id in (row.sire_id, row.dam_id) if parent_id] for row in rows}


def _load_ancestors(transaction: Transaction, *, shares: list[AncestorShare]) -> list[CommonAncestor]:
    if not shares:
        return []
    shares_by_id = {share.ancestor_id: share for share in shares}
    animals = transaction.session.scalars(select(Animal).where(Animal.id.in_(shares_by_id)))
    return [_build_ancestor(animal, shares_by_id[animal.id], public_url=transaction.public_url) for animal in animals]


def _build_ancestor(animal: Animal, share: AncestorShare, *, public_url: str) -> CommonAncestor:
    return CommonAncestor(
        id=animal.id,
        name=animal.name,
        sex=animal.sex,
        is_deleted=animal.is_deleted,
        photo=build_first_photo(animal.photos, public_url=public_url),
        first_depths=share.first_depths,
        second_depths=share.second_depths,
        share=share.share,
    )
