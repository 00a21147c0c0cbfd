"""Course and material search. See docs/search.md."""
