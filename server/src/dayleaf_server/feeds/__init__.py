"""Downloading and parsing RSS, Atom and RDF feeds."""
