from dev.bulk.catalogue import generate_catalogue, read_catalogue


def test_search_finds_the_loaded_listings_newest_first(connect, buyer, catalogue_items):
    expected_titles = [item.title for item in reversed(catalogue_items) if "velvet" in item.title]

    response = connect(buyer).get("/listings?q=velvet&limit=50")

    assert expected_titles
    assert [card["title"] for card in response.json["items"]] == expected_titles


def test_a_seed_determines_the_catalogue():
    first, repeated, other = (list(generate_catalogue(10, seed)) for seed in (1, 1, 2))

    assert first == repeated != other


def test_reads_one_item_from_each_json_line(tmp_path):
    items = list(generate_catalogue(50, seed=1))
    path = tmp_path / "catalogue.jsonl"
    path.write_text("".join(f"{item.model_dump_json()}\n" for item in items), encoding="utf-8")

    assert list(read_catalogue(path)) == items
