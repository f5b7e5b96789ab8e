"""Schemathesis sends valid and invalid requests for every operation in the OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error

from dev.openapi import OPENAPI_PATH
from dev.server_process import UNREACHED_RATE_LIMITS
from tests.support.listings import create_listing
from tests.support.records import create_clutch
from tests.support.users import create_breeder

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def user(client, runtime):
    runtime.settings.rate_limits = UNREACHED_RATE_LIMITS
    return create_breeder(client, tier="pro")


@pytest.fixture
def ids_by_resource(user, breeder):
    """Existing ids for path parameters, because a random id only ever reaches the 404."""
    listing = create_listing(user, morphs=["Lilly White"], hatchDate="2025-11-02")
    clutch = create_clutch(user)
    return {
        "animals": listing["animalId"],
        "pairings": clutch["pairingId"],
        "clutches": clutch["id"],
        "eggs": clutch["eggIds"][0],
        "listings": listing["id"],
        "breeders": breeder.slug,
        "chats": breeder.user_id,
    }


@schema.parametrize()
@hypothesis.settings(max_examples=15)
def test_generated_request_gives_no_server_error(case, live_url, user, ids_by_resource):
    if resource_id := ids_by_resource.get(case.path.split("/")[1]):
        case.path_parameters = dict.fromkeys(case.path_parameters, resource_id)

    case.call_and_validate(live_url, headers={"Authorization": f"Bearer {user.token}"}, checks=[not_a_server_error])
