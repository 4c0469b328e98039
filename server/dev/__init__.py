"""Development tooling. The production package does not import it."""
