"""Finds which words of the corpus translate which."""

from collections import Counter, defaultdict
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import numpy as np
from eflomal import Aligner

from joined_pronouns import parted
from words import TOKEN, plain

STEM_LETTERS = 6  # Linking by stems lets a rare form of a word learn from its common ones.
NEIGHBOURING = 2


class Side(NamedTuple):
    """One language's sentences, end to end."""

    spellings: list[str]
    tokens: np.ndarray  # Indices into `spellings`.
    starts: np.ndarray  # Where each sentence begins. The token before it is a line break.


def read_side(sentences: list[str]) -> Side:
    index = defaultdict[str, int](count().__next__)
    tokens = np.fromiter((index[t] for sentence in sentences for t in ("\n", *sentence.split())), np.int32)
    return Side(list(index), tokens, np.flatnonzero(tokens == 0) + 1)


def read_links(path: Path, english: Side, spanish: Side) -> np.ndarray:
    text = path.read_text()
    per_sentence = [line.count("-") for line in text.split("\n")[:-1]]
    starts = np.stack([english.starts, spanish.starts], 1).repeat(per_sentence, 0)
    return (np.fromstring(text.replace("-", " "), np.int32, sep=" ").reshape(-1, 2) + starts).astype(np.int32)


def agreed_links(forward: np.ndarray, backward: np.ndarray, english: Side, spanish: Side) -> np.ndarray:
    """What both directions found, and what one found beside that or between two words that have no other link."""
    english_of, spanish_of = np.full(len(spanish.tokens), -9), np.full(len(english.tokens), -9)
    spanish_of[backward[:, 0]] = backward[:, 1]
    sure = forward[spanish_of[forward[:, 0]] == forward[:, 1]]
    spanish_of[:] = -9
    spanish_of[sure[:, 0]], english_of[sure[:, 1]] = sure[:, 1], sure[:, 0]
    either = np.concatenate([forward, backward])
    e, s = either.T
    e_free, s_free = spanish_of[e] < 0, english_of[s] < 0
    e_beside, s_beside = abs(english_of[s] - e) <= NEIGHBOURING, abs(spanish_of[e] - s) <= NEIGHBOURING
    return np.concatenate([sure, either[(e_free & (s_free | e_beside)) | (s_free & s_beside)]])


def part_verbs(spanish: Side) -> dict[str, list[str]]:
    """Left whole, a verb with a pronoun is so rare a word that it is linked to the pronoun alone."""
    uses = Counter[str]()
    for spelling, times in zip(spanish.spellings, np.bincount(spanish.tokens).tolist()):
        uses[plain(spelling)] += times
    return {spelling: parted(spelling, uses) for spelling in spanish.spellings}


def link_words(pairs: list[tuple[str, str]]) -> tuple[Side, Side, np.ndarray]:
    """Gives both sides, and rows of an English token's place and its Spanish partner's."""
    english_lines, spanish_lines = ([" ".join(TOKEN.findall(sentence)) for sentence in side] for side in zip(*pairs))
    english, spanish = read_side(english_lines), read_side(spanish_lines)
    parts = part_verbs(spanish)
    parted_lines = [" ".join(part for token in line.split() for part in parts[token]) for line in spanish_lines]
    in_parts = read_side(parted_lines)
    with TemporaryDirectory() as folder:
        files = [Path(folder, name) for name in ("forward", "backward")]
        aligner = Aligner(n_samplers=1, source_prefix_len=STEM_LETTERS, target_prefix_len=STEM_LETTERS)
        aligner.align(english_lines, parted_lines, *map(str, files))
        forward, backward = (read_links(file, english, in_parts) for file in files)
    links = agreed_links(forward, backward, english, in_parts)
    whole_places = np.arange(len(spanish.tokens)).repeat(np.array([len(p) for p in parts.values()])[spanish.tokens])
    links[:, 1] = whole_places[links[:, 1]]
    return english, spanish, links
