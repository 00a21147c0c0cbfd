"""The moderation queue, takedowns and reports."""
