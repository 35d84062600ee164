"""Sends requests that Schemathesis generates from openapi.json.

FUZZ_EXAMPLE_COUNT sets the number of requests per operation, and FUZZ_SEED the seed.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from sorella.core.pagination import encode_cursor
from tests.support.access_matrix import ACCESS_MATRIX
from tests.support.sample_requests import get_path_parameters, get_sample

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# The tokens come from the marketplace.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
SIGNED_IN_ROLES = ["buyer", "seller", "manager", "staff", "unverified"]
IS_LIKELY = st.sampled_from([True, True, True, False])
CURSOR_VALUES = st.one_of(
    st.integers(), st.text(), st.datetimes().map(lambda time: f"{time.isoformat()}+14:00")
)
CURSORS = st.lists(CURSOR_VALUES, min_size=1, max_size=3).map(encode_cursor)


def draw_role(data, operation):
    allowed_roles = [
        role for role in SIGNED_IN_ROLES if ACCESS_MATRIX[operation.label][role] in ("ok", "noop")
    ]
    return data.draw(st.sampled_from(allowed_roles if data.draw(IS_LIKELY) else SIGNED_IN_ROLES))


def mix_in_real_values(data, marketplace, role, case):
    """Replace some generated values with valid ones, so that the request gets past the lookups."""
    sample = get_sample(marketplace, role, case.operation.label)
    for name, resource_id in get_path_parameters(marketplace, case.path, sample).items():
        other_ids = st.sampled_from(
            [case.path_parameters.get(name, "-"), *marketplace.ids.values()]
        )
        case.path_parameters[name] = resource_id if data.draw(IS_LIKELY) else data.draw(other_ids)
    if sample.body and isinstance(case.body, dict):
        for name, value in sample.body.items():
            is_reference = name.endswith(("Id", "Url", "Urls")) or name == "phone"
            if data.draw(IS_LIKELY if is_reference else st.booleans()):
                case.body[name] = value
    if "cursor" in case.query and data.draw(IS_LIKELY):
        case.query["cursor"] = data.draw(CURSORS)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_no_server_error_and_matches_the_schema(
    app, marketplace, record_property, operation
):
    statuses = []
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases, st.data())
    def check_response(case, data):
        role = draw_role(data, operation)
        mix_in_real_values(data, marketplace, role, case)
        marketplace.prepare_state(role)

        response = case.call(app=app, headers=marketplace.callers[role].headers)

        statuses.append(response.status_code)
        case.validate_response(response, checks=CHECKS)

    check_response()
    record_property("request_count", len(statuses))
    record_property("success_count", sum(status < 300 for status in statuses))
