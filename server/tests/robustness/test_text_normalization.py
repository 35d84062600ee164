"""src/domain/text.test.ts reads the same cases, which keeps the app and the server equal."""

import json
from pathlib import Path

import pytest

from sorella.core.schemas import normalize_line, normalize_text

CASES = json.loads(Path(__file__).with_name("text_cases.json").read_text())

pytestmark = pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])


def test_text_is_normalized(case):
    assert normalize_text(case["input"]) == case["text"]


def test_line_is_normalized(case):
    assert normalize_line(case["input"]) == case["line"]


def test_characters_are_counted_as_code_points(case):
    assert len(normalize_text(case["input"])) == case["characterCount"]
