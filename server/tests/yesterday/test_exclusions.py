import pytest

from dayleaf_server.yesterday.exclusions import find_exclusion_reason
from dayleaf_server.yesterday.selection import qualify_story
from tests.support.stories import HEADLINES, create_story


@pytest.mark.parametrize(
    ("headline", "expected_reason"),
    [
        ("Gunman opens fire at a music festival", "violence"),
        ("Much-loved poet DIES at 91", "death"),
        ("Ada Example, painter of rivers, 1931-2026", "death"),
        ("Choir leader abused his singers", "abuse"),
        ("Thieves take a painting from the gallery", "crime"),
        ("Floods reach the botanic garden", "disaster"),
        ("Bird flu found in wild swans", "illness"),
        ("Senator opens a new library", "politics"),
        ("Sponsored: the coffee that chefs love", "advertising"),
        ("The 10 best telescopes of the year", "advertising"),
        ("This piano can be yours for $99", "advertising"),
        ("Solar eclipse over Spain – live!", "live blog"),
        ("Moon landing: as it happened", "live blog"),
        ("Dolphins beat the Bears 21-14", "sports result"),
        ("Puffins are vanishing from the coast", "distress"),
        ("Not one swift came back to the tower", "indirect bad news"),
        ("Town gathers in silence at the harbour", "indirect bad news"),
        ("Climber, 27, is found on a ledge", "personal misfortune"),
        ("Beach reopens after a swimmer is carried off", "aftermath"),
        ("Crew brings home nine of the fourteen", "partial count"),
        ("New letters to the poet go unanswered", "negated participle"),
        ("Insurer finds a new recipe to grow", "business report"),
        ("The Earthâ€™s oldest trees are mapped", "unreadable"),
        ("Otters are back", "headline too short"),
        ("Otters are back " * 10, "headline too long"),
    ],
)
def test_headline_is_excluded(headline, expected_reason):
    assert find_exclusion_reason(create_story(headline)).startswith(expected_reason)


@pytest.mark.parametrize(
    "fields",
    [
        {"description": "They were last seen before the war."},
        {"description": "This story was originally published by a partner."},
        {"description": "Experts fear that the last of them are in danger."},
        {"categories": ["Obituaries"]},
        {"url": "https://example.org/nature/live/2026/otters"},
    ],
)
def test_context_excludes_a_calm_headline(fields):
    assert qualify_story(create_story(HEADLINES[0], **fields)) is None


@pytest.mark.parametrize(
    "headline",
    [
        "Killer whales learn to imitate speech",
        "Award for a warm welcome at the library",
        "Otters love to live in family groups",
        "Honeybees build healthier hives",
        "Otters return after forty years",
        "Swifts are back at last",
        "Dumpling chefs share their favourite folds",
    ],
)
def test_harmless_use_of_a_term_is_kept(headline):
    assert qualify_story(create_story(headline)) is not None


@pytest.mark.parametrize(
    "headline",
    [
        "Pianist plays a new piece for the friend she misses",
        "Poet writes a book for a brother",
        "Bakery was the first on the list",
        "Choir sings until the lights come on",
        "Record rain puts a garden in the road",
        "Astronauts are found at sea",
        "Teacher describes the first minutes",
        "Study finds plastic in young owls",
        "Volunteers scour the hills again",
        "New cycle path meets the traffic",
    ],
)
def test_narrative_without_an_affirmative_term_is_excluded(headline):
    assert qualify_story(create_story(headline)) is None


def test_narrative_with_an_affirmative_term_is_kept():
    assert qualify_story(create_story("Pianist delights the town where she grew up")) is not None


def test_commemorative_word_is_not_a_calm_term():
    assert (
        qualify_story(create_story("A day for the teacher", description="Honoured by the town."))
        is None
    )


@pytest.mark.parametrize(
    "description",
    ["", "It happened on Monday.", "A new report says that it was abandoned.", "It is not new."],
)
def test_neutral_headline_is_dropped_unless_its_description_vouches_for_it(description):
    assert qualify_story(create_story("School bus lands in river", description=description)) is None


@pytest.mark.parametrize("headline", ["Otters thrive in a valley", "Comet passes by Jupiter"])
def test_affirmative_headline_or_calm_topic_needs_no_description(headline):
    assert qualify_story(create_story(headline, description="")) is not None


@pytest.mark.parametrize(
    ("headline", "fields"),
    [
        ("Mars Rover findet Wasser", {"language": "de-DE"}),
        ("Mars Rover findet Wasser", {"language": None}),
        ("Le robot de la NASA arrive sur Mars", {"language": "en"}),
        ("Марсоход NASA нашёл воду", {"language": "en"}),
        ("NASA robot tutkii Mars", {"description": "Mönkijä löysi uusia merkkejä vedestä. " * 5}),
    ],
)
def test_story_in_another_language_is_excluded(headline, fields):
    assert find_exclusion_reason(create_story(headline, **fields)) == "not English"


@pytest.mark.parametrize("language", ["en-GB", "EN_us", "eng", None])
def test_english_story_is_kept(language):
    assert find_exclusion_reason(create_story(HEADLINES[0], language=language)) is None
