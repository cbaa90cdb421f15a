"""What the phrase table counts as a word. The backend's `offers/words.ts` must agree."""

import re
from functools import lru_cache

WORD = re.compile(r"[^\W\d_]+(?:'[^\W\d_]+)?")
WORD_OR_SIGN = re.compile(rf"{WORD.pattern}|\d+(?:[.,:]\d+)*|[&<>+=#@*%$€£\ue000-\ue007]")
TOKEN = re.compile(rf"{WORD_OR_SIGN.pattern}|\S")
PLAIN = str.maketrans("áéíóúüñ", "aeiouun", "'")


def plain(word: str) -> str:
    """A word as it is typed in a hurry."""
    return word.lower().translate(PLAIN)


@lru_cache(4)
def spaced(text: str) -> str:
    """A text's words in small letters, with a space on each side, for finding whole words in it."""
    return f" {' '.join(WORD.findall(text.lower()))} "
