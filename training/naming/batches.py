"""Training batches: products in look-alike families, each as a reference and as a facing."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
import torch
from torch import Tensor, nn

from common.pictures import Array, pick, resize
from naming.products import Picture, Product
from naming.variants import difference, package, promote, redesign, siblings
from naming.views import View, pack_shot, shelf_crop, store_photo, stray

FAMILY = 3
# Of all families. The rest are one picture each of real look-alikes.
LABELLED_SHARE, MINED_SHARE, INVENTED_SHARE = 0.2, 0.14, 0.38
# The engine also lays references over facings.
REVERSED_SHARE = 0.3
Pair = tuple[Picture, Picture]
"""What a product's facing and its reference are made from."""


@dataclass
class Batch:
    """Facings first, then their references in the same order. Families stand together."""

    pictures: Tensor
    shows: Tensor
    products: Tensor
    stray: Tensor
    """One picture that shows no product."""
    differs: Tensor
    """By step round the family, facing and probe: whether that relative's print differs, or NaN."""


@dataclass
class Shown:
    view: View
    art: Array
    design: int | None
    """Shared by artworks that line up pixel for pixel."""


@torch.no_grad()
def look_alikes(describer: nn.Module, products: list[Product]) -> list[list[int]]:
    """For each product, the few that are easiest to mistake for it, its maker's own first."""
    fronts = np.stack([resize(product.pictures[0].pixels, 96, 96)[..., :3] for product in products])
    describer.eval()
    with torch.autocast("cpu"):
        looks = [describer(part)[0] for part in torch.from_numpy(fronts).split(32)]
    describer.train()
    embeddings = torch.cat(looks)
    makers = np.array([product.maker for product in products])
    closeness = embeddings @ embeddings.T + 0.25 * torch.from_numpy(makers[:, None] == makers)
    nearest: list[list[int]] = closeness.fill_diagonal_(-1).topk(4).indices.tolist()
    return nearest


def differs(facing: Shown, reference: Shown) -> Array:
    """At each probe of the facing, whether the reference's print differs."""
    points = facing.view.shows[1::2, 1::2].reshape(-1, 2)
    if facing.design is None or facing.design != reference.design:
        return np.full(len(points), np.nan, np.float32)
    changed = cv2.resize(
        difference(facing.art, reference.art), (24, 24), None, 0, 0, cv2.INTER_AREA
    )
    across, down = np.clip((np.nan_to_num(points) + 1) * 12, 0, 23).astype(int).T
    found = np.minimum(changed[down, across] / np.float32(100), 1)
    return np.where(np.isnan(points[:, 0]), np.float32(np.nan), found)


