"""Writes a checkpoint as the ONNX files that the engine loads."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from common.quantise import quantise
from naming.batches import Batches, look_alikes
from naming.namer import JUDGES, Namer
from naming.products import load_products

# Grids are stored and passed as bytes: a quarter of the memory for a large catalogue.
GRID_SCALE = 127
HEAVY_LAYERS = ["stem", "to8", "to16", "widen", "context"]


class Describe(nn.Module):
    def __init__(self, model: Namer) -> None:
        super().__init__()
        self.describer = model.describer

    def forward(self, pictures: Tensor) -> tuple[Tensor, Tensor]:
        embeddings, grids = self.describer(pictures)
        return embeddings, (grids * GRID_SCALE).round().to(torch.int8)


class Compare(nn.Module):
    def __init__(self, model: Namer) -> None:
        super().__init__()
        self.comparer = model.comparer

    def forward(self, facings: Tensor, references: Tensor, likeness: Tensor) -> Tensor:
        scale = 1 / GRID_SCALE
        measures: Tensor
        measures, _ = self.comparer(facings.float() * scale, references.float() * scale, likeness)
        return measures


class Liken(nn.Module):
    """Has no weights: a matrix product is far faster in the runtime than in JavaScript."""

    def forward(self, looks: Tensor, others: Tensor) -> Tensor:
        return looks @ others.T


def write(module: nn.Module, inputs: dict[str, Tensor], outputs: list[str], file: Path) -> None:
    """Exports with an open batch size."""
    torch.onnx.export(
        module.eval(),
        tuple(inputs.values()),
        file,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={name: {0: f"{name}_count"} for name in [*inputs, *outputs]},
        opset_version=17,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the training data folder")
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("models", type=Path, help="the engine's models folder")
    parser.add_argument("--judge", choices=JUDGES, default="first")
    parser.add_argument("--side", type=int, default=192, help="picture size, a multiple of 32")
    options = parser.parse_args()
    model = Namer(options.judge)
    model.load_state_dict(torch.load(options.checkpoint))
    products = load_products(options.data, options.checkpoint.parent)
    trained_on = [product for product in products if not product.held_out][::10]
    batches = Batches(trained_on, look_alikes(model.describer, trained_on), [], 0)

    samples = [batches.draw(2, options.side).pictures for _ in range(16)]
    pictures = samples[0][:2]
    describer = options.models / f"naming-{options.judge}-describe.onnx"
    write(Describe(model), {"pictures": pictures}, ["embeddings", "grids"], describer)
    # The second is small, and runs on few facings.
    if options.judge == "first":
        quantise(describer, HEAVY_LAYERS, [{"pictures": one.numpy()} for one in samples])
    embeddings, grids = Describe(model).eval()(pictures)
    pairs = {"facings": grids, "references": grids.flip(0), "likeness": torch.zeros(2)}
    write(
        Compare(model), pairs, ["measures"], options.models / f"naming-{options.judge}-compare.onnx"
    )
    sides = {"looks": embeddings, "others": embeddings.flip(0)}
    write(Liken(), sides, ["likeness"], options.models / "naming-liken.onnx")


if __name__ == "__main__":
    main()
