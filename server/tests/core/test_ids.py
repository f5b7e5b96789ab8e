import time

from lamella.core.database import generate_id


def test_ids_of_a_burst_are_in_creation_order():
    ids = [generate_id() for _ in range(50_000)]

    assert ids == sorted(ids)


def test_burst_does_not_move_id_timestamps_into_the_future():
    """Ids of different processes are compared, so each must carry the true time."""
    ids = [generate_id() for _ in range(50_000)]

    assert int.from_bytes(ids[-1].bytes[:6]) <= time.time() * 1000
