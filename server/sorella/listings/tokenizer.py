"""Splits text into comparable words, for both listings and search queries."""

import re
import unicodedata
from functools import lru_cache

import snowballstemmer

MAX_WORD_LENGTH = 40

APOSTROPHES = re.compile("['‘’ʼ`´]")
# Latin accents, Arabic vowel marks and tatweel, and invisible joiners and selectors.
IGNORED_MARKS = re.compile("[\u00ad\u0300-\u036f\u0640\u064b-\u065f\u0670\u200c\u200d\ufe0f]")
# Accented letters and ligatures that Unicode does not decompose.
LETTER_REPLACEMENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
INITIALS_WITH_AMPERSAND = re.compile(r"\b(\w) ?& ?(\w)\b")
IRREGULAR_PLURALS = {
    "children": "child",
    "knives": "knife",
    "scarves": "scarf",
    "shelves": "shelf",
    "women": "woman",
}


def fold_text(text: str) -> str:
    """Remove the differences of case, accents and apostrophes from `text`."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHES.sub("", text)).casefold()
    unaccented = IGNORED_MARKS.sub("", decomposed).translate(LETTER_REPLACEMENTS)
    return unicodedata.normalize("NFC", unaccented)


@lru_cache(maxsize=4096)
def delimit_character(character: str) -> str:
    """Return `character`, with spaces wherever it marks a word boundary."""
    category = unicodedata.category(character)
    # Ideographs and emoji are written without spaces, so each is a word.
    if category in ("Lo", "So") and unicodedata.east_asian_width(character) == "W":
        return f" {character} "
    # Marks are kept because Devanagari writes its vowels with them.
    return character if category[0] in "LMN" else " "


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, which contain no punctuation and no SQL wildcard."""
    folded_text = INITIALS_WITH_AMPERSAND.sub(r"\1\2", fold_text(text))
    words = "".join(map(delimit_character, folded_text)).split()
    return [word[:MAX_WORD_LENGTH] for word in words]


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    # A stemmer holds state while it runs, so threads cannot share one.
    stemmer = snowballstemmer.stemmer("english")
    return str(stemmer.stemWord(IRREGULAR_PLURALS.get(word, word)))
