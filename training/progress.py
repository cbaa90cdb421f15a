"""Follows translations through their offers: how much of each has been written, and which source words are done."""

from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from offers import LONGEST_OFFER, TRAITS, Offer
from tokens import PAD

FRESH, SPENT, BEGUN, WELL_BEGUN = STAGES = range(4)
COVERAGES = 4  # A source piece counts 1 if it was translated earlier, and 2 if it was just now.


class Offers(NamedTuple):
    """The offers of a batch's rows, as [row, offer]. One that only fills a row has no pieces."""

    first: Tensor
    last: Tensor
    pieces: Tensor
    traits: Tensor

    def cover(self, places: int) -> Tensor:
        """Whether each offer translates each source piece."""
        place = torch.arange(places, device=self.first.device)
        return (self.first[..., None] <= place) & (place <= self.last[..., None]) & (self.pieces[..., :1] != PAD)

    def ends(self) -> Tensor:
        """Each offer's first and last piece."""
        last = ((self.pieces != PAD).sum(2, keepdim=True) - 1).clamp(min=0)
        return torch.cat([self.pieces[..., :1], self.pieces.gather(2, last)], 2).long()


def stack_offers(rows: list[list[Offer]]) -> Offers:
    shape = len(rows), max(1, *map(len, rows))
    first, last = np.zeros((2, *shape), np.int64)
    pieces, traits = np.full((*shape, LONGEST_OFFER + 1), PAD, np.int16), np.zeros((*shape, len(TRAITS)), np.float32)
    for row, offers in enumerate(rows):
        for index, offer in enumerate(offers):
            first[row, index], last[row, index], pieces[row, index, : len(offer.pieces)], traits[row, index] = offer
    return Offers(*map(torch.from_numpy, (first, last, pieces, traits)))


class Standing(NamedTuple):
    coverage: Tensor  # [row, step, source piece]
    stages: Tensor  # [row, step, offer]
    next_pieces: Tensor  # [row, step, offer]


class Progress:
    def __init__(self, offers: Offers, places: int) -> None:
        self.offers = offers
        self.telling = offers.cover(places) * offers.traits[..., [TRAITS.index("telling")]]
        self.written = torch.zeros_like(offers.first)
        self.covered = torch.zeros_like(self.telling[:, 0], dtype=torch.bool)

    def next_pieces(self) -> Tensor:
        return self.offers.pieces.gather(2, self.written[..., None])[..., 0]

    def after(self, piece: Tensor, in_play: Tensor) -> Standing:
        """Takes in one more piece for each row. `in_play` marks the offers of the sentence that it belongs to."""
        first, last, pieces, _ = self.offers
        self.written = torch.where(self.next_pieces() == piece, self.written + 1, pieces[..., 0] == piece) * in_play
        complete = (self.next_pieces() == PAD) & in_play
        self.written.masked_fill_(complete, 0)
        just_now = (complete[:, None].float() @ self.telling)[:, 0] > 0
        coverage = self.covered + 2 * just_now
        self.covered = self.covered | just_now
        spent = self.covered.gather(1, first) & self.covered.gather(1, last)
        stages = torch.where(self.written > 0, BEGUN + (self.written > 1), spent)
        return Standing(coverage[:, None], stages[:, None], self.next_pieces().where(in_play, PAD)[:, None].long())
