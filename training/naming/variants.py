"""Variants of a pack's artwork: ones that are another product, and ones that are not."""

import cv2
import numpy as np

from common.pictures import Array, Rng, pick, resize
from common.shapes import bottle, can, multipack
from naming.edits import blend, busiest, ink, paste, recolour, region, reprint, write_word
from naming.products import SIDE


def difference(art: Array, other: Array) -> Array:
    """255 where two artworks differ visibly."""
    apart = cv2.transform(cv2.absdiff(art, other), np.array([[0.5, 0.5, 0.5, 0]]))
    return np.asarray(cv2.threshold(apart, 22, 255, cv2.THRESH_BINARY)[1] & art[..., 3])


def edit_range(rng: Rng, art: Array, donors: list[Array]) -> list[Array]:
    edits = ["ink", "ink", "band", "label", "word", "lettering", "picture", "motif"]
    kinds = list(rng.choice(edits, pick(rng, [1, 1, 2, 2, 3]), False))
    band = region(rng, 1, rng.uniform(0.15, 0.45), 0.01)
    label = busiest(rng, art, rng.uniform(0.25, 0.8), rng.uniform(0.07, 0.18))
    picture = busiest(rng, art, rng.uniform(0.22, 0.6), rng.uniform(0.18, 0.4))
    made = []
    for index, donor in enumerate(donors):
        rgb = np.ascontiguousarray(art[..., :3])
        # One sibling keeps its real print half the time.
        edited = index > 0 or rng.random() < 0.5
        if "ink" in kinds and index:
            recolour(rng, rgb)
        if "band" in kinds and index:
            recolour(rng, rgb[band])
        if "picture" in kinds and edited:
            paste(rng, rgb[picture], donor)
        if "motif" in kinds and edited:
            reprint(rng, rgb[picture], donor)
        if "lettering" in kinds and edited:
            reprint(rng, rgb[label], donor)
        if ("label" in kinds or "word" in kinds) and edited:
            rgb[label] = ink(rng) if "label" in kinds else np.median(rgb[label][::4, ::4], (0, 1))
            write_word(rng, rgb[label], (20,) * 3 if rgb[label].mean() > 140 else (245,) * 3)
        made.append(np.dstack([rgb, art[..., 3]]))
    return made


def siblings(rng: Rng, art: Array, donors: list[Array]) -> list[Array]:
    """A product of one range per donor, each visibly unlike the others."""
    while True:
        made = edit_range(rng, art, donors)
        if all(difference(made[i - 1], one).mean() > 2.5 for i, one in enumerate(made)):
            return made


def package(rng: Rng, art: Array) -> Array:
    """The artwork as the label of a bottle or a can, or the wrap of several."""
    shape = pick(rng, [bottle, bottle, bottle, can, multipack])
    width = int(SIDE * (rng.uniform(0.35, 0.6) if shape is bottle else 0.8))
    sprite = resize(shape(rng, art, width, SIDE), SIDE, SIDE)
    sprite[..., 3] = (sprite[..., 3] > 0.42) * 255
    return np.asarray(sprite.clip(0, 255), np.uint8)


def rearrange(rng: Rng, art: Array) -> Array:
    """The parts of the artwork keep their looks, but not their size or place."""
    points = []
    for spread in (0.05, 0.09):
        knots = np.linspace(0, 1, 5)
        moved = np.sort(knots + rng.normal(0, spread, 5) * [0, 1, 1, 1, 0])
        points.append(np.interp(np.linspace(0, 1, SIDE), knots, moved).clip(0, 1) * (SIDE - 1))
    across, down = (one.astype(np.float32) for one in np.meshgrid(*points))
    edited = np.asarray(cv2.remap(art, across, down, cv2.INTER_LINEAR))
    part = busiest(rng, edited, rng.uniform(0.35, 0.75), rng.uniform(0.2, 0.45))
    piece = edited[part][..., :3].copy()
    edited[part][..., :3] = cv2.blur(piece, (31, 31))
    height, width = np.minimum(np.array(piece.shape[:2]) / SIDE * rng.uniform(0.75, 1.2), 0.78)
    area = edited[region(rng, width, height) if rng.random() < 0.4 else part][..., :3]
    blend(area, cv2.resize(piece, area.shape[1::-1]))
    return edited


def redesign(rng: Rng, art: Array, donor: Array) -> Array:
    """The same product in another year. Its colours stay, as shoppers find it by them."""
    kind = rng.random()
    edited = rearrange(rng, art) if kind < 0.75 else art.copy()
    if kind > 0.4:
        rgb = np.ascontiguousarray(edited[..., :3])
        for _ in range(pick(rng, [1, 1, 2])):
            reprint(
                rng, rgb[busiest(rng, rgb, rng.uniform(0.25, 0.6), rng.uniform(0.08, 0.3))], donor
            )
        edited[..., :3] = rgb
    return edited


def promote(rng: Rng, art: Array, donor: Array) -> Array:
    """The same product with an offer flash or a banner near its edge."""
    edited = art.copy()
    banner = rng.random() < 0.45
    width = SIDE if banner else int(SIDE * rng.uniform(0.18, 0.36))
    height = int(SIDE * (rng.uniform(0.08, 0.25) if banner else rng.uniform(0.1, 0.26)))
    left = pick(rng, [0, SIDE - width])
    top = pick(rng, [0, SIDE - height] + ([] if banner else [int(rng.integers(SIDE - height))]))
    area = edited[top : top + height, left : left + width, :3]
    if rng.random() < 0.5:
        paste(rng, area, donor)
    else:
        area[:] = ink(rng)
        write_word(rng, area, pick(rng, [(250,) * 3, (20,) * 3]))
    return edited
