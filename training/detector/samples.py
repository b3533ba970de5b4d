"""Cuts randomly framed, tilted and lit crops from labelled shelves."""

from functools import cache
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np

from common.lighting import degrade, relight
from common.pictures import Array, Rng, log_uniform, pick, read_picture, resize
from common.shelves import Shelf
from detector.targets import build_targets, lines_under

# The root of a typical facing's area in pixels, which the engine scales photos to.
FACING_SIZE = 52


@cache
def _pyramid(file: Path) -> list[Array]:
    photo = read_picture(file)
    return [resize(photo, photo.shape[1] * 0.7**i, photo.shape[0] * 0.7**i) for i in range(7)]


def _move(points: Array, view: Array) -> Array:
    moved = np.concatenate([points, np.ones((*points.shape[:-1], 1))], -1) @ view.T
    return np.asarray(moved[..., :2] / np.maximum(moved[..., 2:], 0.05))


def _move_boxes(boxes: Array, view: Array) -> Array:
    """Bounds points near the corners, as packs are rounder than their boxes."""
    ring = np.array(
        [[0, 0.2], [0, 0.8], [1, 0.2], [1, 0.8], [0.2, 0], [0.8, 0], [0.2, 1], [0.8, 1]]
    )
    points = _move(boxes[:, None, :2] + ring * (boxes[:, None, 2:] - boxes[:, None, :2]), view)
    return np.concatenate([points.min(1), points.max(1) + 1e-3], 1)


def _sliced(boxes: Array) -> Array:
    """Cuts boxes into upright slices, so that a long one can follow a tilted shelf."""
    slices = [
        [left, y0, right, y1]
        for x0, y0, x1, y1 in boxes
        for left, right in pairwise(np.linspace(x0, x1, 2 + int(abs(x1 - x0) * 8)))
    ]
    return np.reshape(slices, (-1, 4))


def _frame(
    rng: Rng, shelf: Shelf, source: Array, size: tuple[int, int]
) -> tuple[Array, float, float]:
    """Picks a crop's centre, its scale and how far it may tilt. A wide crop frames one tier."""
    boxes = shelf.facings * np.tile(source, 2)
    if not len(boxes):
        return source * rng.uniform(0.3, 0.7, 2), log_uniform(rng, 300, 800) / source.max(), 1
    index = rng.integers(len(boxes))
    anchor = boxes[index]
    if shelf.gaps is not None and len(shelf.gaps) and shelf.lines is None and rng.random() < 0.3:
        anchor = pick(rng, list(shelf.gaps)) * np.tile(source, 2)
    centre = (anchor[:2] + anchor[2:]) / 2
    is_strip = size[0] > 2 * size[1]
    if is_strip:
        row = boxes[shelf.tiers == shelf.tiers[index]]
        row = row[np.argsort(np.abs(row[:, 0] - anchor[0]))[:8]]
        top, foot = row[:, 1].min(), row[:, 3].max()
        scale = size[1] / ((foot - top) * rng.uniform(0.97, 1.3))
        centre[1] = (top + foot) / 2 + (foot - top) * rng.uniform(-0.06, 0.04)
    else:
        # Weighting by size keeps a few stacks of small packs from setting the scale.
        sizes = np.sort(np.sqrt(np.prod(boxes[:, 2:] - boxes[:, :2], 1)))
        typical = sizes[np.searchsorted(sizes.cumsum(), sizes.sum() / 2)]
        spread = 0.5 if rng.random() < 0.2 else 0.2
        scale = FACING_SIZE * np.exp(np.clip(rng.normal(-0.05, spread), -1, 0.8)) / typical
        centre += rng.uniform(-0.5, 0.5, 2) * size / scale
    reach = np.minimum(np.array(size) / scale, source) / 2
    return centre.clip(reach, source - reach), float(scale), 0.15 if is_strip else 1


def sample(rng: Rng, shelf: Shelf, size: tuple[int, int]) -> tuple[Array, Array]:
    """A crop of `size` and its target planes."""
    is_rendered = shelf.lines is not None
    levels = [read_picture(shelf.file)] if is_rendered else _pyramid(shelf.file)
    source = np.array(levels[0].shape[1::-1], float)
    centre, scale, tilt = _frame(rng, shelf, source, size)
    tilt *= (1 if is_rendered else 0.6) * (1 if rng.random() < 0.6 else 0.2)
    angle, stretch = rng.normal(0, 0.08 * tilt), np.exp(rng.normal(0, 0.1))
    cos, sin, mirror = np.cos(angle), np.sin(angle), -1 if rng.random() < 0.4 else 1
    lean = rng.normal(0, 0.0006 * tilt, 2)
    view = (
        np.array([[1, 0, size[0] / 2], [0, 1, size[1] / 2], [0, 0, 1]])
        @ np.array([[cos, rng.normal(0, 0.07 * tilt) - sin, 0], [sin, cos, 0], [*lean, 1]])
        @ np.diag([mirror * scale * stretch, scale, 1])
        @ np.array([[source[0], 0, -centre[0]], [0, source[1], -centre[1]], [0, 0, 1]])
    )
    level = levels[int(np.clip(np.log(scale) / np.log(0.7), 0, len(levels) - 1))]
    if level.shape[1] > 1.6 * scale * source[0]:
        level = resize(level, *(1.2 * scale * source))
    w, h = level.shape[1::-1]
    from_pixels = np.array([[1 / w, 0, 0.5 / w], [0, 1 / h, 0.5 / h], [0, 0, 1]])
    to_pixels = np.array([[1, 0, -0.5], [0, 1, -0.5], [0, 0, 1]])
    border = [rng.uniform(0, 200)] * 3
    crop = cv2.warpPerspective(level, to_pixels @ view @ from_pixels, size, borderValue=border)
    if rng.random() < 0.35:
        crop = np.ascontiguousarray(crop[..., rng.permutation(3)])

    inside = shelf.facings.clip(0, 1)
    seen = np.prod(inside[:, 2:] - inside[:, :2], 1) / np.prod(
        shelf.facings[:, 2:] - shelf.facings[:, :2], 1
    )
    lines = lines_under(shelf) if shelf.lines is None else shelf.lines
    targets = build_targets(
        size,
        facings=_move_boxes(inside[seen >= 0.5], view),
        gaps=None if shelf.gaps is None else _move_boxes(_sliced(shelf.gaps.clip(0, 1)), view),
        ignore=_move_boxes(np.vstack([shelf.ignore, inside[(seen > 0.25) & (seen < 0.5)]]), view),
        lines=_move(lines[lines[:, 1] < 1].reshape(-1, 2, 2), view).reshape(-1, 4),
        exact=is_rendered,
    )
    return degrade(rng, relight(rng, crop)), targets
