"""Users, email sign-in and session tokens."""
