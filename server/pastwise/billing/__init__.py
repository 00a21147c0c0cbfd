"""Store purchase verification and entitlements."""
