"""The part of a pedigree that a listing makes public: names, morphs and first photos of two generations."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.breeding.models import Animal
from lamella.core.runtime import Transaction
from lamella.listings.schemas import ListingAncestor, ListingParent
from lamella.media.schemas import build_first_photo


def load_lineage(transaction: Transaction, *, animal: Animal) -> tuple[ListingParent | None, ListingParent | None]:
    """Return the sire and the dam of `animal`, each with its own parents."""
    parents_by_id = _load_parents(transaction.session, owner_id=animal.owner_id, animals=[animal])
    grandparents_by_id = _load_parents(transaction.session, owner_id=animal.owner_id, animals=parents_by_id.values())
    animals_by_id = parents_by_id | grandparents_by_id

    def build_ancestor(animal_id: UUID | None, external_name: str | None) -> ListingAncestor | None:
        record = animals_by_id.get(animal_id)
        if record is None:
            return (
                ListingAncestor(kind="external", name=external_name, morphs=[], photo=None) if external_name else None
            )
        if record.is_deleted:
            return ListingAncestor(kind="deleted", name="", morphs=[], photo=None)
        photo = build_first_photo(record.photos, public_url=transaction.public_url)
        return ListingAncestor(kind="recorded", name=record.name, morphs=record.morphs, photo=photo)

    def build_parent(animal_id: UUID | None, external_name: str | None) -> ListingParent | None:
        ancestor = build_ancestor(animal_id, external_name)
        if ancestor is None:
            return None
        record = animals_by_id.get(animal_id)
        return ListingParent(
            **dict(ancestor),
            sire=build_ancestor(record.sire_id, record.external_sire) if record else None,
            dam=build_ancestor(record.dam_id, record.external_dam) if record else None,
        )

    return build_parent(animal.sire_id, animal.external_sire), build_parent(animal.dam_id, animal.external_dam)


def _load_parents(session: Session, *, owner_id: UUID, animals: Collection[Animal]) -> dict[UUID | None, Animal]:
    parent_ids = {parent_id for animal in animals for parent_id in animal.parent_ids}
    if not parent_ids:
        return {}
    parents = session.scalars(select(Animal).where(Animal.id.in_(parent_ids), Animal.owner_id == owner_id))
    return {parent.id: parent for parent in parents}
