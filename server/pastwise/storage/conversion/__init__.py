"""PDF and image functions. They parse untrusted bytes, so they run only in child processes."""
