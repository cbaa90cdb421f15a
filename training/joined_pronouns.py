"""Parts a Spanish verb from the pronouns that are joined to it."""

import re
from collections import Counter

from words import plain

MARK = "~"  # Begins a pronoun that was joined.
JOINED = re.compile(r"(\w{2,}?)(me|te|se|nos)?(l[aeo]s?)?")
TAKES_PRONOUNS = re.compile(r"\w*(?:[aei]r|ando|[iy]endo)|da|di|haz|pon|ten")
STRESSED = re.compile("[áéíóú]")
SHORT_VERB = 4


def parted(word: str, uses: Counter[str]) -> list[str]:
    """Makes "lleva" and "~me" of "llévame". `uses` counts the corpus's words by their plain spellings."""
    match = JOINED.fullmatch(word)
    if not match or match[1] == word:
        return [word]
    verb, pronouns = plain(match[1]), [MARK + each for each in match.groups()[1:] if each]
    may_be_verb = TAKES_PRONOUNS.fullmatch(verb) or STRESSED.search(match[1])  # An order gains an accent.
    # A word that only looks like one, as "parte" and "fuerte" do, far outnumbers what it starts with.
    is_verb = may_be_verb and uses[plain(word)] < uses[verb] * (1 if len(verb) <= SHORT_VERB else 10)
    return [verb, *pronouns] if is_verb else [word]
