"""Material requests, replies, blocks and live events."""
