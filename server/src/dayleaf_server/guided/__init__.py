"""The Guided prompt bank and its schedule."""
