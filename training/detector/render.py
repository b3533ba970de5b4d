"""Renders labelled shelves to a folder, in the format of shelves.json."""

import argparse
import json
from pathlib import Path

import cv2
import numpy as np

from common.art import Art, load_art
from common.pictures import Array, Rng, pick, resize
from detector.bay import Bay
from detector.scenery import not_a_shelf


def _rects(boxes: list[list[float]], width: int, height: int) -> list[dict[str, float]]:
    return [
        {
            "x": b[0] / width,
            "y": b[1] / height,
            "w": (b[2] - b[0]) / width,
            "h": (b[3] - b[1]) / height,
        }
        | ({"tier": b[4]} if len(b) > 4 else {})
        for b in boxes
    ]


def render(rng: Rng, art: Art, width: int, height: int) -> tuple[Array, dict[str, object]]:
    bay = Bay(rng, art, width, height, pitch=rng.uniform(95, 150))
    if rng.random() < 0.06:
        bay.canvas = not_a_shelf(rng, art, width, height)
    else:
        bay.draw()
    if rng.random() < 0.12:
        mirrored = cv2.blur(resize(pick(rng, art.stores), width, height), (9, 9))
        bay.canvas += (mirrored - bay.canvas) * rng.uniform(0.08, 0.3)
    return np.clip(bay.canvas, 0, 255).astype(np.uint8), {
        "facings": _rects(bay.facings, width, height),
        "gaps": _rects(bay.gaps, width, height),
        "ignore": _rects(bay.ignore, width, height),
        "lines": (np.reshape(bay.lines, (-1, 4)) / ([width, height] * 2)).tolist(),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--count", type=int, default=6000)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument(
        "--size", type=int, nargs=2, default=[576, 448], metavar=("WIDTH", "HEIGHT")
    )
    args = parser.parse_args()
    cv2.setNumThreads(1)
    rng, art = np.random.default_rng(args.seed), load_art(args.data)
    args.out.mkdir(parents=True, exist_ok=True)
    photos = []
    for index in range(args.count):
        picture, labels = render(rng, art, *args.size)
        cv2.imwrite(str(args.out / f"{index}.jpg"), picture[..., ::-1])
        photos.append({"file": f"{index}.jpg", **labels})
    (args.out / "shelves.json").write_text(json.dumps({"photos": photos}, default=float))


if __name__ == "__main__":
    main()
