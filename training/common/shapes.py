"""Shapes flat pack art into boxes, cans, bottles and bags: float RGBA sprites, alpha 0-1."""

import cv2
import numpy as np

from common.pictures import Array, Rng, log_uniform, resize, smooth_noise


def opaque(picture: Array) -> Array:
    return np.dstack([picture[..., :3], np.ones(picture.shape[:2])]).astype(np.float32)


def pack_colour(rng: Rng, art: Array) -> Array:
    """White, black, a colour of the art or any colour, as plastics and caps are."""
    choice = rng.random()
    if choice < 0.3:
        return np.full(3, rng.uniform(200, 250) if choice < 0.2 else rng.uniform(10, 45))
    if choice < 0.75:
        return np.array(art[rng.integers(art.shape[0]), rng.integers(art.shape[1]), :3])
    return rng.uniform(0, 255, 3)


def _turned(rng: Rng, sprite: Array, profile: Array) -> Array:
    """Cuts a sprite to a half-width per row and shades it as a round body."""
    width = sprite.shape[1]
    across = np.linspace(-1, 1, width)[None] / np.maximum(profile[:, None], 0.05)
    sprite[..., 3] *= np.clip((1 - np.abs(across)) * profile[:, None] * width / 2 + 1, 0, 1)
    sprite[..., :3] *= (1 - rng.uniform(0.1, 0.6) * np.minimum(across**2, 1) ** 1.5)[..., None]
    shine = rng.uniform(0, 0.6) * np.exp(-(((across - rng.uniform(-0.6, 0.6)) / 0.12) ** 2))
    sprite[..., :3] += (255 - sprite[..., :3]) * shine[..., None]
    return sprite


def box(rng: Rng, art: Array, width: int, height: int) -> Array:
    sprite = opaque(resize(art, width, height))
    if rng.random() < 0.25:
        sprite[: max(1, int(height * rng.uniform(0.05, 0.25))), :, :3] = pack_colour(rng, art)
    edge = rng.uniform(0.55, 1)
    sprite[:, [0, -1], :3] *= edge
    sprite[[0, -1], :, :3] *= edge
    return sprite


def can(rng: Rng, art: Array, width: int, height: int) -> Array:
    """A can, jar or tub."""
    sprite = opaque(resize(art, width, height))
    lid = rng.uniform(0.03, 0.07) if rng.random() < 0.5 else rng.uniform(0.1, 0.28)
    sprite[: int(height * lid) + 1, :, :3] = pack_colour(rng, art) if lid > 0.08 else 185
    neck, foot = rng.uniform(0.8, 1), rng.uniform(0.75, 1) if rng.random() < 0.3 else 1
    stops = [0, 0.02, lid, lid + 0.05, 0.96, 1]
    widths = [neck * 0.8, neck, neck, 1, foot, foot * 0.8]
    return _turned(rng, sprite, np.interp(np.linspace(0, 1, height), stops, widths))


