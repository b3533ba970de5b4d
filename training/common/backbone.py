"""The first three stages of ResNet-18, on which both vision models are built."""

import timm
from torch import nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

BACKBONE = "resnet18.a1_in1k"
# The levels on each side of zero that `quantise` leaves a weight.
WEIGHT_STEPS = 64


def conv(inputs: int, outputs: int, kernel: int = 1, groups: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, padding=kernel // 2, groups=groups, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


def freeze(layers: nn.Module) -> None:
    """Folds each batch norm into the convolution before it, and stops both from learning."""
    for part in list(layers.eval().modules()):
        for name, norm in (("conv1", "bn1"), ("conv2", "bn2")):
            if hasattr(part, norm):
                setattr(part, name, fuse_conv_bn_eval(getattr(part, name), getattr(part, norm)))
                setattr(part, norm, nn.Identity())
    layers.requires_grad_(False)
    for kernel in layers.parameters():
        if kernel.dim() == 4:
            # Rounding hurts most in these layers. Done now, the later ones learn to live with it.
            step = kernel.abs().amax((1, 2, 3), keepdim=True).clamp(min=1e-12) / WEIGHT_STEPS
            kernel.copy_((kernel / step).round() * step)


def backbone_stages(pretrained: bool) -> tuple[nn.Module, nn.Module, nn.Module]:
    """To cells of 4, 8 and 16 px, with 64, 128 and 256 channels."""
    parts = dict(timm.create_model(BACKBONE, pretrained=pretrained).named_children())
    stem = nn.Sequential()
    for name in ("conv1", "bn1", "act1", "maxpool", "layer1"):
        stem.add_module(name, parts[name])
    # Edge and colour filters need no retraining, and are the dearest part to train.
    freeze(stem)
    return stem, parts["layer2"], parts["layer3"]
