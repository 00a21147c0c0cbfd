"""Verification with the App Store Server API."""
