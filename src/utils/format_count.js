// Hermes builds a new formatter for each call of toLocaleString.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** "1,200". */
export function formatNumber(count) {
  return NUMBER_FORMAT.format(count);
}

/** "1 page", "2 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