def bottle(rng: Rng, art: Array, width: int, height: int) -> Array:
    """A bottle or, when wide, a jug with a handle."""
    sprite: Array = np.ones((height, width, 4), np.float32)
    ribs = smooth_noise(rng, width, height, 7)[..., None] * rng.uniform(0, 0.15)
    sprite[..., :3] = pack_colour(rng, art) * (1 + ribs)
    if rng.random() < 0.2:
        sprite[..., 3] = rng.uniform(0.45, 0.8)
    cap, shoulder = rng.uniform(0.05, 0.16), rng.uniform(0.24, 0.55)
    top = int(height * (shoulder + rng.uniform(-0.1, 0.1)))
    end = min(height, top + max(2, int(height * rng.uniform(0.25, 0.65))))
    inset = int(width * rng.uniform(0.05, 0.2)) if rng.random() < 0.4 else 0
    sprite[top:end, inset : width - inset] = opaque(resize(art, width - 2 * inset, end - top))
    sprite[: int(height * cap) + 1] = [*pack_colour(rng, art), 1]
    neck, waist = rng.uniform(0.28, 0.55), rng.uniform(0.85, 1)
    stops = [0, cap, rng.uniform(cap, shoulder * 0.7), shoulder, 0.68, 0.85, 0.96, 1]
    profile = np.interp(np.linspace(0, 1, height), stops, [neck] * 3 + [0.97, waist, 1, 1, 0.8])
    sprite = _turned(rng, sprite, cv2.blur(profile[:, None], (1, height // 14 + 1))[:, 0])
    if width > 0.42 * height and rng.random() < 0.6:
        hole = (int(width * 0.74), int(height * rng.uniform(0.35, 0.48)))
        axes = (int(width * rng.uniform(0.06, 0.11)), int(height * rng.uniform(0.1, 0.17)))
        cv2.ellipse(sprite, hole, axes, -12, 0, 360, (20, 20, 20, 0.4), -1)
        lean = rng.uniform(0, 0.22) * width * np.maximum(0, 1 - np.arange(height) / height / 0.6)
        xs, ys = np.meshgrid(np.arange(width), np.arange(height))
        source = np.dstack([xs + lean[:, None], ys]).astype(np.float32)
        sprite = cv2.remap(sprite, source[..., 0], source[..., 1], cv2.INTER_LINEAR)
    return sprite


def roll(rng: Rng, art: Array, width: int, height: int) -> Array:
    """A roll of biscuits or a soft pack, lying on its side."""
    upright = opaque(resize(art, width, height)).swapaxes(0, 1).copy()
    end = rng.uniform(0.6, 0.95)
    profile = np.interp(np.linspace(0, 1, width), [0, 0.06, 0.94, 1], [end, 1, 1, end])
    return _turned(rng, upright, profile).swapaxes(0, 1).copy()


def multipack(rng: Rng, art: Array, width: int, height: int) -> Array:
    """Cans or bottles in one printed wrap, which is one facing."""
    count = int(np.clip(round(width / height / rng.uniform(0.28, 0.45)), 2, 4))
    is_cans, unit_width = rng.random() < 0.65, max(4, width // count)
    unit = (can if is_cans else bottle)(rng, art, unit_width, height)
    sprite = resize(np.hstack([unit] * count), width, height)
    top = int(height * (rng.uniform(0.02, 0.15) if is_cans else rng.uniform(0.2, 0.45)))
    end = int(height * rng.uniform(0.88, 1))
    wrap = opaque(resize(art, width, end - top))
    if rng.random() < 0.6:
        # Shrink film follows the round bodies under it.
        bulges = np.abs(np.sin(np.linspace(0, count * np.pi, width))) ** 0.5
        wrap[..., :3] *= (1 - rng.uniform(0.1, 0.5) * (1 - bulges))[None, :, None]
    sprite[top:end] += (wrap - sprite[top:end]) * rng.uniform(0.8, 1)
    return sprite


def crumple(rng: Rng, flat: Array) -> Array:
    """Turns a flat pack into a bag; each call folds it differently."""
    height, width = flat.shape[:2]
    xs, ys = np.meshgrid(np.linspace(-1, 1, width), np.linspace(-1, 1, height))
    fold = rng.uniform(0.02, 0.08)
    pinch = 1.03 + rng.uniform(-0.03, 0.14) * (1 - ys**2) + rng.uniform(-0.08, 0.08) * ys
    us = xs * pinch + fold * smooth_noise(rng, width, height, 4)
    vs = ys * 1.03 + 0.7 * fold * smooth_noise(rng, width, height, 4)
    source = np.dstack([(us + 1) * (width - 1) / 2, (vs + 1) * (height - 1) / 2]).astype(np.float32)
    bag: Array = cv2.remap(flat, source[..., 0], source[..., 1], cv2.INTER_LINEAR)
    creases = smooth_noise(rng, width, height, int(rng.integers(5, 11)))
    bag[..., :3] *= (1 + 0.12 * creases - 0.3 * xs**4 - rng.uniform(0, 0.3) * ys**3)[..., None]
    glints = np.exp(-((creases * 6) ** 2)) * np.clip(smooth_noise(rng, width, height, 5), 0, 1)
    bag[..., :3] += (255 - bag[..., :3]) * (glints * log_uniform(rng, 0.15, 0.9))[..., None]
    return bag
