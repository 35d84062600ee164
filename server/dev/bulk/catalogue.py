"""Listing texts, read from a file or generated with word frequencies that follow Zipf's law."""

from collections.abc import Iterator
from itertools import accumulate, product
from pathlib import Path
from random import Random
from typing import Annotated

from click import ClickException
from pydantic import BaseModel, Field, ValidationError

from sorella.core import limits
from sorella.core.schemas import SingleLine
from sorella.listings.models import Category, Condition
from sorella.listings.selling_schemas import Description, PriceMinor, Title


class CatalogueItem(BaseModel):
    """One line of a JSON Lines catalogue."""

    title: Title
    description: Description
    category: Category
    condition: Condition
    price_minor: PriceMinor
    city: Annotated[str, Field(min_length=1, max_length=limits.MAX_CITY_LENGTH), SingleLine]


class Vocabulary:
    """Words that are sampled with a probability of 1 / rank."""

    def __init__(self, text: str) -> None:
        self.words = text.split()
        self.weights = list(accumulate(1 / rank for rank in range(1, len(self.words) + 1)))

    def sample_text(self, random: Random, word_count: int = 1) -> str:
        return " ".join(random.choices(self.words, cum_weights=self.weights, k=word_count))


ITEM_NAMES = {
    Category.CLOTHES: Vocabulary("dress top jeans skirt blouse jacket coat abaya فستان साड़ी"),
    Category.FASHION: Vocabulary("dress heels boots sneakers sandals blazer jumpsuit kaftan"),
    Category.ACCESSORIES: Vocabulary("bag scarf necklace earrings belt watch sunglasses"),
    Category.BEAUTY: Vocabulary("lipstick perfume palette serum brush mascara"),
    Category.KIDS: Vocabulary("romper dresses pyjamas toy sneakers stroller"),
    Category.LIFESTYLE: Vocabulary("candle vase cushion mug mirror dresser"),
    Category.HANDMADE: Vocabulary("bracelet tote quilt pottery"),
    Category.BOOKS: Vocabulary("novel cookbook memoir atlas"),
    Category.FOOD: Vocabulary("cake cookies brownies baklava"),
}
CATEGORIES = Vocabulary(" ".join(ITEM_NAMES))
BRANDS = Vocabulary("Zara H&M Mango Levi's Nike Uniqlo Adidas COS Gucci Chloé Ganni Prada Hermès")
COLOURS = Vocabulary("black white blue red green pink beige navy brown grey yellow purple")
STYLES = Vocabulary("cotton vintage floral silk leather linen wool denim satin velvet cashmere")
CITIES = Vocabulary("Dubai Riyadh Cairo Mumbai London Delhi Jeddah Doha Amman Muscat Pune Leeds")
SYLLABLES = [consonant + vowel for consonant, vowel in product("bdfgklmnpr", "aio")]
DESCRIPTION_WORDS = Vocabulary(
    "the and in with condition worn for a great once perfect new fit soft tags never summer "
    "original quality light gift classic party wedding elegant casual winter pockets sleeves "
    + " ".join(map("".join, product(SYLLABLES, repeat=3)))
)


def generate_item(random: Random) -> CatalogueItem:
    category = Category(CATEGORIES.sample_text(random))
    title_parts = (BRANDS, COLOURS, STYLES, ITEM_NAMES[category])
    return CatalogueItem(
        title=" ".join(vocabulary.sample_text(random) for vocabulary in title_parts),
        description=DESCRIPTION_WORDS.sample_text(random, random.randint(10, 30)),
        category=category,
        condition=Condition.NEW if random.random() < 0.3 else Condition.PRELOVED,
        price_minor=round(5 * 200 ** random.random()) * 100,
        city=CITIES.sample_text(random),
    )


def generate_catalogue(listing_count: int, seed: int) -> Iterator[CatalogueItem]:
    random = Random(seed)
    return (generate_item(random) for _ in range(listing_count))


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        ": ".join([*map(str, detail["loc"]), detail["msg"]]) for detail in error.errors()
    )


def read_catalogue(path: Path) -> Iterator[CatalogueItem]:
    # An undecodable byte becomes a surrogate, which fails the validation of its own line.
    with path.open(encoding="utf-8-sig", errors="surrogateescape") as lines:
        for line_number, line in enumerate(lines, 1):
            if not line.strip():
                continue
            try:
                yield CatalogueItem.model_validate_json(line)
            except ValidationError as error:
                raise ClickException(
                    f"{path}, line {line_number}: expected one listing as UTF-8 JSON. "
                    f"{describe_validation_error(error)}"
                ) from error
