import {
  describeEntry,
  formatEntryExcerpt,
} from '../../src/components/cells/entry_labels';

const TODAY = '2027-01-11';
const ENTRY = {
  kind: 'journal',
  date: '2027-01-10',
  createdAt: new Date(2027, 0, 10, 21, 40).getTime(),
  title: null,
  promptText: null,
  folderName: null,
  pageCount: 1,
};

test.each([
  [
    'an untitled entry by its date',
    {},
    'Sunday, 10 January, 21:40, Unfiled, 1 page',
  ],
  [
    'a titled entry',
    {title: 'Soup', folderName: 'Kitchen', pageCount: 2},
    'Soup, Sun 10 Jan, Kitchen, 2 pages',
  ],
  [
    'a response by its prompt and source',
    {kind: 'guided', promptText: 'Why?'},
    'Why?, Sun 10 Jan, Guided, 1 page',
  ],
  [
    'an entry written after its date',
    {date: '2026-12-25'},
    'Friday, 25 December 2026, Added Sun 10 Jan, Unfiled, 1 page',
  ],
])('describes %s', (_, fields, expectedLabel) => {
  expect(describeEntry({...ENTRY, ...fields}, TODAY)).toBe(expectedLabel);
});

test('puts the excerpt of an untitled entry on one line', () => {
  expect(formatEntryExcerpt({...ENTRY, excerpt: '\nRain.\n\nSoup.'})).toBe(
    'Rain. Soup.',
  );
});

test('gives a titled entry no excerpt', () => {
  expect(
    formatEntryExcerpt({...ENTRY, title: 'Soup', excerpt: 'Rain.'}),
  ).toBeUndefined();
});
