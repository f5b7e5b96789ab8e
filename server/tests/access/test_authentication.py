import json
import re
from uuid import uuid4

import pytest

from dev.openapi import OPENAPI_PATH
from tests.support.responses import get_error

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /catalog",
    "GET /currencies",
    "POST /auth/sign-up",
    "POST /auth/sign-in",
    "POST /auth/codes",
    "POST /auth/code-sign-in",
    "GET /listings/{id}",
    "GET /labels/{id}",
    "GET /breeders/{slug}",
    "GET /breeders/{slug}/listings",
    "GET /breeders/{slug}/reviews",
}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}], ids=["missing", "malformed"])
def test_every_operation_outside_the_public_list_refuses_token(client, headers):
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]

    errors_by_operation = {
        f"{method.upper()} {path}": get_error(
            client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path), headers=headers)
        )
        for path, operations in paths.items()
        for method in operations
        if f"{method.upper()} {path}" not in PUBLIC_OPERATIONS
    }

    assert errors_by_operation == dict.fromkeys(errors_by_operation, (401, "invalid_token"))
