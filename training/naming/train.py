"""Trains the naming networks for a set time on one CPU core."""

import argparse
import time
from collections import Counter
from pathlib import Path

import cv2
import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from naming.batches import Batches, look_alikes
from naming.losses import losses
from naming.network import Namer
from naming.products import load_products

FAMILIES = 8
REPORT_SECONDS = 120


def arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the training data folder")
    parser.add_argument("work", type=Path, help="a folder for caches and checkpoints")
    parser.add_argument("--minutes", type=float, default=60)
    parser.add_argument("--side", type=int, default=128, help="picture size, a multiple of 32")
    parser.add_argument(
        "--rates", type=float, nargs=2, default=(1e-3, 2e-5), help="first and last learning rate"
    )
    parser.add_argument("--resume", type=Path, help="a checkpoint to go on from")
    parser.add_argument("--name", default="naming", help="the checkpoint's name")
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    options = arguments()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(options.seed)
    cv2.setNumThreads(1)
    model = Namer(pretrained=options.resume is None)
    if options.resume:
        model.load_state_dict(torch.load(options.resume))
    torch.nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
    products = [
        product for product in load_products(options.data, options.work) if not product.held_out
    ]
    batches = Batches(products, look_alikes(model.describer, products), options.seed)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True)
    trained = [parameter for parameter in model.parameters() if parameter.requires_grad]
    optimiser = torch.optim.AdamW(trained, weight_decay=0.02, fused=True)

    start = reported = time.monotonic()
    totals: Counter[str] = Counter()
    step, progress = 0, 0.0
    while progress < 1:
        step += 1
        first, last = options.rates
        optimiser.param_groups[0]["lr"] = (first + (last - first) * progress) * min(1, step / 30)
        parts = losses(model, batches.draw(FAMILIES, options.side))
        optimiser.zero_grad()
        torch.stack(list(parts.values())).sum().backward()
        torch.nn.utils.clip_grad_norm_(trained, 5, foreach=True)
        optimiser.step()
        average.update_parameters(model)
        totals.update({"steps": 1, **{name: part.item() for name, part in parts.items()}})

        progress = (time.monotonic() - start) / (options.minutes * 60)
        if progress >= 1 or time.monotonic() - reported > REPORT_SECONDS:
            means = " ".join(f"{name} {totals[name] / totals['steps']:.3f}" for name in parts)
            print(f"{progress:.0%} step {step} {means}", flush=True)
            torch.save(average.module.state_dict(), options.work / f"{options.name}.pt")
            reported, totals = time.monotonic(), Counter()


if __name__ == "__main__":
    main()
