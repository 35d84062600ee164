"""Nothing that exists for development reaches a production process."""

import json
import re
import subprocess
import sys
import tomllib

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.production_process import build_required_environment

INSPECTION_SCRIPT = """
import json, sys
from importlib.metadata import packages_distributions
import sorella.worker
from sorella.wsgi import app
modules = {name.partition(".")[0] for name in sys.modules}
distributions = packages_distributions()
print(json.dumps({
    "modules": sorted(modules),
    "distributions": [name for module in modules for name in distributions.get(module, [])],
    "routes": [rule.rule for rule in app.url_map.iter_rules()],
    "is_debug": app.debug,
}))
"""


@pytest.fixture(scope="module")
def production(settings):
    """What a process that has imported both entry points reports about itself."""
    # The test adapters import the fakes, so these factories return plain objects.
    factories = dict.fromkeys(["PAYMENT_GATEWAY_FACTORY", "COURIER_FACTORY"], "builtins:object")
    output = subprocess.check_output(
        [sys.executable, "-c", INSPECTION_SCRIPT],
        cwd=SERVER_DIRECTORY,
        env={**build_required_environment(settings), **factories},
    )
    return json.loads(output)


def test_no_development_module_is_imported(production):
    assert {"sorella", "dev", "tests", "benchmarks"} & set(production["modules"]) == {"sorella"}


def test_no_package_of_the_dev_group_is_imported(production):
    project = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())
    dev_packages = {requirement.split()[0] for requirement in project["dependency-groups"]["dev"]}
    imported_packages = {name.lower().replace("_", "-") for name in production["distributions"]}

    assert "flask" in imported_packages
    assert imported_packages & dev_packages == set()


def test_only_documented_routes_and_photos_are_served(production):
    documented_paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    paths = {re.sub(r"<(\w+)>", r"{\1}", route) for route in production["routes"]}

    assert paths - documented_paths.keys() == {"/media/{photo_id}", "/media/{photo_id}/thumbnail"}
    assert [path for path in paths if path.startswith("/dev")] == []


def test_debug_mode_is_off(production):
    assert production["is_debug"] is False
