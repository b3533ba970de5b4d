"""A judge's two networks, as one checkpoint holds them."""

from torch import nn

from naming.comparer import Comparer
from naming.describer import Describer
from naming.light import LightComparer, LightDescriber

JUDGES = ("first", "second")


class Namer(nn.Module):
    def __init__(self, judge: str = "first", pretrained: bool = False) -> None:
        super().__init__()
        is_first = judge == "first"
        self.describer = Describer(pretrained) if is_first else LightDescriber(pretrained)
        self.comparer = Comparer() if is_first else LightComparer()
