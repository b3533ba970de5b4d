"""Self-training: finds facings of one product in shelf photos that nobody has labelled."""

import argparse
import pickle
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from common.pictures import read_picture
from common.shelves import read_shelves
from naming.namer import Namer
from naming.products import Picture, Product, cut_facing, load_products, mined_file, whiten

SMALLEST_SIDE = 45
NEIGHBOURS = 4
SAME_FROM = 1.0


def facings_in(labels: Path, skipped: set[str]) -> list[Picture]:
    found = []
    for shelf in read_shelves(labels):
        if shelf.file.stem not in skipped:
            photo = whiten(read_picture(shelf.file))
            sides = (shelf.facings[:, 2:] - shelf.facings[:, :2]) * photo.shape[1::-1]
            boxes = shelf.facings[sides.min(1) >= SMALLEST_SIDE]
            found += [cut_facing(photo, box, shelf.file.stem) for box in boxes]
    return found


@torch.no_grad()
def twins(model: Namer, pictures: list[Picture]) -> list[tuple[int, int]]:
    """The pairs that the model takes for one product, whichever is laid over the other."""
    pixels = torch.from_numpy(np.stack([picture.pixels[..., :3] for picture in pictures]))
    with torch.autocast("cpu"):
        looks = [model.describer(part) for part in pixels.split(16)]
    embeddings, grids = (torch.cat(parts) for parts in zip(*looks, strict=True))
    likeness = (embeddings @ embeddings.T).fill_diagonal_(-1)

    def log_odds(first: Tensor, second: Tensor) -> Tensor:
        measures: Tensor = model.comparer(grids[first], grids[second], likeness[first, second])[0]
        return measures[:, 0]

    pairs = []
    for index, others in enumerate(likeness.topk(NEIGHBOURS).indices):
        own = torch.full_like(others, index)
        same = torch.minimum(log_odds(own, others), log_odds(others, own)) >= SAME_FROM
        pairs += [(index, other) for other in others[same].tolist()]
    return pairs


def groups(count: int, pairs: list[tuple[int, int]]) -> list[list[int]]:
    """Chains of twins, whose far ends differ more than the model would accept."""
    group_of = np.arange(count)
    for first, second in pairs:
        group_of[group_of == group_of[second]] = group_of[first]
    members = defaultdict(list)
    for index, group in enumerate(group_of):
        members[group].append(index)
    return [indices for indices in members.values() if len(indices) > 1]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the training data folder")
    parser.add_argument("checkpoint", type=Path, help="the result is kept beside it")
    parser.add_argument("shelves", type=Path, help="boxes from vision/tools/label.ts")
    options = parser.parse_args()
    work = options.checkpoint.parent
    model = Namer().eval()
    model.load_state_dict(torch.load(options.checkpoint))
    torch.nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
    labelled = {shelf.file.stem for shelf in read_shelves(options.data / "shelves.json")}
    facings = facings_in(options.shelves, labelled)
    # A group that takes in a validation product is dropped.
    held_out = [
        picture
        for product in load_products(options.data, work)
        if product.held_out and product.kind == "shelved"
        for picture in product.pictures
    ]
    pictures = facings + held_out
    products = [
        Product(f"mined-{group[0]}", "mined", "", [pictures[index] for index in group])
        for group in groups(len(pictures), twins(model, pictures))
        if max(group) < len(facings)
    ]
    mined_file(work).write_bytes(pickle.dumps(products))
    kept = sum(len(product.pictures) for product in products)
    print(f"{len(products)} products, from {kept} of {len(facings)} facings")


if __name__ == "__main__":
    main()
