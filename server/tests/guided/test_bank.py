import pytest

from dayleaf_server.guided.bank import BANK_DIRECTORY, THEMES, load_guided_bank
from dayleaf_server.text import TermMatcher, split_terms
from tests.support.wording import find_malformed_prompts, find_near_duplicates

ASSUMPTIONS = """
husband, wife, spouse, boyfriend, girlfriend, your partner, your children, your kids, your job,
your boss, your office, your colleague, your career, god, pray*, church, christmas,
this spring, this summer, this autumn, this winter
"""


@pytest.fixture
def prompts():
    """Every line of the bank, including any that the loader would merge."""
    paths = [BANK_DIRECTORY / f"{theme}.txt" for theme in THEMES]
    return [line for path in paths for line in path.read_text(encoding="utf-8").splitlines()]


def test_bank_has_at_least_1000_prompts(bank):
    assert sum(len(texts) for texts in bank.values()) >= 1000


def test_prompts_are_short_sentences(prompts):
    assert find_malformed_prompts(prompts) == []


def test_prompts_assume_no_partner_job_faith_or_season(prompts):
    matcher = TermMatcher(split_terms(ASSUMPTIONS))

    assert [prompt for prompt in prompts if matcher.find_terms(prompt)] == []


def test_bank_has_no_near_duplicates(prompts):
    assert find_near_duplicates(prompts) == []


def test_near_duplicate_check_detects_a_rewording():
    pair = ("Which sound did you hear first this morning?", "What sounds do you hear each morning?")

    assert find_near_duplicates(pair) == [pair]


def test_theme_too_small_to_avoid_repeats_is_rejected(tmp_path):
    (tmp_path / "noticing.txt").write_text("\n".join(f"Prompt {index}" for index in range(200)))

    with pytest.raises(ValueError, match=r"noticing\.txt has 200 distinct prompts"):
        load_guided_bank(tmp_path)
