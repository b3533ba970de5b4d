"""The second judge's networks: a MobileNetV4 small, with one kind of local descriptor."""

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional as F

from common.backbone import conv
from naming.comparer import SHARPNESS, align, cell_centres, overall_measures, probes
from naming.describer import COLOUR, EMBEDDING, expose

BACKBONE = "mobilenetv4_conv_small.e2400_r224_in1k"
DETAIL = 48


class LightDescriber(nn.Module):
    """Like `Describer`."""

    spot_channels = DETAIL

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
        pixels, colour = expose(pictures)
        self.stem.eval()
        at8 = self.to8(self.stem(pixels))
        at16 = self.to16(at8)
        at32 = self.to32(at16)
        embedding = F.normalize(self.embed(self.widen(at32).mean((2, 3))).float(), dim=1)
        middle = self.middle(
            torch.cat([at16, F.interpolate(self.context(at32), scale_factor=2)], 1)
        )
        middle = F.interpolate(middle, scale_factor=2, mode="bilinear")
        detail = F.normalize(self.detail(torch.cat([at8, middle], 1)).float(), dim=1)
        return embedding, torch.cat([detail, colour], 1)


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


class LightComparer(nn.Module):
    """Like `Comparer`, but it points to no differences."""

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

    def forward(self, facing: Tensor, reference: Tensor, likeness: Tensor) -> tuple[Tensor, None]:
        side = int(reference.shape[2])
        centres = cell_centres(side)
        here, there = probes(centres), centres.flatten(2)
        detail, colour = probes(facing).transpose(1, 2).split([DETAIL, COLOUR], 2)
        cells = reference.flatten(2).transpose(1, 2)
        aligned = align(detail.transpose(1, 2), cells[..., :DETAIL].transpose(1, 2), here, there)
        overall = overall_measures(aligned[0], aligned[1], here)
        placed, best, agrees, here, there = (one.transpose(1, 2) for one in (*aligned, here, there))
        similarity = (detail * SHARPNESS) @ cells[..., :DETAIL].transpose(1, 2)
        nearness = (2 * placed @ there.transpose(1, 2) - there.square().sum(2)[:, None]) * 25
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
        return torch.cat([self.decide(torch.cat(summary, 1)).float(), overall], 1), None
