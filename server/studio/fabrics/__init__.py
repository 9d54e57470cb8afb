"""Generates the seed catalog from `collection.csv`."""
