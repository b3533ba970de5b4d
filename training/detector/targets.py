"""Turns a crop's labels into what each grid cell should predict."""

import cv2
import numpy as np

from common.pictures import Array
from common.shelves import Shelf
from detector.network import STRIDE

# Target planes. Each of the first three has a plane of loss weights three further on.
CENTRE, GAP, LINE, CENTRE_WEIGHT, GAP_WEIGHT, LINE_WEIGHT, BOX_WEIGHT = range(7)
BOX = slice(7, 11)
LINE_SPREAD = 6.0


def lines_under(shelf: Shelf) -> Array:
    """Shelf lines of a real photo: the feet of each tier's lowest packs, joined up."""
    lines = []
    for tier in np.unique(shelf.tiers):
        packs = shelf.facings[shelf.tiers == tier]
        middles = (packs[:, :2] + packs[:, 2:]) / 2
        lowest = [
            pack
            for pack, (x, _) in zip(packs, middles, strict=True)
            if pack[3] < 0.99
            and not ((packs[:, 0] < x) & (x < packs[:, 2]) & (middles[:, 1] > pack[3])).any()
        ]
        lowest.sort(key=lambda pack: pack[0])
        lines += [[pack[0], pack[3], pack[2], pack[3]] for pack in lowest]
        for a, b in zip(lowest, lowest[1:], strict=False):
            if 0 < b[0] - a[2] < 1.5 * (a[2] - a[0]) and abs(b[3] - a[3]) < 0.3 * (a[3] - a[1]):
                lines.append([a[2], a[3], b[0], b[3]])
    if shelf.gaps is not None:
        lines += [[gap[0], gap[3], gap[2], gap[3]] for gap in shelf.gaps]
    return np.array(lines, np.float32).reshape(-1, 4)


def build_targets(
    size: tuple[int, int],
    facings: Array,
    gaps: Array | None,
    ignore: Array,
    lines: Array,
    exact: bool,
) -> Array:
    """Labels are in the crop's pixels. `exact` says that they show every shelf line."""
    width, height = size
    xs, ys = (np.arange(STRIDE / 2, side, STRIDE, dtype=np.float32) for side in size)
    planes = np.zeros((11, len(ys), len(xs)), np.float32)
    planes[CENTRE_WEIGHT : LINE_WEIGHT + 1] = 1

    def cells(box: Array) -> tuple[slice, slice]:
        x0, y0, x1, y1 = (max(0, round(float(edge) / STRIDE)) for edge in box)
        return slice(y0, y1), slice(x0, x1)

    for box in ignore:
        planes[CENTRE_WEIGHT : LINE_WEIGHT + 1, *cells(box)] = 0
    if gaps is None:
        planes[GAP_WEIGHT] = 0
    for box in [] if gaps is None else gaps:
        planes[GAP, *cells(box)] = 1
        planes[GAP_WEIGHT, *cells(box)] = 1 if exact else 2
    if not exact:
        planes[LINE_WEIGHT] *= 0.1
        planes[GAP_WEIGHT] *= 0.5

    clipped = facings.clip(0, [width, height] * 2)
    seen = np.prod(clipped[:, 2:] - clipped[:, :2], 1) / np.prod(facings[:, 2:] - facings[:, :2], 1)
    for box in clipped[(seen > 0.25) & (seen < 0.5)]:
        planes[CENTRE_WEIGHT, *cells(box)] = 0
    for box in clipped[seen >= 0.5]:
        planes[CENTRE_WEIGHT : LINE_WEIGHT + 1, *cells(box)] = 1
        across = (xs - (box[0] + box[2]) / 2) / max(box[2] - box[0], 12)
        down = (ys - (box[1] + box[3]) / 2) / max(box[3] - box[1], 12)
        bump = np.exp(-(across[None] ** 2 + down[:, None] ** 2) / (2 * 0.19**2))
        bump /= bump.max()
        owned = (bump > planes[CENTRE]) & (bump > 0.12)
        planes[CENTRE][owned] = bump[owned]
        planes[BOX_WEIGHT][owned] = bump[owned] / np.sqrt(bump[bump > 0.12].sum())
        planes[BOX][:, owned] = box[:, None]
    # A flat top, since no one cell is the centre of a large pack.
    planes[CENTRE] = np.clip((planes[CENTRE] - 0.12) / 0.6, 0, 1)

    drawn = np.full((height // 2, width // 2), 255, np.uint8)
    for x0, y0, x1, y1 in (lines / 2).round().astype(int).tolist():
        cv2.line(drawn, (x0, y0), (x1, y1), 0)
    distance = 2 * cv2.distanceTransform(drawn, cv2.DIST_L2, 3)[2::4, 2::4].clip(0, 50)
    planes[LINE] = np.exp(-0.5 * (distance / LINE_SPREAD) ** 2)
    planes[LINE_WEIGHT] = np.maximum(planes[LINE_WEIGHT], planes[LINE] > 0.2)
    return planes
