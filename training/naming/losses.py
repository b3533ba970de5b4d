"""What training asks of the embedding, the local descriptors and the comparer."""

import torch
from torch import Tensor, distributed, nn
from torch.nn import functional as F

from naming.batches import FAMILY, Batch
from naming.comparer import SHARPNESS, probes
from naming.namer import Namer


def spot_loss(facings: Tensor, references: Tensor, rivals: Tensor, shows: Tensor) -> Tensor:
    """Each probe must pick the cell that shows the same spot, out of its reference and a rival."""
    count, _, side, _ = references.shape
    asked, offered = probes(shows[:count]).nan_to_num(9), shows[count:].flatten(2).nan_to_num(-9)
    with torch.autocast("cpu", enabled=False):
        distance, nearest = torch.cdist(asked.mT, offered.mT).min(2)
    cells = torch.cat([references.flatten(2), probes(rivals)], 2)
    choice = ((probes(facings) * SHARPNESS).mT @ cells).float()
    missed = F.cross_entropy(choice.flatten(0, 1), nearest.flatten(), reduction="none")
    answerable = distance.flatten() < 1.6 / side
    return (missed * answerable).sum() / answerable.sum().clamp(min=1)


def difference_loss(log_odds: Tensor, differs: Tensor) -> Tensor:
    """Where the edits are known, the comparer must point to them. They are rare, so weigh more."""
    each = F.binary_cross_entropy_with_logits(
        log_odds, differs.nan_to_num(), pos_weight=torch.tensor(3.0), reduction="none"
    )
    known = ~differs.isnan()
    return (each * known).sum() / known.sum().clamp(min=1)


def of_other_processes(ours: Tensor) -> Tensor:
    gathered = [torch.empty_like(ours) for _ in range(distributed.get_world_size())]
    distributed.all_gather(gathered, ours.detach())
    del gathered[distributed.get_rank()]
    return torch.cat([ours[:0].detach(), *gathered])


def embedding_loss(embeddings: Tensor, products: Tensor) -> Tensor:
    """Each picture must pick its partner, out of this batch and those of the other processes."""
    count = len(products)
    products = products.repeat(2)
    strangers = (embeddings @ of_other_processes(embeddings).T).masked_fill(
        products[:, None] == of_other_processes(products), -1
    )
    likeness = (embeddings @ embeddings.T).fill_diagonal_(-1)
    partners = torch.arange(2 * count).roll(count)
    return F.cross_entropy(torch.cat([likeness, strangers], 1) * 18, partners)


class Losses(nn.Module):
    def __init__(self, model: Namer) -> None:
        super().__init__()
        self.model = model

    def forward(self, batch: Batch) -> dict[str, Tensor]:
        with torch.autocast("cpu"):
            embeddings, grids = self.model.describer(torch.cat([batch.pictures, batch.stray]))
        count = len(batch.products)
        own = torch.arange(count)
        likeness = (embeddings @ embeddings.T).detach()
        related = own[:, None] // FAMILY == own // FAMILY
        rival = count + likeness[:count, count:-1].masked_fill(related, -1).argmax(1)
        relatives = [count + own - own % FAMILY + (own + step) % FAMILY for step in range(FAMILY)]
        stray, near_stray = torch.full((2,), 2 * count), likeness[-1, :-1].topk(2).indices

        # Strangers are easy to turn down, so only one facing of each family meets one.
        first = torch.cat([own.repeat(FAMILY), own[::FAMILY], stray, near_stray])
        second = torch.cat([*relatives, rival[::FAMILY], near_stray, stray])
        with torch.autocast("cpu"):
            measures, differs = self.model.comparer(
                grids[first], grids[second], likeness[first, second]
            )
            spots = grids[:, : self.model.describer.spot_channels]
            misplaced = spot_loss(spots[:count], spots[count:-1], spots[rival], batch.shows)
        log_odds, among_family = measures[:, 0], FAMILY * count
        same = (torch.arange(len(first)) < count).float()
        by_relative = log_odds[:among_family].view(FAMILY, count).T
        parts = {
            "embedding": 0.7 * embedding_loss(embeddings[:-1], batch.products),
            "spot": 0.4 * misplaced,
            "verify": 4 * F.binary_cross_entropy_with_logits(log_odds, same * 0.998 + 0.0005),
            "rank": 2 * F.cross_entropy(by_relative, torch.zeros_like(own)),
        }
        if differs is not None:
            edits = batch.differs.flatten(0, 1)
            parts["difference"] = 2 * difference_loss(differs[:among_family], edits)
        return parts
