"""The detector's training loss."""

import torch
from torch import Tensor
from torch.nn import functional

from detector import network, targets


def _overlap(found: Tensor, true: Tensor) -> tuple[Tensor, Tensor]:
    """IoU and generalised IoU of paired boxes."""
    shared = (torch.min(found[:, 2:], true[:, 2:]) - torch.max(found[:, :2], true[:, :2])).clamp(0)
    hull = (torch.max(found[:, 2:], true[:, 2:]) - torch.min(found[:, :2], true[:, :2])).prod(1)
    areas = (found[:, 2:] - found[:, :2]).prod(1) + (true[:, 2:] - true[:, :2]).prod(1)
    union = areas - shared.prod(1)
    iou = shared.prod(1) / union
    return iou, iou - (hull - union) / hull


def detector_losses(maps: Tensor, wanted: Tensor) -> Tensor:
    """The facing, box, gap and line losses."""
    owned = wanted[:, targets.BOX_WEIGHT] > 0
    centres = (owned.nonzero()[:, [2, 1]] + 0.5) * network.STRIDE
    edges = maps[:, network.EDGES].permute(0, 2, 3, 1)[owned]
    found = torch.cat([centres - edges[:, :2], centres + edges[:, 2:]], 1)
    iou, general_iou = _overlap(found, wanted[:, targets.BOX].permute(0, 2, 3, 1)[owned])
    weights = wanted[:, targets.BOX_WEIGHT][owned]
    box_loss = ((1 - general_iou) * weights).sum() / weights.sum().clamp(1)

    # The facing score also learns how well its own box fits, so that the best box wins.
    goals = wanted[:, :3].clone()
    goals[:, targets.CENTRE][owned] *= (iou.detach() / 0.85).clamp(0.2, 1)
    misses = functional.binary_cross_entropy_with_logits(maps[:, :3], goals, reduction="none")
    focus = (maps[:, :3].sigmoid() - goals).abs()
    cell_weights = wanted[:, targets.CENTRE_WEIGHT : targets.LINE_WEIGHT + 1]
    facing_loss, gap_loss, line_loss = (misses * focus * cell_weights).mean((0, 2, 3))
    return torch.stack([14 * facing_loss, 2 * box_loss, 3 * gap_loss, 5 * line_loss])
