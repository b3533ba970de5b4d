"""Ways to change one area of a pack's artwork."""

import string

import cv2
import numpy as np

from common.pictures import Array, Rng, pick
from naming.products import SIDE

FONTS = [cv2.FONT_HERSHEY_SIMPLEX, cv2.FONT_HERSHEY_DUPLEX, cv2.FONT_HERSHEY_TRIPLEX]
ALPHABETS = [list(string.ascii_uppercase), list(string.ascii_lowercase)]
Region = tuple[slice, slice]


def region(rng: Rng, width: float, height: float, margin: float = 0.1) -> Region:
    left = rng.uniform(min(margin, (1 - width) / 2), max(1 - margin - width, (1 - width) / 2))
    top = rng.uniform(margin, 1 - margin - height)
    return slice(int(top * SIDE), int((top + height) * SIDE)), slice(
        int(left * SIDE), int((left + width) * SIDE)
    )


def ink(rng: Rng) -> tuple[int, ...]:
    hsv = np.array([[[rng.integers(180), rng.integers(90, 255), rng.integers(70, 255)]]], np.uint8)
    return tuple(int(value) for value in cv2.cvtColor(hsv, cv2.COLOR_HSV2RGB)[0, 0])


def write_word(rng: Rng, area: Array, colour: tuple[int, ...]) -> None:
    word = "".join(rng.choice(pick(rng, ALPHABETS), rng.integers(3, 10)))
    font, weight = pick(rng, FONTS), pick(rng, [1, 2, 3])
    (width, height), descent = cv2.getTextSize(word, font, 1, weight)
    mask = np.zeros((height + descent + 6, width + 12), np.uint8)
    cv2.putText(mask, word, (6, height + 4), font, 1, (255,), weight)
    cover = cv2.resize(mask, area.shape[1::-1], interpolation=cv2.INTER_AREA)[
        ..., None
    ] / np.float32(255)
    area[:] = area + (np.array(colour, np.float32) - area) * cover


def other_ink(rng: Rng, old: Array) -> Array:
    """Flavours are as often a step apart on the colour wheel as across it."""
    if np.ptp(old) > 45 and rng.random() < 0.55:
        hsv = cv2.cvtColor(old[None, None] / np.float32(255), cv2.COLOR_RGB2HSV)
        hsv[..., 0] = (hsv[..., 0] + pick(rng, [-1, 1]) * rng.uniform(14, 45)) % 360
        hsv[..., 2] = np.minimum(hsv[..., 2] * rng.uniform(0.7, 1.2), 1)
        return np.asarray(cv2.cvtColor(hsv, cv2.COLOR_HSV2RGB)[0, 0] * 255)
    options = np.array(
        [pick(rng, [ink(rng)] * 4 + [(235,) * 3, (25,) * 3]) for _ in range(3)], np.float32
    )
    return np.asarray(next((new for new in options if np.abs(new - old).sum() > 150), 255 - old))


def recolour(rng: Rng, area: Array) -> None:
    """Repaints one of the inks in an area, as a flavour's colour code does."""
    samples = area[::6, ::6].reshape(-1, 3).astype(np.float32)
    inks = samples[rng.integers(len(samples), size=pick(rng, [1, 4, 4]))]
    old = max(
        inks, key=lambda one: (np.ptp(one) + 25) * (np.abs(samples - one).sum(1) < 90).mean() ** 0.5
    )
    if rng.random() < 0.2:
        # The ink that stands out most is the lettering's.
        old = samples[
            np.argsort(np.abs(samples - np.median(samples, 0)).sum(1))[-len(samples) // 16]
        ]
    distance = cv2.transform(cv2.absdiff(area, np.full_like(area, old)), np.full((1, 3), 1 / 3))
    cover = np.clip(1.7 - distance.astype(np.float32) / 32, 0, 1)
    area[:] = np.clip(area + cover[..., None] * (other_ink(rng, old) - old), 0, 255)


def blend(area: Array, piece: Array) -> None:
    height, width = area.shape[:2]
    mask = np.zeros((height, width), np.float32)
    cv2.ellipse(mask, ((width / 2, height / 2), (width * 1.1, height * 1.1), 0), (1,), -1)
    area[:] = area + (piece.astype(np.float32) - area) * cv2.blur(mask, (5, 5))[..., None]


def busiest(rng: Rng, art: Array, width: float, height: float) -> Region:
    """Of a few regions, the one with the most edges: lettering or a picture, as a rule."""
    regions = [region(rng, width, height) for _ in range(4)]
    return max(regions, key=lambda one: np.abs(np.diff(art[one][::2, ::2, 1].astype(int))).mean())


def paste(rng: Rng, area: Array, donor: Array) -> None:
    blend(area, cv2.resize(donor[region(rng, 0.5, 0.4)][..., :3], area.shape[1::-1]))


def reprint(rng: Rng, area: Array, donor: Array) -> None:
    """Another pack's lettering or picture in this area's own colours, so only its shape differs."""
    height, width = area.shape[:2]
    piece = donor[busiest(rng, donor, width / SIDE, height / SIDE)]
    shape = cv2.cvtColor(cv2.resize(piece, (width, height)), cv2.COLOR_RGBA2GRAY).ravel()
    inks = area.reshape(-1, 3)
    printed = np.empty_like(inks)
    printed[np.argsort(shape, kind="stable")] = inks[np.argsort(inks.sum(1), kind="stable")]
    blend(area, cv2.blur(printed.reshape(area.shape), (2, 2)))
