"""Stored files, document processing and page text."""
