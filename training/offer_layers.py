"""The parts of the network that read offers and choose among them."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from offers import TRAITS
from progress import STAGES, Offers

KEY_WIDTH = 64
HIGHEST_SCORE = 30
# Added to each stage's gain when translating. Training spreads chances over free wordings, which a search gets wrong more often.
EAGERNESS = [0.8, -0.3, 0.8, 0.8]
PIECE_GAIN = 4  # Brings a piece's vector near the size of the traits beside it.


class Glosses(nn.Module):
    """Tells the encoder how each source piece's likelier offers begin and end, so that articles and endings can agree with them."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.weigh, self.mix = nn.Linear(len(TRAITS), 1), nn.Linear(2 * width + len(TRAITS), width)
        liking = {"one": 1.5, "share": 4.0, "words": -3.0, "copy": -1.0, "hint": 3.0, "capital": -5.0}
        self.weigh.weight.data = torch.tensor([[liking.get(name, 0) for name in TRAITS]])
        self.mix.weight.data.zero_()
        self.mix.bias.data.zero_()

    def forward(self, offers: Offers, table: nn.Embedding, places: int) -> Tensor:
        ends = PIECE_GAIN * table(offers.ends()).flatten(2)
        weights = (offers.cover(places) * self.weigh(offers.traits).exp()).mT
        return self.mix(weights @ torch.cat([ends, offers.traits], 2) / (1 + weights.sum(2, keepdim=True)))


class OfferKeys(nn.Module):
    """Describes each offer by its traits and by the words that it stands for."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.places, self.traits = nn.Linear(width, width), nn.Linear(len(TRAITS), width // 2)
        self.out = nn.Linear(width // 2, KEY_WIDTH - len(TRAITS))
        nn.init.normal_(self.traits.weight, std=0.5)

    def forward(self, offers: Offers, memory: Tensor) -> Tensor:
        as_first, as_last = self.places(memory).chunk(2, 2)
        hidden = (
            as_first.take_along_dim(offers.first[..., None], 1)
            + as_last.take_along_dim(offers.last[..., None], 1)
            + self.traits(offers.traits)
        )
        return torch.cat([offers.traits, self.out(F.relu(hidden))], 2)


class OfferWeights(nn.Module):
    """What each offer adds to its next piece's chance. That is the decoder's own chance for the piece, to a power, times a gain."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.query = nn.Linear(width, len(STAGES) * 2 * KEY_WIDTH)
        self.query.weight.data.zero_()
        gain, power = self.query.bias.data.zero_().view(len(STAGES), 2, KEY_WIDTH).unbind(1)
        gain[:, TRAITS.index("one")] = torch.tensor([0.5, -2, 1, 1.5])
        gain[:, TRAITS.index("share")], gain[:, TRAITS.index("hint")], power[:, TRAITS.index("one")] = 2, 2, 0.7

    def forward(self, x: Tensor, keys: Tensor, stages: Tensor, own_log_chances: Tensor) -> Tensor:
        matches = (self.query(x).view(len(x), -1, KEY_WIDTH) @ keys.mT).view(*x.shape[:2], len(STAGES), 2, -1)
        gain, power = matches.take_along_dim(stages[:, :, None, None], 2)[:, :, 0].float().unbind(2)
        if not self.training:
            gain = gain + gain.new_tensor(EAGERNESS)[stages]
        return (gain + power.sigmoid() * own_log_chances).clamp(max=HIGHEST_SCORE).exp()
