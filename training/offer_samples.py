"""Writes what the network reads for a few sentences, which the backend's tests hold it to: offer_samples.py FOLDER FILE."""

import json
import sys
from pathlib import Path

from offers import Hint, Reader

SAMPLES: list[tuple[str, str, list[Hint]]] = [
    ("es", "Isn't Zoila's 2.5% fee odd?", []),
    ("es", 'He said "stop" (\ue000).', []),
    ("es", "we threw up", [("threw up", ["vomitar", "vomitamos", "se vomitó"])]),
    ("en", "¿Papá o papa?", []),
    ("en", "damelo manana, Íñigo", [("manana", ["tomorrow"])]),
]


def main(folder: Path, file: Path) -> None:
    reader, lines = Reader(folder), []
    for target, text, hints in SAMPLES:
        ids, offers = reader.read([target], text, hints)
        wanted = [{"term": term, "meaning": first, "wordings": rest} for term, (first, *rest) in hints]
        # A sum that weighs each trait by its place shows a wrong value or a wrong order, and keeps the file small.
        brief = [[o.first, o.last, round(sum(n * t for n, t in enumerate(o.traits, 1)), 3), *o.pieces] for o in offers]
        sample = {"sentence": {"target": target, "text": text, "hints": wanted}, "ids": ids, "offers": brief}
        lines.append(json.dumps(sample, separators=(",", ":")) + "\n")
    file.write_text("".join(lines))


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:]))
