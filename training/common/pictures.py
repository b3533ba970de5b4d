"""Picture types and small helpers. Colour pictures are RGB or RGBA, 0-255."""

from pathlib import Path
from typing import Any, TypeVar

import cv2
import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
Rng = np.random.Generator
T = TypeVar("T")


def read_picture(file: Path, longest: int | None = None) -> Array:
    """Reads a picture with its alpha, if any, shrunk to `longest` pixels."""
    picture = cv2.imread(str(file), cv2.IMREAD_UNCHANGED)
    if picture is None:
        raise ValueError(f"{file} is not a picture")
    has_alpha = picture.ndim == 3 and picture.shape[2] == 4
    picture = cv2.cvtColor(picture, cv2.COLOR_BGRA2RGBA if has_alpha else cv2.COLOR_BGR2RGB)
    scale = min(1.0, longest / max(picture.shape)) if longest else 1.0
    return resize(picture, picture.shape[1] * scale, picture.shape[0] * scale)


def resize(picture: Array, width: float, height: float) -> Array:
    size = (max(2, round(width)), max(2, round(height)))
    method = cv2.INTER_AREA if size[0] < 0.7 * picture.shape[1] else cv2.INTER_LINEAR
    return cv2.resize(picture, size, interpolation=method)


def smooth_noise(rng: Rng, width: int, height: int, cells: int) -> Array:
    """A smooth random field of about unit spread, with `cells` bumps each way."""
    coarse = rng.standard_normal((cells, cells), dtype=np.float32)
    return cv2.resize(coarse, (width, height), interpolation=cv2.INTER_CUBIC)


def log_uniform(rng: Rng, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def pick(rng: Rng, choices: list[T]) -> T:
    return choices[rng.integers(len(choices))]


def paste(canvas: Array, sprite: Array, left: float, top: float, gain: float = 1.0) -> None:
    """Draws a float RGBA sprite (alpha 0-1) on a float canvas, `gain` times as bright."""
    x, y = round(left), round(top)
    x0, y0 = max(x, 0), max(y, 0)
    x1, y1 = min(x + sprite.shape[1], canvas.shape[1]), min(y + sprite.shape[0], canvas.shape[0])
    if x1 > x0 and y1 > y0:
        part, under = sprite[y0 - y : y1 - y, x0 - x : x1 - x], canvas[y0:y1, x0:x1]
        under += (part[..., :3] * gain - under) * part[..., 3:]
