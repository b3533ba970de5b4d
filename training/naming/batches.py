"""Training batches: products in look-alike families, each as a reference and as a facing."""

from dataclasses import dataclass, replace

import numpy as np
import torch
from torch import Tensor

from common.pictures import Array, pick, resize
from naming.network import Describer
from naming.products import Picture, Product
from naming.variants import promote, siblings
from naming.views import View, pack_shot, shelf_crop, store_photo

FAMILY = 3
REAL_PAIR_SHARE = 0.25
INVENTED_SIBLING_SHARE = 0.5
Pair = tuple[Picture, Picture]
"""What a product's facing and its reference are made from."""


@dataclass
class Batch:
    """Facings first, then their references in the same order. Families stand together."""

    pictures: Tensor
    shows: Tensor


@torch.no_grad()
def look_alikes(describer: Describer, products: list[Product]) -> list[list[int]]:
    """For each product, the few that are easiest to mistake for it, its maker's own first."""
    fronts = np.stack([resize(product.pictures[0].pixels, 96, 96)[..., :3] for product in products])
    describer.eval()
    embeddings = torch.cat([describer(part)[0] for part in torch.from_numpy(fronts).split(32)])
    describer.train()
    makers = np.array([product.maker for product in products])
    closeness = embeddings @ embeddings.T + 0.25 * torch.from_numpy(makers[:, None] == makers)
    nearest: list[list[int]] = closeness.fill_diagonal_(-1).topk(4).indices.tolist()
    return nearest


class Batches:
    def __init__(self, products: list[Product], alike: list[list[int]], seed: int) -> None:
        self.rng = np.random.default_rng(seed)
        self.products, self.alike = products, alike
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
        if product.kind != "pack" and self.rng.random() < 0.6:
            return pick(self.rng, pictures[1:]), pictures[0]
        first, second = self.rng.choice(len(pictures), 2, replace=False)
        return pictures[first], pictures[second]

    def family(self) -> dict[int, list[Pair]]:
        """Look-alikes, under the index of the product that each comes from."""
        rng = self.rng
        real = rng.random() < REAL_PAIR_SHARE
        index = pick(rng, self.with_real_pairs) if real else int(rng.integers(len(self.products)))
        if not real and rng.random() < INVENTED_SIBLING_SHARE:
            picture = self.products[index].pictures[0]
            edits = siblings(rng, picture.pixels, [self.donor() for _ in range(FAMILY)])
            return {index: [(replace(picture, pixels=edit),) * 2 for edit in edits]}
        mates = rng.choice(self.alike[index], FAMILY - 1, replace=False, p=[0.5, 0.3, 0.12, 0.08])
        return {int(one): [self.pair(self.products[one])] for one in (index, *mates)}

    def views(self, pair: Pair, side: int) -> tuple[View, View]:
        rng = self.rng
        on_shelf, in_catalogue = (
            promote(rng, one.pixels, self.donor()) if rng.random() < 0.18 else one.pixels
            for one in pair
        )
        one_picture = pair[0] is pair[1]
        if one_picture or (not pair[0].in_store and rng.random() < 0.6):
            facing = shelf_crop(rng, on_shelf, self.donor(), side)
        else:
            facing = store_photo(rng, on_shelf, side)
        if pair[1].in_store and rng.random() < 0.7:
            reference = store_photo(rng, in_catalogue, side)
        else:
            show = pack_shot if rng.random() < 0.8 else shelf_crop
            reference = show(rng, in_catalogue, self.donor(), side)
        if not one_picture:
            # Nothing says which spot of one photo is which of the other.
            facing.shows[:] = np.nan
        return facing, reference

    def disguise(self, pairs: list[Pair]) -> list[Pair]:
        """Mirrors and repaints the few real pairs, so that they cannot be learnt by heart."""
        if all(facing is reference for facing, reference in pairs) or self.rng.random() < 0.3:
            return pairs
        step, channels = pick(self.rng, [1, -1]), [*self.rng.permutation(3), 3]
        disguised = {
            id(one): replace(one, pixels=np.ascontiguousarray(one.pixels[:, ::step, channels]))
            for pair in pairs
            for one in pair
        }
        return [(disguised[id(facing)], disguised[id(reference)]) for facing, reference in pairs]

    def draw(self, families: int, side: int) -> Batch:
        used: set[int] = set()
        shown: list[tuple[View, View]] = []
        while len(shown) < FAMILY * families:
            family = self.family()
            if used.isdisjoint(family):
                used.update(family)
                pairs = self.disguise([pair for pairs in family.values() for pair in pairs])
                shown += [self.views(pair, side) for pair in pairs]
        views = [facing for facing, _ in shown] + [reference for _, reference in shown]
        return Batch(
            torch.from_numpy(np.stack([view.picture for view in views])),
            torch.from_numpy(np.stack([view.shows for view in views])),
        )
