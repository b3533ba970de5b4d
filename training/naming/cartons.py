"""Finds each carton in its hand-held store photos, which come without boxes."""

from pathlib import Path

import cv2
import numpy as np

from common.pictures import Array, read_picture, resize

LEAST_MATCHES = 9


def locate(pack_shot: Array, photo: Array) -> Array | None:
    """The part of the photo that SIFT matches put the pack shot on, if they agree on one."""
    sift = cv2.SIFT.create(contrastThreshold=0.015)
    photo = resize(photo, photo.shape[1] * 1.5, photo.shape[0] * 1.5)
    (shot_points, shot_features), (points, features) = (
        sift.detectAndCompute(picture, np.full(picture.shape[:2], 255, np.uint8))
        for picture in (pack_shot, photo)
    )
    nearest = cv2.BFMatcher().knnMatch(features, shot_features, 2)
    matches = [best for best, second in nearest if best.distance < 0.8 * second.distance]
    if len(matches) < LEAST_MATCHES:
        return None
    source = np.array([shot_points[match.trainIdx].pt for match in matches], np.float32)
    target = np.array([points[match.queryIdx].pt for match in matches], np.float32)
    affine, agreed = cv2.estimateAffine2D(source, target, ransacReprojThreshold=6)
    if affine is None or len(np.unique(source[agreed[:, 0] > 0], axis=0)) < LEAST_MATCHES:
        return None
    longer, shorter = np.linalg.svd(affine[:, :2], compute_uv=False)
    if longer > 1.7 * shorter or affine[1, 1] < 0.9 * np.hypot(*affine[:, 1]):
        return None
    height, width = pack_shot.shape[:2]
    # The middles of the four edges give a tighter box round a tilted pack than its corners.
    edges = (
        np.array([[0, 0.5, 1], [1, 0.5, 1], [0.5, 0, 1], [0.5, 1, 1]])
        * [width, height, 1]
        @ affine.T
    )
    (left, top), (right, bottom) = (
        edges.min(0).clip(0).astype(int),
        edges.max(0).clip(0).astype(int),
    )
    found = photo[top:bottom, left:right]
    return found if min(found.shape[:2]) > 50 else None


def carton_crops(folder: Path, pack_shot: Array) -> dict[str, Array]:
    photos = (file for file in sorted(folder.iterdir()) if file.stem != "pack-shot")
    crops = {file.stem: locate(pack_shot, read_picture(file)) for file in photos}
    return {name: crop for name, crop in crops.items() if crop is not None}
