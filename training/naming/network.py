"""The two networks: one describes a picture, the other compares two descriptions."""

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional as F

BACKBONE = "mobilenetv4_conv_small.e2400_r224_in1k"
EMBEDDING = 128
DETAIL = 48
COLOUR = 3
SHARPNESS = 16.0


def conv(inputs: int, outputs: int, kernel: int = 1, groups: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, padding=kernel // 2, groups=groups, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


class Describer(nn.Module):
    """RGB 0-255 in; a unit embedding and a grid of local descriptors, one per 8 px, out."""

    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        backbone = dict(timm.create_model(BACKBONE, pretrained=pretrained).named_children())
        first, self.to8, self.to16, self.to32, self.widen = backbone["blocks"].children()
        # Edge and colour filters need no retraining, and are the dearest part to train.
        self.stem = nn.Sequential(backbone["conv_stem"], backbone["bn1"], first).requires_grad_(
            False
        )
        for layer in self.to32.modules():
            if isinstance(layer, nn.Conv2d) and layer.kernel_size == (5, 5):
                # On so small a grid their gradient takes a slow path: a seventh of a step.
                layer.requires_grad_(False)
        self.embed = nn.Sequential(nn.Linear(960, EMBEDDING, bias=False), nn.BatchNorm1d(EMBEDDING))
        self.context = conv(128, 32)
        self.middle = conv(96 + 32, 64)
        self.detail = nn.Sequential(
            conv(64 + 64, 96), conv(96, 96, 3, 96), nn.Conv2d(96, DETAIL, 1)
        )

    def forward(self, pictures: Tensor) -> tuple[Tensor, Tensor]:
        pixels = pictures.permute(0, 3, 1, 2).float()
        cells = F.avg_pool2d(pixels, 8)
        # One level and one gain for all channels: exposure and haze go, hue stays.
        level = cells.mean((1, 2, 3), keepdim=True)
        spread = (cells - level).square().mean((1, 2, 3), keepdim=True).sqrt() * 1.2 + 8
        self.stem.eval()
        at8 = self.to8(self.stem((pixels - level) / spread))
        at16 = self.to16(at8)
        at32 = self.to32(at16)
        embedding = F.normalize(self.embed(self.widen(at32).mean((2, 3))), dim=1)
        middle = self.middle(
            torch.cat([at16, F.interpolate(self.context(at32), scale_factor=2)], 1)
        )
        middle = F.interpolate(middle, scale_factor=2, mode="bilinear")
        detail = F.normalize(self.detail(torch.cat([at8, middle], 1)), dim=1)
        colour = torch.tanh(torch.log((cells + 12) / (level + 12)) * 0.6)
        return embedding, torch.cat([detail, colour], 1).permute(0, 2, 3, 1)


def cell_centres(side: int) -> Tensor:
    """(x, y) of each cell of a grid, from -1 to 1."""
    steps = (torch.arange(side) + 0.5) / side * 2 - 1
    return torch.stack(torch.meshgrid(steps, steps, indexing="xy"), -1)


def probes(grid: Tensor) -> Tensor:
    """Every second cell of a facing's grid: the ones that look for their twin in a reference."""
    return grid[:, 1::2, 1::2].flatten(1, 2)


def fit_affine(source: Tensor, target: Tensor, weight: Tensor) -> Tensor:
    """Where a weighted least-squares affine map, drawn towards the identity, puts each source."""
    weight = weight / weight.sum(1, keepdim=True)
    centred = source - (weight * source).sum(1, keepdim=True)
    middle = (weight * target).sum(1, keepdim=True)
    weighted = (weight * centred).transpose(1, 2)
    ridge = 0.01 * torch.tensor([[1.0, 0.0], [0.0, 1.0]])
    a, b, c, d = (weighted @ centred + ridge).flatten(1).unbind(1)
    inverse = (torch.stack([d, -b, -c, a], 1) / (a * d - b * c)[:, None]).reshape(-1, 2, 2)
    return centred @ (inverse @ (weighted @ (target - middle) + ridge)) + middle


def hue_evidence(colour: Tensor, twin: Tensor) -> Tensor:
    """How far two colours differ in hue and in strength. Shadow and glare leave hue alone."""
    opponents = torch.tensor([[0.82, 0.0], [-0.41, 0.71], [-0.41, -0.71]])
    ours, theirs = colour @ opponents, twin @ opponents
    strength, twin_strength = (
        (one.square().sum(2, keepdim=True) + 0.002).sqrt() for one in (ours, theirs)
    )
    ours, theirs = ours / strength, theirs / twin_strength
    turn = ours[..., :1] * theirs[..., 1:] - ours[..., 1:] * theirs[..., :1]
    agreement = (ours * theirs).sum(2, keepdim=True)
    overall = turn.mean(1, keepdim=True)
    return torch.cat(
        [
            turn.abs() * 6,
            (turn - overall).abs() * 4,
            overall.abs().expand_as(turn) * 8,
            agreement * 2,
            strength * 4,
            twin_strength * 4,
        ],
        2,
    )


class Comparer(nn.Module):
    """Lays a facing over a reference, and measures how well they agree.

    The columns of the result are the log-odds that they are one product, the mean similarity of
    the best local matches, and the logarithm of how much more of the reference's width than of
    its height the facing spans.
    """

    def __init__(self) -> None:
        super().__init__()
        self.inspect = nn.Sequential(
            conv(DETAIL + 4 * COLOUR + 15, 48),
            conv(48, 48, 3, 48),
            conv(48, 48),
            conv(48, 48, 3, 48),
        )
        self.overview = nn.Conv2d(48, 48, 1)
        self.reconsider = nn.Sequential(conv(48, 96), conv(96, 96, 3, 96), nn.Conv2d(96, 48, 1))
        self.weigh = nn.Conv2d(48, 1, 1)
        self.decide = nn.Sequential(nn.Linear(3 * 48 + 1, 64), nn.ReLU(), nn.Linear(64, 1))

    def forward(self, facing: Tensor, reference: Tensor, likeness: Tensor) -> Tensor:
        side = int(reference.shape[1])
        centres = cell_centres(side)[None]
        here, there = probes(centres), centres.flatten(1, 2)
        detail, colour = probes(facing).split([DETAIL, COLOUR], 2)
        cells = reference.flatten(1, 2)
        similarity = (detail * SHARPNESS) @ cells[..., :DETAIL].transpose(1, 2)
        with torch.no_grad():
            best, index = similarity.max(2, keepdim=True)
            best = best / SHARPNESS
            found = there[0][index[..., 0]]
            trust = torch.exp(6 * best)
            placed = here
            for reach in (0.5, 0.1, 0.04):
                miss = (found - placed).square().sum(2, keepdim=True)
                placed = fit_affine(here, found, trust / (1 + miss / reach).square())
            agrees = 1 / (1 + (found - placed).square().sum(2, keepdim=True) / 0.03)
            # Minus the squared distance, up to a constant, as one product: this table is large.
            offsets = torch.cat([2 * there, -there.square().sum(2, keepdim=True)], 2) * 25
            nearness = torch.cat([placed, torch.ones_like(best)], 2) @ offsets.transpose(1, 2)
        twin = torch.softmax(similarity + nearness, 2) @ cells
        twin_detail, twin_colour = twin.split([DETAIL, COLOUR], 2)
        product = detail * twin_detail
        shift = colour - twin_colour
        cast = (shift * agrees).sum(1, keepdim=True) / agrees.sum(1, keepdim=True)
        evidence = torch.cat(
            [
                product * 8,
                product.sum(2, keepdim=True) * 4,
                best * 4,
                agrees * 2,
                (colour - colour.mean(2, keepdim=True)).abs() * 4,
                (twin_colour - twin_colour.mean(2, keepdim=True)).abs() * 4,
                (shift - shift.mean(2, keepdim=True)).abs() * 8,
                (shift - cast).abs() * 4,
                placed[..., :1].abs(),
                placed[..., 1:],
                here.abs().expand_as(placed),
                (placed - here).abs(),
                hue_evidence(colour, twin_colour),
            ],
            2,
        )
        seen = self.inspect(
            evidence.reshape(-1, side // 2, side // 2, evidence.shape[2]).permute(0, 3, 1, 2)
        )
        seen = seen + self.reconsider(seen + self.overview(seen.mean((2, 3), keepdim=True)))
        attention = torch.softmax(self.weigh(seen).flatten(2), 2)
        seen = seen.flatten(2)
        summary = [seen.mean(2), seen.amax(2), (seen * attention).sum(2), likeness[:, None] * 4]
        central = (1.05 - here.square()).prod(2, keepdim=True)
        span = ((placed * here).mean(1) / here.square().mean(1)).clamp(min=0.1).log()
        measures = [
            self.decide(torch.cat(summary, 1)),
            (best * central).sum(1) / central.sum(1),
            span[:, :1] - span[:, 1:],
        ]
        return torch.cat(measures, 1)


class Namer(nn.Module):
    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        self.describer = Describer(pretrained)
        self.comparer = Comparer()
