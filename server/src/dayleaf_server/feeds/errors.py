class FeedError(Exception):
    """A feed cannot be downloaded or parsed. The message names the cause."""
