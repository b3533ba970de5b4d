"""Writes the held-out products as labelled sets, on which the engine's decisions are fitted."""

import argparse
import json
from collections import defaultdict
from pathlib import Path
from typing import Any

import cv2
import numpy as np

from common.pictures import Array, Rng, read_picture, resize
from common.shelves import read_shelves
from naming.products import SIDE, Picture, Product, load_products
from naming.views import grade, pack_shot

Photo = tuple[Array, list[dict[str, Any]]]
Facing = tuple[str, Array]
PRODUCTS_IN_A_ROW = 5


def save(file: Path, rgb: Array) -> None:
    file.parent.mkdir(parents=True, exist_ok=True)
    cv2.imwrite(str(file), cv2.cvtColor(rgb, cv2.COLOR_RGB2BGR))


def unsquash(pixels: Array, aspect: float) -> Array:
    """RGB at its own shape, with anything transparent turned white."""
    if pixels.shape[2] == 4:
        pixels = np.where(pixels[..., 3:] > 127, pixels[..., :3], np.uint8(255))
    return resize(pixels, SIDE * aspect, SIDE)


def write_set(folder: Path, references: dict[str, Array], photos: list[Photo]) -> None:
    for name, picture in references.items():
        save(folder / "catalog" / name / "reference.png", picture)
    truth = [
        {"file": f"photos/{i}.jpg", "facings": facings} for i, (_, facings) in enumerate(photos)
    ]
    for index, (picture, _) in enumerate(photos):
        save(folder / f"photos/{index}.jpg", picture)
    (folder / "truth.json").write_text(json.dumps({"photos": truth}))


def row(facings: list[Facing]) -> Photo:
    picture = np.hstack([pixels for _, pixels in facings])
    edges = np.cumsum([0, *(pixels.shape[1] for _, pixels in facings)]) / picture.shape[1]
    return picture, [
        {"sku": name, "tier": 1, "x": left, "y": 0, "w": right - left, "h": 1}
        for (name, _), left, right in zip(facings, edges, edges[1:], strict=False)
    ]


def rows(blocks: list[list[Facing]]) -> list[Photo]:
    starts = range(0, len(blocks), PRODUCTS_IN_A_ROW)
    return [
        row([f for block in blocks[at : at + PRODUCTS_IN_A_ROW] for f in block]) for at in starts
    ]


def carton_rows(rng: Rng, cartons: list[Product]) -> list[Photo]:
    """Real photos of cartons, set side by side in blocks of one to four."""
    blocks = []
    for first, last in ((1, 4), (4, 6), (6, 7), (7, 11), (11, 13), (13, 16), (16, 20)):
        for carton in cartons[int(rng.integers(3)) :]:
            # A tilted carton's box is too wide, so the pack shot gives the shape.
            aspect = carton.pictures[0].aspect * rng.lognormal(-0.1, 0.15)
            blocks.append(
                [(carton.name, unsquash(one.pixels, aspect)) for one in carton.pictures[first:last]]
            )
    return rows([block for block in blocks if block])


def shelf_photos(labels: Path, shelved: list[Product]) -> list[Photo]:
    """Real shelves. The facing that serves as a product's reference is left out."""
    named: dict[str, dict[int, str]] = defaultdict(dict)
    for product in shelved:
        for picture in product.pictures[1:]:
            stem, index = picture.source.split("/")
            named[stem][int(index)] = product.name
    return [
        (
            read_picture(shelf.file),
            [
                {
                    "sku": named[shelf.file.stem][i],
                    "tier": int(shelf.tiers[i]),
                    "x": x,
                    "y": y,
                    "w": x2 - x,
                    "h": y2 - y,
                }
                for i, (x, y, x2, y2) in enumerate(shelf.facings.clip(0, 1).tolist())
                if i in named[shelf.file.stem]
            ],
        )
        for shelf in read_shelves(labels)
        if shelf.file.stem in named
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the training data folder")
    parser.add_argument("work", type=Path, help="the sets are written to its validation/ folder")
    options = parser.parse_args()
    rng = np.random.default_rng(0)
    held_out = [
        product for product in load_products(options.data, options.work) if product.held_out
    ]
    cartons, shelved = ([p for p in held_out if p.kind == kind] for kind in ("carton", "shelved"))

    def as_taken(front: Picture) -> Array:
        return unsquash(front.pixels, front.aspect)

    def restaged(front: Picture) -> Array:
        """A shelf crop made to differ from its neighbours as a pack shot would."""
        staged = pack_shot(rng, front.pixels, front.pixels, SIDE).picture
        return unsquash(grade(rng, staged, 0.7), front.aspect * rng.lognormal(0, 0.08))

    shelves = shelf_photos(options.data / "shelves.json", shelved)
    for name, products, photos, reference in (
        ("cartons", cartons, carton_rows(rng, cartons), as_taken),
        ("shelves", shelved, shelves, restaged),
        ("corrections", shelved, shelves, as_taken),
    ):
        references = {product.name: reference(product.pictures[0]) for product in products}
        write_set(options.work / "validation" / name, references, photos)


if __name__ == "__main__":
    main()
