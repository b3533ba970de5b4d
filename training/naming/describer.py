"""The network that describes one picture: as a whole, and spot by spot."""

import torch
from torch import Tensor, nn
from torch.nn import functional as F

from common.backbone import backbone_stages, conv

EMBEDDING = 128
# A grid's channels: some find the same spot in another picture, the rest say what is printed there.
SPOT, PRINT, COLOUR = 32, 32, 3


def expose(pictures: Tensor) -> tuple[Tensor, Tensor]:
    """The pixels at a standard level and contrast, and the colour of each 8 px cell."""
    pixels = pictures.permute(0, 3, 1, 2).float()
    cells = F.avg_pool2d(pixels, 8)
    # One level and one gain for all channels: exposure and haze go, hue stays.
    level = cells.mean((1, 2, 3), keepdim=True)
    spread = (cells - level).square().mean((1, 2, 3), keepdim=True).sqrt() * 1.2 + 8
    return (pixels - level) / spread, torch.tanh(torch.log((cells + 12) / (level + 12)) * 0.6)


class Describer(nn.Module):
    """RGB 0-255 in; a unit embedding and a grid of local descriptors, one per 8 px, out."""

    spot_channels = SPOT

    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        self.stem, self.to8, self.to16 = backbone_stages(pretrained)
        self.widen = conv(256, 512)
        self.embed = nn.Sequential(
            nn.Linear(1024, EMBEDDING, bias=False), nn.BatchNorm1d(EMBEDDING)
        )
        self.context = conv(256, 96)
        self.merge = conv(128 + 96, 128)
        self.detail = nn.Conv2d(128, SPOT + PRINT, 1)

    def forward(self, pictures: Tensor) -> tuple[Tensor, Tensor]:
        pixels, colour = expose(pictures)
        at8 = self.to8(self.stem(pixels))
        at16 = self.to16(at8)
        wide = self.widen(at16)
        embedding = self.embed(torch.cat([wide.mean((2, 3)) * 3, wide.amax((2, 3))], 1)).float()
        context = F.interpolate(self.context(at16), scale_factor=2, mode="bilinear")
        detail = self.detail(self.merge(torch.cat([at8, context], 1))).float()
        spot, printed = detail.split([SPOT, PRINT], 1)
        grid = torch.cat([F.normalize(spot, dim=1), printed.tanh(), colour], 1)
        return F.normalize(embedding, dim=1), grid
