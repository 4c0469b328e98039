import pytest

from dayleaf_server.text import TermMatcher, measure_similarity


@pytest.mark.parametrize(
    ("term", "text", "expected_matches"),
    [
        ("war", "Award for a warm welcome", []),
        ("fox", "FOXES and a fox’s den", ["foxes", "fox"]),
        ("rout", "Routes after two routs", ["routs"]),
        ("repair cafe", "A repair-café opens", ["repair cafe"]),
        ("geolog*", "Geologists at work", ["geologists"]),
    ],
)
def test_term_matches_whole_words(term, text, expected_matches):
    assert TermMatcher([term]).find_terms(text) == expected_matches


def test_empty_term_list_matches_nothing():
    assert TermMatcher([]).find_terms("any text") == []


def test_similarity_ignores_inflection_and_stop_words():
    assert measure_similarity("The otters are returning", "An otter returns") == 1
