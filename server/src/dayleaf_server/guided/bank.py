"""Loads the Guided prompts: one UTF-8 file per theme, one prompt per line."""

from importlib.resources import files
from importlib.resources.abc import Traversable

# In slot order.
THEMES = ("noticing", "people", "memory", "self", "ahead")
REPEAT_INTERVAL_DAYS = 200

BANK_DIRECTORY = files("dayleaf_server") / "data" / "guided"

GuidedBank = dict[str, list[str]]


def load_guided_bank(directory: Traversable = BANK_DIRECTORY) -> GuidedBank:
    """Map each theme to its prompts. Raise ValueError if a theme is too small to schedule."""
    bank: GuidedBank = {}
    for theme in THEMES:
        lines = (directory / f"{theme}.txt").read_text(encoding="utf-8-sig").splitlines()
        bank[theme] = list(dict.fromkeys(line.strip() for line in lines if line.strip()))
        if len(bank[theme]) <= REPEAT_INTERVAL_DAYS:
            raise ValueError(
                f"{theme}.txt has {len(bank[theme])} distinct prompts; "
                f"more than {REPEAT_INTERVAL_DAYS} are required to avoid early repeats"
            )
    return bank
