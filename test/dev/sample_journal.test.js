import {createSchedule} from '../../dev/sample_journal/schedule';

test.each(['2027-01-11', '2027-07-01', '2028-02-29'])(
  'on %s no entry is in the future',
  today => {
    expect(
      createSchedule('sample', today).filter(({date}) => date > today),
    ).toEqual([]);
  },
);

test('a page count is reached by less than one entry', () => {
  const pages = createSchedule(1000, '2027-01-11').flatMap(
    entry => entry.pages,
  );

  expect(pages.length - 1000).toBeGreaterThanOrEqual(0);
  expect(pages.length - 1000).toBeLessThan(3);
});

test('an unknown size is rejected', () => {
  expect(() => createSchedule('month', '2027-01-11')).toThrow(RangeError);
});
