"""Uploads from the app and imports from CSV files."""
