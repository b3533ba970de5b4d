"""Writes a checkpoint's averaged weights as the ONNX file that the engine loads."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from common.quantise import quantise
from common.shelves import read_shelves
from detector.network import EDGES, Detector
from detector.samples import sample

HEAVY_LAYERS = ["stem", "to8", "to16", "from16", "to32", "at16", "from8", "head"]


class ShippedDetector(Detector):
    """Takes interleaved RGB bytes and gives scores from 0 to 1, so the engine converts nothing."""

    def forward(self, pixels: Tensor) -> Tensor:
        maps = super().forward(pixels.permute(0, 3, 1, 2).float())
        return torch.cat([maps[:, :3].sigmoid(), maps[:, EDGES]], 1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("shelves", type=Path, help="a shelves.json, to measure ranges on")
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
    rng, shelves = np.random.default_rng(0), read_shelves(args.shelves)
    crops = [np.vstack([sample(rng, shelf, (384, 384))[0] for _ in range(2)]) for shelf in shelves]
    quantise(args.out, HEAVY_LAYERS, [{"pixels": pair[None]} for pair in crops])


if __name__ == "__main__":
    main()
