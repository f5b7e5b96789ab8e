"""Wright's path method, without the inbreeding of the common ancestors themselves."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import product
from uuid import UUID

MAX_GENERATION_COUNT = 6

# Maps an animal to its recorded parents.
Pedigree = Mapping[UUID, Sequence[UUID]]
# The animals from the start of a walk up to an ancestor, which is excluded. Its length is the ancestor's depth.
AncestorPath = frozenset[UUID]
PathsByAncestor = Mapping[UUID, Sequence[AncestorPath]]


@dataclass(frozen=True)
class AncestorShare:
    ancestor_id: UUID
    first_depths: list[int]
    second_depths: list[int]
    share: float


def collect_paths(pedigree: Pedigree, animal_id: UUID) -> PathsByAncestor:
    """Return every path from `animal_id` to each ancestor. The animal is its own ancestor at depth 0."""
    paths_by_ancestor: defaultdict[UUID, list[AncestorPath]] = defaultdict(list)

    def visit_ancestor(ancestor_id: UUID, path: AncestorPath) -> None:
        paths_by_ancestor[ancestor_id].append(path)
        if len(path) < MAX_GENERATION_COUNT:
            for parent_id in pedigree[ancestor_id]:
                visit_ancestor(parent_id, path | {ancestor_id})

    visit_ancestor(animal_id, frozenset())
    return paths_by_ancestor


def count_generations(paths_by_ancestor: PathsByAncestor) -> int:
    return max(len(path) for paths in paths_by_ancestor.values() for path in paths)


def calculate_shares(first_paths: PathsByAncestor, second_paths: PathsByAncestor) -> list[AncestorShare]:
    """Return the ancestors that contribute to the coefficient, which is the sum of their shares."""
    shares = []
    for ancestor_id in first_paths.keys() & second_paths.keys():
        # Two paths that meet below the ancestor are already counted for the animal where they meet.
        depth_pairs = [
            (len(first_path), len(second_path))
            for first_path, second_path in product(first_paths[ancestor_id], second_paths[ancestor_id])
            if first_path.isdisjoint(second_path)
        ]
        if depth_pairs:
            shares.append(_build_share(ancestor_id, depth_pairs))
    return shares


def _build_share(ancestor_id: UUID, depth_pairs: list[tuple[int, int]]) -> AncestorShare:
    return AncestorShare(
        ancestor_id=ancestor_id,
        first_depths=sorted({first_depth for first_depth, _ in depth_pairs}),
        second_depths=sorted({second_depth for _, second_depth in depth_pairs}),
        share=sum(0.5 ** (first_depth + second_depth + 1) for first_depth, second_depth in depth_pairs),
    )
