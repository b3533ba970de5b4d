"""Trains the naming networks for a set time, with one process on each CPU core."""

import argparse
import os
import time
from collections import Counter
from pathlib import Path

import cv2
import torch
from torch import distributed, multiprocessing
from torch.nn.parallel import DistributedDataParallel
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from naming.batches import Batches, look_alikes
from naming.losses import Losses
from naming.namer import JUDGES, Namer
from naming.products import load_mined, load_products

FAMILIES = 8
REPORT_SECONDS = 120


def arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the training data folder")
    parser.add_argument("work", type=Path, help="a folder for caches and checkpoints")
    parser.add_argument("--judge", choices=JUDGES, default="first")
    parser.add_argument("--minutes", type=float, default=60)
    parser.add_argument("--side", type=int, default=128, help="picture size, a multiple of 32")
    parser.add_argument(
        "--rates", type=float, nargs=2, default=(1e-3, 2e-5), help="first and last learning rate"
    )
    parser.add_argument("--resume", type=Path, help="a checkpoint to go on from")
    parser.add_argument("--name", default="naming", help="the checkpoint's name")
    parser.add_argument("--cores", type=int, default=os.cpu_count())
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def train(rank: int, options: argparse.Namespace) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(options.seed)
    cv2.setNumThreads(1)
    meeting = (options.work / f"{options.name}.meeting").resolve().as_uri()
    distributed.init_process_group("gloo", meeting, rank=rank, world_size=options.cores)
    model = Namer(options.judge, pretrained=options.resume is None)
    if options.resume:
        model.load_state_dict(torch.load(options.resume))
    torch.nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
    products = [
        product for product in load_products(options.data, options.work) if not product.held_out
    ]
    alike = look_alikes(model.describer, products)
    batches = Batches(products, alike, load_mined(options.work), options.seed * 100 + rank)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True)
    losses = DistributedDataParallel(Losses(model), forward_sync_buffers=False)
    trained = [parameter for parameter in model.parameters() if parameter.requires_grad]
    optimiser = torch.optim.AdamW(trained, weight_decay=0.05, fused=True)

    start = reported = time.monotonic()
    totals: Counter[str] = Counter()
    step, progress = 0, 0.0
    while progress < 1:
        step += 1
        first, last = options.rates
        optimiser.param_groups[0]["lr"] = (first + (last - first) * progress) * min(1, step / 30)
        parts = losses(batches.draw(FAMILIES, options.side))
        optimiser.zero_grad()
        torch.stack(list(parts.values())).sum().backward()
        torch.nn.utils.clip_grad_norm_(trained, 5, foreach=True)
        optimiser.step()
        totals.update({"steps": 1, **{name: part.item() for name, part in parts.items()}})

        # All processes go by one clock, so that they take equal steps and stop together.
        clock = torch.tensor((time.monotonic() - start) / (options.minutes * 60))
        distributed.broadcast(clock, 0)
        progress = clock.item()
        if rank > 0:
            continue
        average.update_parameters(model)
        if progress >= 1 or time.monotonic() - reported > REPORT_SECONDS:
            means = " ".join(f"{name} {totals[name] / totals['steps']:.3f}" for name in parts)
            print(f"{progress:.0%} step {step} {means}", flush=True)
            torch.save(average.module.state_dict(), options.work / f"{options.name}.pt")
            reported, totals = time.monotonic(), Counter()


def main() -> None:
    options = arguments()
    # Fills the cache once, before every process asks for it.
    load_products(options.data, options.work)
    (options.work / f"{options.name}.meeting").unlink(missing_ok=True)
    multiprocessing.spawn(train, (options,), options.cores)


if __name__ == "__main__":
    main()
