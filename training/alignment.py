"""Counts which pieces translate which. It reads the whole corpus in minutes, where a processor trains on a small part in hours."""

import torch
import torch.nn.functional as F
from torch import Tensor
from torch.nn.utils.rnn import pad_sequence

from tokens import PAD

ROUNDS, BATCH = 3, 1024
DIAGONAL_PULL = 4
UNSEEN_LINKS = 3  # A piece with fewer links than this stays mostly as it was.


def count_links(pairs: list[tuple[list[int], list[int]]], vocabulary: int) -> Tensor:
    """IBM Model 2 in both directions, keeping what the two agree on. Rows are English pieces and columns Spanish ones."""
    pairs = sorted(pairs, key=lambda pair: (len(pair[0]), len(pair[1])))
    batches = [
        [pad_sequence([torch.tensor(ids) for ids in side], True, PAD) for side in zip(*pairs[first : first + BATCH])]
        for first in range(0, len(pairs), BATCH)
    ]
    links = torch.ones(1, 1).expand(vocabulary, vocabulary)
    for _ in range(ROUNDS):
        english_total, spanish_total, found = (
            links.sum(1) + 1e-9,
            links.sum(0) + 1e-9,
            torch.zeros(vocabulary, vocabulary),
        )
        for english, spanish in batches:
            e, s = english[:, :, None], spanish[:, None]
            places = [
                ((ids != PAD).cumsum(axis) - 0.5) / (ids != PAD).sum(axis, keepdim=True)
                for ids, axis in ((e, 1), (s, 2))
            ]
            weight = links[e, s] * (-DIAGONAL_PULL * (places[0] - places[1]).abs()).exp() * (e != PAD) * (s != PAD)
            agreed = F.normalize(weight / english_total[e], 1, 1) * F.normalize(weight / spanish_total[s], 1, 2)
            found.view(-1).index_add_(0, (e * vocabulary + s).flatten(), agreed.flatten())
        links = found
    return links


def draw_translations_together(table: Tensor, links: Tensor) -> Tensor:
    """Moves each row towards the pieces that it translates, so that attending to a word already suggests its translation."""
    partners = (links @ table + links.T @ table) / (links.sum(1) + links.sum(0) + UNSEEN_LINKS)[:, None]
    return F.normalize(table + partners) * table.norm(dim=1, keepdim=True)
