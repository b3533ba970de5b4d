"""Invents product ranges for rendered shelves."""

from dataclasses import dataclass

import cv2
import numpy as np

from common import shapes
from common.art import Art
from common.pictures import Array, Rng, log_uniform, pick, resize

# Share of ranges, and the limits of width over height.
KINDS = {
    "box": (0.19, 0.3, 1.5),
    "flat": (0.07, 1.5, 4.5),
    "roll": (0.04, 2.0, 5.0),
    "can": (0.1, 0.25, 1.2),
    "bottle": (0.11, 0.22, 0.7),
    "multipack": (0.08, 0.55, 1.5),
    "bag": (0.18, 0.4, 1.1),
    "cutout": (0.16, 0, 0),
    "photo": (0.07, 0, 0),
}
SHAPERS = {
    "roll": shapes.roll,
    "can": shapes.can,
    "bottle": shapes.bottle,
    "multipack": shapes.multipack,
}


@dataclass
class Product:
    kind: str
    sprite: Array

    def sibling(self, rng: Rng) -> "Product":
        """Another flavour: the same pack, wholly or partly in other colours."""
        sprite = self.sprite.copy()
        start = int(len(sprite) * rng.uniform(0.3, 0.7)) if rng.random() < 0.5 else 0
        sprite[start:, :, :3] = sprite[start:, :, rng.permutation(3)]
        return Product(self.kind, sprite)

    def one_pack(self, rng: Rng, untidiness: float) -> Array:
        """One pack as it stands: a little turned, leaning or crumpled."""
        is_bag = self.kind == "bag"
        sprite = shapes.crumple(rng, self.sprite) if is_bag else self.sprite
        if is_bag and rng.random() < 0.4:
            sprite = resize(sprite, *(sprite.shape[1::-1] * rng.uniform([0.75, 0.82], 1.05)))
        height, width = sprite.shape[:2]
        if self.kind in ("can", "bottle") and rng.random() < 0.3 * untidiness:
            sprite = np.ascontiguousarray(sprite[:, ::-1])
        if rng.random() > untidiness and not is_bag:
            return sprite
        lean = rng.normal(0, 5 if is_bag else 1.2)
        turn = cv2.getRotationMatrix2D((width / 2, height / 2), lean, rng.uniform(0.93, 1.03))
        turn[:, 2] += 8
        sprite = cv2.warpAffine(sprite, turn, (width + 16, height + 16))
        x, y, w, h = cv2.boundingRect((sprite[..., 3] > 0.3).astype(np.uint8))
        return sprite[y : y + h, x : x + w]


def pick_kind(rng: Rng) -> str:
    return str(rng.choice(list(KINDS), p=[share for share, _, _ in KINDS.values()]))


def invent_product(rng: Rng, art: Art, kind: str, height: int) -> Product:
    if kind in ("cutout", "photo"):
        source = pick(rng, art.cutouts if kind == "cutout" else art.facings)
        aspect = np.clip(source.shape[1] / source.shape[0] * rng.uniform(0.85, 1.15), 0.22, 4)
        height = max(12, int(height / max(1, aspect / 1.2)))
        sprite = resize(source, max(9, height * aspect), height).astype(np.float32)
        if sprite.shape[2] == 3:
            return Product(kind, shapes.opaque(sprite))
        sprite[..., 3] /= 255
        return Product(kind, sprite)

    aspect = log_uniform(rng, *KINDS[kind][1:])
    height = max(12, int(height / max(1, aspect / 1.2)))
    candidates = [pick(rng, art.fronts) for _ in range(3)]
    front = min(candidates, key=lambda f: abs(np.log(f.shape[1] / f.shape[0] / aspect)))
    trim_y, trim_x = (int(side * rng.uniform(0.04, 0.2)) for side in front.shape[:2])
    front = front[trim_y : front.shape[0] - trim_y, trim_x : front.shape[1] - trim_x]
    front = np.clip((front - 110.0) * rng.uniform(1, 1.4) + rng.uniform(105, 145), 0, 255)
    if rng.random() < 0.35:
        # Most branded packs have one ground colour around their print.
        ys, xs = np.ogrid[-1 : 1 : front.shape[0] * 1j, -1 : 1 : front.shape[1] * 1j]
        ground = np.clip((xs**4 + ys**4 - rng.uniform(0.15, 0.7)) * 4, 0, 1)[..., None]
        front += (shapes.pack_colour(rng, front) - front) * ground
    if kind == "box" and rng.random() < 0.2:
        # A second panel of other art, so that a change of design alone does not split a pack.
        axis, other = int(rng.random() < 0.3), resize(pick(rng, art.fronts), *front.shape[1::-1])
        band = int(front.shape[axis] * rng.uniform(0.25, 0.5))
        front.swapaxes(0, axis)[:band] = other.swapaxes(0, axis)[band : 2 * band]
    shaper = SHAPERS.get(kind, shapes.box)
    return Product(
        kind, shaper(rng, front.astype(np.float32), max(9, int(height * aspect)), height)
    )
