"""Renumbers the pieces, so that the common ones are those most often needed with no offer.

choose_common.py CORPUS FOLDER WEIGHTS rewrites the folder's tokenizer, and the weights to match.
"""

import json
import sys
from collections import Counter
from pathlib import Path
from random import Random

from safetensors.torch import load_file, save_file

from corpus import favour_everyday, read_corpus
from offers import OwnPair, Reader
from tokens import COMMON_PIECES

PAIRS = 30_000
LEAST_GAIN = 3  # A smaller difference in need could be chance.


def count_needs(corpus: Path, reader: Reader) -> Counter[int]:
    rng, sources = Random(0), favour_everyday(read_corpus(corpus))
    needs = Counter[int]()
    for source in rng.choices(sources, [len(each.lines) * each.weight for each in sources], k=PAIRS):
        english, *forms = rng.choice(source.lines).split("\t")
        sides = {"en": english, "es": rng.choice(forms)}
        for target in source.targets:
            text = sides["en" if target == "es" else "es"]
            offers = reader.read([target], text, [], OwnPair(sides[target], source.votes)).offers
            needs.update(set(reader.pieces(sides[target])).difference(*(offer.pieces for offer in offers)))
    return needs


def new_order(needs: Counter[int], spellings: list[str]) -> list[int]:
    """Only whole words give up their places: controls, signs and the ends of words may be needed anywhere."""
    order = list(range(len(spellings)))
    words = [piece for piece in order[:COMMON_PIECES] if len(spellings[piece]) > 4 and spellings[piece][0] == "▁"]
    leaving = sorted(reversed(words), key=lambda piece: needs[piece])
    coming = sorted(order[COMMON_PIECES:], key=lambda piece: -needs[piece])
    for old, new in zip(leaving, coming):
        if needs[new] - needs[old] >= LEAST_GAIN:
            order[old], order[new] = new, old
    return order


def main(corpus: Path, folder: Path, weights: Path) -> None:
    path = folder / "tokenizer.json"
    tokenizer = json.loads(path.read_text())
    vocabulary = tokenizer["model"]["vocab"]
    order = new_order(count_needs(corpus, Reader(folder)), [spelling for spelling, _ in vocabulary])
    tokenizer["model"]["vocab"] = [vocabulary[piece] for piece in order]
    path.write_text(json.dumps(tokenizer, ensure_ascii=False, separators=(",", ":")))
    tables = ("source_pieces.", "target_pieces.")
    save_file({name: w[order] if name.startswith(tables) else w for name, w in load_file(weights).items()}, weights)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:]))
