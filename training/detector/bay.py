"""Lays out and draws one shelving bay, seen from the front with some depth."""

import cv2
import numpy as np

from common.art import Art
from common.pictures import Array, Rng, log_uniform, paste, pick, resize
from detector import scenery
from detector.products import Product, invent_product, pick_kind


class Bay:
    """Boxes are left, top, right, bottom in pixels; facings and gaps add their tier."""

    def __init__(self, rng: Rng, art: Art, width: int, height: int, pitch: float) -> None:
        self.rng, self.art, self.width, self.height, self.pitch = rng, art, width, height, pitch
        self.canvas = scenery.panel(rng, width, height)
        self.facings: list[list[float]] = []
        self.gaps: list[list[float]] = []
        self.ignore: list[list[float]] = []
        self.lines: list[list[float]] = []
        self.eye = np.array([width * rng.uniform(0.1, 0.9), height * rng.uniform(-0.2, 0.8)])
        self.depth = rng.uniform(0.04, 0.22)
        self.board = scenery.fixture_colour(rng)
        self.rail = self.board if rng.random() < 0.5 else scenery.fixture_colour(rng)
        self.rail_height = int(pitch * rng.uniform(0.07, 0.22))
        self.kind = pick_kind(rng)
        self.untidiness, self.shadows = rng.random(2)
        self.emptiness = pick(rng, [0, 0.05, 0.1, 0.1, 0.2, 0.3]) if rng.random() > 0.03 else 1
        self.left, self.right = (
            int(width * rng.uniform(0.02, 0.2)) if rng.random() < 0.35 else 0 for _ in range(2)
        )
        self.right = width - self.right

    def draw(self) -> None:
        rng = self.rng
        ceiling = int(self.pitch * rng.uniform(-0.4, 0.5))
        self.canvas[: max(ceiling, 0)] = scenery.panel(rng, self.width, self.height)[
            : max(ceiling, 0)
        ]
        floor = self.height * (rng.uniform(0.65, 0.9) if rng.random() < 0.2 else 1)
        tier = 0
        while ceiling < floor - 0.3 * self.pitch:
            tier += 1
            base = ceiling + int(self.pitch * rng.uniform(0.7, 1.2))
            self._draw_tier(tier, ceiling, base)
            ceiling = base + self.rail_height
        self.canvas[ceiling:] = scenery.panel(rng, self.width, self.height)[ceiling:]
        for side in (slice(0, self.left), slice(self.right, self.width)):
            if side.stop > side.start:
                self.canvas[:, side] = scenery.panel(rng, side.stop - side.start, self.height)
        for _ in range(int(rng.poisson(0.9))):
            self._hang_sign()

    def _recede(self, x: float, y: float, depth: float) -> tuple[float, float]:
        return x + (self.eye[0] - x) * depth, y + (self.eye[1] - y) * depth

    def _draw_tier(self, tier: int, ceiling: int, base: int) -> None:
        rng, top = self.rng, max(ceiling, 0)
        # Drawing on a slice keeps this tier's packs behind the shelf above.
        space = self.canvas[top:base]
        if len(space):
            space *= np.linspace(rng.uniform(0.2, 0.8), rng.uniform(0.6, 1), len(space))[
                :, None, None
            ]
            self._draw_interior(space, ceiling - top, base - top, top)
            self._stock(space, tier, top, base, base - ceiling)
        if rng.random() < 0.12:
            fence, step = int(self.pitch * rng.uniform(0.08, 0.25)), int(rng.integers(6, 30))
            scenery.draw_guard(self.canvas, base, fence, step, scenery.fixture_colour(rng))
        scenery.draw_rail(rng, self.art, self.canvas, base, self.rail_height, self.rail)
        self.lines.append([self.left, base, self.right, base])

    def _draw_interior(self, space: Array, ceiling: int, base: int, top: int) -> None:
        corners = [
            (self.left, ceiling),
            (self.right, ceiling),
            (self.right, base),
            (self.left, base),
        ]
        for side, light in enumerate([0.35, 0.6, self.rng.uniform(0.6, 1), 0.6]):
            near = [corners[side], corners[(side + 1) % 4]]
            if side % 2 and near[0][0] in (0, self.width):
                continue
            far = np.array([self._recede(x, y + top, self.depth) for x, y in near[::-1]]) - [0, top]
            cv2.fillPoly(
                space, [np.vstack([near, far]).astype(np.int32)], (self.board * light).tolist()
            )

    def _stock(self, space: Array, tier: int, top: int, base: int, clear: int) -> None:
        rng = self.rng
        emptiness = 1 if rng.random() < 0.05 else self.emptiness
        columns: list[tuple[float, Product, int]] = []
        holes: list[list[float]] = []
        product, tallest = None, 0.5 * clear
        x = self.left + (rng.uniform(0, 5) if self.left else -rng.uniform(0, 30))
        while x < self.right:
            if product is None or rng.random() < 0.6:
                kind = self.kind if rng.random() < 0.7 else pick_kind(rng)
                stacks = kind not in ("bag", "bottle") and rng.random() < 0.3
                share = (
                    rng.uniform(0.8, 0.97) / pick(rng, [2, 2, 3])
                    if stacks
                    else rng.uniform(0.6, 0.98)
                )
                product = invent_product(rng, self.art, kind, int(clear * share))
            else:
                product = product.sibling(rng)
            tall, wide = product.sprite.shape[:2]
            layers = (
                max(1, int(clear * rng.uniform(0.85, 1) / tall)) if product.kind != "bag" else 1
            )
            spacing = (
                rng.uniform(-0.3, 0.03)
                if product.kind == "bag"
                else log_uniform(rng, 0.02, 0.18) - 0.03
            )
            if rng.random() < 0.25:
                spacing = min(spacing, -0.02)
            sold_out = rng.random() < emptiness
            for _ in range(pick(rng, [1, 1, 2, 2, 2, 3, 3, 4, 6])):
                step = wide * (1 + spacing + rng.normal(0, 0.035) * self.untidiness)
                if x >= self.right or (self.right < self.width and x + wide > self.right):
                    if holes and holes[-1][1] == x:
                        holes[-1][1] = self.right
                    x = self.right
                    break
                if not sold_out and rng.random() > emptiness / 4:
                    height = layers if rng.random() < 0.8 else int(rng.integers(1, layers + 1))
                    columns.append((x, product, height))
                    tallest = max(tallest, tall * height)
                elif holes and holes[-1][1] == x:
                    holes[-1][1] = x + step
                else:
                    holes.append([x, x + step])
                x += step
        self.gaps += [
            [max(a, 0), base - tallest, min(b, self.right), base, tier] for a, b in holes if b > 0
        ]
        self._draw_columns(space, columns, tier, top, base)

    def _draw_columns(
        self,
        space: Array,
        columns: list[tuple[float, Product, int]],
        tier: int,
        top: int,
        base: int,
    ) -> None:
        rng, shade = self.rng, self.rng.uniform(0.45, 0.9)
        for row in (3, 2, 1):
            depth = self.depth * row / 4
            for x, product, layers in columns:
                if rng.random() < 0.75:
                    tall, wide = (side * (1 - depth) for side in product.sprite.shape[:2])
                    stack = resize(np.vstack([product.sprite] * layers), wide, tall * layers)
                    left, foot = self._recede(x + rng.normal(0, 0.06 * wide), base, depth)
                    paste(space, stack, left, foot - len(stack) - top, shade**row)
        fronts = []
        for index in rng.permutation(len(columns)):
            x, product, layers = columns[index]
            foot = base + len(product.sprite) * rng.uniform(-0.01, 0.05)
            light = rng.uniform(0.85, 1.1)
            if rng.random() < 0.05:
                x, foot = self._recede(x, foot, self.depth / 4)
                light *= rng.uniform(0.55, 0.9)
            for _ in range(layers):
                pack = product.one_pack(rng, self.untidiness)
                left = x + rng.normal(0, 1) * self.untidiness
                foot -= len(pack)
                fronts.append((pack, left, foot - top, light * rng.uniform(0.94, 1.06)))
                box = [left, max(foot, top), left + pack.shape[1], min(foot + len(pack), base)]
                if box[3] - box[1] > 0.5 * len(pack):
                    self.facings.append([*box, tier])
                if product.kind in ("box", "flat"):
                    self._draw_sides(space, pack, left, foot, top)
        for pack, left, y, light in fronts:
            if rng.random() < self.shadows:
                paste(space, pack * [0, 0, 0, 0.35], left + 2, y + 1)
            paste(space, pack, left, y, light)
        space *= np.minimum(1, np.linspace(rng.uniform(0.45, 1), 1.6, len(space)))[:, None, None]

    def _draw_sides(self, space: Array, pack: Array, left: float, y: float, top: int) -> None:
        for step in (3, 2, 1):
            x_far, y_far = self._recede(left, y, self.depth * step / 14)
            paste(space, pack, x_far, y_far - top, 0.65)

    def _hang_sign(self) -> None:
        rng, is_poster = self.rng, self.rng.random() < 0.3
        size = self.pitch * (rng.uniform(0.8, 1.6) if is_poster else rng.uniform(0.25, 0.65))
        w, h = int(size * rng.uniform(0.7, 1.4)), int(size * rng.uniform(0.6, 1.3))
        x = rng.uniform(-w / 2, self.width - w / 2)
        y = pick(rng, self.lines)[1] - h * pick(rng, [0, 0, rng.uniform(0.3, 1)])
        paste(self.canvas, scenery.sign(rng, self.art, w, h, is_poster), x, y)

        def hidden(b: list[float]) -> float:
            across = max(0, min(b[2], x + w) - max(b[0], x))
            down = max(0, min(b[3], y + h) - max(b[1], y))
            return across * down / max(1, (b[2] - b[0]) * (b[3] - b[1]))

        self.ignore += [b[:4] for b in self.facings if 0.55 < hidden(b) < 0.8]
        self.ignore += [b[:4] for b in self.gaps if hidden(b) > 0.3]
        self.facings = [b for b in self.facings if hidden(b) <= 0.55]
        self.gaps = [b for b in self.gaps if hidden(b) <= 0.3]
