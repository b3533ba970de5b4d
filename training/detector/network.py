"""MobileNetV4-small with a light pyramid, predicting on a grid of 8-pixel cells."""

from collections.abc import Callable
from typing import Any

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_eval

BACKBONE = "mobilenetv4_conv_small.e2400_r224_in1k"
STRIDE = 8
WIDTH = 64
# Output channels. The four edges are distances from the cell's centre, in pixels.
FACING, GAP, LINE, EDGES = 0, 1, 2, slice(3, 7)


def _conv(inputs: int, outputs: int, size: int, groups: int = 1) -> nn.Sequential:
    conv = nn.Conv2d(inputs, outputs, size, padding=size // 2, groups=groups, bias=False)
    return nn.Sequential(conv, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


class Detector(nn.Module):
    """Takes RGB from 0 to 255, with sides that are multiples of 32."""

    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        backbone = timm.create_model(BACKBONE, pretrained=pretrained).eval()
        part: Callable[[str], Any] = backbone.get_submodule
        # The first layers cost the most to train and need it least, so they stay as they are.
        frozen = [("conv_stem", "bn1")] + [
            (f"blocks.0.{i}.conv", f"blocks.0.{i}.bn1") for i in (0, 1)
        ]
        self.stem = nn.Sequential()
        for conv, norm in frozen:
            self.stem.append(fuse_conv_bn_eval(part(conv), part(norm))).append(
                nn.ReLU(inplace=True)
            )
        self.stem.requires_grad_(False)
        self.stages = nn.ModuleList([part("blocks.1"), part("blocks.2"), part("blocks.3")])
        self.from_32 = _conv(128, 96, 1)
        self.at_16 = _conv(96, WIDTH, 3)
        self.from_8 = _conv(64, WIDTH, 1)
        self.head = nn.Sequential(_conv(WIDTH, WIDTH, 3), _conv(WIDTH, WIDTH, 3))
        self.out = nn.Conv2d(WIDTH, 7, 1)
        nn.init.normal_(self.out.weight, std=0.01)
        self.out.bias = nn.Parameter(torch.tensor([-2.5, -3, -2.5, 0, 0, 0, 0]))

    def forward(self, pixels: Tensor) -> Tensor:
        at_8 = self.stages[0](self.stem((pixels - 115) / 58))
        at_16 = self.stages[1](at_8)
        at_32 = self.stages[2](at_16)
        at_16 = self.at_16(at_16 + functional.interpolate(self.from_32(at_32), scale_factor=2))
        maps = self.out(
            self.head(self.from_8(at_8) + functional.interpolate(at_16, scale_factor=2))
        )
        return torch.cat([maps[:, :3], 24 * maps[:, EDGES].clamp(max=4).exp()], 1)
