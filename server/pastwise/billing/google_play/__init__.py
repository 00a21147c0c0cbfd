"""Verification with the Google Play Developer API."""
