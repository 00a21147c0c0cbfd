"""Imports of materials and answer keys from CSV files."""
