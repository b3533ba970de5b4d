name: shelf-audit-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - torchvision
  - timm
  - onnx
  - onnxruntime
  - py-opencv=5
  - ruff
  - mypy
  - transformers
