"""Development entry point, fakes and seed data. The release package never imports this."""
