"""Access checks and streaming for stored files."""
