"""Writes a checkpoint's averaged weights as the ONNX file that the engine loads."""

import argparse
from pathlib import Path

import torch
from torch import Tensor

from detector.network import EDGES, Detector


class ShippedDetector(Detector):
    """Takes interleaved RGB bytes and gives scores from 0 to 1, so the engine converts nothing."""

    def forward(self, pixels: Tensor) -> Tensor:
        maps = super().forward(pixels.permute(0, 3, 1, 2).float())
        return torch.cat([maps[:, :3].sigmoid(), maps[:, EDGES]], 1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("out", type=Path)
    args = parser.parse_args()
    model = ShippedDetector().eval()
    model.load_state_dict(torch.load(args.checkpoint)["average"])
    torch.onnx.export(
        model,
        (torch.zeros(1, 256, 256, 3, dtype=torch.uint8),),
        args.out,
        input_names=["pixels"],
        output_names=["maps"],
        dynamic_axes={"pixels": {1: "height", 2: "width"}, "maps": {2: "rows", 3: "columns"}},
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
