"""The Pastwise API, worker and command line."""
