"""What training asks of the embedding, the local descriptors and the comparer."""

import torch
from torch import Tensor
from torch.nn import functional as F

from naming.batches import FAMILY, Batch
from naming.network import DETAIL, SHARPNESS, Namer, probes


def detail_loss(facings: Tensor, references: Tensor, rivals: Tensor, shows: Tensor) -> Tensor:
    """Each probe must pick the cell that shows the same spot, out of its reference and a rival."""
    count, side = references.shape[:2]
    asked, offered = probes(shows[:count]), shows[count:].flatten(1, 2)
    distance = torch.cdist(asked.nan_to_num(9), offered.nan_to_num(-9)) * side / 2
    answerable = distance.amin(2) < 1
    target = torch.softmax(-3 * distance.square(), 2)
    cells = torch.cat([references.flatten(1, 2), probes(rivals)], 1)[..., :DETAIL]
    choice = torch.log_softmax(probes(facings)[..., :DETAIL] * SHARPNESS @ cells.transpose(1, 2), 2)
    return -(choice[..., : side * side] * target).sum(2)[answerable].mean()


def losses(model: Namer, batch: Batch) -> dict[str, Tensor]:
    embeddings, grids = model.describer(batch.pictures)
    facings, references = grids.chunk(2)
    count = len(facings)
    own = torch.arange(count)
    likeness = embeddings[:count] @ embeddings[count:].T
    related = own[:, None] // FAMILY == own // FAMILY
    rival = likeness.detach().masked_fill(related, -1).argmax(1)

    relatives = [own - own % FAMILY + (own + step) % FAMILY for step in range(FAMILY)]
    candidates = torch.cat([*relatives, rival])
    asking = own.repeat(FAMILY + 1)
    measures = model.comparer(
        facings.repeat(FAMILY + 1, 1, 1, 1),
        references[candidates],
        likeness.detach()[asking, candidates],
    )
    log_odds = measures[:, 0]
    same = (candidates == asking).float()
    return {
        "embedding": (F.cross_entropy(likeness * 14, own) + F.cross_entropy(likeness.T * 14, own))
        / 4,
        "detail": 0.5 * detail_loss(facings, references, references[rival], batch.shows),
        "verify": 4 * F.binary_cross_entropy_with_logits(log_odds, same * 0.998 + 0.0005),
        "rank": 2 * F.cross_entropy(log_odds.view(-1, count).T, torch.zeros_like(own)),
    }
