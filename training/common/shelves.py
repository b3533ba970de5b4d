"""Labelled shelf photos, real or rendered, and their split by fixture."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from common.pictures import Array

# Whole fixtures, so that no pack or shelf of a validation photo is seen in training.
VALIDATION_FIXTURES = json.loads(
    (Path(__file__).parents[1] / "validation-fixtures.json").read_text()
)


@dataclass
class Shelf:
    """Boxes are rows of left, top, right, bottom, from 0 to 1."""

    file: Path
    facings: Array
    tiers: Array
    ignore: Array
    gaps: Array | None
    """None when nobody looked for gaps."""
    lines: Array | None
    """Both ends of each shelf's front edge. Only rendered shelves have them."""

    @property
    def held_out(self) -> bool:
        return any(self.file.stem in photos for photos in VALIDATION_FIXTURES.values())


def _corners(boxes: list[dict[str, float]]) -> Array:
    rows = [[b["x"], b["y"], b["x"] + b["w"], b["y"] + b["h"]] for b in boxes]
    return np.array(rows, np.float32).reshape(-1, 4)


def read_shelves(labels: Path) -> list[Shelf]:
    return [
        Shelf(
            file=labels.parent / photo["file"],
            facings=_corners(photo["facings"]),
            tiers=np.array([facing["tier"] for facing in photo["facings"]]),
            ignore=_corners(photo["ignore"]),
            gaps=_corners(photo["gaps"]) if "gaps" in photo else None,
            lines=np.array(photo["lines"], np.float32).reshape(-1, 4) if "lines" in photo else None,
        )
        for photo in json.loads(labels.read_text())["photos"]
    ]
