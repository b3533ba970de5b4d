"""Store lighting and phone-camera faults, applied at random."""

import cv2
import numpy as np

from common.pictures import Array, Rng, log_uniform, resize, smooth_noise


def relight(rng: Rng, picture: Array) -> Array:
    """Dim, warm, cold, uneven or glaring light on an 8-bit RGB picture."""
    height, width = picture.shape[:2]
    warmth = rng.normal(0, 0.2 if rng.random() < 0.35 else 0.05)
    exposure = log_uniform(rng, 0.25, 0.7) if rng.random() < 0.15 else rng.uniform(0.75, 1.25)
    gains = exposure * np.exp([0.7 * warmth, rng.normal(0, 0.03), -warmth])
    saturation = rng.uniform(0.55, 1.25)
    mix = (saturation * np.eye(3) + (1 - saturation) / 3) * gains[:, None]
    curve = (255 * np.linspace(0, 1, 256) ** log_uniform(rng, 0.7, 1.4)).astype(np.float32)
    lit: Array = cv2.transform(cv2.LUT(picture, curve), mix)
    if rng.random() < 0.5:
        shade = np.exp(rng.uniform(0.1, 0.4) * smooth_noise(rng, width, height, 3))
        lit *= cv2.merge([shade] * 3)
    if rng.random() < 0.25:
        spots = smooth_noise(rng, width, height, int(rng.integers(2, 6)))
        veil = np.clip(rng.uniform(0, 0.25) + 0.4 * np.maximum(spots - 0.3, 0), 0, 0.82)
        lit += (255 - lit) * cv2.merge([veil] * 3)
    return np.clip(lit, 0, 255).astype(np.uint8)


def degrade(rng: Rng, picture: Array) -> Array:
    """Defocus, shake, sharpening, sensor noise and JPEG loss on an 8-bit RGB picture."""
    height, width = picture.shape[:2]
    fault = rng.random()
    if fault < 0.15:
        picture = cv2.GaussianBlur(picture, (0, 0), rng.uniform(0.4, 1.2))
    elif fault < 0.22:
        picture = cv2.blur(picture, (3, 1) if rng.random() < 0.6 else (1, 3))
    elif fault < 0.55:
        amount = rng.uniform(0.3, 1.2)
        soft = cv2.GaussianBlur(picture, (3, 3), 1)
        picture = cv2.addWeighted(picture, 1 + amount, soft, -amount, 0)
    if rng.random() < 0.25:
        grain = rng.standard_normal((height // 2, width // 2, 3), dtype=np.float32)
        noisy = picture + resize(grain, width, height) * rng.uniform(1, 6)
        picture = np.clip(noisy, 0, 255).astype(np.uint8)
    if rng.random() < 0.1:
        quality = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(40, 90))]
        picture = np.asarray(cv2.imdecode(cv2.imencode(".jpg", picture, quality)[1], 1))
    return picture
