"""The pictures that shelves are rendered from."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from common.pictures import Array, read_picture
from common.shelves import read_shelves

ART_SIZE = 160


@dataclass
class Art:
    fronts: list[Array]
    """Pack fronts, some with a little background."""
    cutouts: list[Array]
    """Whole packs with alpha."""
    facings: list[Array]
    """Facings cut from the labelled training photos."""
    tags: list[Array]
    stores: list[Array]
    """Store photos, for reflections."""


def cut_from_white(picture: Array) -> Array | None:
    """The pack of a studio shot as RGBA, or None when the picture is not one."""
    ink = picture.min(axis=2) < 243
    if ink[[0, 0, -1, -1], [0, -1, 0, -1]].any() or not ink.any():
        return None
    # Filling each row between its outermost ink keeps the white parts of the pack.
    filled = np.maximum.accumulate(ink, 1) & np.maximum.accumulate(ink[:, ::-1], 1)[:, ::-1]
    alpha = cv2.erode(filled.astype(np.uint8) * 255, np.ones((3, 3), np.uint8))
    x, y, w, h = cv2.boundingRect(alpha)
    cutout = np.dstack([picture, alpha])[y : y + h, x : x + w]
    return cutout if min(w, h) > 20 and cutout[..., 3].mean() > 160 else None


def load_art(data: Path) -> Art:
    def folder(name: str, longest: int = ART_SIZE) -> list[Array]:
        return [read_picture(file, longest) for file in sorted((data / name).glob("*.webp"))]

    cutouts = [picture for picture in folder("cutouts") if picture.shape[2] == 4]
    art = Art([], cutouts, [], folder("price-tags"), [])
    for picture in folder("packs"):
        cutout = cut_from_white(picture[..., :3])
        art.fronts.append((picture if cutout is None else cutout)[..., :3])
        if cutout is not None:
            art.cutouts.append(cutout)
    for shelf in read_shelves(data / "shelves.json"):
        if shelf.held_out:
            continue
        photo = read_picture(shelf.file, 1000)
        art.stores.append(photo[::4, ::4])
        for x0, y0, x1, y1 in (shelf.facings.clip(0, 1) * (photo.shape[1::-1] * 2)).astype(int):
            if min(x1 - x0, y1 - y0) > 24:
                art.facings.append(photo[y0:y1, x0:x1].copy())
    return art
