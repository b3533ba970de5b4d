"""Pack art, lighting and labelled shelves, shared by the models."""
