"""Selecting news stories and pairing them with questions."""
