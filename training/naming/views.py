"""Shows a pack's artwork as a catalogue picture or as a box cut from a shelf photo."""

from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np

from common.lighting import degrade
from common.pictures import Array, Rng, pick, smooth_noise
from naming.edits import ink
from naming.products import SIDE

MESH = 32


@dataclass
class View:
    picture: Array
    # For each 8 px cell, the point of the artwork that it shows (-1 to 1), or NaN.
    shows: Array


@cache
def mesh() -> Array:
    steps = (np.arange(MESH, dtype=np.float32) + 0.5) / MESH * 2 - 1
    return np.dstack(np.meshgrid(steps, steps))


def project(rng: Rng, corners: Array, wobble: float) -> Array:
    """The artwork point behind each mesh point, when the artwork's corners land on these."""
    unit = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]], np.float32)
    landed = corners + np.array(
        [[rng.normal(0, wobble), rng.normal(0, wobble)] for _ in range(4)], np.float32
    )
    return np.asarray(cv2.perspectiveTransform(mesh(), cv2.getPerspectiveTransform(landed, unit)))


def rectangle(left: float, top: float, right: float, bottom: float) -> Array:
    return np.array([[left, top], [right, top], [right, bottom], [left, bottom]], np.float32)


def sample(art: Array, points: Array, side: int) -> Array:
    where = cv2.resize((points + 1) * np.float32(SIDE / 2) - np.float32(0.5), (side, side))
    across, down = cv2.split(where)
    return np.asarray(cv2.remap(art, across, down, cv2.INTER_LINEAR))


def lay(backdrop: Array, layer: Array) -> None:
    cv2.copyTo(
        cv2.cvtColor(layer, cv2.COLOR_RGBA2RGB), (layer[..., 3] > 200).view(np.uint8), backdrop
    )