class Batches:
    def __init__(
        self, products: list[Product], alike: list[list[int]], mined: list[Product], seed: int
    ) -> None:
        self.rng = np.random.default_rng(seed)
        self.products, self.alike, self.mined = products, alike, mined
        # Pack shots beside store photos are the scarcest and most telling pairs.
        self.with_real_pairs = [
            index
            for index, product in enumerate(products)
            if len(product.pictures) > 1
            for _ in range(3 if product.kind == "carton" else 1)
        ]

    def donor(self) -> Array:
        return pick(self.rng, self.products).pictures[0].pixels

    def pair(self, product: Product) -> Pair:
        pictures = product.pictures
        if len(pictures) == 1:
            return pictures[0], pictures[0]
        if product.kind in ("carton", "shelved") and self.rng.random() < 0.6:
            return pick(self.rng, pictures[1:]), pictures[0]
        first, second = self.rng.choice(len(pictures), 2, replace=False)
        return pictures[first], pictures[second]

    def invented(self, index: int, picture: Picture) -> list[tuple[int, Pair]]:
        edits = siblings(self.rng, picture.pixels, [self.donor() for _ in range(FAMILY)])
        return [(index, (replace(picture, pixels=edit),) * 2) for edit in edits]

    def beside_invented(self, index: int, product: Product) -> list[tuple[int, Pair]]:
        """Two real pictures, and edits of one: a flavour must be told from what the shelf does."""
        pair = self.pair(product)
        return [(index, pair), *self.invented(index, pair[1])[1:]]

    def family(self) -> list[tuple[int, Pair]]:
        """Look-alikes, each with the index of the product that it comes from."""
        rng = self.rng
        kind, index = rng.random(), int(rng.integers(len(self.products)))
        if kind < LABELLED_SHARE:
            index = pick(rng, self.with_real_pairs)
            if rng.random() < 0.4:
                return self.beside_invented(index, self.products[index])
        elif kind < LABELLED_SHARE + MINED_SHARE and self.mined:
            index = int(rng.integers(len(self.mined)))
            return self.beside_invented(len(self.products) + index, self.mined[index])
        elif kind < LABELLED_SHARE + MINED_SHARE + INVENTED_SHARE:
            picture = self.products[index].pictures[0]
            if rng.random() < 0.25:
                picture = replace(picture, pixels=package(rng, picture.pixels))
            return self.invented(index, picture)
        mates = rng.choice(self.alike[index], FAMILY - 1, replace=False, p=[0.5, 0.3, 0.12, 0.08])
        return [(int(one), self.pair(self.products[one])) for one in (index, *mates)]

    def show(self, product: int, pair: Pair, side: int) -> tuple[Shown, Shown]:
        rng = self.rng
        on_shelf, in_catalogue = (
            promote(rng, one.pixels, self.donor()) if rng.random() < 0.15 else one.pixels
            for one in pair
        )
        one_picture = pair[0] is pair[1]
        redesigned = one_picture and rng.random() < 0.2
        if redesigned:
            in_catalogue = redesign(rng, in_catalogue, self.donor())
        if one_picture or (not pair[0].in_store and rng.random() < 0.6):
            facing = shelf_crop(rng, on_shelf, self.donor(), side)
        else:
            facing = store_photo(rng, on_shelf, side)
        if pair[1].in_store and rng.random() < 0.7:
            reference = store_photo(rng, in_catalogue, side)
        else:
            show = pack_shot if rng.random() < 0.75 else shelf_crop
            reference = show(rng, in_catalogue, self.donor(), side)
        lined_up = one_picture and not redesigned
        if not lined_up:
            # Nothing says which spot of one picture is which of the other.
            reference.shows[:] = np.nan
        return (
            Shown(facing, on_shelf, product if one_picture else None),
            Shown(reference, in_catalogue, product if lined_up else None),
        )

    def disguise(self, pairs: list[Pair]) -> list[Pair]:
        """Mirrors and repaints a family, so that its products cannot be learnt by heart."""
        real = any(facing is not reference for facing, reference in pairs)
        if self.rng.random() < (0.25 if real else 0.7):
            return pairs
        step, channels = pick(self.rng, [1, -1]), [*self.rng.permutation(3), 3]
        disguised = {
            id(one): replace(one, pixels=np.ascontiguousarray(one.pixels[:, ::step, channels]))
            for pair in pairs
            for one in pair
        }
        return [(disguised[id(facing)], disguised[id(reference)]) for facing, reference in pairs]

    def draw(self, families: int, side: int) -> Batch:
        products: list[int] = []
        shown: list[tuple[Shown, ...]] = []
        while len(shown) < FAMILY * families:
            indices, pairs = zip(*self.family(), strict=True)
            if set(products).isdisjoint(indices):
                products += indices
                step = -1 if self.rng.random() < REVERSED_SHARE else 1
                shown += [
                    self.show(index, pair, side)[::step]
                    for index, pair in zip(indices, self.disguise(list(pairs)), strict=True)
                ]
        facings, references = zip(*shown, strict=True)
        differences = [
            [
                differs(facing, references[at - at % FAMILY + (at + step) % FAMILY])
                for at, facing in enumerate(facings)
            ]
            for step in range(FAMILY)
        ]
        views = [one.view for one in facings + references]
        return Batch(
            torch.from_numpy(np.stack([view.picture for view in views])),
            torch.from_numpy(np.stack([view.shows for view in views])).permute(0, 3, 1, 2),
            torch.tensor(products),
            torch.from_numpy(stray(self.rng, self.donor(), side)[None]),
            torch.from_numpy(np.array(differences)),
        )
