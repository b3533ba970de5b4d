"""Trains the network that finds facings, empty positions and shelf lines."""
