from datetime import UTC, datetime

import pytest

from dayleaf_server.feeds.errors import FeedError
from dayleaf_server.feeds.parser import FeedItem, parse_feed

FEED_URL = "https://example.org/feed.xml"
EXPECTED_ITEM = FeedItem(
    url="https://example.org/otters",
    published_at=datetime(2026, 3, 9, 8, tzinfo=UTC),
    title="Otters return",
    description="They are back.",
    categories=["Nature"],
    author="Ada Example",
    language="en",
)
RSS = """<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">
<channel><language>en</language><item>
  <media:title>A photograph</media:title><title>Otters return</title>
  <link> https://example.org/otters </link>
  <description>&lt;p&gt;They are&lt;/p&gt;&lt;p&gt;back.&lt;/p&gt;</description>
  <category>Nature</category><author>ada@example.org (Ada Example)</author>
  <pubDate>Mon, 09 Mar 2026 08:00:00 GMT
  </pubDate>
</item></channel></rss>"""
ATOM = """<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="en">
<author><name>Ada Example</name></author><entry>
  <title>Otters return</title>
  <link rel="enclosure" href="/otters.jpg"/><link href="/otters"/>
  <summary>They are back.</summary><category term="Nature"/>
  <updated>2026-03-11T08:00:00Z</updated><published>2026-03-09T09:00:00+01:00</published>
</entry></feed>"""
RDF = """<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
<channel><dc:language>en</dc:language></channel><item>
  <title>Otters return</title><link>https://example.org/otters</link>
  <description>They are back.</description><dc:subject>Nature</dc:subject>
  <dc:creator>Ada Example</dc:creator><dc:date>2026-03-09T01:00:00-07:00</dc:date>
</item></rdf:RDF>"""


def parse_text(document):
    return parse_feed(document.encode(), FEED_URL)


@pytest.mark.parametrize("document", [RSS, ATOM, RDF], ids=["RSS", "Atom", "RDF"])
def test_every_format_gives_the_same_item(document):
    assert parse_text(document) == [EXPECTED_ITEM]


@pytest.mark.parametrize(
    ("markup", "expected_title"),
    [
        ("<![CDATA[Otters <em>return</em>]]>", "Otters return"),
        ("Otters&lt;br&gt;return", "Otters return"),
        ("Otters <b>re</b>turn", "Otters return"),
        ("\r\n  Otters&#160;\n\treturn&#8203; ", "Otters return"),
        ("<![CDATA[Otters<!-- note --> return<script>alert(1)</script>]]>", "Otters return"),
        ("Otters&amp;#8217; caf&amp;eacute;", "Otters’ café"),
        ("Otters&rsquo;&nbsp;caf&eacute; &amp; bar", "Otters’ café & bar"),
        ("<![CDATA[Otters&rsquo; &lt;den&gt;]]>", "Otters’ <den>"),
        ("R&amp;D shows 2 &lt; 3", "R&D shows 2 < 3"),
    ],
)
def test_rss_title_becomes_one_line_of_plain_text(markup, expected_title):
    [item] = parse_text(RSS.replace("Otters return", markup))

    assert item.title == expected_title


@pytest.mark.parametrize(
    ("element", "expected_title"),
    [
        ("<title>The &lt;b&gt; tag</title>", "The <b> tag"),
        ('<title type="html">A &lt;b&gt;bold&lt;/b&gt; idea</title>', "A bold idea"),
        ('<title type="xhtml"><div>A <b>bold</b> idea</div></title>', "A bold idea"),
    ],
)
def test_atom_title_follows_its_type(element, expected_title):
    [item] = parse_text(ATOM.replace("<title>Otters return</title>", element))

    assert item.title == expected_title


@pytest.mark.parametrize("encoding", ["UTF-8", "UTF-16", "ISO-8859-1", "windows-1252"])
def test_declared_encoding_is_used(encoding):
    document = f'<?xml version="1.0" encoding="{encoding}"?>' + RSS.replace("Otters", "Cafés")

    [item] = parse_feed(document.encode(encoding), FEED_URL)

    assert item.title == "Cafés return"


@pytest.mark.parametrize("http_charset", [None, "utf-8"])
def test_byte_order_mark_is_ignored(http_charset):
    assert parse_feed(RSS.encode("utf-8-sig"), FEED_URL, http_charset) == [EXPECTED_ITEM]


def test_blank_lines_before_the_declaration_are_ignored():
    assert parse_text(f'\r\n\n<?xml version="1.0"?>{RSS}') == [EXPECTED_ITEM]


def test_email_address_is_not_an_author():
    [item] = parse_text(RSS.replace(" (Ada Example)", ""))

    assert item.author is None


def test_long_author_list_is_abbreviated():
    creator = "<dc:creator>Ada Example</dc:creator>"

    [item] = parse_text(RDF.replace(creator, creator * 30))

    assert item.author == "Ada Example et al."


def test_permalink_guid_replaces_a_missing_link():
    assert parse_text(RSS.replace("link>", "guid>")) == [EXPECTED_ITEM]


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("pubDate", "comments"),
        ("Otters return", " "),
        ("https://example.org/otters", ""),
        ("https://example.org/otters", "javascript:alert(1)"),
    ],
    ids=["no date", "no title", "no link", "not a web link"],
)
def test_incomplete_item_is_skipped(old, new):
    assert parse_text(RSS.replace(old, new)) == []


@pytest.mark.parametrize(
    ("document", "expected_cause"),
    [("", "invalid XML"), (RSS[:-30], "invalid XML"), ("<html/>", "<html> is not RSS")],
)
def test_broken_document_is_rejected_with_its_cause(document, expected_cause):
    with pytest.raises(FeedError, match=expected_cause):
        parse_text(document)


def test_document_that_declares_an_entity_is_rejected(tmp_path):
    path = tmp_path / "secret.txt"
    path.write_text("secret")
    doctype = f'<!DOCTYPE rss [<!ENTITY name SYSTEM "{path.as_uri()}">]>'

    with pytest.raises(FeedError, match="declares XML entities"):
        parse_text(doctype + RSS.replace("Otters", "&name;"))


def test_external_dtd_is_not_loaded(tmp_path):
    path = tmp_path / "feed.dtd"
    path.write_text('<!ENTITY name "secret">')
    doctype = f'<!DOCTYPE rss SYSTEM "{path.as_uri()}">'

    [item] = parse_text(doctype + RSS.replace("Otters", "&name;"))

    assert item.title == "&name; return"
