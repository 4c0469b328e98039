"""Checks shared by the Guided and Yesterday banks."""

import re
from itertools import combinations

from dayleaf_server.text import extract_stems, measure_similarity

NEAR_DUPLICATE_SIMILARITY = 0.7


def find_malformed_prompts(prompts):
    return [
        text for text in prompts if len(text) >= 140 or not re.fullmatch(r"[A-Z].*[.?]”?", text)
    ]


def find_near_duplicates(prompts):
    return [
        (first, second)
        for first, second in combinations(prompts, 2)
        if not extract_stems(first).isdisjoint(extract_stems(second))
        and measure_similarity(first, second) >= NEAR_DUPLICATE_SIMILARITY
    ]