def finish(picture: Array, points: Array, visible: Array) -> View:
    cells = (picture.shape[0] // 8,) * 2
    shows = np.asarray(cv2.resize(points, cells, interpolation=cv2.INTER_AREA))
    shows[visible[4::8, 4::8] < 200] = np.nan
    return View(picture, shows)


def grade(rng: Rng, picture: Array, strength: float) -> Array:
    """Ink, white balance and tone curve: no two pictures of a pack agree on them."""
    saturation = np.exp(rng.normal(-0.08, 0.22) * strength)
    turn = rng.normal(0, 0.035 * strength) * np.array([[0, -1, 1], [1, 0, -1], [-1, 1, 0]])
    warmth, tint = rng.normal(0.02, 0.08) * strength, rng.normal(0, 0.025) * strength
    cast = np.exp([[warmth], [tint], [-warmth]])
    mixed = cv2.transform(picture, cast * (saturation * np.eye(3) + (1 - saturation) / 3 + turn))
    curve = 255 * np.linspace(0, 1, 256) ** np.exp(rng.normal(0.05, 0.22) * strength)
    return np.asarray(cv2.LUT(mixed, curve.astype(np.uint8)))


def pack_shot(rng: Rng, art: Array, donor: Array, side: int) -> View:
    picture = np.full((side, side, 3), 255, np.uint8)
    corners = rectangle(*(sign * (1 - rng.normal(0.02, 0.035)) for sign in (-1, -1, 1, 1)))
    if rng.random() < 0.4:
        # Makers like a three-quarter view, which shows a side and the top as well.
        depth, lid, slope = rng.uniform(0.15, 0.8), rng.uniform(0.03, 0.4), rng.uniform(0, 0.25)
        corners = np.array(
            [[-1 + depth, -1 + lid + slope / 2], [1, -1 + lid], [1, 1 - slope], [-1 + depth, 1]]
        )
        flank = np.array([[-1, -1 + lid / 2], corners[0], corners[3], [-1, 1 - lid]])
        top = np.array([flank[0], [1 - depth, -1], corners[1], corners[0]])
        faces = np.array([corners, flank, top], np.float32)
        if rng.random() < 0.5:
            faces = (faces * np.array([-1, 1], np.float32))[:, [1, 0, 3, 2]]
        corners = faces[0]
        for face in faces[1:]:
            points = np.clip(project(rng, face, 0), -3, 3)
            lay(picture, sample(pick(rng, [art, art, art[::-1].copy(), donor]), points, side))
        picture = np.where(
            picture == 255, picture, cv2.convertScaleAbs(picture, alpha=rng.uniform(0.7, 1))
        )
    points = project(rng, corners, 0.025)
    if rng.random() < 0.3:
        # A rendered pack shot seldom has the real pack's proportions.
        points += np.clip(1 - points**2, 0, 1) * rng.normal(0, 0.13, 2).astype(np.float32)
    front = sample(art, points, side)
    lay(picture, front)
    picture = grade(rng, picture, 0.5)
    if rng.random() < 0.25:
        picture = soften(rng, picture, 0.4)
    return finish(picture, points, front[..., 3])


def soften(rng: Rng, picture: Array, least: float) -> Array:
    side = picture.shape[0]
    scale = rng.uniform(least, 1)
    small = tuple(max(20, min(side, int(side * scale * rng.uniform(0.7, 1.3)))) for _ in range(2))
    blurred = cv2.blur(picture, (side // small[0], side // small[1]))
    return np.asarray(
        cv2.resize(cv2.resize(blurred, small), (side, side), interpolation=cv2.INTER_CUBIC)
    )


def pose(rng: Rng) -> Array:
    edges = [1 + rng.normal(0, 0.07) for _ in range(4)]
    if rng.random() < 0.35:
        # Part of the pack is out of the box: behind a neighbour, a rail or the photo's edge.
        edges[pick(rng, [0, 0, 1, 2, 2, 3, 3])] += rng.uniform(0.2, 1.4)
    if rng.random() < 0.15:
        edges[pick(rng, [0, 1, 1, 2])] -= rng.uniform(0.1, 0.5)
    if rng.random() < 0.08:
        # The box takes in part of a neighbour, or the pack's own side.
        edges[pick(rng, [0, 2])] -= rng.uniform(0.3, 0.7)
    if rng.random() < 0.15:
        edges = [edge + rng.uniform(0, 0.4) for edge in edges]
    edges = [max(edge, 0.25) for edge in edges]
    shear = np.array([[1, rng.normal(0, 0.06)], [rng.normal(0, 0.07), 1]], np.float32)
    points = project(rng, rectangle(-edges[0], -edges[1], edges[2], edges[3]) @ shear, 0.06)
    form = rng.random()
    if form < 0.25:
        across = np.clip(1 - points[..., 0] ** 2, 0, 1)
        points[..., 0] += across * np.clip(rng.normal(0, 0.25), -0.45, 0.45)
        points[..., 1] += across * rng.normal(0, 0.07)
    elif form < 0.6:
        folds = pick(rng, [3, 4, 5, 6])
        points += np.dstack([smooth_noise(rng, MESH, MESH, folds) for _ in range(2)]) * rng.uniform(
            0.02, 0.085
        )
    return points


def creases(rng: Rng, side: int) -> Array:
    """The thin bright lines that film and foil throw back."""
    folds = smooth_noise(rng, side, side, int(rng.integers(4, 12)))
    where = np.clip(smooth_noise(rng, side, side, 5), 0, 1)
    return np.asarray(np.maximum(1 - np.abs(folds) * 6, 0) * where * rng.uniform(30, 170))


def shelf_light(rng: Rng, picture: Array) -> Array:
    side = picture.shape[0]
    shade = smooth_noise(rng, MESH, MESH, pick(rng, [2, 3, 5, 7])) * rng.uniform(
        0.03, 0.22
    ) + mesh()[..., 1] * rng.normal(0.05, 0.2)
    if rng.random() < 0.2:
        # The shelf above shades the top of a pack, and a neighbour one side.
        edge = pick(rng, [-mesh()[..., 1]] * 3 + [mesh()[..., 0], -mesh()[..., 0]])
        shade -= rng.uniform(0.4, 1.3) / (1 + np.exp((rng.uniform(-0.3, 0.7) - edge) * 6))
    gain = np.exp(
        shade + (rng.uniform(-1.2, -0.6) if rng.random() < 0.12 else rng.uniform(-0.65, 0.2))
    )
    veil = np.full_like(gain, rng.uniform(0, 0.35) if rng.random() < 0.3 else 0)
    if rng.random() < 0.4:
        glint = smooth_noise(rng, MESH, MESH, pick(rng, [2, 3, 6, 12])) - rng.uniform(0.5, 1.5)
        veil = np.minimum(veil + np.maximum(glint, 0) * rng.uniform(0.3, 1), 0.88)
    if rng.random() < 0.08:
        lamp = np.exp(-(((mesh()[..., 1] - rng.uniform(-1, 1)) / rng.uniform(0.08, 0.3)) ** 2))
        veil = np.maximum(veil, np.minimum(lamp * 1.3, 1))
    gain, veil = (
        cv2.cvtColor(cv2.resize(f, (side, side)), cv2.COLOR_GRAY2RGB)
        for f in (gain * (1 - veil), veil * 255)
    )
    if rng.random() < 0.2:
        veil = veil + creases(rng, side)[..., None]
    return degrade(rng, cv2.convertScaleAbs(grade(rng, picture, 1) * gain + veil))


def shelf_crop(rng: Rng, art: Array, donor: Array, side: int) -> View:
    points = pose(rng)
    around = sample(pick(rng, [art, donor]), (points + 1) % 2 - 1, side)
    picture = np.asarray(
        cv2.convertScaleAbs(cv2.cvtColor(around, cv2.COLOR_RGBA2RGB), alpha=rng.uniform(0.1, 0.9))
    )
    front = sample(art, points, side)
    lay(picture, front)
    visible = front[..., 3].copy()
    if rng.random() < 0.25:
        top = int(side * rng.uniform(0.68, 0.93))
        rail = slice(top, pick(rng, [side, side, top + side // 20]))
        picture[rail], visible[rail] = pick(rng, [ink(rng), (225,) * 3, (60,) * 3]), 0
    if rng.random() < 0.12:
        across, down = pick(rng, [-1, 1]) * rng.uniform(1.25, 1.8), rng.uniform(-0.8, 0.1)
        intruder = sample(donor, mesh() + np.array([across, down], np.float32), side)
        lay(picture, intruder)
        visible[intruder[..., 3] > 200] = 0
    if rng.random() < 0.45:
        picture = soften(rng, picture, 0.25)
    return finish(shelf_light(rng, picture), points, visible)


def stray(rng: Rng, art: Array, side: int) -> Array:
    """A box with nothing to go by: bare shelf, a shadow or a smear of colour."""
    across, down = (pick(rng, [1, 1, 2, 3, 4]) for _ in range(2))
    left, top = rng.integers(SIDE // 2, size=2)
    piece = art[top : top + rng.integers(2, SIDE), left : left + rng.integers(2, SIDE), :3]
    colours = cv2.resize(piece, (across, down), interpolation=cv2.INTER_AREA)
    edges = pick(rng, [cv2.INTER_CUBIC, cv2.INTER_CUBIC, cv2.INTER_NEAREST])
    picture = np.asarray(cv2.resize(colours, (side, side), interpolation=edges))
    return shelf_light(rng, picture) if rng.random() < 0.6 else picture


def store_photo(rng: Rng, art: Array, side: int) -> View:
    """A real store picture has its own faults already, so it is only reframed and regraded."""
    edges = np.array([-1, -1, 1, 1]) * (1 + np.abs(rng.normal(0, 0.14, 4)))
    points = project(rng, rectangle(*edges), 0.05).clip(-0.99, 0.99)
    front = sample(art, points, side)
    picture = np.asarray(cv2.cvtColor(front, cv2.COLOR_RGBA2RGB))
    picture = shelf_light(rng, picture) if rng.random() < 0.4 else grade(rng, picture, 0.7)
    return finish(picture, points, front[..., 3])
