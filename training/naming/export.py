"""Writes a checkpoint as the two ONNX files that the engine loads."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from naming.network import Namer

# Grids are stored and passed as bytes: a quarter of the memory for a large catalogue.
GRID_SCALE = 160


class Describe(nn.Module):
    def __init__(self, model: Namer) -> None:
        super().__init__()
        self.describer = model.describer

    def forward(self, pictures: Tensor) -> tuple[Tensor, Tensor]:
        embeddings, grids = self.describer(pictures)
        return embeddings, (grids * GRID_SCALE).round().clamp(-127, 127).to(torch.int8)


class Compare(nn.Module):
    def __init__(self, model: Namer) -> None:
        super().__init__()
        self.comparer = model.comparer

    def forward(self, facings: Tensor, references: Tensor, likeness: Tensor) -> Tensor:
        measures: Tensor = self.comparer(
            facings.float() / GRID_SCALE, references.float() / GRID_SCALE, likeness
        )
        return measures


def write(module: nn.Module, inputs: dict[str, Tensor], outputs: list[str], file: Path) -> None:
    """Exports with an open batch size."""
    torch.onnx.export(
        module.eval(),
        tuple(inputs.values()),
        file,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={name: {0: "batch"} for name in [*inputs, *outputs]},
        opset_version=17,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("models", type=Path, help="the engine's models folder")
    parser.add_argument("--side", type=int, default=192, help="picture size, a multiple of 32")
    options = parser.parse_args()
    model = Namer().eval()
    model.load_state_dict(torch.load(options.checkpoint))
    pictures = torch.randint(256, (2, options.side, options.side, 3), dtype=torch.uint8)
    _, grids = Describe(model)(pictures)
    write(
        Describe(model),
        {"pictures": pictures},
        ["embeddings", "grids"],
        options.models / "naming-describe.onnx",
    )
    pairs = {"facings": grids, "references": grids.flip(0), "likeness": torch.zeros(2)}
    write(Compare(model), pairs, ["measures"], options.models / "naming-compare.onnx")


if __name__ == "__main__":
    main()
