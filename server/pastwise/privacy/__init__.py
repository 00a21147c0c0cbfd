"""Legal documents, data export and account deletion."""
