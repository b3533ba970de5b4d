"""Three stages of ResNet-18 with a light pyramid, predicting on a grid of 8-pixel cells."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import backbone_stages, conv

STRIDE = 8
WIDTH = 64
# Output channels. The four edges are distances from the cell's centre, in pixels.
FACING, GAP, LINE, EDGES = 0, 1, 2, slice(3, 7)


class Detector(nn.Module):
    """Takes RGB from 0 to 255, with sides that are multiples of 32."""

    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        self.stem, self.to8, self.to16 = backbone_stages(pretrained)
        self.from16 = conv(256, 96)
        self.to32 = nn.Sequential(nn.MaxPool2d(2), conv(96, 96, 3), conv(96, 96, 3))
        self.at16 = conv(96, WIDTH, 3)
        self.from8 = conv(128, WIDTH)
        self.head = nn.Sequential(conv(WIDTH, WIDTH, 3), conv(WIDTH, WIDTH, 3))
        self.out = nn.Conv2d(WIDTH, 7, 1)
        nn.init.normal_(self.out.weight, std=0.01)
        self.out.bias = nn.Parameter(torch.tensor([-2.5, -3, -2.5, 0, 0, 0, 0]))

    def forward(self, pixels: Tensor) -> Tensor:
        at8 = self.to8(self.stem((pixels - 115) / 58))
        at16 = self.from16(self.to16(at8))
        at16 = self.at16(at16 + functional.interpolate(self.to32(at16), scale_factor=2))
        seen = self.head(self.from8(at8) + functional.interpolate(at16, scale_factor=2))
        maps = self.out(seen).float()
        return torch.cat([maps[:, :3], 24 * maps[:, EDGES].clamp(max=4).exp()], 1)
