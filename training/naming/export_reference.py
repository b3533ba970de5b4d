"""Exports DINOv2 small, the yardstick that the benchmark runs beside the engine. It never ships."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from transformers import Dinov2Model

from naming.export import write


class Reference(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.model = Dinov2Model.from_pretrained(
            "facebook/dinov2-small", attn_implementation="eager"
        )

    def forward(self, pictures: Tensor) -> Tensor:
        mean, spread = torch.tensor([0.485, 0.456, 0.406]), torch.tensor([0.229, 0.224, 0.225])
        pixels = ((pictures.float() / 255 - mean) / spread).permute(0, 3, 1, 2)
        return nn.functional.normalize(self.model(pixels).pooler_output, dim=1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="the ONNX file to write")
    file = parser.parse_args().file
    file.parent.mkdir(parents=True, exist_ok=True)
    pictures = torch.zeros(2, 224, 224, 3, dtype=torch.uint8)
    write(Reference(), {"pictures": pictures}, ["embeddings"], file)


if __name__ == "__main__":
    main()
