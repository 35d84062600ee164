"""Reads tests/access/matrix.txt."""

from dev.settings import SERVER_DIRECTORY
from tests.support.marketplace import ROLES


def read_access_matrix():
    """Return the expected outcome for each role, by request name."""
    lines = (SERVER_DIRECTORY / "tests/access/matrix.txt").read_text().splitlines()
    rows = [line.rsplit(maxsplit=len(ROLES)) for line in lines if line and line[0] != "#"]
    return {name: dict(zip(ROLES, outcomes, strict=True)) for name, *outcomes in rows}


ACCESS_MATRIX = read_access_matrix()
