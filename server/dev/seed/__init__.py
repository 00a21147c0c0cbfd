"""Sample data of the fictional Zuma Valley University. The text is in `content/`."""
