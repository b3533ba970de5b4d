"""Collects the pictures of every product, and splits them by maker into training and validation."""

import csv
import pickle
import zlib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from common.art import cut_from_white
from common.pictures import Array, read_picture, resize
from common.shelves import read_shelves
from naming.cartons import carton_crops

SIDE = 192
LABELS = Path(__file__).parent
VALIDATION_MAKERS = {
    *("arla", "god", "oatly"),
    *("ballerina", "bitz", "bud", "coop", "doritos", "glad", "heineken", "levite", "nugatti"),
    *("olivero", "oreo", "ranger", "ruffles", "shield", "stabburet", "stella", "tecate", "volt"),
}


@dataclass
class Picture:
    pixels: Array
    """RGBA, squashed to a square."""
    aspect: float
    in_store: bool
    source: str


@dataclass
class Product:
    name: str
    kind: str
    maker: str
    pictures: list[Picture]
    """The clearest comes first."""

    @property
    def held_out(self) -> bool:
        if self.kind == "pack":
            return zlib.crc32(self.maker.encode()) % 10 == 0
        return self.maker in VALIDATION_MAKERS


def whiten(rgb: Array) -> Array:
    """Brightens a dull snapshot, and takes out some of its colour cast."""
    white = np.percentile(rgb[::3, ::3], 99, axis=(0, 1))
    white = np.maximum(white, max(white.max() * 0.8, 110))
    return np.asarray(np.clip(rgb * (np.maximum(white, 243) / white), 0, 255), np.uint8)


def square(pixels: Array, source: str, in_store: bool = False) -> Picture:
    rgba = pixels if pixels.shape[2] == 4 else cv2.cvtColor(pixels, cv2.COLOR_RGB2RGBA)
    return Picture(resize(rgba, SIDE, SIDE), pixels.shape[1] / pixels.shape[0], in_store, source)


def read_front(file: Path) -> Array:
    rgb = read_picture(file)[..., :3]
    cutout = cut_from_white(rgb)
    return whiten(rgb) if cutout is None else cutout


def packs(folder: Path) -> list[Product]:
    """Barcodes that carry one design, in another size or country, are one product."""
    groups = [line.split() for line in (LABELS / "same-packs.txt").read_text().splitlines()]
    first_of = {barcode: group[0] for group in groups for barcode in group}
    found: dict[str, Product] = {}
    for file in sorted(folder.iterdir()):
        name = first_of.get(file.stem, file.stem)
        product = found.setdefault(name, Product(name, "pack", name[:7], []))
        product.pictures.append(square(read_front(file), file.stem))
    return list(found.values())


def renders(folder: Path) -> list[Product]:
    return [
        Product(file.stem, "render", file.stem, [square(read_picture(file), file.stem)])
        for file in sorted(folder.glob("*__yaw0.webp"))
    ]


def carton(folder: Path) -> Product:
    pack_shot = read_front(folder / "pack-shot.webp")
    crops = carton_crops(folder, np.ascontiguousarray(pack_shot[..., :3]))
    pictures = [square(whiten(crop), name, in_store=True) for name, crop in crops.items()]
    maker = folder.name.split("-")[0]
    return Product(folder.name, "carton", maker, [square(pack_shot, "pack-shot"), *pictures])


def cut_facing(photo: Array, box: Array, source: str) -> Picture:
    left, top, right, bottom = (box.clip(0, 1) * (photo.shape[1::-1] * 2)).round().astype(int)
    return square(photo[top:bottom, left:right], source, in_store=True)


def shelved(labels: Path) -> list[Product]:
    """A picture is named by its photo and its place among that photo's labelled facings."""
    shelves = {shelf.file.stem: shelf for shelf in read_shelves(labels)}
    photo_of = cache(lambda stem: whiten(read_picture(shelves[stem].file)))

    def facing(source: str) -> Picture:
        stem, index = source.split("/")
        return cut_facing(photo_of(stem), shelves[stem].facings[int(index)], source)

    rows = csv.reader((LABELS / "shelf-products.csv").read_text().splitlines()[1:])
    return [
        Product(
            name.replace("/", "-"), "shelved", name.split("/")[0], [*map(facing, sources.split())]
        )
        for name, sources in rows
    ]


def load_products(data: Path, work: Path) -> list[Product]:
    kept = work / "products.pickle"
    if not kept.exists():
        cartons = [carton(folder) for folder in sorted((data / "in-store").iterdir())]
        found = (
            packs(data / "packs")
            + renders(data / "cutouts")
            + cartons
            + shelved(data / "shelves.json")
        )
        work.mkdir(parents=True, exist_ok=True)
        kept.write_bytes(pickle.dumps(found))
    products: list[Product] = pickle.loads(kept.read_bytes())
    return products


def mined_file(work: Path) -> Path:
    return work / "mined.pickle"


def load_mined(work: Path) -> list[Product]:
    """What `naming.mining` found, if it has run. Two of them may be one product."""
    products: list[Product] = (
        pickle.loads(mined_file(work).read_bytes()) if mined_file(work).exists() else []
    )
    return products
