import fc from 'fast-check';
import {createSnippet} from '../../src/utils/create_snippet';
import {foldText} from '../../src/utils/fold_text';

test.each([
  ['By the River', 'river', 'River'],
  ['Große Straße am Fluss', 'fluss', 'Fluss'],
  ['Große Straße', 'strasse', 'Straße'],
  ['Un cafe\u0301 noir', 'cafe', 'cafe\u0301'],
  ['ﬁne 😀 day', '😀', '😀'],
  ['Wait… 日本語', '本', '本'],
  ['the early\n\nwalk', 'early walk', 'early walk'],
])('in "%s", "%s" marks "%s"', (text, foldedQuery, expectedMatch) => {
  expect(createSnippet(text, foldedQuery).match).toBe(expectedMatch);
});

test('starts a long lead-in at a word', () => {
  const text = 'We walked for most of the afternoon beside the river';

  expect(createSnippet(text, 'river').before).toBe(
    '…the afternoon beside the ',
  );
});

test('is null without a match', () => {
  expect(createSnippet('a hill', 'river')).toBeNull();
});

test('the marked text contains the query', () => {
  const text = fc.string({
    unit: fc.constantFrom(
      'a',
      'S',
      'ß',
      'é',
      'e\u0301',
      'ﬁ',
      '…',
      '😀',
      '語',
      '한',
      ' ',
      'Æ',
    ),
    maxLength: 12,
  });
  fc.assert(
    fc.property(text, text, text, (before, query, after) => {
      const foldedQuery = foldText(query).trim();
      fc.pre(foldedQuery !== '');

      const {match} = createSnippet(before + query + after, foldedQuery);

      expect(foldText(match)).toContain(foldedQuery);
    }),
    {seed: 1, numRuns: 500},
  );
});
