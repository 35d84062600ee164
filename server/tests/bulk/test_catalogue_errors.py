import pytest
from click import ClickException

from dev.bulk.catalogue import read_catalogue
from dev.bulk.database import rebuild_database
from dev.settings import get_database_url

VALID_LINE = (
    '{"title":"Chloé dress","description":"Worn once.","category":"clothes",'
    '"condition":"preloved","price_minor":1900,"city":"Dubai"}'
).encode()


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        pytest.param(VALID_LINE[:-1], "Invalid JSON", id="truncated"),
        pytest.param(VALID_LINE.replace(b"clothes", b"cars"), "category: ", id="unknown-category"),
        pytest.param(VALID_LINE.replace(b'"city"', b'"town"'), "city: ", id="missing-field"),
        pytest.param(VALID_LINE.replace(b"dress", b"d" * 80), "title: ", id="long-title"),
        pytest.param(VALID_LINE.replace(b"1900", b"-1"), "price_minor: ", id="negative-price"),
        pytest.param(VALID_LINE.decode().encode("cp1252"), "unicode", id="not-utf-8"),
    ],
)
def test_error_names_the_line_and_the_cause(tmp_path, line, expected_cause):
    path = tmp_path / "catalogue.jsonl"
    path.write_bytes(b"\n".join([VALID_LINE, b"", line, VALID_LINE]))

    with pytest.raises(ClickException, match=f"catalogue.jsonl, line 3: .*{expected_cause}"):
        list(read_catalogue(path))


def test_empty_catalogue_is_refused(tmp_path):
    path = tmp_path / "catalogue.jsonl"
    path.write_text("\n")

    with pytest.raises(ClickException, match="has no listings"):
        rebuild_database(get_database_url("_empty_catalogue"), 500, seed=1, catalogue_path=path)
