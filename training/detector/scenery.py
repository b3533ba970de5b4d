"""Everything on a rendered shelf that is not a product."""

import cv2
import numpy as np

from common import shapes
from common.art import Art
from common.pictures import Array, Rng, log_uniform, paste, pick, resize, smooth_noise


def fixture_colour(rng: Rng) -> Array:
    if rng.random() < 0.15:
        return rng.uniform(10, 220, 3)
    level = pick(rng, [rng.uniform(10, 60), rng.uniform(60, 170), rng.uniform(170, 245)])
    return np.asarray(level * (1 + rng.normal(0, 0.03, 3) + np.array([0.02, 0, -0.04])))


def panel(rng: Rng, width: int, height: int) -> Array:
    """A back wall or floor: plain, pegboard, slats, wire or tiles."""
    colour = fixture_colour(rng)
    wall: Array = (colour * (1 + 0.1 * smooth_noise(rng, width, height, 5))[..., None]).astype(
        np.float32
    )
    pattern, step = rng.random(), int(log_uniform(rng, 5, 40))
    ink = colour * rng.uniform(0.2, 0.7) if colour.mean() > 70 else colour + rng.uniform(10, 90)
    if pattern < 0.3:
        wall[:: step // 3 + 4, :: step // 3 + 4] = ink
        wall = cv2.erode(wall, np.ones((2, 2), np.uint8))
    elif pattern < 0.5:
        wall[::step] = ink
        if pattern < 0.42:
            wall[:, :: int(step * rng.uniform(0.5, 2))] = ink
    if rng.random() < 0.4:
        upright = int(rng.integers(width))
        wall[:, upright : upright + 5] *= 0.6
    return wall


def sign(rng: Rng, art: Art, width: int, height: int, with_packs: bool = False) -> Array:
    """A price card or a poster, whose pictured packs are not facings."""
    paper = pick(
        rng, [[245, 245, 240], [245, 220, 40], [215, 35, 35], list(rng.uniform(0, 255, 3))]
    )
    card = np.full((height, width, 3), paper, np.uint8)
    for row in range(int(rng.integers(2, 5))):
        text = "".join(rng.choice(list("0123456789$%xSALEOFR "), int(rng.integers(3, 9))))
        ink = pick(rng, [(20, 20, 20), (200, 20, 30), (250, 250, 250)])
        origin = (int(width * rng.uniform(0, 0.3)), int(height * (0.3 + 0.22 * row)))
        scale = min(width, height) / rng.uniform(70, 170)
        cv2.putText(card, text, origin, int(rng.integers(4)), scale, ink, int(rng.integers(1, 3)))
    sprite = shapes.opaque(card)
    if with_packs:
        size = min(width, height) * rng.uniform(0.35, 0.7)
        x, y = width * rng.uniform(0.05, 0.4), (height - size) * rng.random()
        for _ in range(int(rng.integers(1, 4))):
            cutout = pick(rng, art.cutouts)
            pack = resize(cutout, size * cutout.shape[1] / cutout.shape[0], size).astype(np.float32)
            pack[..., 3] /= 255
            paste(sprite[..., :3], pack, x, y)
            x += pack.shape[1] * 0.8
    return sprite


def draw_rail(rng: Rng, art: Art, canvas: Array, top: int, height: int, colour: Array) -> None:
    """A shelf's front edge with its price tags."""
    rail = canvas[max(top, 0) : max(top + height, 0)]
    rail[:] = colour * np.linspace(1.1, rng.uniform(0.7, 1.05), len(rail))[:, None, None]
    rail[:1] = colour * rng.uniform(0.5, 1.2) + rng.uniform(0, 50)
    x, spacing = rng.uniform(-20, 60), log_uniform(rng, 20, 250)
    while x < canvas.shape[1]:
        tall = max(5, int(height * rng.uniform(0.8, 1.15)))
        wide = int(tall * rng.uniform(1.5, 3))
        is_photo = rng.random() < 0.5
        tag = shapes.opaque(resize(pick(rng, art.tags), wide, tall)) if is_photo else None
        paste(canvas, sign(rng, art, wide, tall) if tag is None else tag, x, top + 1)
        x += wide + spacing * rng.uniform(0.2, 1.2)


def draw_guard(canvas: Array, base: int, height: int, step: int, colour: Array) -> None:
    """A wire fence in front of the packs."""
    top = max(base - height, 0)
    canvas[top : top + 1] = colour
    canvas[top : max(base, 0), ::step] = colour


def not_a_shelf(rng: Rng, art: Art, width: int, height: int) -> Array:
    """Walls, floors, pages, signs, blobs and blurred close-ups."""
    canvas = panel(rng, width, height)
    if rng.random() < 0.5:
        front = pick(rng, art.fronts)
        y, x = (int(rng.integers(side * 3 // 4)) for side in front.shape[:2])
        patch = front[y : y + len(front) // 4, x : x + front.shape[1] // 4]
        canvas = resize(patch, width, height).astype(np.float32)
    elif rng.random() < 0.5:
        page, size = (
            np.full((height, width, 3), rng.uniform(170, 255), np.uint8),
            log_uniform(rng, 0.4, 2.5),
        )
        for y in range(0, height, int(size * rng.uniform(28, 45))):
            text = "".join(rng.choice(list("aeioustnrlmdhgpEST0123      "), 90))
            cv2.putText(page, text, (10, y), 0, size, (30, 30, 30), int(size) + 1)
        return page.astype(np.float32)
    for _ in range(int(rng.integers(0, 14))):
        x, y = int(rng.integers(width)), int(rng.integers(height))
        w, h = (int(log_uniform(rng, 10, 220)) for _ in range(2))
        colour, shape = rng.uniform(0, 255, 3).tolist(), rng.random()
        if shape < 0.25:
            paste(canvas, sign(rng, art, w + 20, h + 20), x, y)
        elif shape < 0.55:
            cv2.ellipse(canvas, (x, y), (w // 2, h // 2), rng.uniform(0, 180), 0, 360, colour, -1)
        elif shape < 0.8:
            cv2.rectangle(canvas, (x, y), (x + w, y + h), colour, -1)
        else:
            cv2.line(canvas, (x, y), (int(rng.integers(width)), h), colour, w // 20 + 1)
    for cells in (12, 50, 150):
        canvas *= (
            1 + log_uniform(rng, 0.005, 0.2) * smooth_noise(rng, width, height, cells)[..., None]
        )
    return canvas
