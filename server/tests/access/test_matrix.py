import json

import pytest

from dev.settings import SERVER_DIRECTORY
from sorella.app import create_app
from tests.support.access_matrix import ACCESS_MATRIX
from tests.support.marketplace import ROLES
from tests.support.sample_requests import send_sample
from tests.support.snapshots import compute_fingerprint

ROUTES_IN_MATRIX = {name.partition(" (")[0] for name in ACCESS_MATRIX}


def observe_outcome(marketplace, role, request_name):
    marketplace.prepare_state(role)
    fingerprint = compute_fingerprint(marketplace.context)

    status = send_sample(marketplace, role, request_name).status_code

    has_changed = compute_fingerprint(marketplace.context) != fingerprint
    if status >= 300:
        return f"{status} with a change" if has_changed else str(status)
    return "ok" if has_changed or request_name.startswith("GET") else "noop"


@pytest.mark.parametrize("request_name", ACCESS_MATRIX)
def test_each_role_gets_its_outcome(marketplace, request_name):
    outcomes = {role: observe_outcome(marketplace, role, request_name) for role in ROLES}

    assert outcomes == ACCESS_MATRIX[request_name]


def test_no_get_request_locks_a_row(marketplace, statements):
    """A GET has no transaction, so its lock would end with the statement."""
    allowed_roles = {
        request_name: role
        for request_name, outcomes in ACCESS_MATRIX.items()
        for role in ROLES
        if request_name.startswith("GET") and outcomes[role] == "ok"
    }
    for request_name, role in allowed_roles.items():
        marketplace.prepare_state(role)
        statements.clear()

        send_sample(marketplace, role, request_name)

        assert [sql for sql in statements if "FOR UPDATE" in sql] == [], request_name


def test_matrix_lists_exactly_the_production_routes(settings, services):
    routes = {
        f"{method} {rule.rule}".replace("<", "{").replace(">", "}")
        for rule in create_app(settings, services).url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == ROUTES_IN_MATRIX


def test_only_photo_serving_is_outside_the_openapi_file():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert operations ^ ROUTES_IN_MATRIX == {
        "GET /media/{photo_id}",
        "GET /media/{photo_id}/thumbnail",
    }
