"""Trains the detector for a fixed time, on rendered and real shelves."""

import argparse
import copy
import math
import time
from pathlib import Path
from typing import Any

import cv2
import numpy as np
import torch

from common.pictures import Rng, pick
from common.shelves import Shelf, read_shelves
from detector.losses import detector_losses
from detector.network import Detector
from detector.samples import sample

BATCH = 12
# Bays, single shelves and close-ups.
CROPS = [(256, 256)] * 8 + [(512, 128), (512, 96), (384, 160), (160, 128), (128, 160)]
SAVE_EVERY_S = 120


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("out", type=Path, help="checkpoint to write")
    parser.add_argument(
        "--shelves",
        nargs=2,
        action="append",
        required=True,
        metavar=("LABELS", "SHARE"),
        help="a shelves.json and its share of each batch; repeat for each source",
    )
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument(
        "--rate", type=float, nargs=2, default=[1.5e-3, 2e-5], metavar=("FIRST", "LAST")
    )
    parser.add_argument("--resume", type=Path, help="checkpoint to start from")
    parser.add_argument(
        "--with-validation", action="store_true", help="also train on held-out fixtures"
    )
    parser.add_argument("--threads", type=int, default=1)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def draw_batch(
    rng: Rng, sources: list[list[Shelf]], shares: list[float]
) -> tuple[torch.Tensor, torch.Tensor]:
    size = pick(rng, CROPS)
    chosen = rng.choice(len(sources), BATCH, p=np.divide(shares, sum(shares)))
    crops, targets = zip(*(sample(rng, pick(rng, sources[i]), size) for i in chosen), strict=True)
    return torch.from_numpy(np.stack(crops)).permute(0, 3, 1, 2).float(), torch.from_numpy(
        np.stack(targets)
    )


def main() -> None:
    args = parse_arguments()
    torch.set_num_threads(args.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(args.seed)
    cv2.setNumThreads(1)
    rng = np.random.default_rng(args.seed)
    sources = [
        [
            shelf
            for shelf in read_shelves(Path(labels))
            if args.with_validation or not shelf.held_out
        ]
        for labels, _ in args.shelves
    ]
    shares = [float(share) for _, share in args.shelves]

    model = Detector(pretrained=not args.resume).train()
    model.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    average = copy.deepcopy(model)
    trained = [parameter for parameter in model.parameters() if parameter.requires_grad]
    optimiser = torch.optim.AdamW(trained, weight_decay=0.04, fused=True)
    step = 0
    if args.resume:
        saved = torch.load(args.resume)
        model.load_state_dict(saved["model"])
        average.load_state_dict(saved["average"])
        optimiser.load_state_dict(saved["optimiser"])
        step = saved["step"]
    pairs = zip(average.state_dict().values(), model.state_dict().values(), strict=True)
    weights = [(mean, live) for mean, live in pairs if live.is_floating_point()]

    start = saved_at = time.monotonic()
    recent: list[torch.Tensor] = []
    progress = 0.0
    while progress < 1:
        step += 1
        first, last = args.rate
        rate = (last + (first - last) * (1 + math.cos(math.pi * progress)) / 2) * min(1, step / 60)
        optimiser.param_groups[0]["lr"] = rate
        pixels, wanted = draw_batch(rng, sources, shares)
        with torch.autocast("cpu"):
            maps = model(pixels)
        losses = detector_losses(maps, wanted)
        optimiser.zero_grad()
        torch.autograd.backward(losses.sum())
        torch.nn.utils.clip_grad_norm_(trained, 5, foreach=True)
        optimiser.step()
        for mean, live in weights:
            mean.lerp_(live, max(0.004, 10 / (step + 10)))
        recent.append(losses.detach())

        progress = (time.monotonic() - start) / (60 * args.minutes)
        if progress >= 1 or time.monotonic() - saved_at > SAVE_EVERY_S:
            parts: dict[str, Any] = {"model": model, "average": average, "optimiser": optimiser}
            partial = args.out.with_suffix(".partial")
            torch.save(
                {name: part.state_dict() for name, part in parts.items()} | {"step": step}, partial
            )
            partial.replace(args.out)
            print(
                f"{progress:.0%} step {step}",
                torch.stack(recent).mean(0).numpy().round(3),
                flush=True,
            )
            recent, saved_at = [], time.monotonic()


if __name__ == "__main__":
    main()
