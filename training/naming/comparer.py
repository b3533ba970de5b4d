"""The network that compares two grids.

Tensors are batch, channel, cell: ONNX Runtime is slow along short last axes.
"""

import torch
from torch import Tensor, nn

from common.backbone import conv
from naming.describer import COLOUR, PRINT, SPOT

SHARPNESS = 16.0
WIDTH = 64


def cell_centres(side: int) -> Tensor:
    """A grid whose channels are the x and y of each cell, from -1 to 1."""
    steps = (torch.arange(side) + 0.5) / side * 2 - 1
    return torch.stack(torch.meshgrid(steps, steps, indexing="xy"))[None]


def probes(grid: Tensor) -> Tensor:
    """Every second cell of a facing's grid: the ones that look for their twin in a reference."""
    return grid[:, :, 1::2, 1::2].flatten(2)


def fit_affine(source: Tensor, target: Tensor, weight: Tensor) -> Tensor:
    """Where a weighted least-squares affine map, drawn towards the identity, puts each source."""
    weight = weight / weight.sum(2, keepdim=True)
    centred = source - (weight * source).sum(2, keepdim=True)
    middle = (weight * target).sum(2, keepdim=True)
    weighted = (weight * centred).transpose(1, 2)
    ridge = 0.01 * torch.tensor([[1.0, 0.0], [0.0, 1.0]])
    a, b, c, d = (centred @ weighted + ridge).flatten(1).unbind(1)
    inverse = (torch.stack([d, -b, -c, a], 1) / (a * d - b * c)[:, None]).reshape(-1, 2, 2)
    placed: Tensor = ((target - middle) @ weighted + ridge) @ inverse @ centred + middle
    return placed


def distance_squared(a: Tensor, b: Tensor) -> Tensor:
    across, down = (a - b).square().split(1, 1)
    return torch.add(across, down)


@torch.no_grad()
def align(spots: Tensor, cells: Tensor, here: Tensor, there: Tensor) -> tuple[Tensor, ...]:
    """For each probe: its place in the reference, its best similarity, and if the two agree."""
    best, index = (spots.transpose(1, 2) @ cells).max(2)
    best = best[:, None]
    with torch.autocast("cpu", enabled=False):
        best = best.float()
        found = torch.stack([there[0, 0][index], there[0, 1][index]], 1)
        trust = torch.exp(6 * best)
        placed = here
        for reach in (0.5, 0.1, 0.04):
            weight = trust / (1 + distance_squared(found, placed) / reach).square()
            placed = fit_affine(here, found, weight)
        return placed, best, 1 / (1 + distance_squared(found, placed) / 0.03)


def overall_measures(placed: Tensor, best: Tensor, here: Tensor) -> Tensor:
    """The last two columns of a comparer's result."""
    central = (1.05 - here.square()).prod(1, keepdim=True)
    span = ((placed * here).mean(2) / here.square().mean(2)).clamp(min=0.1).log()
    return torch.cat([(best * central).sum(2) / central.sum(2), span[:, :1] - span[:, 1:]], 1)


def colour_evidence(colour: Tensor, twin: Tensor, agrees: Tensor) -> list[Tensor]:
    """How far two colours differ in hue and in strength. Shadow and glare leave hue alone."""
    shift = colour - twin
    cast = (shift * agrees).sum(2, keepdim=True) / agrees.sum(2, keepdim=True)

    def opponents(rgb: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        red, green, blue = rgb.split(1, 1)
        u, v = 0.82 * red - 0.41 * (green + blue), 0.71 * (green - blue)
        return u, v, (u * u + v * v + 0.002).sqrt()

    (u, v, strength), (twin_u, twin_v, twin_strength) = opponents(colour), opponents(twin)
    turn = (u * twin_v - v * twin_u) / (strength * twin_strength)
    overall = turn.mean(2, keepdim=True)
    return [
        (shift - cast).abs() * 4,
        (u - twin_u).abs() * 8,
        (v - twin_v).abs() * 8,
        turn.abs() * 6,
        (turn - overall).abs() * 4,
        overall.abs().expand_as(turn) * 8,
        (u * twin_u + v * twin_v) / (strength * twin_strength) * 2,
        strength * 4,
        twin_strength * 4,
    ]


class Comparer(nn.Module):
    """Lays a facing over a reference, and measures how well they agree.

    The columns of the first result are the log-odds that they are one product, the mean similarity
    of the best local matches, and the logarithm of how much more of the reference's width than of
    its height the facing spans. The second is each probe's log-odds that the print differs.
    """

    def __init__(self) -> None:
        super().__init__()
        self.inspect = nn.Sequential(
            conv(SPOT + 3 * PRINT + 20, WIDTH), conv(WIDTH, WIDTH, 3, WIDTH), conv(WIDTH, WIDTH)
        )
        self.overview = nn.Conv2d(WIDTH, WIDTH, 1)
        self.reconsider = nn.Sequential(
            conv(WIDTH, WIDTH), conv(WIDTH, WIDTH, 3, WIDTH), nn.Conv2d(WIDTH, WIDTH, 1)
        )
        self.mark = nn.Conv2d(WIDTH, 2, 1)
        self.decide = nn.Sequential(nn.Linear(3 * WIDTH + 1, WIDTH), nn.ReLU(), nn.Linear(WIDTH, 1))

    def forward(self, facing: Tensor, reference: Tensor, likeness: Tensor) -> tuple[Tensor, Tensor]:
        side = int(reference.shape[2])
        centres = cell_centres(side)
        here, there = probes(centres), centres.flatten(2)
        spot, printed, colour = probes(facing).split([SPOT, PRINT, COLOUR], 1)
        cells = reference.flatten(2)
        placed, best, agrees = align(spot, cells[:, :SPOT], here, there)
        # Similarity less squared distance, up to a constant, in one product: the table is large.
        asks = torch.cat([spot * SHARPNESS, placed * 50, torch.full_like(best, -25)], 1)
        places = torch.cat([there, there.square().sum(1, keepdim=True)], 1)
        offers = torch.cat([cells[:, :SPOT], places.expand(cells.shape[0], -1, -1)], 1)
        twin = cells @ torch.softmax(asks.transpose(1, 2) @ offers, 2).transpose(1, 2)
        twin_spot, twin_printed, twin_colour = twin.float().split([SPOT, PRINT, COLOUR], 1)
        product = spot * twin_spot
        evidence = torch.cat(
            [
                product * 8,
                printed,
                twin_printed,
                (printed - twin_printed).abs() * 2,
                product.sum(1, keepdim=True) * 4,
                best * 4,
                agrees * 2,
                placed[:, :1].abs(),
                placed[:, 1:],
                here.abs().expand_as(placed),
                (placed - here).abs(),
                *colour_evidence(colour, twin_colour, agrees),
            ],
            1,
        )
        seen = self.inspect(evidence.unflatten(2, (side // 2, side // 2)))
        seen = seen + self.reconsider(seen + self.overview(seen.mean((2, 3), keepdim=True)))
        notice, differs = self.mark(seen).flatten(2).split(1, 1)
        seen = seen.flatten(2)
        attended = (seen * torch.softmax(notice + differs, 2)).sum(2)
        summary = torch.cat([seen.mean(2), seen.amax(2), attended, likeness[:, None] * 4], 1)
        measures = [self.decide(summary).float(), overall_measures(placed, best, here)]
        return torch.cat(measures, 1), differs[:, 0].float()
