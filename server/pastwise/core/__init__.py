"""Settings, database access and HTTP infrastructure that every package uses."""
