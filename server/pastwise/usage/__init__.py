"""The daily quota and trending materials."""
